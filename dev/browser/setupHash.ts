import type { PhoneSetup } from '../presets/createInitialState';

const HASH_PREFIX = '#setup=';

/** A page loaded with this URL hash replaces the stored phone with a new one. */
export function createSetupHash(setup: PhoneSetup): string {
  return HASH_PREFIX + encodeURIComponent(JSON.stringify(setup));
}

export function parseSetupHash(hash: string): PhoneSetup | null {
  return hash.startsWith(HASH_PREFIX)
    ? JSON.parse(decodeURIComponent(hash.slice(HASH_PREFIX.length)))
    : null;
}
