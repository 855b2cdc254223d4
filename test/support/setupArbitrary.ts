import fc from 'fast-check';
import { LANGUAGES } from '../../src/constants/languages';
import {
  APP_SLOT_COUNTS,
  AUTO_SHARE_INTERVAL_MINUTES,
  SOS_HOLD_SECONDS,
} from '../../src/constants/limits';
import { BLOOD_TYPES } from '../../src/constants/medical';

export const PHOTO_FILE_NAMES = ['first.jpg', 'second.jpg', 'third.jpg'];

/** Any code point, with a bias towards those that JSON or a text decoder treats specially. */
const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'a"\\{}\n\r\0\u2028\ufeff\ufffd'),
);

function createText(maxLength: number) {
  return fc.string({ unit: character, maxLength, size: 'max' });
}

function createList<Item extends { id: string }>(item: fc.Arbitrary<Item>, maxLength: number) {
  return fc.uniqueArray(item, { maxLength, selector: record => record.id });
}

const id = fc.uuid();
const line = createText(40);
const name = line.filter(text => text.trim() !== '');
const phone = fc.integer({ min: 100, max: 199 }).map(suffix => `+12025550${suffix}`);
const timestamp = fc.integer({ min: 1e12, max: 4e12 });
const photoUri = fc.constantFrom(null, ...PHOTO_FILE_NAMES);
const isoDateTime = fc
  .date({ min: new Date('1910-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map(date => date.toISOString());
const timeOfDay = isoDateTime.map(text => text.slice(11, 16));

const contacts = fc
  .uniqueArray(
    fc.record({
      name,
      phone: fc.option(phone),
      email: fc.option(name),
      photoUri,
      tilePosition: fc.option(fc.nat(8)),
      createdAt: timestamp,
    }),
    { selector: contact => contact.tilePosition },
  )
  .map(records => records.map((record, index) => ({ ...record, id: `contact-${index}` })));

const appSlot = fc.constantFrom('home', 'page').chain(area =>
  fc
    .record({
      index: fc.nat(APP_SLOT_COUNTS[area] - 1),
      packageName: name,
      activityName: name,
      label: line,
    })
    .map(slot => ({ ...slot, area, id: `${area}-${slot.index}` })),
);

const medicalRecord = fc.record({
  fullName: line,
  dateOfBirth: fc.option(isoDateTime.map(text => text.slice(0, 10))),
  bloodType: fc.constantFrom(...BLOOD_TYPES),
  allergies: fc.array(name),
  hasNoKnownAllergies: fc.boolean(),
  conditions: fc.array(name),
  doctorName: line,
  doctorPhone: fc.oneof(phone, fc.constantFrom('', '116117')),
  insurer: line,
  policyNumber: line,
  notes: createText(1000),
  photoUri,
  homeAddress: line,
  advanceDirective: line,
  updatedAt: fc.option(timestamp),
  isDamaged: fc.boolean(),
});

const settings = fc.record({
  keyword: fc.constantFrom('WHERE', 'DÓNDE ESTÁS'),
  textScale: fc.constantFrom('large', 'extraLarge'),
  palette: fc.constantFrom('dark', 'light'),
  language: fc.constantFrom(null, ...LANGUAGES),
  regionOverride: fc.constantFrom(null, 'GB', 'DE'),
  speaksButtonNames: fc.boolean(),
  hidesEmptyTiles: fc.boolean(),
  requiresPinToSwitchHome: fc.boolean(),
  showsMedicalIdOnLockScreen: fc.boolean(),
});

/** The set-up tables, with valid records and valid references between them. */
export const setupArbitrary = contacts.chain(records => {
  const textableContacts = records.filter(contact => contact.phone !== null);
  const contactIds = fc
    .shuffledSubarray(textableContacts.map(contact => contact.id))
    .map(ids => ids.slice(0, 3));
  const link = fc.oneof(
    fc.record({ contactId: fc.constant(null), phone }),
    ...textableContacts.map(contact =>
      fc.constant({ contactId: contact.id, phone: contact.phone }),
    ),
  );

  function createLinkedRecord(fields) {
    return fc.tuple(link, fc.record({ id, ...fields })).map(parts => Object.assign({}, ...parts));
  }

  const schedule = fc.record({
    id,
    contactIds,
    intervalMinutes: fc.constantFrom(...AUTO_SHARE_INTERVAL_MINUTES),
    activeFrom: timeOfDay,
    activeTo: timeOfDay,
    enabled: fc.boolean(),
    lastSentAt: fc.constant(null),
  });
  return fc.record({
    contacts: fc.constant(records),
    appSlots: createList(appSlot, 65),
    sosRecipients: createList(
      createLinkedRecord({ order: fc.nat(4), sendSms: fc.boolean(), call: fc.boolean() }),
      5,
    ),
    sosSettings: fc.record({
      mode: fc.constantFrom('sms', 'call', 'both'),
      holdSeconds: fc.constantFrom(...SOS_HOLD_SECONDS),
      messageTemplate: createText(120),
      isCallLadderEnabled: fc.boolean(),
    }),
    medicalRecord,
    medications: createList(fc.record({ id, name, dose: line, frequency: line }), 100),
    trustedRequesters: createList(createLinkedRecord({ name, enabled: fc.boolean() }), 5),
    autoShares: createList(schedule, 3).map(list =>
      list.filter(item => item.contactIds.length > 0),
    ),
    lowBatteryAlert: fc.record({ enabled: fc.boolean(), contactIds }),
    settings,
  });
});
