import { useMemo } from 'react';
import { deserializeData } from '../../src/storage/serialization';
import { ALL_PEOPLE } from '../presets/people';
import { usePhoneState } from './usePhone';

export interface ContactIdentity {
  name: string;
  photoUri?: string;
}

/** Identifies a number by the app's contacts, then by the sample people, or else as itself. */
export function useContactLookup(): (number: string) => ContactIdentity {
  const contactsJson = usePhoneState(state => state.storage.contacts ?? null);
  const photos = usePhoneState(state => state.photos);
  const { contacts } = useMemo(() => deserializeData({ contacts: contactsJson }), [contactsJson]);

  return number => {
    const contact = contacts.find(({ phone }) => phone === number);
    if (contact !== undefined) {
      return { name: contact.name, photoUri: photos[contact.photoUri ?? ''] };
    }
    const person = ALL_PEOPLE.find(({ phone }) => phone === number);
    return { name: person?.name ?? number, photoUri: person?.portraitUri };
  };
}
