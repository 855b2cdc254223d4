import type { DeviceStatus } from '../../../src/device/DeviceStatus';
import type { SystemControl } from '../../../src/device/SystemControl';
import type { PhoneState } from '../PhoneState';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';
import { hasCellService } from '../system/radio';

function readStatus(state: PhoneState): DeviceStatus {
  const { permissions } = state;
  const backgroundLocation =
    permissions.location && (permissions.backgroundLocation || state.apiLevel < 29);
  return {
    locale: state.locale,
    region: state.region,
    is24HourClock: state.is24HourClock,
    fontScale: state.fontScale,
    isReduceMotionEnabled: state.isReduceMotionEnabled,
    isScreenReaderEnabled: state.isScreenReaderEnabled,
    apiLevel: state.apiLevel,
    manufacturer: state.manufacturer,
    appVersion: state.appVersion,
    permissions: { ...permissions, backgroundLocation },
    isPermissionAutoResetOn: state.isPermissionAutoResetOn && state.apiLevel >= 30,
    isMedicalIdChannelBlocked: state.isMedicalIdChannelBlocked,
    isLocationEnabled: state.locationOn,
    isLocationPrecise: permissions.location && state.isLocationPrecise,
    isDefaultHome: state.isDefaultHome,
    supportsIncomingSms: state.supportsIncomingSms,
    hasSim: state.simCards.length > 0,
    simCards: permissions.phone ? state.simCards : [],
    defaultSmsSubscriptionId: state.defaultSmsSubscriptionId,
    defaultVoiceSubscriptionId: state.defaultVoiceSubscriptionId,
    hasCellService: hasCellService(state),
    isAirplaneModeOn: state.isAirplaneModeOn,
    batteryPercent: state.batteryPercent,
    isCharging: state.isCharging,
    isBatteryExempt: state.isBatteryExempt,
    isBackgroundRestricted: state.isBackgroundRestricted,
    isPowerSaveBlockingLocation: state.isPowerSaveBlockingLocation,
    isRingerOff: state.isRingerOff,
  };
}

export function createSystemControl(system: PhoneSystem, process: AppProcess): SystemControl {
  const { state, surfaces } = system;
  return {
    getStatus: async () => readStatus(state.getState()),
    onStatusChange: process.statusChange.subscribe,
    async openSettings(page) {
      if (state.getState().missingSettingsPages.includes(page)) {
        return false;
      }
      return surfaces.showPrompt({ kind: 'settings', page }, () => true);
    },
    async getRegionNames(regionCodes, locale) {
      const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
      return Object.fromEntries(regionCodes.map(code => [code, displayNames.of(code) ?? code]));
    },
    async enableRinger() {
      if (state.getState().isDoNotDisturbOn) {
        return false;
      }
      state.setState({ isRingerOff: false });
      process.statusChange.emit();
      return true;
    },
  };
}
