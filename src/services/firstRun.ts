import type { StoreState } from '../storage/store';

/** Unreadable settings also read as "not done", but they must not hide Home and SOS. */
export function isFirstRunPending({ data, isLoaded }: StoreState): boolean {
  const areSettingsDamaged = data.quarantine.some(record => record.tableName === 'settings');
  return isLoaded && !areSettingsDamaged && !data.settings.firstRunDone;
}
