import type { CallState, Dialer } from '../device/Dialer';
import NativeDialer from './specs/NativeDialer';
import { toUnsubscribe } from './subscriptions';

/** Indexed by `TelephonyManager.CALL_STATE_*`. */
const CALL_STATES: CallState[] = ['idle', 'ringing', 'offhook'];

function toCallState(stateCode: number): CallState {
  return CALL_STATES[stateCode] ?? 'idle';
}

async function openDialer(phone: string): ReturnType<Dialer['openDialer']> {
  return (await NativeDialer.openDialer(phone)) ? 'dialer_opened' : 'failed';
}

export function createDialer(): Dialer {
  return {
    async call(phone, { useSpeaker, subscriptionId }) {
      try {
        await NativeDialer.placeCall(phone, useSpeaker, subscriptionId);
        return 'placed';
      } catch {
        return openDialer(phone);
      }
    },
    openDialer,
    showInCallScreen: () => NativeDialer.showInCallScreen(),
    getCallState: () => toCallState(NativeDialer.getCallState()),
    onCallStateChange: handler =>
      toUnsubscribe(NativeDialer.onCallStateChange(stateCode => handler(toCallState(stateCode)))),
  };
}
