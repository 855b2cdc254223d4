import { useMemo } from 'react';
import { useStoredData } from '../../hooks/useStoredData';
import { isTextableContact, sortContacts, type ContactWithPhone } from '../../services/people';

/** The contacts that can receive an SMS, in Home's order. */
export function useTextableContacts(): ContactWithPhone[] {
  const contacts = useStoredData(data => data.contacts);
  return useMemo(() => sortContacts(contacts.filter(isTextableContact)), [contacts]);
}
