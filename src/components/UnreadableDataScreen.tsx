import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { BigButton } from './BigButton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown while storage cannot be read, when the data would otherwise appear empty. */
export function UnreadableDataScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const retryButton = (
    <BigButton label={t('common.retry')} variant="primary" onPress={store.synchronize} />
  );
  return (
    <Screen title={title} barAction={retryButton}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.unreadableTitle')}
        message={t('common.unreadableHint')}
      />
    </Screen>
  );
}
