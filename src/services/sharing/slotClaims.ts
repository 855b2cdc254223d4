import { SCHEDULE_CATCH_UP_MS } from '../../constants/sharing';
import type { Clock } from '../../device/Clock';
import type { AutoShare } from '../../storage/records/sharing';
import type { Instant, SharingState, SlotClaim } from '../../storage/records/sharingState';
import { toCurrentClockTime } from './instant';
import { findSlotStart, getIntervalMs, getNextSlotBoundary } from './scheduleSlots';

export interface UnclaimedSlot {
  slotStart: number;
  /** Later than `slotStart` while the schedule catches up after a late send. */
  sendTime: number;
}

function findClaim(claims: SlotClaim[], scheduleId: string): SlotClaim | undefined {
  return claims.find(claim => claim.scheduleId === scheduleId);
}

/** Returns the current slot if it can still be sent, or else the next one that can. */
export function findUnclaimedSlot(
  clock: Clock,
  schedule: AutoShare,
  claims: SlotClaim[],
  now: Instant,
): UnclaimedSlot {
  const claim = findClaim(claims, schedule.id);
  const lastSendTime = claim?.startedAt ? toCurrentClockTime(claim.startedAt, now) : -Infinity;
  const earliestSendTime = lastSendTime + getIntervalMs(schedule) - SCHEDULE_CATCH_UP_MS;

  function searchFrom(time: number): UnclaimedSlot {
    const slotStart = findSlotStart(clock, schedule, time);
    const isUnclaimed =
      slotStart !== null && slotStart !== claim?.slotStart && slotStart > lastSendTime;
    if (
      isUnclaimed &&
      (earliestSendTime <= time || findSlotStart(clock, schedule, earliestSendTime) === slotStart)
    ) {
      // `slotStart` precedes its boundary if it falls in the hour that summer time skips.
      const entryTime = time > now.time ? time : slotStart;
      return { slotStart, sendTime: Math.max(entryTime, earliestSendTime) };
    }
    return searchFrom(getNextSlotBoundary(clock, schedule, time));
  }

  return searchFrom(now.time);
}

export function replaceClaims(claims: SlotClaim[], newClaims: SlotClaim[]): SlotClaim[] {
  return [...claims.filter(claim => !findClaim(newClaims, claim.scheduleId)), ...newClaims];
}

/** Makes `schedules` start with their next slot, instead of late in the one that contains `time`. */
export function skipCurrentSlots(
  clock: Clock,
  state: SharingState,
  schedules: AutoShare[],
  time: number,
): SharingState {
  const newClaims = schedules.flatMap(schedule => {
    const slotStart = findSlotStart(clock, schedule, time);
    const startedAt = findClaim(state.slotClaims, schedule.id)?.startedAt ?? null;
    return slotStart === null ? [] : { scheduleId: schedule.id, slotStart, startedAt };
  });
  return { ...state, slotClaims: replaceClaims(state.slotClaims, newClaims) };
}
