import type { DeviceStatus } from '../../device/DeviceStatus';
import type { PermissionName } from '../../device/Permissions';
import type { SystemSettingsPage } from '../../device/SystemControl';
import type { en } from '../../i18n/en';
import { findBatteryManager, type BatteryManagerName } from './batteryManagers';

/** From Android 15, the SMS permissions of a sideloaded app are restricted settings. */
const RESTRICTED_SMS_API_LEVEL = 35;

type StepName = keyof typeof en.permissions.steps;

export type SettingsGuideName =
  | PermissionName
  | 'preciseLocation'
  | 'backgroundUsage'
  | 'batteryManager'
  | 'medicalIdChannel'
  | 'permissionAutoReset';

/** Instructions for a change that only the user can make, in the system settings. */
export interface SettingsGuide {
  page: SystemSettingsPage;
  stepNames: StepName[];
  /** Steps for a phone that refuses `stepNames` as a restricted setting. */
  restrictedStepNames?: StepName[];
  /** `null` if the app cannot read the setting. */
  isComplete: boolean | null;
}

const PERMISSION_STEP_NAMES: Record<PermissionName, StepName[]> = {
  contacts: ['tapPermissions', 'tapContacts', 'chooseAllow'],
  phone: ['tapPermissions', 'tapPhone', 'chooseAllow'],
  sendSms: ['tapPermissions', 'tapSms', 'chooseAllow'],
  receiveSms: ['tapPermissions', 'tapSms', 'chooseAllow'],
  location: ['tapPermissions', 'tapLocation', 'chooseWhileUsing'],
  backgroundLocation: ['tapPermissions', 'tapLocation', 'chooseAllTheTime'],
  notifications: ['enableNotifications', 'enableSharingChannel'],
  camera: ['tapPermissions', 'tapCamera', 'chooseAllow'],
};

const BATTERY_MANAGER_STEP_NAMES: Record<BatteryManagerName, StepName[]> = {
  samsung: ['tapBattery', 'chooseUnrestricted', 'openUsageLimits', 'removeFromSleepingApps'],
  xiaomi: ['enableAutostart', 'chooseNoRestrictions', 'allowSmsWithoutPrompt'],
  huawei: ['openAppLaunch', 'disableAutomaticLaunch', 'enableManualLaunch'],
  oppo: ['tapBattery', 'enableBackgroundActivity', 'allowSmsWithoutPrompt'],
  vivo: ['tapBattery', 'allowBackgroundPower', 'enableAutostart'],
};

function getBatteryManagerGuide({ manufacturer }: DeviceStatus): SettingsGuide {
  const batteryManager = findBatteryManager(manufacturer);
  return {
    page: 'app_details',
    stepNames: batteryManager ? BATTERY_MANAGER_STEP_NAMES[batteryManager] : [],
    isComplete: null,
  };
}

function getPermissionGuide(name: PermissionName, status: DeviceStatus): SettingsGuide {
  const canBeRestricted =
    (name === 'sendSms' || name === 'receiveSms') && status.apiLevel >= RESTRICTED_SMS_API_LEVEL;
  return {
    page: name === 'notifications' ? 'notifications' : 'app_details',
    stepNames: PERMISSION_STEP_NAMES[name],
    restrictedStepNames: canBeRestricted
      ? ['openAppMenu', 'allowRestrictedSettings', 'repeatSmsSteps']
      : undefined,
    isComplete: status.permissions[name],
  };
}

export function getSettingsGuide(name: SettingsGuideName, status: DeviceStatus): SettingsGuide {
  switch (name) {
    case 'preciseLocation':
      return {
        page: 'app_details',
        stepNames: ['tapPermissions', 'tapLocation', 'enablePreciseLocation'],
        isComplete: status.isLocationPrecise,
      };
    case 'backgroundUsage':
      return {
        page: 'app_details',
        stepNames: ['tapBattery', 'chooseUnrestricted'],
        isComplete: !status.isBackgroundRestricted,
      };
    case 'batteryManager':
      return getBatteryManagerGuide(status);
    case 'medicalIdChannel':
      return {
        page: 'notifications',
        stepNames: ['enableMedicalIdChannel'],
        isComplete: !status.isMedicalIdChannelBlocked,
      };
    case 'permissionAutoReset':
      return {
        page: 'app_details',
        stepNames: ['tapPermissions', 'disableAutoReset'],
        isComplete: !status.isPermissionAutoResetOn,
      };
    default:
      return getPermissionGuide(name, status);
  }
}
