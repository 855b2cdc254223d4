import type { PermissionName } from './Permissions';

export interface SimCard {
  subscriptionId: number;
  slotIndex: number;
  label: string;
  /** ISO 3166-1 alpha-2 code in upper case. */
  region: string | null;
}

/** A snapshot of the phone's configuration and readiness. */
export interface DeviceStatus {
  /** BCP 47 tag. */
  locale: string;
  /** ISO 3166-1 alpha-2 code in upper case: from the SIM, else the network, else the locale. */
  region: string | null;
  is24HourClock: boolean;
  fontScale: number;
  isReduceMotionEnabled: boolean;
  isScreenReaderEnabled: boolean;

  apiLevel: number;
  manufacturer: string;
  appVersion: string;

  /** `notifications` is also `false` when the sharing notice's channel is blocked. */
  permissions: Record<PermissionName, boolean>;
  /** Android revokes the permissions after months without use. Always `false` below API 30. */
  isPermissionAutoResetOn: boolean;
  isMedicalIdChannelBlocked: boolean;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  isDefaultHome: boolean;

  /** `false` in the `lite` flavour and on devices without telephony. */
  supportsIncomingSms: boolean;
  /** Readable without a permission, unlike `simCards`. */
  hasSim: boolean;
  /** Empty without the phone permission. */
  simCards: SimCard[];
  /** `null` when the phone is set to "ask every time". */
  defaultSmsSubscriptionId: number | null;
  defaultVoiceSubscriptionId: number | null;
  /** A hint for retries, never a reason to skip a send. `true` when unknown. */
  hasCellService: boolean;
  isAirplaneModeOn: boolean;

  /** 0 to 100, or `null` when unknown. */
  batteryPercent: number | null;
  isCharging: boolean;
  /** Exempt from battery optimisation, which also allows exact alarms and background starts. */
  isBatteryExempt: boolean;
  /** The app's battery usage is set to "Restricted". */
  isBackgroundRestricted: boolean;
  /** Battery Saver is on in a mode that stops location while the screen is off. */
  isPowerSaveBlockingLocation: boolean;
  /** Silent mode, vibrate mode or ring volume 0. */
  isRingerOff: boolean;
}
