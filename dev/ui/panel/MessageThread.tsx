import type { SmsFailureReason } from '../../../src/device/SmsGateway';
import type { OutgoingText, Timestamps } from '../../phone/History';
import { useTimeFormatter } from '../usePhoneTime';

/** A message that the panel sent to the phone. */
export interface IncomingMessage extends Timestamps {
  from: string;
  body: string;
  channel: 'sms' | 'rcs';
}

interface MessageThreadProps {
  outgoingTexts: OutgoingText[];
  incomingMessages: IncomingMessage[];
}

const MAX_VISIBLE_MESSAGES = 100;

const LINK_PATTERN = /(https:\/\/\S+)/;

const FAILURE_DESCRIPTIONS: Record<SmsFailureReason, string> = {
  no_signal: 'no signal',
  radio_off: 'flight mode',
  no_sim: 'no usable SIM',
  permission_denied: 'no SMS permission',
  rate_limited: 'over Android’s sending limit',
  unknown: 'the network refused it',
};

function describeMessage(message: IncomingMessage | OutgoingText) {
  if ('channel' in message) {
    return message.channel === 'sms'
      ? { className: 'own', status: 'SMS' }
      : { className: 'own lost', status: 'RCS chat: it never reaches the app' };
  }
  switch (message.outcome) {
    case 'sent':
      return {
        className: '',
        status: message.partCount === 1 ? '1 part' : `${message.partCount} parts`,
      };
    case 'failed':
      return { className: 'lost', status: `Not received: ${FAILURE_DESCRIPTIONS[message.reason]}` };
    case 'unconfirmed':
      return { className: 'lost', status: 'The network never answered' };
  }
}

function LinkedText({ text }: { text: string }) {
  return text.split(LINK_PATTERN).map((segment, index) =>
    LINK_PATTERN.test(segment) ? (
      <a key={index} href={segment} target="_blank" rel="noreferrer">
        {segment}
      </a>
    ) : (
      segment
    ),
  );
}

/** One conversation, as the other person's phone shows it. */
export function MessageThread({ outgoingTexts, incomingMessages }: MessageThreadProps) {
  const formatTime = useTimeFormatter('seconds');
  const messages = [...incomingMessages, ...outgoingTexts]
    .sort((first, second) => first.monotonicTime - second.monotonicTime)
    .slice(-MAX_VISIBLE_MESSAGES);

  return (
    <div className="message-thread" role="log" aria-label="Conversation" tabIndex={0}>
      {messages.length === 0 && (
        <p className="empty-state">
          No texts yet. Hold the red button on the phone, or send it the keyword.
        </p>
      )}
      <ol className="stack">
        {messages.map((message, index) => {
          const { className, status } = describeMessage(message);
          return (
            <li key={index} className={`message ${className}`}>
              <LinkedText text={message.body} />
              <p className="secondary-text">
                {formatTime(message.at)} · {status}
              </p>
            </li>
          );
        })}
      </ol>
    </div>
  );
}
