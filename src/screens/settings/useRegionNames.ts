import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';

/**
 * Returns the names of `regionCodes`, which must be a stable array, in the app's language. The
 * result is `null` while loading, and empty if the phone cannot supply the names.
 */
export function useRegionNames(regionCodes: string[]): Record<string, string> | null {
  const { language } = useTranslation().i18n;
  const { system } = useServices().device;
  const [names, setNames] = useState<Record<string, string> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    system
      .getRegionNames(regionCodes, language)
      .catch(() => ({}))
      .then(loadedNames => {
        if (isCurrent) {
          setNames(loadedNames);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [system, regionCodes, language]);

  return names;
}
