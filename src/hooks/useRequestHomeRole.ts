import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { requestHomeRole } from '../services/apps/homeRole';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that asks Android for the Home role, and resolves whether it is held. */
export function useRequestHomeRole(): () => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useDialogs();
  return useCallback(async () => {
    try {
      return await services.setupSession.runWithSystemUi(() => requestHomeRole(services));
    } catch {
      await showMessage({
        title: t('apps.homeRole.chooserFailedTitle'),
        message: t('apps.homeRole.chooserFailedMessage'),
      });
      return false;
    }
  }, [services, showMessage, t]);
}
