import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeSimCard = {
  subscriptionId: number;
  slotIndex: number;
  label: string;
  country: string;
};

/** A field is absent if it has no value or could not be read. */
export type NativeStatus = {
  locale?: string;
  simCountry?: string;
  networkCountry?: string;
  localeCountry?: string;
  is24HourClock?: boolean;
  fontScale?: number;
  isPermissionAutoResetOn?: boolean;
  isMedicalIdChannelBlocked?: boolean;
  isLocationEnabled?: boolean;
  isLocationPrecise?: boolean;
  isDefaultHome?: boolean;
  supportsIncomingSms?: boolean;
  hasSim?: boolean;
  simCards?: NativeSimCard[];
  defaultSmsSubscriptionId?: number;
  defaultVoiceSubscriptionId?: number;
  hasCellService?: boolean;
  isAirplaneModeOn?: boolean;
  isBatteryExempt?: boolean;
  isBackgroundRestricted?: boolean;
  isPowerSaveBlockingLocation?: boolean;
  isRingerOff?: boolean;
};

export interface Spec extends TurboModule {
  getStatus(): Promise<NativeStatus>;
  openSettings(page: string): Promise<boolean>;
  getRegionNames(regionCodes: string[], locale: string): Promise<{ [regionCode: string]: string }>;
  enableRinger(): Promise<boolean>;
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightSystem');
