import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import { MINUTE_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { isEventOpen } from '../../services/sos/eventQueries';
import type { SosEvent } from '../../storage/records/sosEvent';

/** Keeps "I am safe", Retry and the replies within reach for as long as `event` is open. */
export function EndedSosPill({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices().device;
  // No store update marks the end of the open period.
  useCurrentTime(MINUTE_MS);

  if (!isEventOpen(event, clock)) {
    return null;
  }
  return (
    <StatusPill
      label={t('safety.pills.sosEnded')}
      icon="alarm-light"
      color="errorText"
      onPress={() => navigation.navigate('SosStatus')}
    />
  );
}
