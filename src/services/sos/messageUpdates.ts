import {
  MAX_RETRY_DELAY_MS,
  MAX_UNCONFIRMED_DELAY_MS,
  MIN_OFFLINE_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  MIN_UNCONFIRMED_DELAY_MS,
  RETRY_WINDOW_MS,
  TEST_RETRY_WINDOW_MS,
} from '../../constants/sos';
import type { SmsResult } from '../../device/SmsGateway';
import type { SosEvent, SosSms } from '../../storage/records/sosEvent';
import { findMessage } from './eventQueries';
import type { EventUpdate } from './eventRepository';

export type MessageKey = Pick<SosSms, 'kind' | 'phone'>;

type MessageUpdate = (message: SosSms, event: SosEvent) => Partial<SosSms>;

function createSchedule({ checkpoint: { ageMs }, isTest }: SosEvent): SosSms['schedule'] {
  const windowMs = isTest ? TEST_RETRY_WINDOW_MS : RETRY_WINDOW_MS;
  return { dueAgeMs: ageMs, expiryAgeMs: ageMs + windowMs };
}

/** A stopped or expired message has no schedule, and does not get one back. */
function reschedule({ schedule }: SosSms, event: SosEvent, delayMs: number): SosSms['schedule'] {
  return schedule && { ...schedule, dueAgeMs: event.checkpoint.ageMs + delayMs };
}

/** Returns a message that is due immediately. */
export function createMessage(event: SosEvent, key: MessageKey): SosSms {
  return {
    ...key,
    channel: 'sms',
    outcome: 'unsent',
    failureReason: null,
    attemptCount: 0,
    unconfirmedCount: 0,
    backoffExponent: 0,
    hasLocation: false,
    isWithdrawn: false,
    // A preliminary message is sent only on behalf of a due alert.
    schedule: key.kind === 'preliminary' ? null : createSchedule(event),
  };
}

function matchesKey(message: SosSms, { kind, phone }: MessageKey): boolean {
  return message.kind === kind && message.phone === phone;
}

function updateMessages(update: MessageUpdate): EventUpdate {
  return event => ({
    ...event,
    results: event.results.map(result =>
      result.channel === 'sms' ? { ...result, ...update(result, event) } : result,
    ),
  });
}

function updateMessage(key: MessageKey, update: MessageUpdate): EventUpdate {
  return updateMessages((message, event) =>
    matchesKey(message, key) ? update(message, event) : {},
  );
}

export function addMissingMessages(event: SosEvent, keys: MessageKey[]): SosEvent {
  const messages = keys
    .filter(({ kind, phone }) => findMessage(event, kind, phone) === undefined)
    .map(key => createMessage(event, key));
  return { ...event, results: [...event.results, ...messages] };
}

export function addOwedAllClears(event: SosEvent): SosEvent {
  const phones = event.isStopped && !event.isTest ? event.alertedPhones : [];
  return addMissingMessages(
    event,
    phones.map(phone => ({ kind: 'all_clear', phone })),
  );
}

export function recordSubmission(key: MessageKey, hasLocation: boolean): EventUpdate {
  return updateMessage(key, ({ attemptCount }) => ({
    outcome: 'pending',
    failureReason: null,
    attemptCount: attemptCount + 1,
    hasLocation,
  }));
}

function getRetryDelayMs({ backoffExponent }: SosSms, canSendSms: boolean): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** backoffExponent, MAX_RETRY_DELAY_MS);
  return canSendSms ? delayMs : Math.max(delayMs, MIN_OFFLINE_RETRY_DELAY_MS);
}

/** Any message is repeated once immediately. Only an alert is repeated after that. */
function rescheduleUnconfirmed(message: SosSms, event: SosEvent): SosSms['schedule'] {
  const { kind, unconfirmedCount } = message;
  if (unconfirmedCount === 0) {
    return reschedule(message, event, 0);
  }
  const delayMs = Math.min(
    MIN_UNCONFIRMED_DELAY_MS * 2 ** (unconfirmedCount - 1),
    MAX_UNCONFIRMED_DELAY_MS,
  );
  return kind === 'alert' ? reschedule(message, event, delayMs) : null;
}

function applyResult(result: SmsResult, canSendSms: boolean): MessageUpdate {
  return (message, event) => {
    const backoff = {
      backoffExponent: message.backoffExponent + 1,
      schedule: reschedule(message, event, getRetryDelayMs(message, canSendSms)),
    };
    switch (result.outcome) {
      case 'sent':
        return { outcome: 'sent', schedule: null };
      case 'unconfirmed': {
        // Without service the message cannot have left, so it is retried like a failed one.
        if (!canSendSms) {
          return { outcome: 'unconfirmed', ...backoff };
        }
        return {
          outcome: 'unconfirmed',
          unconfirmedCount: message.unconfirmedCount + 1,
          schedule: rescheduleUnconfirmed(message, event),
        };
      }
      case 'failed':
        return { outcome: 'failed', failureReason: result.reason, ...backoff };
    }
  };
}

/** An alert that is with the radio at "I am safe" gets an all-clear only after its result. */
function markAlerted(event: SosEvent, phone: string): SosEvent {
  const alertedPhones = [...new Set([...event.alertedPhones, phone])];
  return addOwedAllClears({ ...event, alertedPhones });
}

export function recordResult(key: MessageKey, result: SmsResult, canSendSms: boolean): EventUpdate {
  const update = updateMessage(key, applyResult(result, canSendSms));
  return result.outcome === 'failed' ? update : event => markAlerted(update(event), key.phone);
}

/** The message stays due, and `unconfirmedCount` is unchanged: no number of kills silences it. */
export function recordLostResult(key: MessageKey): EventUpdate {
  const update = updateMessage(key, () => ({ outcome: 'unconfirmed' }));
  return event => markAlerted(update(event), key.phone);
}

/** A reply from `phone` shows that its unconfirmed alert arrived. */
export function endUnconfirmedRepeats(phone: string): EventUpdate {
  return updateMessage({ kind: 'alert', phone }, ({ unconfirmedCount }) =>
    unconfirmedCount > 0 ? { schedule: null } : {},
  );
}

/** For the Retry button. It also starts a new retry window. */
export function restartMessage(key: MessageKey): EventUpdate {
  return updateMessage(key, (_message, event) => ({
    backoffExponent: 0,
    schedule: createSchedule(event),
  }));
}

export const resetBackoff = updateMessages((message, event) => ({
  backoffExponent: 0,
  schedule: reschedule(message, event, 0),
}));

export const unscheduleMessages = updateMessages(() => ({ schedule: null }));

export function withdrawAlertsExcept(phones: string[]): EventUpdate {
  return updateMessages(({ kind, phone }) =>
    kind === 'alert' && !phones.includes(phone)
      ? { schedule: null, isWithdrawn: true }
      : { isWithdrawn: false },
  );
}

export const expireMessages = updateMessages(({ schedule }, { checkpoint }) =>
  schedule !== null && checkpoint.ageMs >= schedule.expiryAgeMs ? { schedule: null } : {},
);
