import type { AddressBookEntry } from '../../src/device/AddressBook';
import type { DeviceStatus, SimCard } from '../../src/device/DeviceStatus';
import type { LaunchableApp } from '../../src/device/LauncherRole';
import type { PermissionName } from '../../src/device/Permissions';
import type { SystemSettingsPage } from '../../src/device/SystemControl';

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export type InstalledApp = Pick<LaunchableApp, 'packageName' | 'label'> & Partial<LaunchableApp>;

/** Applies to messages addressed to `to`, or to every message if `to` is omitted. */
export type RadioFault = { to?: string } & (
  { effect: 'fail' | 'neverAnswer' } | { effect: 'failPart'; partNumber: number }
);

export type SystemApp = 'dialer' | 'sms' | 'email' | 'share' | 'standardHome' | 'homeChooser';

/** Everything about the phone and its surroundings that `phone.set` can change. */
export interface PhoneConfig extends Omit<
  DeviceStatus,
  'isLocationEnabled' | 'hasSim' | 'hasCellService'
> {
  /** IANA name. */
  timeZone: string;
  /** How late the alarm fires. */
  alarmDelayMs: number;
  /** When Android restarts a killed foreground service. `null`: never, as on some makers' phones. */
  serviceRestartDelayMs: number | null;

  signal: boolean;
  radioFaults: RadioFault[];
  smsResultDelayMs: number;
  /** `null`: Android accepts each call, but none starts. */
  callStartDelayMs: number | null;
  /** `null`: a call lasts until `phone.endCall`. */
  callDurationMs: number | null;

  locationOn: boolean;
  /** The fix that a search gets after `afterMs`. `null`: none ever comes. */
  fix: (Position & { afterMs: number }) | null;

  /** Permissions for which Android no longer shows a dialog. */
  blockedPermissions: PermissionName[];
  /** Android 15 blocks the SMS permissions of a sideloaded app until its settings allow them. */
  isSmsRestricted: boolean;

  apps: InstalledApp[];
  /** Installed, but updating, disabled or on unmounted storage. */
  unavailablePackages: string[];
  isAppScanFailing: boolean;
  canPinShortcuts: boolean;
  missingSystemApps: SystemApp[];
  missingSettingsPages: SystemSettingsPage[];

  addressBook: AddressBookEntry[];
  hasCamera: boolean;
  /** In the browser, shows a keyboard and reports its height while a field has focus. */
  hasOnScreenKeyboard: boolean;
  isDoNotDisturbOn: boolean;
  isStorageReadFailing: boolean;
  isStorageWriteFailing: boolean;
}

export type PhonePatch = Partial<
  Omit<PhoneConfig, 'permissions'> & {
    permissions: Partial<PhoneConfig['permissions']>;
    lastKnownFix: (Position & { ageMs: number }) | null;
  }
>;

export const FIRST_SIM: SimCard = { subscriptionId: 1, slotIndex: 0, label: 'Home', region: 'US' };

export const SECOND_SIM: SimCard = { subscriptionId: 2, slotIndex: 1, label: 'Work', region: 'US' };

export const SIM_PATCHES = {
  none: { simCards: [], defaultSmsSubscriptionId: null, defaultVoiceSubscriptionId: null },
  single: { simCards: [FIRST_SIM], defaultSmsSubscriptionId: 1, defaultVoiceSubscriptionId: 1 },
  dualAskEveryTime: {
    simCards: [FIRST_SIM, SECOND_SIM],
    defaultSmsSubscriptionId: null,
    defaultVoiceSubscriptionId: null,
  },
} satisfies Record<string, PhonePatch>;

export function assignSimRegion(simCards: SimCard[], region: string | null): SimCard[] {
  return simCards.map(simCard => ({ ...simCard, region }));
}

export const DEFAULT_FIX = { lat: 38.88947, lng: -77.03524, accuracyM: 12, afterMs: 1000 };

export function createPermissionFlags(isGranted: boolean): PhoneConfig['permissions'] {
  return {
    contacts: isGranted,
    phone: isGranted,
    sendSms: isGranted,
    receiveSms: isGranted,
    location: isGranted,
    backgroundLocation: isGranted,
    notifications: isGranted,
    camera: isGranted,
  };
}

/** A working phone on which the app has just been installed. */
export const DEFAULT_CONFIG: PhoneConfig = {
  locale: 'en-US',
  region: 'US',
  timeZone: 'America/New_York',
  is24HourClock: true,
  fontScale: 1,
  isReduceMotionEnabled: false,
  isScreenReaderEnabled: false,
  apiLevel: 36,
  manufacturer: 'Simulated',
  appVersion: '1.0.0',
  alarmDelayMs: 0,
  serviceRestartDelayMs: null,

  ...SIM_PATCHES.single,
  signal: true,
  isAirplaneModeOn: false,
  supportsIncomingSms: true,
  radioFaults: [],
  smsResultDelayMs: 0,
  callStartDelayMs: 0,
  callDurationMs: null,

  locationOn: true,
  isLocationPrecise: true,
  fix: DEFAULT_FIX,

  permissions: createPermissionFlags(false),
  blockedPermissions: [],
  isSmsRestricted: false,
  isPermissionAutoResetOn: true,
  isMedicalIdChannelBlocked: false,

  isDefaultHome: false,
  apps: [],
  unavailablePackages: [],
  isAppScanFailing: false,
  canPinShortcuts: true,
  missingSystemApps: [],
  missingSettingsPages: [],

  batteryPercent: 82,
  isCharging: false,
  isBatteryExempt: false,
  isBackgroundRestricted: false,
  isPowerSaveBlockingLocation: false,
  isRingerOff: false,
  isDoNotDisturbOn: false,

  addressBook: [],
  hasCamera: true,
  hasOnScreenKeyboard: false,
  isStorageReadFailing: false,
  isStorageWriteFailing: false,
};
