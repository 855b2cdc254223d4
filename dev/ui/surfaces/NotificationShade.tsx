import { Button } from '../controls/Button';
import { ConfigSwitch } from '../controls/ConfigSwitch';
import { usePhone } from '../usePhone';
import { NotificationList } from './NotificationList';

export function NotificationShade() {
  const { pressBack } = usePhone();
  return (
    <div className="scrim">
      <section className="shade system-theme stack" role="dialog" aria-label="Notifications">
        <ConfigSwitch field="isAirplaneModeOn" />
        <ConfigSwitch field="locationOn" />
        <ConfigSwitch field="isRingerOff" />
        <NotificationList />
        <Button variant="icon" icon="chevron-up" label="Close" onClick={pressBack} />
      </section>
    </div>
  );
}
