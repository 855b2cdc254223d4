import { useState } from 'react';
import { DEFAULT_SETTINGS } from '../../../src/storage/records/settings';
import { Button } from '../controls/Button';
import { InputField } from '../controls/InputField';
import { usePhone, usePhoneState } from '../usePhone';
import type { IncomingMessage } from './MessageThread';

interface MessageFormProps {
  sender: string;
  onSenderChange(sender: string): void;
  onSend(body: string, channel: IncomingMessage['channel']): void;
}

export function MessageForm({ sender, onSenderChange, onSend }: MessageFormProps) {
  const { receiveCall } = usePhone();
  const hasCall = usePhoneState(state => state.call !== null);
  const [body, setBody] = useState(DEFAULT_SETTINGS.keyword);
  const isIncomplete = sender === '' || body === '';
  return (
    <form className="stack" action={() => onSend(body, 'sms')}>
      <div className="field-row">
        <InputField label="From (any number)" value={sender} onChange={onSenderChange} />
        <InputField label="Text to the phone" value={body} onChange={setBody} />
      </div>
      <div className="button-row">
        <Button variant="primary" icon="send" label="Send SMS" isDisabled={isIncomplete} />
        <Button
          label="Send as RCS chat"
          isDisabled={isIncomplete}
          onClick={() => onSend(body, 'rcs')}
        />
        <Button
          icon="phone"
          label="Ring"
          isDisabled={sender === '' || hasCall}
          onClick={() => receiveCall(sender)}
        />
      </div>
    </form>
  );
}
