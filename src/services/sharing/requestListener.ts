import {
  MAX_REPLY_RETRY_COUNT,
  REPLY_RESUME_MAX_AGE_MS,
  REPLY_RETRY_DELAY_MS,
  REQUEST_THROTTLE_MS,
} from '../../constants/sharing';
import type { IncomingSms } from '../../device/SmsGateway';
import type { Instant, PendingSend } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { sleep } from '../../utils/timers';
import type { ServiceContext } from '../ServiceContext';
import type { IncomingSmsListener } from '../sms/incomingSmsRouter';
import type { AutomaticSend, AutomaticSender, RecipientResult } from './automaticSender';
import { getCurrentInstant, toCurrentClockTime } from './instant';
import { matchesKeyword } from './keyword';
import { retainPhones, updateSharingState } from './sharingStateUpdates';

export interface RequestListener extends IncomingSmsListener {
  /** Answers a recent request again if a kill interrupted `send` before it could leave. */
  resumeReply(send: PendingSend): void;
}

function getRequestAgeMs(lastRequest: Instant | undefined, now: Instant): number {
  return lastRequest === undefined ? Infinity : now.time - toCurrentClockTime(lastRequest, now);
}

export function isRequestThrottled(lastRequest: Instant | undefined, now: Instant): boolean {
  return getRequestAgeMs(lastRequest, now) < REQUEST_THROTTLE_MS;
}

function listAllowedPhones({ trustedRequesters, sharingState }: StoredData): string[] {
  return sharingState.isSuspended
    ? []
    : trustedRequesters.filter(({ enabled }) => enabled).map(({ phone }) => phone);
}

function recordRequest(sender: string, now: Instant): DataUpdate {
  return updateSharingState(({ lastRequestByPhone }, { trustedRequesters }) => ({
    lastRequestByPhone: retainPhones(
      { ...lastRequestByPhone, [sender]: now },
      trustedRequesters.map(({ phone }) => phone),
    ),
  }));
}

function isRetryable(result: RecipientResult): boolean {
  return result.outcome === 'failed' && result.reason !== 'permission_denied';
}

/** Answers the keyword from an enabled trusted number with the position. */
export function createRequestListener(
  { device: { clock, background }, store }: ServiceContext,
  sender: AutomaticSender,
): RequestListener {
  async function sendReply(phone: string, preferredSubscriptionId: number | null): Promise<void> {
    const reply: AutomaticSend = {
      reason: 'request',
      phones: [phone],
      listAllowedPhones,
      preferredSubscriptionId,
    };
    const claim = recordRequest(phone, getCurrentInstant(clock));
    let results = await sender.sendLocation({ ...reply, claim });
    let retryCount = 0;
    while (results.some(isRetryable) && retryCount < MAX_REPLY_RETRY_COUNT) {
      retryCount += 1;
      await sleep(clock, REPLY_RETRY_DELAY_MS);
      results = await sender.sendLocation(reply);
    }
  }

  async function handleMessage({ from, body, subscriptionId }: IncomingSms): Promise<void> {
    const { settings, sharingState } = store.getData();
    if (
      matchesKeyword(body, settings.keyword) &&
      !isRequestThrottled(sharingState.lastRequestByPhone[from], getCurrentInstant(clock))
    ) {
      await sendReply(from, subscriptionId);
    }
  }

  function resumeReply({ to, reason, isLocating }: PendingSend): void {
    const lastRequest = store.getData().sharingState.lastRequestByPhone[to];
    const isRecent =
      getRequestAgeMs(lastRequest, getCurrentInstant(clock)) < REPLY_RESUME_MAX_AGE_MS;
    if (reason === 'request' && isLocating && isRecent) {
      background.runForegroundJob('location', () => sendReply(to, null));
    }
  }

  return { getSenders: () => listAllowedPhones(store.getData()), handleMessage, resumeReply };
}
