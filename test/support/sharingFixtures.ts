import { ANNA, type Person } from '../../dev/presets/people';
import type { LocationSend } from '../../src/storage/records/locationSend';
import type { AutoShare, TrustedRequester } from '../../src/storage/records/sharing';
import { START_TIME } from './startTime';

export const SAMPLE_MAP_LINK = 'https://www.google.com/maps/search/?api=1&query=38.88947,-77.03524';

/** Defaults to Anna, every 15 minutes from 08:00 until 20:00. */
export function createSchedule(overrides: Partial<AutoShare> = {}): AutoShare {
  return {
    id: 'schedule',
    contactIds: [ANNA.id],
    intervalMinutes: 15,
    activeFrom: '08:00',
    activeTo: '20:00',
    enabled: true,
    lastSentAt: null,
    ...overrides,
  };
}

export function createRequester({ id, name, phone }: Person, enabled = true): TrustedRequester {
  return { id: `trusted-${id}`, contactId: id, name, phone, enabled };
}

export function createLogEntry(overrides: Partial<LocationSend> = {}): LocationSend {
  return {
    id: 'entry',
    to: ANNA.phone,
    reason: 'request',
    sentAt: START_TIME,
    lat: 38.88947,
    lng: -77.03524,
    outcome: 'sent',
    ...overrides,
  };
}
