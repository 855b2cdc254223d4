import { AccessibilityInfo } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import type { DeviceStatus } from '../device/DeviceStatus';
import { getApiLevel } from './apiLevel';
import { getPermissionGrants } from './permissions';
import NativeSystem, { type NativeStatus } from './specs/NativeSystem';

/** For fields that Kotlin omits. None of these values blocks an SOS. */
const FALLBACK_STATUS = {
  locale: 'en',
  is24HourClock: true,
  fontScale: 1,
  isPermissionAutoResetOn: false,
  isMedicalIdChannelBlocked: false,
  isLocationEnabled: true,
  isLocationPrecise: true,
  isDefaultHome: false,
  supportsIncomingSms: true,
  hasSim: true,
  defaultSmsSubscriptionId: null,
  defaultVoiceSubscriptionId: null,
  hasCellService: true,
  isAirplaneModeOn: false,
  isBatteryExempt: true,
  isBackgroundRestricted: false,
  isPowerSaveBlockingLocation: false,
  isRingerOff: false,
} satisfies Partial<DeviceStatus>;

type BatteryStatus = Pick<DeviceStatus, 'batteryPercent' | 'isCharging'>;

async function readOrDefault<Value>(
  read: () => Value | Promise<Value>,
  fallback: Value,
): Promise<Value> {
  try {
    return await read();
  } catch {
    return fallback;
  }
}

async function getBatteryStatus(): Promise<BatteryStatus> {
  const { batteryLevel = -1, batteryState } = await DeviceInfo.getPowerState();
  return {
    batteryPercent: batteryLevel >= 0 ? Math.round(batteryLevel * 100) : null,
    isCharging: batteryState === 'charging' || batteryState === 'full',
  };
}

/** `country` can be empty, lower case, or a numeric area such as the 419 of `es-419`. */
function toRegion(country = ''): string | null {
  return /^[a-z]{2}$/i.test(country) ? country.toUpperCase() : null;
}

export async function getDeviceStatus(): Promise<DeviceStatus> {
  const [
    nativeStatus,
    permissions,
    batteryStatus,
    manufacturer,
    appVersion,
    isReduceMotionEnabled,
    isScreenReaderEnabled,
  ] = await Promise.all([
    readOrDefault<NativeStatus>(() => NativeSystem.getStatus(), {}),
    getPermissionGrants(),
    readOrDefault(getBatteryStatus, { batteryPercent: null, isCharging: false }),
    readOrDefault(() => DeviceInfo.getManufacturer(), ''),
    readOrDefault(() => DeviceInfo.getVersion(), ''),
    readOrDefault(() => AccessibilityInfo.isReduceMotionEnabled(), false),
    readOrDefault(() => AccessibilityInfo.isScreenReaderEnabled(), false),
  ]);
  const { simCountry, networkCountry, localeCountry, simCards = [], ...fields } = nativeStatus;
  return {
    ...FALLBACK_STATUS,
    ...fields,
    ...batteryStatus,
    region: toRegion(simCountry) ?? toRegion(networkCountry) ?? toRegion(localeCountry),
    simCards: simCards.map(({ country, ...simCard }) => ({
      ...simCard,
      region: toRegion(country),
    })),
    apiLevel: getApiLevel(),
    permissions,
    manufacturer,
    appVersion,
    isReduceMotionEnabled,
    isScreenReaderEnabled,
  };
}
