import type { Clock } from '../device/Clock';

/**
 * Returns a `Date` whose UTC fields equal the local time at `epochMs`. Hermes caches its time zone
 * for the life of the process, so local `Date` getters are wrong after a time zone change.
 */
export function toWallClockDate(clock: Clock, epochMs: number): Date {
  return new Date(epochMs + clock.getUtcOffsetMs(epochMs));
}

/** Returns the local calendar date as `YYYY-MM-DD`. */
export function toLocalIsoDate(clock: Clock, epochMs: number): string {
  return toWallClockDate(clock, epochMs).toISOString().slice(0, 10);
}

/** Returns the local time as `HH:mm` in ASCII digits. */
export function toLocalIsoTime(clock: Clock, epochMs: number): string {
  return toWallClockDate(clock, epochMs).toISOString().slice(11, 16);
}
