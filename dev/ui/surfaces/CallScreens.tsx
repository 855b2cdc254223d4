import type { SurfaceOf } from '../../phone/Surface';
import { Avatar } from '../controls/Avatar';
import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { useContactLookup } from '../useContactLookup';
import { usePhone, usePhoneState, useSystem } from '../usePhone';
import { hasCellService } from '../../phone/system/radio';
import { SystemScreen } from './SystemScreen';

const DIAL_KEYS = [...'123456789*0#'];

export function CallScreen() {
  const { pressCallButton, endCall } = usePhone();
  const call = usePhoneState(state => state.call);
  const lookUpContact = useContactLookup();
  if (call === null) {
    return null;
  }
  const { name, photoUri } = lookUpContact(call.number);
  const isRinging = call.state === 'ringing';
  return (
    <section className="wallpaper call-screen stack" role="dialog" aria-label="Phone call">
      <div className="centered stack">
        <p>{isRinging ? 'Incoming call' : 'Call in progress'}</p>
        <Avatar photoUri={photoUri} />
        <h2>{name}</h2>
        {name !== call.number && <p>{call.number}</p>}
        {call.useSpeaker && (
          <p className="button-row">
            <Glyph name="volume-high" />
            Speaker on
          </p>
        )}
      </div>
      {isRinging && (
        <Button variant="primary" icon="phone" label="Answer" onClick={pressCallButton} />
      )}
      <Button
        variant="danger"
        icon="phone-hangup"
        label={isRinging ? 'Decline' : 'End call'}
        onClick={endCall}
      />
    </section>
  );
}

export function DialerScreen({ number }: SurfaceOf<'dialer'>) {
  const { pressCallButton } = usePhone();
  const { surfaces } = useSystem();
  const canCall = usePhoneState(hasCellService);

  function setNumber(newNumber: string): void {
    surfaces.showSurface({ kind: 'dialer', number: newNumber });
  }

  return (
    <SystemScreen title="Dialer">
      <div className="centered button-row">
        <output className="dialled-number">{number}</output>
        <Button
          variant="icon"
          icon="backspace-outline"
          label="Delete digit"
          onClick={() => setNumber(number.slice(0, -1))}
        />
      </div>
      {!canCall && <p className="secondary-text">The mobile network is not available.</p>}
      <div className="dial-pad">
        {DIAL_KEYS.map(key => (
          <Button key={key} label={key} onClick={() => setNumber(number + key)} />
        ))}
        <Button
          variant="primary"
          icon="phone"
          label="Dial"
          isDisabled={number === ''}
          onClick={pressCallButton}
        />
      </div>
    </SystemScreen>
  );
}
