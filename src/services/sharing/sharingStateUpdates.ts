import type { Instant, SharingState } from '../../storage/records/sharingState';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';

export function updateSharingState(
  getChanges: (state: SharingState, data: StoredData) => Partial<SharingState>,
): DataUpdate {
  return data => ({
    sharingState: { ...data.sharingState, ...getChanges(data.sharingState, data) },
  });
}

/** Drops the entries of numbers that are not in `phones`, so that removed people leave no data. */
export function retainPhones(
  instantsByPhone: Record<string, Instant>,
  phones: (string | null)[],
): Record<string, Instant> {
  return Object.fromEntries(
    Object.entries(instantsByPhone).filter(([phone]) => phones.includes(phone)),
  );
}
