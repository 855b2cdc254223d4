import type { PermissionName } from '../../../src/device/Permissions';
import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import type { GlyphName } from '../controls/Glyph';
import { usePhone } from '../usePhone';
import { SystemDialog } from './SystemDialog';

const REQUESTS: Record<PermissionName, { icon: GlyphName; action: string }> = {
  contacts: { icon: 'contacts', action: 'access your contacts' },
  phone: { icon: 'phone', action: 'make and manage phone calls' },
  sendSms: { icon: 'message-text', action: 'send and view SMS messages' },
  receiveSms: { icon: 'message-text', action: 'send and view SMS messages' },
  location: { icon: 'map-marker', action: 'access this device’s location' },
  backgroundLocation: { icon: 'map-marker', action: 'access your location all the time' },
  notifications: { icon: 'bell', action: 'send you notifications' },
  camera: { icon: 'camera', action: 'take pictures and record video' },
};

export function PermissionDialog({ permission }: SurfaceOf<'permission'>) {
  const { answerPrompt } = usePhone();
  const { icon, action } = REQUESTS[permission];
  return (
    <SystemDialog icon={icon} title={`Allow Porchlight to ${action}?`}>
      <Button label="Allow" onClick={() => answerPrompt('permission', 'allow')} />
      {permission === 'location' && (
        <Button
          label="Approximate only"
          onClick={() => answerPrompt('permission', 'approximate')}
        />
      )}
      <Button label="Don't allow" onClick={() => answerPrompt('permission', 'deny')} />
    </SystemDialog>
  );
}
