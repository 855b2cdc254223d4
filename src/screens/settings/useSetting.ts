import { useCallback } from 'react';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { updateSettings } from '../../services/settingsUpdates';
import type { Settings } from '../../storage/records/settings';

/** Returns a setting's value, and a function that saves one and resolves whether it succeeded. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const commit = useCommit();
  const value = useStoredData(data => data.settings[name]);
  const saveValue = useCallback(
    (newValue: Settings[Name]) => commit(updateSettings({ [name]: newValue })),
    [commit, name],
  );
  return [value, saveValue] as const;
}
