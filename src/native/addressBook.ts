import Contacts, { type Contact } from 'react-native-contacts';
import type { AddressBook, AddressBookEntry } from '../device/AddressBook';
import { isPermissionGranted } from './permissions';
import NativeAddressBook, { type PhoneTypeLabels } from './specs/NativeAddressBook';

const LABELLED_PHONE_TYPES = ['mobile', 'home', 'work'] as const;

function toEntry(contact: Contact, typeLabels: PhoneTypeLabels): AddressBookEntry {
  return {
    id: contact.recordID,
    // The library's types omit that a contact's name can be null.
    name: contact.displayName ?? '',
    phones: contact.phoneNumbers.map(({ label, number }) => ({
      type: LABELLED_PHONE_TYPES.find(type => typeLabels[type] === label) ?? 'other',
      number,
    })),
    emails: contact.emailAddresses.map(({ email }) => email),
    photoUri: contact.thumbnailPath || null,
  };
}

export function createAddressBook(): AddressBook {
  return {
    async listEntries() {
      // Without the permission, `getAll` crashes the process instead of rejecting.
      if (!(await isPermissionGranted('contacts'))) {
        throw new Error('READ_CONTACTS is not granted');
      }
      const [contacts, typeLabels] = await Promise.all([
        Contacts.getAll(),
        NativeAddressBook.getPhoneTypeLabels(),
      ]);
      return contacts.map(contact => toEntry(contact, typeLabels));
    },
  };
}
