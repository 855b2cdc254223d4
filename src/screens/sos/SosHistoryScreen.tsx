import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useStoredData } from '../../hooks/useStoredData';
import { isHoldCompleted } from '../../services/sos/eventQueries';
import { getHeadline } from '../../services/sos/statusSummary';
import type { SosEvent } from '../../storage/records/sosEvent';
import { useEventTitle } from './useEventTitle';

export function SosHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useDisplayName();
  const getTitle = useEventTitle();
  const events = useStoredData(data => data.sosEvents);

  function renderEvent(event: SosEvent) {
    const text = { title: getTitle(event), detail: getHeadline(event, { t, getName }) };
    return isHoldCompleted(event) ? (
      <NavigationRow
        key={event.id}
        {...text}
        icon={event.isTest ? 'test-tube' : 'alarm-light'}
        onPress={() => navigation.navigate('SosEvent', { eventId: event.id })}
      />
    ) : (
      <StatusRow key={event.id} {...text} tone="info" icon="close-circle-outline" />
    );
  }

  return (
    <Screen title={t('sos.history.title')}>
      {events.map(renderEvent)}
      {events.length === 0 && (
        <EmptyState
          icon="history"
          title={t('sos.history.empty')}
          message={t('sos.history.emptyDetail')}
        />
      )}
    </Screen>
  );
}
