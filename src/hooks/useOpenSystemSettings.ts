import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemSettingsPage } from '../device/SystemControl';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/**
 * Returns a function that opens `page`, and resolves on return with `deviceStatus` refreshed.
 * If the phone has no such page, it shows a message and resolves `false`.
 */
export function useOpenSystemSettings(): (page: SystemSettingsPage) => Promise<boolean> {
  const { t } = useTranslation();
  const { device, deviceStatus, setupSession } = useServices();
  const { showMessage } = useDialogs();
  return useCallback(
    async page => {
      const wasOpened = await setupSession.runWithSystemUi(() => device.system.openSettings(page));
      if (!wasOpened) {
        await showMessage({
          title: t('permissions.missingPageTitle'),
          message: t('permissions.missingPageMessage', {
            pageName: t(`permissions.pageNames.${page}`),
          }),
        });
      }
      await deviceStatus.refresh();
      return wasOpened;
    },
    [device, deviceStatus, setupSession, showMessage, t],
  );
}
