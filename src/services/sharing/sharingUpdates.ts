import type { Clock } from '../../device/Clock';
import type { AutoShare, TrustedRequester } from '../../storage/records/sharing';
import type { DataUpdate } from '../../storage/store';
import type { ScheduleDraft } from './sharingDrafts';
import { retainPhones } from './sharingStateUpdates';
import { skipCurrentSlots } from './slotClaims';

function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(existing => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function saveTrustedRequester(requester: TrustedRequester): DataUpdate {
  return data => ({ trustedRequesters: upsertRecord(data.trustedRequesters, requester) });
}

export function removeTrustedRequester(requesterId: string): DataUpdate {
  return data => {
    const trustedRequesters = data.trustedRequesters.filter(({ id }) => id !== requesterId);
    const lastRequestByPhone = retainPhones(
      data.sharingState.lastRequestByPhone,
      trustedRequesters.map(({ phone }) => phone),
    );
    return { trustedRequesters, sharingState: { ...data.sharingState, lastRequestByPhone } };
  };
}

function hasSameSlots(previous: AutoShare | undefined, draft: ScheduleDraft): boolean {
  return (
    previous?.enabled === draft.enabled &&
    previous.intervalMinutes === draft.intervalMinutes &&
    previous.activeFrom === draft.activeFrom &&
    previous.activeTo === draft.activeTo
  );
}

/** A schedule that is new, newly enabled or given new times starts with its next slot. */
export function saveSchedule(clock: Clock, draft: ScheduleDraft): DataUpdate {
  const time = clock.getTime();
  return ({ autoShares, sharingState }) => {
    const previous = autoShares.find(({ id }) => id === draft.id);
    const schedule = { ...draft, lastSentAt: previous?.lastSentAt ?? null };
    return {
      autoShares: upsertRecord(autoShares, schedule),
      sharingState: hasSameSlots(previous, draft)
        ? sharingState
        : skipCurrentSlots(clock, sharingState, [schedule], time),
    };
  };
}

export function removeSchedule(scheduleId: string): DataUpdate {
  return ({ autoShares, sharingState }) => ({
    autoShares: autoShares.filter(({ id }) => id !== scheduleId),
    sharingState: {
      ...sharingState,
      slotClaims: sharingState.slotClaims.filter(claim => claim.scheduleId !== scheduleId),
    },
  });
}
