import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { SosEvent } from '../../storage/records/sosEvent';

/** Returns a function that names an event by its date and time, and marks a test. */
export function useEventTitle(): (event: SosEvent) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  return ({ isTest, startedAt }) =>
    t(isTest ? 'sos.history.testTitle' : 'sos.history.eventTitle', {
      date: formatDate(startedAt),
      time: formatTime(startedAt),
    });
}
