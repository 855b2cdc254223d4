import type { Contact } from '../../storage/records/contact';
import type { SosRecipient } from '../../storage/records/sos';
import type { StoredData } from '../../storage/tables';
import { isShortNumber } from '../../utils/phoneNumber';

/** A contact as it is about to be stored. */
type ContactTarget = Pick<Contact, 'id' | 'phone'>;

interface PhoneReference {
  contactId: string | null;
  phone: string;
}

/**
 * Returns the records that refer to `target`. A record with a typed number counts if that is the
 * contact's stored or new number, because every screen shows it under the contact's name.
 */
export function selectReferences<Item extends PhoneReference>(
  records: Item[],
  contacts: Contact[],
  target: ContactTarget,
): Item[] {
  const linkedRecords = records.filter(({ contactId }) => contactId === target.id);
  const phones = [contacts.find(({ id }) => id === target.id)?.phone, target.phone];
  const typedRecords = phones.flatMap(phone =>
    records.filter(record => record.contactId === null && record.phone === phone),
  );
  return linkedRecords.length > 0 ? linkedRecords : typedRecords.slice(0, 1);
}

function changeRecipientPhone(recipient: SosRecipient, phone: string): SosRecipient {
  if (isShortNumber(phone)) {
    return { ...recipient, phone, sendSms: false, call: true };
  }
  // For a short number `sendSms` was off by necessity, not by choice.
  return { ...recipient, phone, sendSms: recipient.sendSms || isShortNumber(recipient.phone) };
}

function updateSosRecipients({ contacts, sosRecipients }: StoredData, target: ContactTarget) {
  const references = selectReferences(sosRecipients, contacts, target);
  const { id: contactId, phone } = target;
  return sosRecipients.flatMap(recipient => {
    if (!references.includes(recipient)) {
      return recipient;
    }
    return phone === null ? [] : changeRecipientPhone({ ...recipient, contactId }, phone);
  });
}

function removeFromSharing({ autoShares, lowBatteryAlert }: StoredData, contactId: string) {
  const alertContactIds = lowBatteryAlert.contactIds.filter(id => id !== contactId);
  return {
    autoShares: autoShares
      .map(share => ({ ...share, contactIds: share.contactIds.filter(id => id !== contactId) }))
      .filter(share => share.contactIds.length > 0),
    lowBatteryAlert: {
      enabled: lowBatteryAlert.enabled && alertContactIds.length > 0,
      contactIds: alertContactIds,
    },
  };
}

/** Returns the tables that refer to a contact, updated for its new `name` and `phone`. */
export function updateReferences(
  data: StoredData,
  target: ContactTarget & Pick<Contact, 'name'>,
): Partial<StoredData> {
  const { id: contactId, name, phone } = target;
  const sosRecipients = updateSosRecipients(data, target);
  const references = selectReferences(data.trustedRequesters, data.contacts, target);
  if (phone === null || isShortNumber(phone)) {
    return {
      sosRecipients,
      trustedRequesters: data.trustedRequesters.filter(record => !references.includes(record)),
      ...removeFromSharing(data, contactId),
    };
  }
  return {
    sosRecipients,
    trustedRequesters: data.trustedRequesters.map(record =>
      references.includes(record) ? { ...record, contactId, name, phone } : record,
    ),
  };
}

/** Returns whether any kind of location sharing refers to the stored `contact`. */
export function isUsedForSharing(data: StoredData, contact: ContactTarget): boolean {
  return (
    selectReferences(data.trustedRequesters, data.contacts, contact).length > 0 ||
    [...data.autoShares, data.lowBatteryAlert].some(({ contactIds }) =>
      contactIds.includes(contact.id),
    )
  );
}
