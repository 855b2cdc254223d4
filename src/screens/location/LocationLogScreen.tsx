import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useStoredData } from '../../hooks/useStoredData';
import type { LocationSend } from '../../storage/records/locationSend';
import { LocationLogEntry } from './LocationLogEntry';

const MIN_ENTRY_HEIGHT = 100;

export function LocationLogScreen() {
  const { t } = useTranslation();
  const entries = useStoredData(data => data.locationSends);
  const renderEntry = useCallback(
    (entry: LocationSend) => (
      <LocationLogEntry
        entry={entry}
        isLatestForRecipient={entries.find(({ to }) => to === entry.to) === entry}
      />
    ),
    [entries],
  );

  if (entries.length === 0) {
    return (
      <Screen title={t('location.log.title')}>
        <EmptyState
          icon="history"
          title={t('location.log.emptyTitle')}
          message={t('location.log.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <PagedList
        items={entries}
        getKey={entry => entry.id}
        renderItem={renderEntry}
        minRowHeight={MIN_ENTRY_HEIGHT}
        header={<ScreenTitle title={t('location.log.title')} />}
      />
    </ScreenFrame>
  );
}
