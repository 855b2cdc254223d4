import { SMS_RESULT_TIMEOUT_MS } from '../../../src/constants/limits';
import type { SmsGateway, SmsResult } from '../../../src/device/SmsGateway';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createSmsGateway(system: PhoneSystem, process: AppProcess): SmsGateway {
  const { state, scheduler, radio } = system;

  function delayResult(delayMs: number, result: SmsResult): Promise<SmsResult> {
    return new Promise(resolve => scheduler.schedule(delayMs, () => resolve(result)));
  }

  return {
    async send(phone, body, subscriptionId) {
      const result = radio.transmitText(phone, body, subscriptionId);
      const { smsResultDelayMs } = state.getState();
      if (result.outcome === 'unconfirmed' || smsResultDelayMs >= SMS_RESULT_TIMEOUT_MS) {
        return delayResult(SMS_RESULT_TIMEOUT_MS, { outcome: 'unconfirmed' });
      }
      return smsResultDelayMs === 0 ? result : delayResult(smsResultDelayMs, result);
    },
    setIncomingFilter: incomingFilter => state.setState({ incomingFilter }),
    onIncoming: process.incomingSms.subscribe,
  };
}
