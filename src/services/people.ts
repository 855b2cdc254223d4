import { CONTACT_TILE_COUNT } from '../constants/limits';
import type { Contact } from '../storage/records/contact';
import type { StoredData } from '../storage/tables';
import { formatPhoneNumber, isShortNumber } from '../utils/phoneNumber';

export type ContactWithPhone = Contact & { phone: string };

export function isCallableContact(contact: Contact): contact is ContactWithPhone {
  return contact.phone !== null;
}

export function isTextableContact(contact: Contact): contact is ContactWithPhone {
  return contact.phone !== null && !isShortNumber(contact.phone);
}

/** Sorts in Home's tile order, followed by the contacts that have no tile. */
export function sortContacts<Item extends Contact>(contacts: Item[]): Item[] {
  return [...contacts].sort(
    (first, second) =>
      (first.tilePosition ?? CONTACT_TILE_COUNT) - (second.tilePosition ?? CONTACT_TILE_COUNT) ||
      first.createdAt - second.createdAt,
  );
}

/** Returns the stored name for a phone number, or else the formatted number. */
export function getDisplayName(
  { contacts, trustedRequesters }: Pick<StoredData, 'contacts' | 'trustedRequesters'>,
  person: { phone: string; contactId?: string | null },
  region: string | null,
): string {
  const record =
    contacts.find(({ id }) => id === person.contactId) ??
    [...contacts, ...trustedRequesters].find(({ phone }) => phone === person.phone);
  return record?.name ?? formatPhoneNumber(person.phone, region);
}
