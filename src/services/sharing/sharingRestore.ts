import type { AutoShare } from '../../storage/records/sharing';
import { DEFAULT_SHARING_STATE } from '../../storage/records/sharingState';
import type { StoredData } from '../../storage/tables';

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
