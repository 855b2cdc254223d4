import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Clock } from '../../device/Clock';
import type { AutoShare } from '../../storage/records/sharing';

/**
 * The window runs in local time from `activeFrom` (inclusive) to `activeTo` (exclusive), and equal
 * times mean the whole day. It is divided into slots of `intervalMinutes`, from its start.
 */
export type ScheduleTiming = Pick<AutoShare, 'intervalMinutes' | 'activeFrom' | 'activeTo'>;

function parseTimeOfDayMs(isoTime: string): number {
  return Number(isoTime.slice(0, 2)) * HOUR_MS + Number(isoTime.slice(3)) * MINUTE_MS;
}

function getMsSinceWindowStart({ activeFrom }: ScheduleTiming, localTime: number): number {
  return (((localTime - parseTimeOfDayMs(activeFrom)) % DAY_MS) + DAY_MS) % DAY_MS;
}

function getWindowDurationMs(timing: ScheduleTiming): number {
  return isAllDay(timing)
    ? DAY_MS
    : getMsSinceWindowStart(timing, parseTimeOfDayMs(timing.activeTo));
}

export function isAllDay({ activeFrom, activeTo }: ScheduleTiming): boolean {
  return activeFrom === activeTo;
}

export function getIntervalMs({ intervalMinutes }: ScheduleTiming): number {
  return intervalMinutes * MINUTE_MS;
}

export function countSlotsPerDay(timing: ScheduleTiming): number {
  return Math.ceil(getWindowDurationMs(timing) / getIntervalMs(timing));
}

/** Returns the start of the slot that contains `time`, or `null` outside the window. */
export function findSlotStart(clock: Clock, timing: ScheduleTiming, time: number): number | null {
  const utcOffsetMs = clock.getUtcOffsetMs(time);
  const msSinceWindowStart = getMsSinceWindowStart(timing, time + utcOffsetMs);
  if (msSinceWindowStart >= getWindowDurationMs(timing)) {
    return null;
  }
  const slotStart = time - (msSinceWindowStart % getIntervalMs(timing));
  // The hour that repeats when summer time ends lengthens the running slot.
  const hasSummerTimeEnded = clock.getUtcOffsetMs(slotStart) > utcOffsetMs;
  return hasSummerTimeEnded ? findSlotStart(clock, timing, slotStart) : slotStart;
}

/**
 * Returns the earliest time after `time` at which a slot can start. Within a day of a change of UTC
 * offset it considers both offsets, so the caller must check the result with `findSlotStart`.
 */
export function getNextSlotBoundary(clock: Clock, timing: ScheduleTiming, time: number): number {
  const intervalMs = getIntervalMs(timing);
  const boundaries = [time, time + DAY_MS].map(offsetTime => {
    const msSinceWindowStart = getMsSinceWindowStart(
      timing,
      time + clock.getUtcOffsetMs(offsetTime),
    );
    const nextSlotIndex = Math.floor(msSinceWindowStart / intervalMs) + 1;
    const isInWindow = nextSlotIndex < countSlotsPerDay(timing);
    return time - msSinceWindowStart + (isInWindow ? nextSlotIndex * intervalMs : DAY_MS);
  });
  return Math.min(...boundaries);
}
