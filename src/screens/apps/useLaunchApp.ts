import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { AppIdentity } from '../../services/apps/appList';

/** Returns a function that opens an app, or shows why it did not open. */
export function useLaunchApp(): (app: AppIdentity) => Promise<void> {
  const { t } = useTranslation();
  const { appCatalog } = useServices();
  const { showMessage } = useDialogs();
  return useCallback(
    async app => {
      const outcome = await appCatalog.launchApp(app);
      if (outcome !== 'launched') {
        await showMessage({
          title: t('apps.launchFailedTitle', { label: app.label }),
          message: t(`apps.launchFailures.${outcome}`),
        });
      }
    },
    [appCatalog, showMessage, t],
  );
}
