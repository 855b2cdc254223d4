import uuid from 'react-native-uuid';

/** Based on `Math.random`: suitable for record ids, not for secrets. */
export function createId(): string {
  return uuid.v4();
}
