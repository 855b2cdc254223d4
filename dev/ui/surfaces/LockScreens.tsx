import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { usePhone, usePhoneState } from '../usePhone';
import { ClockWidget } from './ClockWidget';
import { NotificationList } from './NotificationList';

export function ScreenOff() {
  const { showLockScreen } = usePhone();
  return (
    <button className="screen-off stack" onClick={showLockScreen}>
      <Glyph name="power" />
      The screen is off. Tap to wake it.
    </button>
  );
}

export function LockScreen() {
  const { unlockScreen } = usePhone();
  return (
    <section className="wallpaper stack" role="dialog" aria-label="Lock screen">
      <ClockWidget />
      <NotificationList />
      <span className="expanded" />
      <Button icon="lock-open-variant" label="Unlock" onClick={unlockScreen} />
    </section>
  );
}

/** Stands in for the native activity that shows the text which the app prepared. */
export function LockScreenMedicalId() {
  const { pressBack } = usePhone();
  const medicalId = usePhoneState(state => state.lockScreenMedicalId);
  return (
    <section className="medical-id stack" role="dialog" aria-label="Lock screen Medical ID">
      <div className="expanded stack" tabIndex={0}>
        <h2>{medicalId?.title}</h2>
        {medicalId?.sections.map(({ heading, text }) => (
          <div key={heading}>
            <h3>{heading}</h3>
            <p>{text}</p>
          </div>
        ))}
      </div>
      <Button label={medicalId?.closeLabel ?? 'Close'} onClick={pressBack} />
    </section>
  );
}
