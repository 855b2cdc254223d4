import type { Unsubscribe } from './Unsubscribe';

export type SmsFailureReason =
  'no_signal' | 'radio_off' | 'no_sim' | 'permission_denied' | 'rate_limited' | 'unknown';

export type SmsResult =
  /** The network accepted every part. This does not imply delivery. */
  | { outcome: 'sent' }
  /** At least one part failed. */
  | { outcome: 'failed'; reason: SmsFailureReason }
  /** The radio reported no result within `SMS_RESULT_TIMEOUT_MS`. */
  | { outcome: 'unconfirmed' };

export interface IncomingSms {
  /** The raw originating address: international, national, a short code or a name. */
  from: string;
  body: string;
  /** The SIM that received the message, if Android reports it. */
  subscriptionId: number | null;
}

export interface SmsGateway {
  /**
   * Hands a multipart SMS to the radio, in call order. A `null` `subscriptionId` selects Android's
   * default SIM, which fails when two SIMs are set to "ask every time".
   */
  send(phone: string, body: string, subscriptionId: number | null): Promise<SmsResult>;
  /**
   * Persists a coarse native filter, so that other senders never start or reach JS: a message
   * passes if the digits of its address end with one of `senderSuffixes`. It is not a trust check.
   */
  setIncomingFilter(senderSuffixes: string[]): void;
  /** Fed from the background task, which lasts until every `handler` promise settles. */
  onIncoming(handler: (message: IncomingSms) => Promise<void>): Unsubscribe;
}
