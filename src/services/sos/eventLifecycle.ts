import { CALL_ROUND_COUNT, RETRY_WINDOW_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { Device } from '../../device/Device';
import type { CallState } from '../../device/Dialer';
import type { SosSettings } from '../../storage/records/sos';
import type { CallLadderState, SosEvent } from '../../storage/records/sosEvent';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { isShortNumber } from '../../utils/phoneNumber';
import { advanceCheckpoint, createCheckpoint } from './eventAge';
import { findMessage } from './eventQueries';
import { endLadder } from './ladderUpdates';
import { addOwedAllClears, createMessage, unscheduleMessages } from './messageUpdates';
import { getSosTargets } from './sosRecipients';

const EMPTY_LADDER: CallLadderState = {
  phase: 'ended',
  phaseStartAgeMs: 0,
  currentPhone: null,
  phones: [],
  dialCount: 0,
  dialLimit: 0,
  resumeDialCount: null,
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
export function listCallPhones(data: StoredData, isTest: boolean): string[] {
  const { smsRecipients } = getSosTargets(data);
  const mode = smsRecipients.length > 0 ? 'both' : data.sosSettings.mode;
  const { callRecipients } = getSosTargets({ ...data, sosSettings: { ...data.sosSettings, mode } });
  return (callRecipients.length > 0 ? callRecipients : smsRecipients)
    .map(({ phone }) => phone)
    .filter(phone => !(isTest && isShortNumber(phone)));
}

/** A call that began before the hold is no answer to it, so the ladder waits and stays whole. */
function getInitialPhase({ ladder }: SosEvent, callState: CallState): CallLadderState['phase'] {
  if (ladder.phase !== 'ended') {
    return ladder.phase;
  }
  return callState === 'idle' ? 'waiting' : 'in_call';
}

/**
 * Plans the texts and calls of a completed hold. The age of an armed event starts here. An event
 * that began before the data had loaded keeps its age and its emergency call.
 */
export function activateEvent(
  heldEvent: SosEvent,
  data: StoredData,
  { clock, dialer }: Device,
): SosEvent {
  const checkpoint =
    heldEvent.state === 'armed'
      ? createCheckpoint(clock)
      : advanceCheckpoint(clock, heldEvent.checkpoint);
  const event = { ...heldEvent, checkpoint };
  const { smsRecipients, callRecipients } = getSosTargets(data);
  const alerts = smsRecipients.map(({ phone }) => createMessage(event, { kind: 'alert', phone }));
  const phase = getInitialPhase(event, dialer.getCallState());
  const phones = listCallPhones(data, event.isTest);
  const dialLimit =
    callRecipients.length > 0 ? getDialLimit(data.sosSettings, phones.length, event.isTest) : 0;
  return {
    ...event,
    state: 'locating',
    results: [...event.results, ...alerts],
    ladder: { ...event.ladder, phase, phones, dialLimit },
  };
}

/** Cancels every text and call that has not gone out yet. */
export function endEvent(event: SosEvent): SosEvent {
  return endLadder(unscheduleMessages(event));
}

export function stopEvent(event: SosEvent): SosEvent {
  return event.isStopped ? event : addOwedAllClears({ ...endEvent(event), isStopped: true });
}

/** The people to whom a new SOS owes the all-clear of `previous`. */
export function listUnresolvedPhones(previous: SosEvent): string[] {
  if (previous.isTest || previous.checkpoint.ageMs >= RETRY_WINDOW_MS) {
    return [];
  }
  return previous.alertedPhones.filter(
    phone => findMessage(previous, 'all_clear', phone)?.outcome !== 'sent',
  );
}
