import { AUTO_SHARE_INTERVAL_MINUTES } from '../../constants/limits';
import { SCHEDULE_CATCH_UP_MS } from '../../constants/sharing';
import { MINUTE_MS } from '../../constants/time';
import type { AutoShare } from '../../storage/records/sharing';
import type { Instant, SharingState } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import type { ScheduledTask } from '../alarmScheduler';
import type { ServiceContext } from '../ServiceContext';
import type { AutomaticSender } from './automaticSender';
import { getCurrentInstant, rebaseInstant, toCurrentClockTime } from './instant';
import { findTextableContacts, listEnabledSchedules } from './sharingConfig';
import { retainPhones, updateSharingState } from './sharingStateUpdates';
import { findUnclaimedSlot, replaceClaims, type UnclaimedSlot } from './slotClaims';

const MIN_RECIPIENT_GAP_MS =
  Math.min(...AUTO_SHARE_INTERVAL_MINUTES) * MINUTE_MS - SCHEDULE_CATCH_UP_MS;

interface ScheduleSlot extends UnclaimedSlot {
  schedule: AutoShare;
}

function listSchedulePhones(data: StoredData, { contactIds }: AutoShare): string[] {
  return findTextableContacts(data, contactIds).map(({ phone }) => phone);
}

/** Omits each recipient whom another schedule has texted during `slot`, or just before it. */
function listDuePhones(data: StoredData, slot: ScheduleSlot, now: Instant): string[] {
  return listSchedulePhones(data, slot.schedule).filter(phone => {
    const lastSend = data.sharingState.lastScheduledSendByPhone[phone];
    const lastSendTime = lastSend ? toCurrentClockTime(lastSend, now) : -Infinity;
    return lastSendTime < slot.slotStart && now.time - lastSendTime >= MIN_RECIPIENT_GAP_MS;
  });
}

function claimSlots(slots: ScheduleSlot[], phones: string[], now: Instant): DataUpdate {
  return updateSharingState((state, { contacts }) => ({
    slotClaims: replaceClaims(
      state.slotClaims,
      slots.map(({ schedule, slotStart }) => ({
        scheduleId: schedule.id,
        slotStart,
        startedAt: now,
      })),
    ),
    lastScheduledSendByPhone: {
      ...retainPhones(
        state.lastScheduledSendByPhone,
        contacts.map(({ phone }) => phone),
      ),
      ...Object.fromEntries(phones.map(phone => [phone, now])),
    },
  }));
}

function hasClockChanged({ slotClaims }: SharingState, now: Instant): boolean {
  return slotClaims.some(
    ({ startedAt }) => startedAt && rebaseInstant(startedAt, now) !== startedAt,
  );
}

function rebaseClaims(now: Instant): DataUpdate {
  return updateSharingState(({ slotClaims, lastScheduledSendByPhone }) => ({
    slotClaims: slotClaims.map(claim => ({
      ...claim,
      startedAt: claim.startedAt && rebaseInstant(claim.startedAt, now),
    })),
    lastScheduledSendByPhone: Object.fromEntries(
      Object.entries(lastScheduledSendByPhone).map(([phone, instant]) => [
        phone,
        rebaseInstant(instant, now),
      ]),
    ),
  }));
}

function recordLastSent(scheduleIds: string[], sentPhones: string[], time: number): DataUpdate {
  return data => ({
    autoShares: data.autoShares.map(schedule =>
      scheduleIds.includes(schedule.id) &&
      listSchedulePhones(data, schedule).some(phone => sentPhones.includes(phone))
        ? { ...schedule, lastSentAt: time }
        : schedule,
    ),
  });
}

/** Sends the position once in each slot of each enabled schedule. */
export function createScheduleTask(
  context: ServiceContext,
  sender: AutomaticSender,
): ScheduledTask {
  const { store } = context;
  const { clock } = context.device;

  function listNextSlots(now: Instant): ScheduleSlot[] {
    const data = store.getData();
    const { isSuspended, slotClaims } = data.sharingState;
    return (isSuspended ? [] : listEnabledSchedules(data)).map(schedule => ({
      schedule,
      ...findUnclaimedSlot(clock, schedule, slotClaims, now),
    }));
  }

  function getNextDueTime(): number | null {
    const now = getCurrentInstant(clock);
    // The first alarm is at `slotStart`: alarms at `sendTime` would accumulate their lateness.
    const dueTimes = listNextSlots(now).map(({ slotStart, sendTime }) =>
      slotStart > now.time ? slotStart : sendTime,
    );
    return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
  }

  async function sendSlots(slots: ScheduleSlot[], now: Instant): Promise<void> {
    const scheduleIds = slots.map(({ schedule }) => schedule.id);
    const phones = slots.flatMap(slot => listDuePhones(store.getData(), slot, now));
    const results = await sender.sendLocation({
      reason: 'schedule',
      phones,
      claim: claimSlots(slots, phones, now),
      listAllowedPhones: data =>
        listEnabledSchedules(data)
          .filter(({ id }) => scheduleIds.includes(id))
          .flatMap(schedule => listSchedulePhones(data, schedule)),
    });
    const sentPhones = results
      .filter(({ outcome }) => outcome === 'sent')
      .map(({ phone }) => phone);
    await store.apply(recordLastSent(scheduleIds, sentPhones, clock.getTime()));
  }

  async function runDueWork(): Promise<void> {
    const now = getCurrentInstant(clock);
    if (hasClockChanged(store.getData().sharingState, now)) {
      store.apply(rebaseClaims(now));
    }
    const dueSlots = listNextSlots(now).filter(({ sendTime }) => sendTime <= now.time);
    if (dueSlots.length > 0) {
      await sendSlots(dueSlots, now);
    }
  }

  return { getNextDueTime, runDueWork };
}
