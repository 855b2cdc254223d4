import { SECOND_MS } from '../../constants/time';
import type { Clock } from '../../device/Clock';
import type { Instant } from '../../storage/records/sharingState';

/** The two clocks are read in separate calls, so a smaller difference is not a clock change. */
const CLOCK_SKEW_TOLERANCE_MS = SECOND_MS;

export function getCurrentInstant(clock: Clock): Instant {
  return { time: clock.getTime(), ...clock.getUptime() };
}

function isSameBoot(instant: Instant, now: Instant): boolean {
  return instant.bootCount === now.bootCount && instant.elapsedMs <= now.elapsedMs;
}

/** Returns the time of `instant` on the wall clock as it is set at `now`. */
export function toCurrentClockTime(instant: Instant, now: Instant): number {
  const bootTime = now.time - now.elapsedMs;
  if (!isSameBoot(instant, now)) {
    return Math.min(instant.time, bootTime);
  }
  const time = bootTime + instant.elapsedMs;
  return Math.abs(time - instant.time) < CLOCK_SKEW_TOLERANCE_MS ? instant.time : time;
}

/**
 * Applies a clock change to `instant.time`, the only field that is still usable after a reboot.
 * Returns `instant` itself if the clock has not changed.
 */
export function rebaseInstant(instant: Instant, now: Instant): Instant {
  const time = Math.max(0, toCurrentClockTime(instant, now));
  return isSameBoot(instant, now) && time !== instant.time ? { ...instant, time } : instant;
}
