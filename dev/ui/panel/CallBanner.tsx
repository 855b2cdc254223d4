import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { useContactLookup } from '../useContactLookup';
import { usePhone, usePhoneState } from '../usePhone';

export function CallBanner() {
  const { endCall } = usePhone();
  const call = usePhoneState(state => state.call);
  const lookUpContact = useContactLookup();
  if (call === null) {
    return null;
  }
  const { name } = lookUpContact(call.number);
  return (
    <div className="call-banner">
      <Glyph name="phone-in-talk" />
      <strong className="expanded">
        {call.state === 'ringing' ? `${name} is ringing` : `On a call with ${name}`}
      </strong>
      <Button variant="danger" icon="phone-hangup" label="Hang up" onClick={endCall} />
    </div>
  );
}
