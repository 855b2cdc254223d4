import type { Clock } from '../device/Clock';
import { toLocalIsoDate, toLocalIsoTime, toWallClockDate } from './localTime';

export interface ClockFace {
  digits: string;
  /** `null` on a 24-hour clock. */
  dayPeriod: 'AM' | 'PM' | null;
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so it happens once, on first use. */
function createLazyFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (wallClockDate: Date): string => {
    format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return format.format(wallClockDate);
  };
}

/** Formats dates and times for display and speech. SMS text uses `toLocalIsoTime` instead. */
export function createDateFormatter(clock: Clock, locale: string, is24HourClock: boolean) {
  const weekdayFormat = createLazyFormat(locale, { weekday: 'long' });
  const dayAndMonthFormat = createLazyFormat(locale, { day: 'numeric', month: 'long' });
  const dateFormat = createLazyFormat(locale, { day: 'numeric', month: 'long', year: 'numeric' });

  function toClockFace(isoTime: string): ClockFace {
    if (is24HourClock) {
      return { digits: isoTime, dayPeriod: null };
    }
    const hour = Number(isoTime.slice(0, 2));
    return { digits: `${hour % 12 || 12}${isoTime.slice(2)}`, dayPeriod: hour < 12 ? 'AM' : 'PM' };
  }

  /** Formats a time of day given as `HH:mm`. */
  function formatIsoTime(isoTime: string): string {
    const { digits, dayPeriod } = toClockFace(isoTime);
    return dayPeriod === null ? digits : `${digits}\u00a0${dayPeriod}`;
  }

  /** Formats a calendar date given as `YYYY-MM-DD`. No time zone shifts it. */
  function formatIsoDate(isoDate: string): string {
    return dateFormat(new Date(`${isoDate}T12:00:00Z`));
  }

  return {
    formatIsoTime,
    formatIsoDate,
    getClockFace: (epochMs: number) => toClockFace(toLocalIsoTime(clock, epochMs)),
    formatTime: (epochMs: number) => formatIsoTime(toLocalIsoTime(clock, epochMs)),
    formatDate: (epochMs: number) => formatIsoDate(toLocalIsoDate(clock, epochMs)),
    formatWeekday: (epochMs: number) => weekdayFormat(toWallClockDate(clock, epochMs)),
    formatDayAndMonth: (epochMs: number) => dayAndMonthFormat(toWallClockDate(clock, epochMs)),
  };
}
