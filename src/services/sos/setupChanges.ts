import type { CallLadderState, SosEvent } from '../../storage/records/sosEvent';
import type { StoredData } from '../../storage/tables';
import { getDialLimit, listCallPhones } from './eventLifecycle';
import { findMessage } from './eventQueries';
import type { EventUpdate } from './eventRepository';
import { addMissingMessages, withdrawAlertsExcept, type MessageKey } from './messageUpdates';
import { getSosTargets } from './sosRecipients';

export function hasSosSetupChanged(previousData: StoredData, data: StoredData): boolean {
  return (
    data.sosRecipients !== previousData.sosRecipients ||
    data.sosSettings !== previousData.sosSettings
  );
}

/** The alerts that are still scheduled, each under its recipient's current number. */
function listOwedAlerts(event: SosEvent, previousData: StoredData, data: StoredData): MessageKey[] {
  return getSosTargets(data).smsRecipients.flatMap(({ id, phone }) => {
    const previous = previousData.sosRecipients.find(recipient => recipient.id === id);
    const isAlertPending =
      previous !== undefined && findMessage(event, 'alert', previous.phone)?.schedule;
    return isAlertPending ? { kind: 'alert', phone } : [];
  });
}

/** Replaces the ladder's numbers, and keeps its round and its progress through that round. */
function replanLadder({ ladder, isTest }: SosEvent, data: StoredData): CallLadderState {
  const phones = listCallPhones(data, isTest);
  const roundLength = Math.max(1, ladder.phones.length);
  const completedRoundCount = Math.floor(ladder.dialCount / roundLength);
  const dialedPhones = ladder.phones
    .slice(0, ladder.dialCount % roundLength)
    .filter(phone => phones.includes(phone));
  const dialCount = completedRoundCount * phones.length + dialedPhones.length;
  const hasFollowUpCalls = ladder.dialLimit > 1;
  const dialLimit = hasFollowUpCalls
    ? getDialLimit(data.sosSettings, phones.length, isTest)
    : Math.min(ladder.dialLimit, phones.length);
  const resumeDialCount = ladder.resumeDialCount && Math.min(ladder.resumeDialCount, dialCount);
  return { ...ladder, phones, dialCount, dialLimit, resumeDialCount };
}

/**
 * Applies an edit or a restore to an open SOS. A removed number gets nothing more, and a corrected
 * one takes over the pending alert. A new person is not texted, as the alert may be hours old.
 */
export function followSetupChange(previousData: StoredData, data: StoredData): EventUpdate {
  const smsPhones = getSosTargets(data).smsRecipients.map(({ phone }) => phone);
  return event =>
    withdrawAlertsExcept(smsPhones)({
      ...addMissingMessages(event, listOwedAlerts(event, previousData, data)),
      ladder: replanLadder(event, data),
    });
}
