import type { Contact } from '../../storage/records/contact';
import type { DataUpdate } from '../../storage/store';
import { addSosRecipient } from '../sos/sosRecipients';
import { updateReferences } from './contactReferences';
import { placeContact } from './tilePlacement';

export interface SaveContactOptions {
  /** `null` leaves the contact's SOS membership as it is. */
  isSosRecipient: boolean | null;
  /** The tile for a contact that this one displaces. */
  vacatedPosition: number | null;
}

function setSosMembership({ id, phone }: Contact, isSosRecipient: boolean | null): DataUpdate {
  if (isSosRecipient === false) {
    return ({ sosRecipients }) => ({
      sosRecipients: sosRecipients.filter(({ contactId }) => contactId !== id),
    });
  }
  return isSosRecipient && phone !== null ? addSosRecipient({ contactId: id, phone }) : () => ({});
}

/** Stores `contact` together with every record that refers to it. */
export function saveContact(contact: Contact, options: SaveContactOptions): DataUpdate {
  const updateSosMembership = setSosMembership(contact, options.isSosRecipient);
  return data => {
    const tables = {
      contacts: placeContact(data.contacts, contact, options.vacatedPosition),
      ...updateReferences(data, contact),
    };
    return { ...tables, ...updateSosMembership({ ...data, ...tables }) };
  };
}

/** Deletes `contact` together with every reference to it. */
export function deleteContact(contact: Contact): DataUpdate {
  return data => ({
    contacts: data.contacts.filter(({ id }) => id !== contact.id),
    ...updateReferences(data, { ...contact, phone: null }),
  });
}
