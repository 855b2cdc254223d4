import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { ProgressRow } from '../../components/ProgressRow';
import { useAppCatalog } from '../../hooks/useAppCatalog';
import { useServices } from '../../hooks/useServices';

/** Says why the App Picker has no rows. */
export function AppScanState() {
  const { t } = useTranslation();
  const { appCatalog } = useServices();
  const scanStatus = useAppCatalog(state => state.scanStatus);

  switch (scanStatus) {
    case 'pending':
      return <ProgressRow title={t('apps.picker.loading')} />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('apps.picker.failedTitle')}
          message={t('apps.picker.failedMessage')}
        >
          <BigButton
            label={t('common.retry')}
            icon="refresh"
            variant="outlined"
            onPress={appCatalog.rescan}
          />
        </EmptyState>
      );
    case 'succeeded':
      return (
        <EmptyState
          icon="apps"
          title={t('apps.picker.emptyTitle')}
          message={t('apps.picker.emptyMessage')}
        />
      );
  }
}
