import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useServices } from '../../hooks/useServices';
import type { SharingFeature } from '../../services/sharing/sharingConfig';
import {
  listFeaturePermissions,
  type SharingPermission,
} from '../../services/sharing/sharingPermissions';

/** Requests what location sharing needs from Android, each item after its reason. */
export function useSharingAccess() {
  const { t } = useTranslation();
  const { deviceStatus } = useServices();
  const { requestConfirmation, showMessage } = useDialogs();
  const requestPermission = useRequestPermission();
  const openSystemSettings = useOpenSystemSettings();

  function confirmReason(name: SharingPermission | 'batteryExemption'): Promise<boolean> {
    return requestConfirmation({
      title: t(`location.access.${name}.title`),
      message: t(`location.access.${name}.reason`),
      confirmLabel: t('location.access.continue'),
      cancelLabel: t('common.notNow'),
    });
  }

  /** Stops at the first refusal. */
  async function requestAccess(features: SharingFeature[]): Promise<void> {
    await deviceStatus.refresh();
    for (const name of listFeaturePermissions(features)) {
      const isGranted =
        deviceStatus.getState().permissions[name] ||
        ((await confirmReason(name)) && (await requestPermission(name)));
      if (!isGranted) {
        return;
      }
    }
    if (!deviceStatus.getState().isBatteryExempt && (await confirmReason('batteryExemption'))) {
      await openSystemSettings('battery_exemption');
    }
  }

  /** Resolves whether `feature` may be enabled, which requires that the notice can be shown. */
  async function prepareFeature(feature: SharingFeature): Promise<boolean> {
    await requestAccess([feature]);
    const canShowNotice = deviceStatus.getState().permissions.notifications;
    if (!canShowNotice) {
      await showMessage({
        title: t('location.access.noticeRequiredTitle'),
        message: t('location.access.noticeRequiredMessage'),
      });
    }
    return canShowNotice;
  }

  return { requestAccess, prepareFeature };
}
