import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../device/Permissions';
import { isTextableContact } from '../services/people';
import type { FindingName } from '../services/safety/findings';
import { listMissingPermissions } from '../services/sharing/sharingPermissions';
import { useDialogs } from './useDialogs';
import { useEnableRinger } from './useEnableRinger';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useRequestHomeRole } from './useRequestHomeRole';
import { useRequestPermission } from './useRequestPermission';
import { useRequestSmsPermissions } from './useRequestSmsPermissions';
import { useServices } from './useServices';
import { useShowSettingsGuide } from './useShowSettingsGuide';

/** Returns the action of each finding's button. */
export function useRemedies(): Record<FindingName, () => unknown> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, deviceStatus } = useServices();
  const { showMessage } = useDialogs();
  const enableRinger = useEnableRinger();
  const openSystemSettings = useOpenSystemSettings();
  const requestHomeRole = useRequestHomeRole();
  const requestPermission = useRequestPermission();
  const requestSmsPermissions = useRequestSmsPermissions();
  const showSettingsGuide = useShowSettingsGuide();

  function addSosRecipient(): void {
    if (store.getData().contacts.some(isTextableContact)) {
      navigation.navigate('SosRecipientPicker');
    } else {
      navigation.navigate('ContactEditor', { isSosRecipient: true });
    }
  }

  /** Stops at the first refusal, or once the user has left the screen. */
  async function requestPermissions(names: PermissionName[]): Promise<void> {
    for (const name of names) {
      if (!(await requestPermission(name)) || !navigation.isFocused()) {
        return;
      }
    }
  }

  /** A request counts approximate location as granted, even when Android shows no dialog. */
  async function requestPreciseLocation(): Promise<void> {
    await requestPermission('location');
    if (!deviceStatus.getState().isLocationPrecise && navigation.isFocused()) {
      await showSettingsGuide('preciseLocation');
    }
  }

  async function retryStorage(failure: 'storageUnreadable' | 'storageUnwritable'): Promise<void> {
    if (!(await store.synchronize())) {
      await showMessage({
        title: t(`safety.${failure}Title`),
        message: t(`safety.${failure}Message`),
      });
    }
  }

  return {
    storageUnreadable: () => retryStorage('storageUnreadable'),
    noRecipients: addSosRecipient,
    noReachableRecipients: () => navigation.navigate('SosSettings'),
    airplaneMode: () => openSystemSettings('airplane_mode'),
    noSim: () => openSystemSettings('mobile_network'),
    smsDenied: requestSmsPermissions,
    phoneDenied: () => requestPermission('phone'),
    noSignal: () => openSystemSettings('mobile_network'),
    sosSmsRejected: () => navigation.navigate('TestSos'),
    homeRoleLost: requestHomeRole,
    locationDenied: () => requestPermission('location'),
    locationOff: () => openSystemSettings('location'),
    locationApproximate: requestPreciseLocation,
    backgroundRestricted: () => showSettingsGuide('backgroundUsage'),
    storageUnwritable: () => retryStorage('storageUnwritable'),
    sharingSuspended: () =>
      requestPermissions(listMissingPermissions(store.getData(), deviceStatus.getState())),
    backgroundLocationDenied: () => requestPermission('backgroundLocation'),
    incomingSmsDenied: () => requestPermission('receiveSms'),
    notificationsBlocked: () => requestPermission('notifications'),
    medicalIdChannelBlocked: () => showSettingsGuide('medicalIdChannel'),
    permissionAutoReset: () => showSettingsGuide('permissionAutoReset'),
    batterySaver: () => openSystemSettings('battery_saver'),
    batteryOptimized: () => openSystemSettings('battery_exemption'),
    selectedSimMissing: () => navigation.navigate('SimChoice'),
    damagedRecords: () => navigation.navigate('DamagedRecords'),
    requestsUnsupported: () => navigation.navigate('TrustedRequesterList'),
    ringerOff: enableRinger,
    emergencyNumbersOnly: addSosRecipient,
    batteryManager: () => showSettingsGuide('batteryManager'),
  };
}
