import { MAX_SOS_DURATION_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { SosEvent } from '../../storage/records/sosEvent';

type Checkpoint = SosEvent['checkpoint'];

export function createCheckpoint(clock: Clock): Checkpoint {
  return { ageMs: 0, time: clock.getTime(), ...clock.getUptime() };
}

function getIntervalMs(earlier: Checkpoint, later: Checkpoint): number {
  if (later.bootCount === earlier.bootCount && later.elapsedMs >= earlier.elapsedMs) {
    return later.elapsedMs - earlier.elapsedMs;
  }
  // Only the wall clock spans a reboot. If it shows less than the uptime, it was reset and the
  // interval is unknown: assume one that ends automatic calls but not SMS retries.
  const wallIntervalMs = later.time - earlier.time;
  return wallIntervalMs >= later.elapsedMs ? wallIntervalMs : later.elapsedMs + MAX_SOS_DURATION_MS;
}

export function advanceCheckpoint(clock: Clock, previous: Checkpoint): Checkpoint {
  const checkpoint = createCheckpoint(clock);
  return { ...checkpoint, ageMs: previous.ageMs + getIntervalMs(previous, checkpoint) };
}

export function toWallClockTime(checkpoint: Checkpoint, ageMs: number): number {
  return checkpoint.time + ageMs - checkpoint.ageMs;
}

export function toAgeMs(checkpoint: Checkpoint, time: number): number {
  return checkpoint.ageMs + time - checkpoint.time;
}

export function getCurrentAgeMs({ checkpoint }: SosEvent, clock: Clock): number {
  return advanceCheckpoint(clock, checkpoint).ageMs;
}
