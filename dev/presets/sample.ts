import { APP_SLOT_COUNTS } from '../../src/constants/limits';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { DEFAULT_SETTINGS } from '../../src/storage/records/settings';
import { DEFAULT_SOS_SETTINGS } from '../../src/storage/records/sos';
import { createPermissionFlags } from '../phone/PhoneConfig';
import { createAppSlots, SAMPLE_APPS } from './apps';
import { createFreshPreset } from './fresh';
import { ANNA, DAVID, DOCTOR, HOME_PEOPLE, PRIYA, type Person } from './people';
import type { Preset } from './Preset';
import { SAMPLE_PIN_SETTINGS } from './samplePin';

export const SAMPLE_SETUP_TIME = Date.parse('2026-11-02T15:00:00Z');

const PAGE_APP_COUNT = 12;

function getPhotoFileName(person: Person): string {
  return `${person.id}.jpg`;
}

const SAMPLE_DATA: Preset['data'] = {
  contacts: HOME_PEOPLE.map((person, tilePosition) => ({
    id: person.id,
    name: person.name,
    phone: person.phone,
    email: person.email,
    photoUri: getPhotoFileName(person),
    tilePosition,
    createdAt: SAMPLE_SETUP_TIME,
  })),
  appSlots: [
    ...createAppSlots('home', SAMPLE_APPS.slice(0, APP_SLOT_COUNTS.home)),
    ...createAppSlots('page', SAMPLE_APPS.slice(APP_SLOT_COUNTS.home).slice(0, PAGE_APP_COUNT)),
  ],
  sosRecipients: [ANNA, DAVID, PRIYA].map((person, order) => ({
    id: `sos-${person.id}`,
    contactId: person.id,
    phone: person.phone,
    order,
    sendSms: true,
    call: person !== PRIYA,
  })),
  sosSettings: DEFAULT_SOS_SETTINGS,
  medicalRecord: {
    ...EMPTY_MEDICAL_RECORD,
    fullName: 'Edith Example',
    dateOfBirth: '1942-03-12',
    bloodType: 'O-',
    allergies: ['Penicillin', 'Latex'],
    conditions: ['Atrial fibrillation', 'Early dementia'],
    doctorName: DOCTOR.name,
    doctorPhone: DOCTOR.phone,
    insurer: 'Example Health',
    policyNumber: 'EX-4471-0932',
    notes: 'Hard of hearing on the left. Walks with a stick.',
    homeAddress: '12 Example Lane, Washington, DC',
    advanceDirective: 'Anna holds power of attorney for health care.',
    updatedAt: SAMPLE_SETUP_TIME,
  },
  medications: [
    { id: 'warfarin', name: 'Warfarin', dose: '3 mg', frequency: 'Every evening' },
    { id: 'donepezil', name: 'Donepezil', dose: '5 mg', frequency: 'At bedtime' },
    { id: 'bisoprolol', name: 'Bisoprolol', dose: '2.5 mg', frequency: 'Every morning' },
  ],
  trustedRequesters: [
    {
      id: `trusted-${ANNA.id}`,
      contactId: ANNA.id,
      name: ANNA.name,
      phone: ANNA.phone,
      enabled: true,
    },
  ],
  settings: {
    ...DEFAULT_SETTINGS,
    ...SAMPLE_PIN_SETTINGS,
    firstRunDone: true,
    expectsDefaultHome: true,
  },
};

/** A household whose phone is fully set up. */
export function createSamplePreset(): Preset {
  return {
    data: SAMPLE_DATA,
    state: {
      ...createFreshPreset().state,
      permissions: createPermissionFlags(true),
      isDefaultHome: true,
      isBatteryExempt: true,
      isPermissionAutoResetOn: false,
      pinnedShortcutLabel: 'Back to Porchlight',
      photos: Object.fromEntries(
        HOME_PEOPLE.map(person => [getPhotoFileName(person), person.portraitUri]),
      ),
    },
  };
}
