import {
  CALL_COUNTDOWN_MS,
  CALL_START_TIMEOUT_MS,
  LONG_CALL_MS,
  MAX_SOS_DURATION_MS,
  SMS_RESULT_WAIT_MS,
} from '../../constants/sos';
import type { CallState } from '../../device/Dialer';
import type { CallLadderState, SosCall, SosEvent } from '../../storage/records/sosEvent';
import {
  getCurrentCall,
  getDialerCall,
  isDirectCall,
  isOnEmergencyCall,
  listCalls,
} from './eventQueries';
import type { EventUpdate } from './eventRepository';

/** The age at which the ladder's phase times out, or `Infinity`. */
export function getPhaseDeadline({ ladder, search }: SosEvent): number {
  switch (ladder.phase) {
    case 'waiting':
      return search === null ? Infinity : search.endAgeMs + SMS_RESULT_WAIT_MS;
    case 'dialing':
      return ladder.phaseStartAgeMs + CALL_START_TIMEOUT_MS;
    case 'in_call':
      return ladder.phaseStartAgeMs + LONG_CALL_MS;
    case 'countdown':
      return ladder.phaseStartAgeMs + CALL_COUNTDOWN_MS;
    case 'no_service':
    case 'ended':
      return Infinity;
  }
}

export function hasPhaseTimedOut(event: SosEvent): boolean {
  return event.checkpoint.ageMs >= getPhaseDeadline(event);
}

export function hasAutomaticCallsLeft({ ladder }: SosEvent): boolean {
  return ladder.dialCount < ladder.dialLimit;
}

/** Whether automatic calls that were dialled without service will be repeated when it returns. */
export function hasDeferredCalls({ ladder }: SosEvent): boolean {
  return ladder.resumeDialCount !== null && ladder.resumeDialCount < ladder.dialLimit;
}

/** Whether another call will be placed automatically. */
export function canStopCalls(event: SosEvent): boolean {
  const { phase } = event.ladder;
  const isBetweenCalls = phase === 'dialing' || phase === 'countdown' || phase === 'no_service';
  return isBetweenCalls && (hasAutomaticCallsLeft(event) || hasDeferredCalls(event));
}

function enterPhase(
  { ladder, checkpoint }: SosEvent,
  phase: CallLadderState['phase'],
  currentPhone: string | null = null,
): CallLadderState {
  return { ...ladder, phase, phaseStartAgeMs: checkpoint.ageMs, currentPhone };
}

/** The first call belongs to the SOS itself, so it is still placed. */
export function cancelFollowUpCalls(event: SosEvent): SosEvent {
  return setDialLimit(Math.min(event.ladder.dialLimit, 1))(event);
}

export function setDialLimit(dialLimit: number): EventUpdate {
  return event => ({ ...event, ladder: { ...event.ladder, dialLimit } });
}

export function endLadder(event: SosEvent): SosEvent {
  return { ...event, ladder: { ...enterPhase(event, 'ended'), dialLimit: 0 } };
}

export function finishCall(event: SosEvent): SosEvent {
  if (hasAutomaticCallsLeft(event)) {
    return { ...event, ladder: enterPhase(event, 'countdown') };
  }
  return { ...event, ladder: enterPhase(event, hasDeferredCalls(event) ? 'no_service' : 'ended') };
}

/** Applied before a dial without service, which must not use up the ladder. */
export function deferCalls(event: SosEvent): SosEvent {
  const { resumeDialCount, dialCount } = event.ladder;
  return { ...event, ladder: { ...event.ladder, resumeDialCount: resumeDialCount ?? dialCount } };
}

export function resumeDeferredCalls(event: SosEvent): SosEvent {
  const { phase, resumeDialCount, dialCount } = event.ladder;
  const ladder = {
    ...event.ladder,
    dialCount: resumeDialCount ?? dialCount,
    resumeDialCount: null,
  };
  return phase === 'no_service' ? finishCall({ ...event, ladder }) : { ...event, ladder };
}

function setCallOutcome(event: SosEvent, call: SosCall | undefined, outcome: SosCall['outcome']) {
  return event.results.map(result => (result === call ? { ...call, outcome } : result));
}

/** `dialIncrement` is 0 for a number outside the ladder. */
export function recordDial(phone: string, dialIncrement: 0 | 1): EventUpdate {
  return event => {
    // Android reports no transition for a second call, so the line's state cannot confirm it.
    const phase = event.ladder.phase === 'in_call' ? 'in_call' : 'dialing';
    const dialCount = event.ladder.dialCount + dialIncrement;
    return {
      ...event,
      results: [...event.results, { phone, channel: 'call', outcome: 'unconfirmed' }],
      ladder: { ...enterPhase(event, phase, phone), dialCount },
    };
  };
}

export function recordDialOutcome(
  callIndex: number,
  outcome: 'dialer_opened' | 'failed',
): EventUpdate {
  return event => {
    const call = listCalls(event)[callIndex];
    const isAwaited = event.ladder.phase === 'dialing' && call === getCurrentCall(event);
    const updated = { ...event, results: setCallOutcome(event, call, outcome) };
    return isAwaited && outcome === 'failed' ? finishCall(updated) : updated;
  };
}

function recordOwnCallStart(event: SosEvent): SosEvent {
  const call = getCurrentCall(event);
  // In the dialer the user can change the number, so only a direct call counts as started.
  const hasStarted = call !== undefined && isDirectCall(call);
  return {
    ...event,
    results: hasStarted ? setCallOutcome(event, call, 'started') : event.results,
    ladder: { ...enterPhase(event, 'in_call', event.ladder.currentPhone), resumeDialCount: null },
  };
}

function recordOtherCallStart(event: SosEvent): SosEvent {
  return cancelFollowUpCalls({ ...event, ladder: enterPhase(event, 'in_call') });
}

/** For a process start: the call in progress may be a later one whose record a kill lost. */
export function recordCallAtResume(callState: CallState): EventUpdate {
  return event => {
    const awaitsDirectCall = event.ladder.phase === 'dialing' && getDialerCall(event) === undefined;
    return awaitsDirectCall && callState === 'offhook'
      ? { ...event, ladder: enterPhase(event, 'in_call') }
      : event;
  };
}

/** Returns the transition that `callState` and the event's age require, if there is one. */
export function findLadderTransition(event: SosEvent, callState: CallState): EventUpdate | null {
  const { phase, currentPhone, dialLimit } = event.ladder;
  if (phase === 'ended') {
    return null;
  }
  if (event.checkpoint.ageMs >= MAX_SOS_DURATION_MS) {
    return endLadder;
  }
  if (callState === 'idle') {
    const isCountdownCancelled = phase === 'countdown' && !hasAutomaticCallsLeft(event);
    return phase === 'in_call' || isCountdownCancelled ? finishCall : null;
  }
  if (phase === 'dialing' && callState === 'offhook') {
    return recordOwnCallStart;
  }
  if (phase !== 'in_call' || (callState === 'ringing' && currentPhone !== null)) {
    return recordOtherCallStart;
  }
  if (dialLimit > 0 && isOnEmergencyCall(event)) {
    return setDialLimit(0);
  }
  return dialLimit > 1 && hasPhaseTimedOut(event) ? cancelFollowUpCalls : null;
}
