import type { Unsubscribe } from './Unsubscribe';

/** `placed` means Android accepted the request. Only an `offhook` state shows that a call began. */
export type CallOutcome = 'placed' | 'dialer_opened' | 'failed';

/** `offhook` starts at dialling: answered, unanswered and voicemail are indistinguishable. */
export type CallState = 'idle' | 'ringing' | 'offhook';

export interface CallOptions {
  useSpeaker: boolean;
  /** `null` selects the default calling SIM, or the first one if there is no default. */
  subscriptionId: number | null;
}

export interface Dialer {
  /** Places the call directly, and falls back to `openDialer`. Not for emergency numbers. */
  call(phone: string, options: CallOptions): Promise<CallOutcome>;
  /** Opens the dialer with `phone` filled in. Android can drop this silently in the background. */
  openDialer(phone: string): Promise<Exclude<CallOutcome, 'placed'>>;
  /** Brings the ongoing call's screen to the front. */
  showInCallScreen(): void;
  getCallState(): CallState;
  /** Reports transitions only. On API 31+ it reports nothing without the phone permission. */
  onCallStateChange(handler: (state: CallState) => void): Unsubscribe;
}
