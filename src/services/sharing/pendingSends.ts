import type { PendingSend } from '../../storage/records/sharingState';
import type { DataStore, DataUpdate } from '../../storage/store';
import { addLocationSend } from '../sms/locationLog';
import { updateSharingState } from './sharingStateUpdates';

export function addPendingSends(newSends: PendingSend[]): DataUpdate {
  return updateSharingState(({ pendingSends }) => ({
    pendingSends: [...pendingSends, ...newSends],
  }));
}

export function markSendsLocated(sendIds: string[]): DataUpdate {
  return updateSharingState(({ pendingSends }) => ({
    pendingSends: pendingSends.map(send =>
      sendIds.includes(send.id) ? { ...send, isLocating: false } : send,
    ),
  }));
}

export function removePendingSend(sendId: string): DataUpdate {
  return updateSharingState(({ pendingSends }) => ({
    pendingSends: pendingSends.filter(({ id }) => id !== sendId),
  }));
}

/** A send that is pending when the data loads was lost to a process kill, and is logged as failed. */
export function recoverInterruptedSends(
  store: DataStore,
  onInterrupted: (send: PendingSend) => void,
): void {
  function recoverSends(): void {
    for (const send of store.getData().sharingState.pendingSends) {
      const { id, to, reason, claimedAt: sentAt } = send;
      store.apply(removePendingSend(id));
      store.apply(
        addLocationSend({ id, to, reason, sentAt, lat: null, lng: null, outcome: 'failed' }),
      );
      onInterrupted(send);
    }
  }

  recoverSends();
  store.subscribe((state, previousState) => {
    if (state.isLoaded && !previousState.isLoaded) {
      recoverSends();
    }
  });
}
