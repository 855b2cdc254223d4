import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useStoredData } from '../../hooks/useStoredData';
import { listCalls, listMessages } from '../../services/sos/eventQueries';
import { getHeadline } from '../../services/sos/statusSummary';
import { buildMapLink } from '../../utils/mapLink';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { ResultRows } from './ResultRows';
import { useEventTitle } from './useEventTitle';

export function SosEventScreen({ route }: ScreenProps<{ eventId: string }>) {
  const { t } = useTranslation();
  const getName = useDisplayName();
  const getTitle = useEventTitle();
  const event = useStoredData(data => data.sosEvents.find(({ id }) => id === route.params.eventId));

  if (event === undefined) {
    return <Screen title={t('sos.history.title')} />;
  }
  const { lat, lng } = event;
  return (
    <Screen title={getTitle(event)} subtitle={getHeadline(event, { t, getName })}>
      <ResultRows
        event={event}
        messages={listMessages(event).filter(({ kind }) => kind !== 'preliminary')}
        calls={listCalls(event)}
      />
      {lat !== null && lng !== null && (
        <StatusRow
          tone="info"
          icon="map-marker"
          title={t('sos.history.position')}
          detail={buildMapLink({ lat, lng })}
        />
      )}
    </Screen>
  );
}
