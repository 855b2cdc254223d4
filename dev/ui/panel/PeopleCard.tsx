import { useState } from 'react';
import { ANNA, DAVID, PRIYA } from '../../presets/people';
import { Avatar } from '../controls/Avatar';
import { useContactLookup } from '../useContactLookup';
import { usePhone, usePhoneState } from '../usePhone';
import { CallBanner } from './CallBanner';
import { Card } from './Card';
import { MessageForm } from './MessageForm';
import { MessageThread, type IncomingMessage } from './MessageThread';

const INITIAL_NUMBERS = [ANNA.phone, DAVID.phone, PRIYA.phone];

/** The phones of the people whom the app texts and calls. */
export function PeopleCard() {
  const phone = usePhone();
  const lookUpContact = useContactLookup();
  const { texts } = usePhoneState(state => state.history);
  const [selectedNumber, setSelectedNumber] = useState(ANNA.phone);
  const [incomingMessages, setIncomingMessages] = useState<IncomingMessage[]>([]);
  const numbers = new Set([
    ...INITIAL_NUMBERS,
    ...texts.map(text => text.to),
    ...incomingMessages.map(message => message.from),
  ]);

  function sendMessage(body: string, channel: IncomingMessage['channel']): void {
    const timestamps = { at: phone.getTime(), monotonicTime: phone.getMonotonicTime() };
    setIncomingMessages([
      ...incomingMessages,
      { ...timestamps, from: selectedNumber, body, channel },
    ]);
    if (channel === 'sms') {
      phone.receiveText(selectedNumber, body);
    }
  }

  return (
    <Card title="Other people’s phones">
      <CallBanner />
      <div className="people-list">
        {[...numbers].map(number => {
          const { name, photoUri } = lookUpContact(number);
          const textCount = texts.filter(
            text => text.to === number && text.outcome === 'sent',
          ).length;
          return (
            <button
              key={number}
              aria-label={`Phone of ${name}, ${textCount} received`}
              aria-pressed={number === selectedNumber}
              onClick={() => setSelectedNumber(number)}
            >
              <Avatar photoUri={photoUri} />
              {name}
              {textCount > 0 && <span className="badge">{textCount}</span>}
            </button>
          );
        })}
      </div>
      <MessageThread
        outgoingTexts={texts.filter(text => text.to === selectedNumber)}
        incomingMessages={incomingMessages.filter(message => message.from === selectedNumber)}
      />
      <MessageForm
        sender={selectedNumber}
        onSenderChange={setSelectedNumber}
        onSend={sendMessage}
      />
    </Card>
  );
}
