import { MINUTE_MS } from '../../../src/constants/time';
import type { SmsFailureReason, SmsResult } from '../../../src/device/SmsGateway';
import { countSmsParts } from '../../../src/utils/smsParts';
import type { PhoneState } from '../PhoneState';
import type { Kernel } from './kernel';
import type { ProcessManager } from './processManager';

const MAX_PARTS_PER_MINUTE = 30;

export interface Radio {
  /** The message leaves at once, so a process kill can lose only its result. */
  transmitText(to: string, body: string, subscriptionId: number | null): SmsResult;
  /** `subscriptionId` defaults to the first SIM. */
  receiveText(from: string, body: string, subscriptionId?: number): void;
}

export function hasCellService({ signal, isAirplaneModeOn, simCards }: PhoneState): boolean {
  return signal && !isAirplaneModeOn && simCards.length > 0;
}

export function createRadio(kernel: Kernel, processes: ProcessManager): Radio {
  const { state, scheduler } = kernel;

  /** Android counts every part within its limit, whether or not the network then accepts it. */
  function reserveParts(partCount: number): boolean {
    const now = scheduler.getTime();
    const recentPartTimes = state
      .getState()
      .recentPartTimes.filter(time => time > now - MINUTE_MS)
      .concat(Array<number>(partCount).fill(now));
    if (recentPartTimes.length > MAX_PARTS_PER_MINUTE) {
      return false;
    }
    state.setState({ recentPartTimes });
    return true;
  }

  function submitParts(partCount: number, subscriptionId: number | null): SmsFailureReason | null {
    const { permissions, simCards, isAirplaneModeOn, signal } = state.getState();
    if (!permissions.sendSms) {
      return 'permission_denied';
    }
    if (!simCards.some(sim => sim.subscriptionId === subscriptionId)) {
      return 'no_sim';
    }
    if (!reserveParts(partCount)) {
      return 'rate_limited';
    }
    if (isAirplaneModeOn) {
      return 'radio_off';
    }
    return signal ? null : 'no_signal';
  }

  function getNetworkResult(to: string, partCount: number): SmsResult {
    const fault = state.getState().radioFaults.find(candidate => (candidate.to ?? to) === to);
    if (fault === undefined || (fault.effect === 'failPart' && fault.partNumber > partCount)) {
      return { outcome: 'sent' };
    }
    return fault.effect === 'neverAnswer'
      ? { outcome: 'unconfirmed' }
      : { outcome: 'failed', reason: 'unknown' };
  }

  function canReachApp(from: string): boolean {
    const { supportsIncomingSms, permissions, incomingFilter } = state.getState();
    const digits = from.replace(/\D/g, '');
    return (
      supportsIncomingSms &&
      permissions.receiveSms &&
      incomingFilter.some(suffix => digits.endsWith(suffix))
    );
  }

  return {
    transmitText(to, body, subscriptionId) {
      const partCount = countSmsParts(body);
      const { defaultSmsSubscriptionId } = state.getState();
      const reason = submitParts(partCount, subscriptionId ?? defaultSmsSubscriptionId);
      const result: SmsResult =
        reason === null ? getNetworkResult(to, partCount) : { outcome: 'failed', reason };
      kernel.appendHistory('texts', {
        at: kernel.getWallTime(),
        monotonicTime: scheduler.getTime(),
        to,
        body,
        partCount,
        subscriptionId,
        ...result,
      });
      kernel.appendLog({ kind: 'text', to, body, outcome: result.outcome });
      return result;
    },
    receiveText(from, body, subscriptionId = state.getState().simCards[0]?.subscriptionId) {
      if (canReachApp(from)) {
        const message = { from, body, subscriptionId: subscriptionId ?? null };
        processes.runHeadlessTask(process => process.incomingSms.emit(message));
      }
    },
  };
}
