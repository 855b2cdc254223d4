import type { AddressBookEntry, AddressBookPhone } from '../../device/AddressBook';
import type { PhotoLibrary } from '../../device/PhotoLibrary';
import { getCenteredRegion } from '../../utils/cropRegion';
import { normalizePhoneNumber } from '../../utils/phoneNumber';
import { toSearchKey } from '../../utils/text';

const PHONE_TYPE_ORDER: AddressBookPhone['type'][] = ['mobile', 'home', 'work', 'other'];

/** An entry without a name is shown by its number or address, as Android does. */
export function getEntryTitle({ name, phones, emails }: AddressBookEntry): string {
  return name.trim() || (phones[0]?.number ?? emails[0] ?? '');
}

export function getEntrySearchText({ name, phones, emails }: AddressBookEntry): string {
  const numbers = phones.flatMap(({ number }) => [number, number.replace(/\D/g, '')]);
  return [name || emails[0], ...numbers].join(' ');
}

/**
 * Returns the entries that can be called or emailed, sorted by title. It compares precomputed keys,
 * because on Hermes every `Intl.Collator` comparison is a call into Java.
 */
export function listImportableEntries(entries: AddressBookEntry[]): AddressBookEntry[] {
  return entries
    .filter(({ phones, emails }) => phones.length + emails.length > 0)
    .map(entry => ({ entry, key: toSearchKey(getEntryTitle(entry)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);
}

/** Returns the distinct numbers, mobile first. Synced accounts repeat a number in other formats. */
export function listPhoneChoices(
  { phones }: AddressBookEntry,
  region: string | null,
): AddressBookPhone[] {
  const sortedPhones = PHONE_TYPE_ORDER.flatMap(type =>
    phones.filter(phone => phone.type === type),
  );
  const keys = sortedPhones.map(({ number }) => {
    const result = normalizePhoneNumber(number, region);
    return result.isValid ? result.phone : number;
  });
  return sortedPhones.filter(
    (_phone, index) => keys.findIndex(key => key === keys[index]) === index,
  );
}

/** Saves a private copy, which outlives the contacts permission, and resolves its file name. */
export async function copyEntryPhoto(photos: PhotoLibrary, providerUri: string): Promise<string> {
  const image = await photos.importImage(providerUri);
  return photos.saveCrop(image, getCenteredRegion(image));
}
