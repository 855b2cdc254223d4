import { OPEN_EVENT_MAX_AGE_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { SosCall, SosEvent, SosSms } from '../../storage/records/sosEvent';
import type { StoredData } from '../../storage/tables';
import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import { getCurrentAgeMs } from './eventAge';

/** `retrying`: the SOS has ended, but a message is still due. */
export type SosActivity = 'running' | 'retrying' | 'idle';

export function isHoldCompleted({ state }: SosEvent): boolean {
  return state !== 'armed' && state !== 'cancelled';
}

/** The newest event whose hold completed. No other event sends or calls. */
export function getCurrentEvent({ sosEvents }: Pick<StoredData, 'sosEvents'>) {
  return sosEvents.find(isHoldCompleted);
}

export function listMessages({ results }: SosEvent, kind?: SosSms['kind']): SosSms[] {
  return results
    .filter(result => result.channel === 'sms')
    .filter(message => kind === undefined || message.kind === kind);
}

export function findMessage(event: SosEvent, kind: SosSms['kind'], phone: string) {
  return listMessages(event, kind).find(message => message.phone === phone);
}

export function listCalls({ results }: SosEvent): SosCall[] {
  return results.filter(result => result.channel === 'call');
}

/** The call that the ladder is dialling or has in progress. */
export function getCurrentCall(event: SosEvent): SosCall | undefined {
  return event.ladder.currentPhone === null ? undefined : listCalls(event).pop();
}

/** The call that waits for the user to press the dialer's green button. */
export function getDialerCall(event: SosEvent): SosCall | undefined {
  const call = event.ladder.phase === 'dialing' ? getCurrentCall(event) : undefined;
  return call && !isDirectCall(call) ? call : undefined;
}

export function isDirectCall({ outcome, phone }: SosCall): boolean {
  return outcome !== 'dialer_opened' && !isEmergencyNumber(phone);
}

export function isOnEmergencyCall({ ladder: { phase, currentPhone } }: SosEvent): boolean {
  return phase === 'in_call' && currentPhone !== null && isEmergencyNumber(currentPhone);
}

/** Returns `undefined` if there is nobody to call, or no call may be placed. */
export function getNextCallPhone(event: SosEvent): string | undefined {
  const { phones, dialCount } = event.ladder;
  return event.isStopped || isOnEmergencyCall(event)
    ? undefined
    : phones[dialCount % phones.length];
}

export function hasRecipients(event: SosEvent): boolean {
  return (
    listMessages(event).length > 0 ||
    event.ladder.phones.length > 0 ||
    listCalls(event).some(isDirectCall)
  );
}

/** A message stays due while its attempt waits for a position, the rate limit or the radio. */
export function isMessageDue({ checkpoint }: SosEvent, { schedule }: SosSms): boolean {
  return schedule !== null && schedule.dueAgeMs <= checkpoint.ageMs;
}

/** Whether any alert has yet to get the result of its first attempt. */
export function isSendingFirstAlerts(event: SosEvent): boolean {
  return listMessages(event, 'alert').some(
    ({ schedule, outcome, attemptCount }) =>
      schedule !== null && (outcome === 'unsent' || (outcome === 'pending' && attemptCount === 1)),
  );
}

export function isRunning({ state }: SosEvent): boolean {
  return state === 'locating' || state === 'sending' || state === 'calling';
}

export function getSosActivity(event: SosEvent | undefined): SosActivity {
  if (event === undefined) {
    return 'idle';
  }
  if (isRunning(event)) {
    return 'running';
  }
  return listMessages(event).some(({ schedule }) => schedule !== null) ? 'retrying' : 'idle';
}

/** Whether `event` is active or recent, and "I am safe" has not been confirmed. */
export function isEventOpen(event: SosEvent, clock: Clock): boolean {
  return (
    !event.isStopped &&
    (getSosActivity(event) !== 'idle' || getCurrentAgeMs(event, clock) < OPEN_EVENT_MAX_AGE_MS)
  );
}

/** The messages that the status reports: the all-clears once stopped, otherwise the alerts. */
export function listReportedMessages(event: SosEvent): SosSms[] {
  return listMessages(event, event.isStopped && !event.isTest ? 'all_clear' : 'alert');
}

/** The latest call to each number, except the one that the headline reports. */
export function listReportedCalls(event: SosEvent): SosCall[] {
  const latestCalls = new Map(listCalls(event).map(call => [call.phone, call]));
  return [...latestCalls.values()].filter(call => call !== getCurrentCall(event));
}

export function canRetryMessage(
  { isStopped }: SosEvent,
  { kind, outcome, isWithdrawn }: SosSms,
): boolean {
  const isUnsuccessful = outcome === 'failed' || outcome === 'unconfirmed';
  return isUnsuccessful && !isWithdrawn && kind === (isStopped ? 'all_clear' : 'alert');
}

/** While this is true, a completed hold shows the status instead of starting a new SOS. */
export function isAlerting(event: SosEvent | undefined): boolean {
  return (
    event !== undefined &&
    !event.isTest &&
    !event.isStopped &&
    (isSendingFirstAlerts(event) || event.ladder.phase === 'in_call')
  );
}

export function isCountingDown(data: Pick<StoredData, 'sosEvents'>): boolean {
  return getCurrentEvent(data)?.ladder.phase === 'countdown';
}

/** Returns the current event if it is a real SOS with recipients, and has nothing left to do. */
export function getEndedEvent(data: Pick<StoredData, 'sosEvents'>): SosEvent | undefined {
  const event = getCurrentEvent(data);
  const isReal = event !== undefined && !event.isTest && hasRecipients(event);
  return isReal && getSosActivity(event) === 'idle' ? event : undefined;
}

export function isSosRunning(data: Pick<StoredData, 'sosEvents'>): boolean {
  return getSosActivity(getCurrentEvent(data)) === 'running';
}
