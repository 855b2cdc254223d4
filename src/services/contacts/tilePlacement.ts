import { CONTACT_TILE_COUNT } from '../../constants/limits';
import type { Contact } from '../../storage/records/contact';

export const TILE_POSITIONS = Array.from({ length: CONTACT_TILE_COUNT }, (_, index) => index);

/** Returns `preferredPosition` if it is free, else the first free tile, else `null`. */
export function findFreeTile(contacts: Contact[], preferredPosition: number | null): number | null {
  const freePositions = TILE_POSITIONS.filter(position =>
    contacts.every(contact => contact.tilePosition !== position),
  );
  return freePositions.find(position => position === preferredPosition) ?? freePositions[0] ?? null;
}

/**
 * Inserts or replaces `contact`. A contact that holds its tile moves to `vacatedPosition`, or to
 * another free tile, and leaves Home only if there is none.
 */
export function placeContact(
  contacts: Contact[],
  contact: Contact,
  vacatedPosition: number | null,
): Contact[] {
  const updatedContacts = contacts.some(({ id }) => id === contact.id)
    ? contacts.map(other => (other.id === contact.id ? contact : other))
    : [...contacts, contact];
  return updatedContacts.map(other =>
    other !== contact && other.tilePosition !== null && other.tilePosition === contact.tilePosition
      ? { ...other, tilePosition: findFreeTile(updatedContacts, vacatedPosition) }
      : other,
  );
}
