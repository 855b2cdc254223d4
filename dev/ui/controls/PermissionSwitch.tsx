import type { PermissionName } from '../../../src/device/Permissions';
import { SMS_PERMISSION_GROUP } from '../../phone/standIns/permissions';
import { usePhone, usePhoneState } from '../usePhone';
import { Switch } from './Switch';

const LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  contacts: 'Contacts',
  notifications: 'Notifications',
  phone: 'Phone',
  sendSms: 'Send SMS',
  receiveSms: 'Receive SMS',
  location: 'Location',
  backgroundLocation: 'Location all the time',
};

export const PERMISSION_NAMES = Object.keys(LABELS) as PermissionName[];

export function PermissionSwitch({ name }: { name: PermissionName }) {
  const phone = usePhone();
  const isGranted = usePhoneState(state => state.permissions[name]);
  const isSmsRestricted = usePhoneState(state => state.isSmsRestricted);
  return (
    <Switch
      label={LABELS[name]}
      isOn={isGranted}
      isDisabled={!isGranted && isSmsRestricted && SMS_PERMISSION_GROUP.includes(name)}
      onChange={isOn => phone.set({ permissions: { [name]: isOn } })}
    />
  );
}
