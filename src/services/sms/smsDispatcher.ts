import { SMS_RESULT_TIMEOUT_MS } from '../../constants/limits';
import { SECOND_MS } from '../../constants/time';
import type { LocationFix } from '../../device/LocationSource';
import type { SmsResult } from '../../device/SmsGateway';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { LocationSend } from '../../storage/records/locationSend';
import type { SmsPriority } from '../../storage/records/smsUsage';
import { countSmsParts } from '../../utils/smsParts';
import { withTimeout } from '../../utils/timers';
import type { ServiceContext } from '../ServiceContext';
import { addLocationSend, setLocationSendOutcome, toLogOutcome } from './locationLog';
import { getRecentUsage, getSendDelayMs } from './rateLimit';
import { selectSubscriptionId } from './simSelection';

/** Longer than the gateway's own timeout, so it applies only if the gateway itself hangs. */
const GATEWAY_TIMEOUT_MS = SMS_RESULT_TIMEOUT_MS + SECOND_MS;

export interface OutgoingSms {
  phone: string;
  body: string;
  priority: SmsPriority;
  /** Records the message in the location log. Reusing `id` replaces the earlier attempt. */
  logEntry?: { id: string; reason: LocationSend['reason']; fix: LocationFix | null };
  /** The SIM on which the request arrived. */
  preferredSubscriptionId?: number | null;
  /** Checked immediately before the send, because the rate limit can delay a message. */
  isCancelled?(): boolean;
  /** Called synchronously before the message is handed to the gateway. */
  onSubmit?(): void;
}

export type DispatchResult = SmsResult | { outcome: 'cancelled' };

/** The only caller of `SmsGateway.send`. */
export interface SmsDispatcher {
  /** Within the rate limit, hands `message` to the gateway synchronously. Never rejects. */
  send(message: OutgoingSms): Promise<DispatchResult>;
}

interface QueuedSms extends OutgoingSms {
  partCount: number;
  resolve(result: DispatchResult): void;
}

/** SOS messages go first and scheduled ones last, as nobody is waiting for those. */
function findNextMessage(queue: QueuedSms[]): QueuedSms | undefined {
  return (
    queue.find(({ priority }) => priority === 'sos') ??
    queue.find(({ logEntry }) => logEntry?.reason !== 'schedule') ??
    queue[0]
  );
}

export function createSmsDispatcher(context: ServiceContext): SmsDispatcher {
  const { store } = context;
  const { clock, sms } = context.device;
  let queue: QueuedSms[] = [];
  let cancelDrainTimer: Unsubscribe | undefined;

  async function callGateway(message: QueuedSms): Promise<SmsResult> {
    try {
      const subscriptionId = selectSubscriptionId(context, 'sms', message.preferredSubscriptionId);
      const result = sms.send(message.phone, message.body, subscriptionId);
      return await withTimeout(clock, result, GATEWAY_TIMEOUT_MS, { outcome: 'unconfirmed' });
    } catch {
      return { outcome: 'failed', reason: 'unknown' };
    }
  }

  function recordSubmission({ phone, partCount, priority, logEntry }: QueuedSms): void {
    const now = clock.getUptime();
    store.apply(({ smsUsage }) => ({
      smsUsage: [...getRecentUsage(smsUsage, now), { ...now, partCount, priority }],
    }));
    if (logEntry !== undefined) {
      store.apply(
        addLocationSend({
          id: logEntry.id,
          to: phone,
          reason: logEntry.reason,
          sentAt: clock.getTime(),
          lat: logEntry.fix?.lat ?? null,
          lng: logEntry.fix?.lng ?? null,
          outcome: 'pending',
        }),
      );
    }
  }

  async function submitMessage(message: QueuedSms): Promise<void> {
    message.onSubmit?.();
    const pendingResult = callGateway(message);
    recordSubmission(message);
    const result = await pendingResult;
    const { logEntry } = message;
    if (logEntry !== undefined) {
      store.apply(setLocationSendOutcome(logEntry.id, toLogOutcome(result, logEntry.fix !== null)));
    }
    message.resolve(result);
  }

  function drainQueue(): void {
    cancelDrainTimer?.();
    const message = findNextMessage(queue);
    if (message === undefined) {
      return;
    }
    const isCancelled = message.isCancelled?.() ?? false;
    const delayMs = getSendDelayMs(store.getData().smsUsage, clock.getUptime(), message);
    if (!isCancelled && delayMs > 0) {
      cancelDrainTimer = clock.startTimer(delayMs, drainQueue);
      return;
    }
    queue = queue.filter(queued => queued !== message);
    if (isCancelled) {
      message.resolve({ outcome: 'cancelled' });
    } else {
      submitMessage(message);
    }
    drainQueue();
  }

  /** An entry that is pending when the data loads has lost its result to a process kill. */
  function markLostResults(): void {
    for (const { id, outcome } of store.getData().locationSends) {
      if (outcome === 'pending') {
        store.apply(setLocationSendOutcome(id, 'unconfirmed'));
      }
    }
  }

  store.onLoad(markLostResults);

  return {
    send: message =>
      new Promise(resolve => {
        queue.push({ ...message, partCount: countSmsParts(message.body), resolve });
        drainQueue();
      }),
  };
}
