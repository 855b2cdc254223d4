import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../constants/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { isAllDay, type ScheduleTiming } from '../../services/sharing/scheduleSlots';
import { toWallClockDate } from '../../utils/localTime';

/** Formatters for the phrases that several location screens share. */
export function useSharingText() {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const formatter = useDateFormatter();

  function getLocalDayNumber(epochMs: number): number {
    return Math.floor(toWallClockDate(clock, epochMs).getTime() / DAY_MS);
  }

  function formatDateTime(epochMs: number): string {
    const time = formatter.formatTime(epochMs);
    switch (getLocalDayNumber(epochMs) - getLocalDayNumber(clock.getTime())) {
      case 0:
        return t('location.dateTime.today', { time });
      case 1:
        return t('location.dateTime.tomorrow', { time });
      default:
        return t('location.dateTime.otherDay', {
          time,
          date: formatter.formatDayAndMonth(epochMs),
        });
    }
  }

  function formatTiming(timing: ScheduleTiming): string {
    const interval = t(`location.schedules.intervals.minutes${timing.intervalMinutes}`);
    return isAllDay(timing)
      ? t('location.schedules.allDaySummary', { interval })
      : t('location.schedules.summary', {
          interval,
          from: formatter.formatIsoTime(timing.activeFrom),
          to: formatter.formatIsoTime(timing.activeTo),
        });
  }

  return { formatDateTime, formatTiming };
}
