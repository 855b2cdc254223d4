import type { AddressBookEntry, AddressBookPhone } from '../../src/device/AddressBook';
import { ALL_PEOPLE, type Person } from './people';

/** Listed before the mobile number, as an address book may do. */
const HOME_PHONES: Partial<Record<Person['id'], AddressBookPhone[]>> = {
  margaret: [{ type: 'home', number: '202-555-0126' }],
  rosa: [{ type: 'home', number: '202-555-0120' }],
};

function createEntry({ id, fullName, phone, email, portraitUri }: Person): AddressBookEntry {
  const nationalNumber = phone.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
  return {
    id,
    name: fullName,
    phones: [...(HOME_PHONES[id] ?? []), { type: 'mobile', number: nationalNumber }],
    emails: email === null ? [] : [email],
    photoUri: portraitUri,
  };
}

export const SAMPLE_ADDRESS_BOOK: AddressBookEntry[] = [
  ...ALL_PEOPLE.map(createEntry),
  {
    id: 'pharmacy',
    name: 'Corner Pharmacy',
    phones: [{ type: 'work', number: '+1 202 555 0130' }],
    emails: [],
    photoUri: null,
  },
  { id: 'book-club', name: 'Book Club', phones: [], emails: ['books@example.com'], photoUri: null },
];
