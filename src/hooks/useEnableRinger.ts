import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useServices } from './useServices';

/** Returns a function that restores the ringer, or offers the sound settings if Android refuses. */
export function useEnableRinger(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, deviceStatus } = useServices();
  const { requestConfirmation } = useDialogs();
  const openSystemSettings = useOpenSystemSettings();
  return useCallback(async () => {
    if (await device.system.enableRinger()) {
      await deviceStatus.refresh();
      device.feedback.announceForAccessibility(t('safety.ringerEnabled'));
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('safety.doNotDisturbTitle'),
      message: t('safety.doNotDisturbMessage'),
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await openSystemSettings('sound');
    }
  }, [device, deviceStatus, openSystemSettings, requestConfirmation, t]);
}
