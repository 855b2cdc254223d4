import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

/** Shown while storage cannot be read, when the record would otherwise appear empty. */
export function UnreadableRecordScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const retryButton = (
    <BigButton label={t('common.retry')} variant="primary" onPress={store.synchronize} />
  );
  return (
    <Screen title={t('medical.title')} barAction={retryButton}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('medical.unreadableTitle')}
        message={t('medical.unreadableHint')}
      />
    </Screen>
  );
}
