import { SMS_RESULT_TIMEOUT_MS } from '../constants/limits';
import type { SmsFailureReason, SmsGateway, SmsResult } from '../device/SmsGateway';
import NativeSms, { type SendReport } from './specs/NativeSms';

/** `Activity.RESULT_OK`. */
const RESULT_OK = -1;

/**
 * Keyed by `SmsManager.RESULT_*`. The two RADIO_NOT_AVAILABLE codes are not `radio_off`, which is
 * displayed as flight mode: they also occur while the modem restarts.
 */
const FAILURE_REASONS: Record<number, SmsFailureReason> = {
  2: 'radio_off', // ERROR_RADIO_OFF
  4: 'no_signal', // ERROR_NO_SERVICE
  5: 'rate_limited', // ERROR_LIMIT_EXCEEDED
  32: 'no_sim', // NO_DEFAULT_SMS_APP
  106: 'rate_limited', // RIL_REQUEST_RATE_LIMITED
  116: 'no_signal', // RIL_NETWORK_NOT_READY
  120: 'no_sim', // RIL_SIM_ABSENT
  135: 'no_signal', // RIL_NO_NETWORK_FOUND
};

function toSmsResult({ partCount, resultCodes }: SendReport): SmsResult {
  const errorCode = resultCodes.find(code => code !== RESULT_OK);
  if (errorCode !== undefined) {
    return { outcome: 'failed', reason: FAILURE_REASONS[errorCode] ?? 'unknown' };
  }
  return { outcome: resultCodes.length === partCount ? 'sent' : 'unconfirmed' };
}

function toRefusedResult({ code }: { code?: string }): SmsResult {
  return {
    outcome: 'failed',
    reason: code === 'SecurityException' ? 'permission_denied' : 'unknown',
  };
}

export function createSmsGateway(onIncoming: SmsGateway['onIncoming']): SmsGateway {
  return {
    send: (phone, body, subscriptionId) =>
      NativeSms.send(phone, body, subscriptionId, SMS_RESULT_TIMEOUT_MS).then(
        toSmsResult,
        toRefusedResult,
      ),
    setIncomingFilter: senderSuffixes => NativeSms.setIncomingFilter(senderSuffixes),
    onIncoming,
  };
}
