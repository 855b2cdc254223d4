import type { PostedNotification } from '../../phone/system/notificationList';
import { Glyph, type GlyphName } from '../controls/Glyph';
import { useNotifications, usePhone, usePhoneState, useSystem } from '../usePhone';

export const NOTIFICATION_ICONS: Record<PostedNotification['channel'], GlyphName> = {
  service: 'coach-lamp',
  sharing: 'map-marker',
  medicalId: 'medical-bag',
};

export function NotificationList() {
  const { openApp } = usePhone();
  const { surfaces } = useSystem();
  const notifications = useNotifications();
  const hasCall = usePhoneState(state => state.call !== null);

  function openSurface(kind: 'call' | 'medicalId'): void {
    surfaces.showSurface({ kind });
    surfaces.closeSurfaces('notificationShade');
  }

  if (!hasCall && notifications.length === 0) {
    return <p className="list-item">No notifications</p>;
  }
  return (
    <>
      {hasCall && (
        <button className="list-item" onClick={() => openSurface('call')}>
          <Glyph name="phone-in-talk" />
          <strong>Return to the call</strong>
        </button>
      )}
      {notifications.map(({ channel, title, body }) => (
        <button
          key={channel}
          className="list-item"
          onClick={channel === 'medicalId' ? () => openSurface('medicalId') : openApp}
        >
          <Glyph name={NOTIFICATION_ICONS[channel]} />
          <span>
            <strong>{title}</strong>
            <span className="secondary-text">{body}</span>
          </span>
        </button>
      ))}
    </>
  );
}
