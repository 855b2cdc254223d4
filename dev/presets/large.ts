import { APP_SLOT_COUNTS, MAX_LOCATION_SENDS } from '../../src/constants/limits';
import { HOUR_MS } from '../../src/constants/time';
import type { AddressBookEntry } from '../../src/device/AddressBook';
import type { LocationSend } from '../../src/storage/records/locationSend';
import { DEFAULT_FIX, type InstalledApp } from '../phone/PhoneConfig';
import { SAMPLE_ADDRESS_BOOK } from './addressBook';
import { createApp, createAppSlots, SAMPLE_APPS } from './apps';
import { ANNA } from './people';
import type { Preset } from './Preset';
import { createSamplePreset, SAMPLE_SETUP_TIME } from './sample';

const APP_COUNT = 2000;
const ADDRESS_BOOK_ENTRY_COUNT = 5000;

/** Returns `count` items: the `originals`, followed by numbered copies of them. */
function extendList<Item>(
  originals: Item[],
  count: number,
  createCopy: (original: Item, copyNumber: number) => Item,
): Item[] {
  const rounds = Array.from({ length: Math.ceil(count / originals.length) }, (_, index) =>
    index === 0 ? originals : originals.map(original => createCopy(original, index + 1)),
  );
  return rounds.flat().slice(0, count);
}

export function generateApps(count: number): InstalledApp[] {
  return extendList(SAMPLE_APPS, count, (app, copyNumber) =>
    createApp(`${app.label} ${copyNumber}`),
  );
}

export function generateAddressBook(count: number): AddressBookEntry[] {
  return extendList(SAMPLE_ADDRESS_BOOK, count, (entry, copyNumber) => ({
    ...entry,
    id: `${entry.id}-${copyNumber}`,
    name: `${entry.name} ${copyNumber}`,
    photoUri: null,
  }));
}

function generateLocationLog(): LocationSend[] {
  return Array.from({ length: MAX_LOCATION_SENDS }, (_, index) => ({
    id: `send-${index}`,
    to: ANNA.phone,
    reason: 'request',
    sentAt: SAMPLE_SETUP_TIME + (MAX_LOCATION_SENDS - index) * HOUR_MS,
    lat: DEFAULT_FIX.lat,
    lng: DEFAULT_FIX.lng,
    outcome: 'sent',
  }));
}

/** The sample household with long lists, every app slot filled and a full location log. */
export function createLargePreset(): Preset {
  const { data, state } = createSamplePreset();
  const apps = generateApps(APP_COUNT);
  const appSlots = [
    ...createAppSlots('home', apps.slice(0, APP_SLOT_COUNTS.home)),
    ...createAppSlots('page', apps.slice(APP_SLOT_COUNTS.home).slice(0, APP_SLOT_COUNTS.page)),
  ];
  return {
    data: { ...data, appSlots, locationSends: generateLocationLog() },
    state: { ...state, apps, addressBook: generateAddressBook(ADDRESS_BOOK_ENTRY_COUNT) },
  };
}
