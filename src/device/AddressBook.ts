export interface AddressBookPhone {
  type: 'mobile' | 'home' | 'work' | 'other';
  /** As saved in the address book, not normalised. */
  number: string;
}

export interface AddressBookEntry {
  id: string;
  name: string;
  phones: AddressBookPhone[];
  emails: string[];
  /** A provider URI, readable only while the contacts permission is granted. */
  photoUri: string | null;
}

export interface AddressBook {
  /** Unsorted. Rejects without the contacts permission. */
  listEntries(): Promise<AddressBookEntry[]>;
}
