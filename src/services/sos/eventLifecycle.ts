import { CALL_ROUND_COUNT, RETRY_WINDOW_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { SosRecipient, SosSettings } from '../../storage/records/sos';
import type { CallLadderState, SosEvent } from '../../storage/records/sosEvent';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { isShortNumber } from '../../utils/phoneNumber';
import { createCheckpoint } from './eventAge';
import { endLadder } from './ladderUpdates';
import {
  addOwedAllClears,
  createMessage,
  unscheduleAlerts,
  unscheduleMessages,
} from './messageUpdates';
import { getSosTargets } from './sosRecipients';

const EMPTY_LADDER: CallLadderState = {
  phase: 'ended',
  phaseStartAgeMs: 0,
  currentPhone: null,
  phones: [],
  dialCount: 0,
  dialLimit: 0,
};

export function createArmedEvent(clock: Clock, isTest: boolean): SosEvent {
  return {
    id: createId(),
    startedAt: clock.getTime(),
    state: 'armed',
    lat: null,
    lng: null,
    accuracyM: null,
    results: [],
    isTest,
    isStopped: false,
    checkpoint: createCheckpoint(clock),
    fixAgeMs: null,
    search: null,
    ladder: EMPTY_LADDER,
    alertedPhones: [],
    repliedPhones: [],
  };
}

export function getDialLimit(settings: SosSettings, phoneCount: number, isTest: boolean): number {
  const roundCount = isTest ? 1 : CALL_ROUND_COUNT;
  return settings.isCallLadderEnabled ? phoneCount * roundCount : Math.min(phoneCount, 1);
}

/** An SOS that only texts also needs numbers, for the Call button and the permission fallback. */
function listCallPhones(data: StoredData, isTest: boolean): string[] {
  const { smsRecipients } = getSosTargets(data);
  const mode = smsRecipients.length > 0 ? 'both' : data.sosSettings.mode;
  const { callRecipients } = getSosTargets({ ...data, sosSettings: { ...data.sosSettings, mode } });
  return (callRecipients.length > 0 ? callRecipients : smsRecipients)
    .map(({ phone }) => phone)
    .filter(phone => !(isTest && isShortNumber(phone)));
}

/** Plans the texts and calls of a completed hold. The event's age starts here. */
export function activateEvent(armedEvent: SosEvent, data: StoredData, clock: Clock): SosEvent {
  const event = { ...armedEvent, checkpoint: createCheckpoint(clock) };
  const { smsRecipients, callRecipients } = getSosTargets(data);
  const phones = listCallPhones(data, event.isTest);
  const dialLimit =
    callRecipients.length > 0 ? getDialLimit(data.sosSettings, phones.length, event.isTest) : 0;
  return {
    ...event,
    state: 'locating',
    results: smsRecipients.map(({ phone }) => createMessage(event, { kind: 'alert', phone })),
    ladder: { ...EMPTY_LADDER, phase: 'waiting', phones, dialLimit },
  };
}

/** Cancels every text and call that has not gone out yet. */
export function endEvent(event: SosEvent): SosEvent {
  return endLadder(unscheduleMessages(event));
}

export function stopEvent(event: SosEvent): SosEvent {
  return event.isStopped ? event : addOwedAllClears({ ...endEvent(event), isStopped: true });
}

/** A number that the helper removed or corrected must get no further position or call. */
export function dropRemovedRecipients(event: SosEvent, recipients: SosRecipient[]): SosEvent {
  const keptPhones = recipients.map(({ phone }) => phone);
  const removedPhones = event.results
    .map(({ phone }) => phone)
    .filter(phone => !keptPhones.includes(phone));
  const phones = event.ladder.phones.filter(phone => keptPhones.includes(phone));
  const dialLimit = Math.min(event.ladder.dialLimit, phones.length * CALL_ROUND_COUNT);
  return unscheduleAlerts(removedPhones)({
    ...event,
    ladder: { ...event.ladder, phones, dialLimit },
  });
}

/** The people to whom a new SOS owes the all-clear of `previous`. */
export function listUnresolvedPhones(previous: SosEvent): string[] {
  const isResolved =
    previous.isTest || previous.isStopped || previous.checkpoint.ageMs >= RETRY_WINDOW_MS;
  return isResolved ? [] : previous.alertedPhones;
}
