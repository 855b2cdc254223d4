import { SAMPLE_ADDRESS_BOOK } from './addressBook';
import { SAMPLE_APPS } from './apps';
import type { Preset } from './Preset';

/** A new install: nothing stored, no permission granted, and not the default home. */
export function createFreshPreset(): Preset {
  return { data: {}, state: { apps: SAMPLE_APPS, addressBook: SAMPLE_ADDRESS_BOOK } };
}
