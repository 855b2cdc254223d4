import { useCallback } from 'react';
import { getDisplayName } from '../services/people';
import { useRegion } from './useRegion';
import { useStoredData } from './useStoredData';

/** Returns a function that gives the stored name for a phone number, or the formatted number. */
export function useDisplayName() {
  const contacts = useStoredData(data => data.contacts);
  const trustedRequesters = useStoredData(data => data.trustedRequesters);
  const region = useRegion();
  return useCallback(
    (person: { phone: string; contactId?: string | null }) =>
      getDisplayName({ contacts, trustedRequesters }, person, region),
    [contacts, trustedRequesters, region],
  );
}
