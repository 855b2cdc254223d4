import type { CallOutcome } from '../../device/Dialer';
import type { SosEvent } from '../../storage/records/sosEvent';
import { getEmergencyNumber, isEmergencyNumber } from '../../utils/emergencyNumbers';
import type { ServiceContext } from '../ServiceContext';
import { selectSubscriptionId } from '../sms/simSelection';
import { getDialLimit } from './eventLifecycle';
import { getDialerCall, getNextCallPhone, isSendingFirstAlerts, listCalls } from './eventQueries';
import type { EventRepository } from './eventRepository';
import {
  deferCalls,
  endLadder,
  findLadderTransition,
  finishCall,
  hasAutomaticCallsLeft,
  hasDeferredCalls,
  hasPhaseTimedOut,
  recordDial,
  recordDialOutcome,
  resumeDeferredCalls,
  setDialLimit,
} from './ladderUpdates';
import { isSmsDenied } from './statusWarnings';

export interface CallLadder {
  /** Follows the line's state, and places the next automatic call if it is due. */
  placeDueCall(event: SosEvent): void;
  callNext(event: SosEvent): void;
  callEmergencyNumber(event: SosEvent): void;
  reopenDialer(event: SosEvent): void;
}

export function createCallLadder(
  context: ServiceContext,
  events: EventRepository,
  onResult: () => void,
): CallLadder {
  const { store, deviceStatus } = context;
  const { dialer } = context.device;

  async function requestCall(phone: string): Promise<CallOutcome> {
    try {
      // Android lets only the default dialer call an emergency number.
      if (isEmergencyNumber(phone)) {
        return await dialer.openDialer(phone);
      }
      const subscriptionId = selectSubscriptionId(context, 'call');
      return await dialer.call(phone, { useSpeaker: true, subscriptionId });
    } catch {
      return 'failed';
    }
  }

  async function dialNumber(event: SosEvent, phone: string, dialIncrement: 0 | 1): Promise<void> {
    const callIndex = listCalls(events.update(event, recordDial(phone, dialIncrement))).length - 1;
    const outcome = await requestCall(phone);
    if (outcome !== 'placed') {
      events.update(event, recordDialOutcome(callIndex, outcome));
      onResult();
    }
  }

  function callNext(event: SosEvent): void {
    const phone = getNextCallPhone(event);
    if (phone !== undefined) {
      const isDeferred = !deviceStatus.getState().hasCellService && !event.isTest;
      dialNumber(isDeferred ? events.update(event, deferCalls) : event, phone, 1);
    }
  }

  function callNextOrEnd(event: SosEvent): void {
    if (hasAutomaticCallsLeft(event)) {
      callNext(event);
    } else {
      events.update(event, hasDeferredCalls(event) ? finishCall : endLadder);
    }
  }

  function followCallState(event: SosEvent): SosEvent {
    const hasServiceReturned =
      event.ladder.resumeDialCount !== null && deviceStatus.getState().hasCellService;
    const transition =
      findLadderTransition(event, dialer.getCallState()) ??
      (hasServiceReturned ? resumeDeferredCalls : null);
    return transition === null ? event : followCallState(events.update(event, transition));
  }

  /** An SOS that was to send only texts calls instead. */
  function enableFallbackCalls(event: SosEvent): SosEvent {
    const { ladder, isTest } = event;
    if (ladder.phase === 'ended' || ladder.dialLimit > 0 || listCalls(event).length > 0) {
      return event;
    }
    const dialLimit = getDialLimit(store.getData().sosSettings, ladder.phones.length, isTest);
    return events.update(event, setDialLimit(dialLimit));
  }

  function placeDueCall(previousEvent: SosEvent): void {
    const isCallOnly = isSmsDenied(previousEvent, deviceStatus.getState());
    const event = followCallState(isCallOnly ? enableFallbackCalls(previousEvent) : previousEvent);
    const { phase } = event.ladder;
    const isFirstCallDue = phase === 'waiting' && (isCallOnly || !isSendingFirstAlerts(event));
    if (isFirstCallDue || (phase !== 'in_call' && hasPhaseTimedOut(event))) {
      callNextOrEnd(event);
    }
  }

  return {
    placeDueCall,
    callNext,
    reopenDialer(event) {
      const call = getDialerCall(event);
      if (call !== undefined) {
        dialNumber(event, call.phone, 0);
      }
    },
    callEmergencyNumber(event) {
      if (!event.isTest) {
        dialNumber(event, getEmergencyNumber(context.getRegion()), 0);
      }
    },
  };
}
