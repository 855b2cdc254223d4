import fc from 'fast-check';
import { deleteContact, saveContact } from '../../src/services/contacts/contactUpdates';
import { listUpdateEffects } from '../../src/services/contacts/updateEffects';
import { isTextableContact } from '../../src/services/people';
import type { DataUpdate } from '../../src/storage/store';
import { EMPTY_DATA, TABLE_NAMES, TABLES, type StoredData } from '../../src/storage/tables';

const CONTACTS = Array.from({ length: 10 }, (_, index) => ({
  id: `contact-${index}`,
  name: `Person ${index}`,
  phone: `+1202555010${index}`,
  email: null,
  photoUri: null,
  tilePosition: index < 8 ? index : null,
  createdAt: 0,
}));

const CONTACT_IDS = CONTACTS.map(({ id }) => id);

const tileArbitrary = fc.option(fc.nat(8));

const dataArbitrary = fc
  .record({
    sosContacts: fc.shuffledSubarray(CONTACTS, { maxLength: 5 }),
    trustedContacts: fc.subarray(CONTACTS),
    schedules: fc.array(fc.subarray(CONTACT_IDS, { minLength: 1, maxLength: 3 }), { maxLength: 3 }),
    alertContactIds: fc.subarray(CONTACT_IDS, { maxLength: 3 }),
  })
  .map(({ sosContacts, trustedContacts, schedules, alertContactIds }) => ({
    ...EMPTY_DATA,
    contacts: CONTACTS,
    sosRecipients: sosContacts.map(({ id, phone }, order) => ({
      id: `sos-${id}`,
      contactId: id,
      phone,
      order,
      sendSms: order !== 1,
      call: order !== 2,
    })),
    trustedRequesters: trustedContacts.map(({ id, name, phone }) => ({
      id: `trusted-${id}`,
      contactId: id,
      name,
      phone,
      enabled: true,
    })),
    autoShares: schedules.map((contactIds, index) => ({
      id: `schedule-${index}`,
      contactIds,
      intervalMinutes: 60,
      activeFrom: '08:00',
      activeTo: '20:00',
      enabled: true,
      lastSentAt: null,
    })),
    lowBatteryAlert: { enabled: alertContactIds.length > 0, contactIds: alertContactIds },
  }));

const editArbitrary = fc
  .record({
    id: fc.constantFrom(...CONTACT_IDS, 'new-contact'),
    name: fc.constantFrom('Anna', 'David'),
    phone: fc.constantFrom(
      null,
      '911',
      '116117',
      '+447400123456',
      ...CONTACTS.slice(0, 3).map(({ phone }) => phone),
    ),
    tilePosition: tileArbitrary,
    isDeletion: fc.constantFrom(false, false, false, true),
    options: fc.record({
      isSosRecipient: fc.constantFrom(null, true, false),
      vacatedPosition: tileArbitrary,
    }),
  })
  .map(({ isDeletion, options, ...fields }) => ({
    isDeletion,
    options,
    contact: { ...CONTACTS[0], ...fields },
  }));

interface Step {
  before: StoredData;
  after: StoredData;
  update: DataUpdate;
  editedId: string;
}

function assertAfterEachEdit(assertStep: (step: Step) => void): void {
  fc.assert(
    fc.property(dataArbitrary, fc.array(editArbitrary, { minLength: 1 }), (initialData, edits) => {
      let before = initialData;
      for (const { contact, isDeletion, options } of edits) {
        const update = isDeletion ? deleteContact(contact) : saveContact(contact, options);
        const after = { ...before, ...update(before) };
        assertStep({ before, after, update, editedId: contact.id });
        before = after;
      }
    }),
    { seed: 20270108, numRuns: 150 },
  );
}

/** Returns each role of a contact, under the name of the effect that reports its loss. */
function listRoles(data: StoredData, id: string): string[] {
  const roles = {
    sosRemoved: data.sosRecipients.some(({ contactId }) => contactId === id),
    trustRemoved: data.trustedRequesters.some(({ contactId }) => contactId === id),
    scheduleLeft: data.autoShares.some(({ contactIds }) => contactIds.includes(id)),
    lowBatteryRemoved: data.lowBatteryAlert.contactIds.includes(id),
  };
  return Object.keys(roles).filter(role => roles[role]);
}

test('every table stays valid', () => {
  assertAfterEachEdit(({ after }) => {
    expect(TABLE_NAMES.flatMap(name => TABLES[name].decode(after[name]).rejectedValues)).toEqual(
      [],
    );
  });
});

test('every SOS recipient and trusted person has the number of its contact', () => {
  assertAfterEachEdit(({ after }) => {
    for (const { contactId, phone } of [...after.sosRecipients, ...after.trustedRequesters]) {
      expect(phone).toBe(after.contacts.find(({ id }) => id === contactId)?.phone);
    }
  });
});

test('schedules and the low-battery text refer only to contacts that can be texted', () => {
  assertAfterEachEdit(({ after }) => {
    const textableIds = after.contacts.filter(isTextableContact).map(({ id }) => id);
    const referencedIds = [...after.autoShares, after.lowBatteryAlert].flatMap(
      ({ contactIds }) => contactIds,
    );
    expect(textableIds).toEqual(expect.arrayContaining(referencedIds));
  });
});

test('every SOS recipient keeps a channel that its number supports', () => {
  assertAfterEachEdit(({ after }) => {
    for (const { phone, sendSms, call } of after.sosRecipients) {
      expect(phone.startsWith('+') ? sendSms || call : call && !sendSms).toBe(true);
    }
  });
});

test('every role that the edited contact loses is reported beforehand', () => {
  assertAfterEachEdit(({ before, after, update, editedId }) => {
    const keptRoles = listRoles(after, editedId);
    const lostRoles = listRoles(before, editedId).filter(role => !keptRoles.includes(role));
    expect(listUpdateEffects(before, update)).toEqual(expect.arrayContaining(lostRoles));
  });
});

test('no other contact gains or loses a role', () => {
  assertAfterEachEdit(({ before, after, editedId }) => {
    const otherIds = CONTACT_IDS.filter(id => id !== editedId);
    expect(otherIds.map(id => listRoles(after, id))).toEqual(
      otherIds.map(id => listRoles(before, id)),
    );
  });
});

test('another contact leaves Home only if every tile is taken', () => {
  assertAfterEachEdit(({ before, after, editedId }) => {
    const [idsBefore, idsAfter] = [before, after].map(({ contacts }) =>
      contacts.filter(({ tilePosition }) => tilePosition !== null).map(({ id }) => id),
    );
    const displacedIds = idsBefore.filter(id => id !== editedId && !idsAfter.includes(id));
    expect(displacedIds.length).toBeLessThanOrEqual(idsAfter.length === 9 ? 1 : 0);
  });
});
