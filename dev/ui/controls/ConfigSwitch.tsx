import type { PhoneConfig } from '../../phone/PhoneConfig';
import { usePhone, usePhoneState } from '../usePhone';
import { Switch } from './Switch';

const LABELS = {
  signal: 'Mobile signal',
  isAirplaneModeOn: 'Flight mode',
  supportsIncomingSms: 'Can listen for texts',
  locationOn: 'Use location',
  isLocationPrecise: 'Precise location',
  isCharging: 'Charging',
  isBatteryExempt: 'Unrestricted battery use',
  isBackgroundRestricted: 'Background use restricted',
  isPowerSaveBlockingLocation: 'Battery Saver',
  isRingerOff: 'Silent mode',
  isDoNotDisturbOn: 'Do Not Disturb',
  is24HourClock: '24-hour clock',
  isScreenReaderEnabled: 'TalkBack',
  isReduceMotionEnabled: 'Remove animations',
  hasOnScreenKeyboard: 'On-screen keyboard',
  isDefaultHome: 'Porchlight is the default home',
  isSmsRestricted: 'Restricted settings block SMS',
  isPermissionAutoResetOn: 'Pause app activity if unused',
  isMedicalIdChannelBlocked: 'Block “Medical ID on the lock screen”',
  isAppScanFailing: 'The app list fails to load',
  isStorageWriteFailing: 'Storage is full',
} satisfies Partial<Record<keyof PhoneConfig, string>>;

export function ConfigSwitch({ field }: { field: keyof typeof LABELS }) {
  const phone = usePhone();
  const isOn = usePhoneState(state => state[field]);
  return (
    <Switch label={LABELS[field]} isOn={isOn} onChange={value => phone.set({ [field]: value })} />
  );
}
