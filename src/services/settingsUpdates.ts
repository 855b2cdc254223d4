import type { Settings } from '../storage/records/settings';
import type { DataUpdate } from '../storage/store';

export function updateSettings(changes: Partial<Settings>): DataUpdate {
  return ({ settings }) => ({ settings: { ...settings, ...changes } });
}
