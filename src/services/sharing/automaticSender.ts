import { STATE_WRITE_TIMEOUT_MS } from '../../constants/sharing';
import type { LocationFix } from '../../device/LocationSource';
import type { PendingSend } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { withTimeout } from '../../utils/timers';
import { findLocationFix } from '../locationFix';
import type { MessagingContext } from '../MessagingContext';
import type { DispatchResult } from '../sms/smsDispatcher';
import { buildAutomaticMessage } from './locationMessages';
import { addPendingSends, markSendsLocated, removePendingSend } from './pendingSends';
import type { SharingFeature } from './sharingConfig';

export interface AutomaticSend {
  reason: SharingFeature;
  /** A number that is listed twice gets one message. */
  phones: string[];
  /** The update that prevents a second send. It is applied synchronously. */
  claim?: DataUpdate;
  /** Evaluated immediately before each message, because consent can end while locating. */
  listAllowedPhones(data: StoredData): string[];
  preferredSubscriptionId?: number | null;
  /** Called for each recipient, without waiting for the others. */
  onResult?(result: RecipientResult): void;
}

export type RecipientResult = DispatchResult & { phone: string };

/** The sequence behind every send that the phone's owner did not start: claim, locate, send. */
export interface AutomaticSender {
  /** Never rejects. */
  sendLocation(send: AutomaticSend): Promise<RecipientResult[]>;
}

export function createAutomaticSender(context: MessagingContext): AutomaticSender {
  const { device, store, deviceStatus, smsDispatcher } = context;
  const { clock } = device;

  /** The send proceeds if the write fails: a phone with full storage must still be findable. */
  async function persistUpdate(update: DataUpdate): Promise<void> {
    await withTimeout(clock, store.apply(update), STATE_WRITE_TIMEOUT_MS, false);
  }

  async function dispatchMessage(
    { listAllowedPhones, preferredSubscriptionId, onResult }: AutomaticSend,
    { id, to: phone, reason }: PendingSend,
    body: string,
    fix: LocationFix | null,
  ): Promise<RecipientResult> {
    const result = await smsDispatcher.send({
      phone,
      body,
      priority: 'routine',
      logEntry: { id, reason, fix },
      preferredSubscriptionId,
      isCancelled() {
        const data = store.getData();
        return data.sharingState.isSuspended || !listAllowedPhones(data).includes(phone);
      },
      onSubmit: () => store.apply(removePendingSend(id)),
    });
    if (result.outcome === 'cancelled') {
      store.apply(removePendingSend(id));
    }
    const recipientResult = { ...result, phone };
    onResult?.(recipientResult);
    return recipientResult;
  }

  async function sendLocation(send: AutomaticSend): Promise<RecipientResult[]> {
    const { reason, phones, claim } = send;
    const claimedAt = clock.getTime();
    const pendingSends = [...new Set(phones)].map(to => ({
      id: createId(),
      to,
      reason,
      claimedAt,
      isLocating: true,
    }));
    if (claim !== undefined) {
      store.apply(claim);
    }
    if (pendingSends.length === 0) {
      return [];
    }
    await persistUpdate(addPendingSends(pendingSends));

    // The battery level is read again while locating.
    deviceStatus.refresh();
    const fix = await findLocationFix(device);
    await persistUpdate(markSendsLocated(pendingSends.map(({ id }) => id)));

    const body = buildAutomaticMessage(context, reason, fix);
    return Promise.all(pendingSends.map(pending => dispatchMessage(send, pending, body, fix)));
  }

  return { sendLocation };
}
