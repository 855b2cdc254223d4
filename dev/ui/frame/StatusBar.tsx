import type { PhoneState } from '../../phone/PhoneState';
import { Glyph, type GlyphName } from '../controls/Glyph';
import { NOTIFICATION_ICONS } from '../surfaces/NotificationList';
import { useNotifications, usePhoneState, useSystem } from '../usePhone';
import { usePhoneTime, useTimeFormatter } from '../usePhoneTime';

const LOW_BATTERY_ICON_PERCENT = 20;

function getNetworkIcon({ isAirplaneModeOn, simCards, signal }: PhoneState): GlyphName {
  if (isAirplaneModeOn) {
    return 'airplane';
  }
  if (simCards.length === 0) {
    return 'sim-off';
  }
  return signal ? 'network-strength-4' : 'network-strength-off-outline';
}

function getBatteryIcon({ isCharging, batteryPercent }: PhoneState): GlyphName {
  if (isCharging) {
    return 'battery-charging';
  }
  return (batteryPercent ?? 100) <= LOW_BATTERY_ICON_PERCENT ? 'battery-10' : 'battery-80';
}

export function StatusBar() {
  const { surfaces } = useSystem();
  const time = usePhoneTime();
  const formatTime = useTimeFormatter('minutes');
  const notifications = useNotifications();
  const hasCall = usePhoneState(state => state.call !== null);
  const isRingerOff = usePhoneState(state => state.isRingerOff);
  const batteryPercent = usePhoneState(state => state.batteryPercent);
  const networkIcon = usePhoneState(getNetworkIcon);
  const batteryIcon = usePhoneState(getBatteryIcon);

  return (
    <button
      className="status-bar"
      aria-label="Open the notification shade"
      onClick={() => surfaces.showSurface({ kind: 'notificationShade' })}
    >
      {formatTime(time)}
      {hasCall && <Glyph name="phone-in-talk" />}
      {notifications.map(({ channel }) => (
        <Glyph key={channel} name={NOTIFICATION_ICONS[channel]} />
      ))}
      <span className="expanded" />
      {isRingerOff && <Glyph name="bell-off" />}
      <Glyph name={networkIcon} />
      <Glyph name={batteryIcon} />
      {batteryPercent !== null && `${batteryPercent}%`}
    </button>
  );
}
