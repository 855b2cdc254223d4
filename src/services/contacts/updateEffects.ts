import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { getSosTargets } from '../sos/sosRecipients';

function hasSosTargets(data: StoredData): boolean {
  const { smsRecipients, callRecipients } = getSosTargets(data);
  return smsRecipients.length + callRecipients.length > 0;
}

function countScheduleRecipients({ autoShares }: StoredData): number {
  return autoShares.flatMap(({ contactIds }) => contactIds).length;
}

/** In the order in which they are shown. */
const EFFECT_PREDICATES = {
  sosRemoved: (before, after) => after.sosRecipients.length < before.sosRecipients.length,
  sosCallOnly: (before, after) =>
    before.sosRecipients.some(
      ({ id, sendSms }) =>
        sendSms && after.sosRecipients.some(updated => updated.id === id && !updated.sendSms),
    ),
  sosEmptied: (before, after) => hasSosTargets(before) && !hasSosTargets(after),
  trustRemoved: (before, after) => after.trustedRequesters.length < before.trustedRequesters.length,
  scheduleLeft: (before, after) => countScheduleRecipients(after) < countScheduleRecipients(before),
  scheduleDeleted: (before, after) => after.autoShares.length < before.autoShares.length,
  lowBatteryRemoved: (before, after) =>
    after.lowBatteryAlert.contactIds.length < before.lowBatteryAlert.contactIds.length,
} satisfies Record<string, (before: StoredData, after: StoredData) => boolean>;

export type UpdateEffect = keyof typeof EFFECT_PREDICATES;

/** Returns what SOS and location sharing would lose by an `update` of one contact. */
export function listUpdateEffects(data: StoredData, update: DataUpdate): UpdateEffect[] {
  const updatedData = { ...data, ...update(data) };
  return (Object.keys(EFFECT_PREDICATES) as UpdateEffect[]).filter(effect =>
    EFFECT_PREDICATES[effect](data, updatedData),
  );
}
