import {
  MAX_REPLY_RETRY_COUNT,
  REPLY_RETRY_DELAY_MS,
  REQUEST_THROTTLE_MS,
} from '../../constants/sharing';
import type { IncomingSms } from '../../device/SmsGateway';
import type { Instant } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { sleep } from '../../utils/timers';
import type { ServiceContext } from '../ServiceContext';
import type { IncomingSmsListener } from '../sms/incomingSmsRouter';
import type { AutomaticSend, AutomaticSender, RecipientResult } from './automaticSender';
import { getCurrentInstant, toCurrentClockTime } from './instant';
import { matchesKeyword } from './keyword';
import { retainPhones, updateSharingState } from './sharingStateUpdates';

export function isRequestThrottled(lastRequest: Instant | undefined, now: Instant): boolean {
  return (
    lastRequest !== undefined &&
    now.time - toCurrentClockTime(lastRequest, now) < REQUEST_THROTTLE_MS
  );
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
  { device: { clock }, store }: ServiceContext,
  sender: AutomaticSender,
): IncomingSmsListener {
  async function handleMessage({ from, body, subscriptionId }: IncomingSms): Promise<void> {
    const { settings, sharingState } = store.getData();
    const now = getCurrentInstant(clock);
    if (
      !matchesKeyword(body, settings.keyword) ||
      isRequestThrottled(sharingState.lastRequestByPhone[from], now)
    ) {
      return;
    }
    const reply: AutomaticSend = {
      reason: 'request',
      phones: [from],
      listAllowedPhones,
      preferredSubscriptionId: subscriptionId,
    };
    let results = await sender.sendLocation({ ...reply, claim: recordRequest(from, now) });
    let retryCount = 0;
    while (results.some(isRetryable) && retryCount < MAX_REPLY_RETRY_COUNT) {
      retryCount += 1;
      await sleep(clock, REPLY_RETRY_DELAY_MS);
      results = await sender.sendLocation(reply);
    }
  }

  return { getSenders: () => listAllowedPhones(store.getData()), handleMessage };
}
