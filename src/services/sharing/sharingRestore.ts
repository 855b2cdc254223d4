import type { AutoShare } from '../../storage/records/sharing';
import { DEFAULT_SHARING_STATE } from '../../storage/records/sharingState';
import type { StoredData } from '../../storage/tables';
import type { ServiceContext } from '../ServiceContext';
import { listMissingPermissions } from './sharingPermissions';
import { updateSharingState } from './sharingStateUpdates';
import { skipCurrentSlots } from './slotClaims';

/** `lastSentAt` is position history, which a backup does not carry. */
export function clearLastSentTimes(autoShares: AutoShare[]): AutoShare[] {
  return autoShares.map(schedule => ({ ...schedule, lastSentAt: null }));
}

/** Returns the tables that a restore must write in the same commit as the restored data. */
export function resetSharingForRestore({
  autoShares,
}: Pick<StoredData, 'autoShares'>): Pick<StoredData, 'autoShares' | 'sharingState'> {
  return {
    autoShares: clearLastSentTimes(autoShares),
    sharingState: { ...DEFAULT_SHARING_STATE, isSuspended: true },
  };
}

/** Ends the suspension of restored sharing as soon as every permission that it needs is granted. */
export function startSuspensionMonitor({ device, store, deviceStatus }: ServiceContext): void {
  function resumeIfPermitted(): void {
    const data = store.getData();
    if (
      data.sharingState.isSuspended &&
      listMissingPermissions(data, deviceStatus.getState()).length === 0
    ) {
      const time = device.clock.getTime();
      store.apply(
        updateSharingState((state, { autoShares }) => ({
          ...skipCurrentSlots(device.clock, state, autoShares, time),
          isSuspended: false,
        })),
      );
    }
  }

  store.subscribe(resumeIfPermitted);
  deviceStatus.subscribe(resumeIfPermitted);
  resumeIfPermitted();
}
