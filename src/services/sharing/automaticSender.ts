import { CLAIM_WRITE_TIMEOUT_MS } from '../../constants/sharing';
import type { LocationFix } from '../../device/LocationSource';
import type { PendingSend } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { withTimeout } from '../../utils/timers';
import type { MessagingContext } from '../MessagingContext';
import { addLocationSend } from '../sms/locationLog';
import type { DispatchResult } from '../sms/smsDispatcher';
import { findLocationFix } from './locationFix';
import { buildAutomaticMessage } from './locationMessages';
import type { SharingFeature } from './sharingConfig';
import { updateSharingState } from './sharingStateUpdates';

export interface AutomaticSend {
  reason: SharingFeature;
  /** A number that is listed twice gets one message. */
  phones: string[];
  /** The update that prevents a second send. It is applied synchronously. */
  claim?: DataUpdate;
  /** Evaluated immediately before each message, because consent can end while locating. */
  listAllowedPhones(data: StoredData): string[];
  preferredSubscriptionId?: number | null;
}

export type RecipientResult = DispatchResult & { phone: string };

/** The sequence behind every send that the phone's owner did not start: claim, locate, send. */
export interface AutomaticSender {
  /** Never rejects. */
  sendLocation(send: AutomaticSend): Promise<RecipientResult[]>;
}

function addPendingSends(newSends: PendingSend[]): DataUpdate {
  return updateSharingState(({ pendingSends }) => ({
    pendingSends: [...pendingSends, ...newSends],
  }));
}

function removePendingSend(sendId: string): DataUpdate {
  return updateSharingState(({ pendingSends }) => ({
    pendingSends: pendingSends.filter(({ id }) => id !== sendId),
  }));
}

export function createAutomaticSender(context: MessagingContext): AutomaticSender {
  const { device, store, deviceStatus, smsDispatcher } = context;
  const { clock } = device;

  /** A send that is pending when the data loads was lost to a process kill. */
  function logInterruptedSends(): void {
    for (const { claimedAt, ...send } of store.getData().sharingState.pendingSends) {
      store.apply(removePendingSend(send.id));
      store.apply(
        addLocationSend({ ...send, sentAt: claimedAt, lat: null, lng: null, outcome: 'failed' }),
      );
    }
  }

  async function dispatchMessage(
    { listAllowedPhones, preferredSubscriptionId }: AutomaticSend,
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
    return { ...result, phone };
  }

  async function sendLocation(send: AutomaticSend): Promise<RecipientResult[]> {
    const { reason, phones, claim } = send;
    const claimedAt = clock.getTime();
    const pendingSends = [...new Set(phones)].map(to => ({
      id: createId(),
      to,
      reason,
      claimedAt,
    }));
    if (claim !== undefined) {
      store.apply(claim);
    }
    if (pendingSends.length === 0) {
      return [];
    }
    // The send proceeds if the write fails: a full phone must still be findable.
    const claimWrite = store.apply(addPendingSends(pendingSends));
    await withTimeout(clock, claimWrite, CLAIM_WRITE_TIMEOUT_MS, false);

    // The battery level is read again while locating.
    deviceStatus.refresh();
    const fix = await findLocationFix(device);
    const body = buildAutomaticMessage(context, reason, fix);
    return Promise.all(pendingSends.map(pending => dispatchMessage(send, pending, body, fix)));
  }

  logInterruptedSends();
  store.subscribe((state, previousState) => {
    if (state.isLoaded && !previousState.isLoaded) {
      logInterruptedSends();
    }
  });
  return { sendLocation };
}
