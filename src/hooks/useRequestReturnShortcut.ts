import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { requestReturnShortcut } from '../services/apps/returnShortcut';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that asks the standard launcher to pin our shortcut, and shows a refusal. */
export function useRequestReturnShortcut(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, setupSession } = useServices();
  const { showMessage } = useDialogs();
  return useCallback(async () => {
    const isRequested = await requestReturnShortcut(device, setupSession, t('apps.shortcut.label'));
    if (!isRequested) {
      await showMessage({
        title: t('apps.shortcut.failedTitle'),
        message: t('apps.shortcut.failedMessage'),
      });
    }
  }, [device, setupSession, showMessage, t]);
}
