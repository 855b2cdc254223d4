import { ANNA, DAVID, PRIYA, TOM } from '../../dev/presets/people';
import { createSamplePreset } from '../../dev/presets/sample';
import {
  listImportableEntries,
  listPhoneChoices,
} from '../../src/services/contacts/addressBookImport';
import { createContactDraft, validateContactDraft } from '../../src/services/contacts/contactDraft';
import { deleteContact, saveContact } from '../../src/services/contacts/contactUpdates';
import { listUpdateEffects } from '../../src/services/contacts/updateEffects';
import type { Contact } from '../../src/storage/records/contact';
import { EMPTY_DATA } from '../../src/storage/tables';
import { startPhone } from '../support/startPhone';

const NEW_PHONE = '+12025550143';

const SAMPLE_DATA = { ...EMPTY_DATA, ...createSamplePreset().data };

function getContact(contactId: string): Contact {
  return SAMPLE_DATA.contacts.find(({ id }) => id === contactId);
}

function editContact(contactId: string, changes: Partial<Contact>) {
  return saveContact(
    { ...getContact(contactId), ...changes },
    { isSosRecipient: null, vacatedPosition: null },
  );
}

describe('saveContact', () => {
  test('writes the contact and its references in one transaction', async () => {
    const phone = await startPhone();
    await phone.injectFault({ method: 'storage.setMany', effect: 'killAfter' });
    phone.getServices().store.commit(editContact(ANNA.id, { name: 'Annie', phone: NEW_PHONE }));
    await phone.advanceTime(0);

    const { contacts, sosRecipients, trustedRequesters } = phone.getStoredData();
    expect(phone.isProcessRunning()).toBe(false);
    expect([contacts[0], sosRecipients[0], trustedRequesters[0]]).toMatchObject([
      { name: 'Annie', phone: NEW_PHONE },
      { phone: NEW_PHONE },
      { name: 'Annie', phone: NEW_PHONE },
    ]);
  });

  test('answers a location request from the new number only', async () => {
    const phone = await startPhone();
    await phone.getServices().store.commit(editContact(ANNA.id, { phone: NEW_PHONE }));
    await phone.receiveText(ANNA.phone, 'where');
    await phone.receiveText(NEW_PHONE, 'where');
    await phone.advanceTime(30_000);
    expect(phone.getTexts().map(({ to }) => to)).toEqual([NEW_PHONE]);
  });

  test('leaves a trusted person with a new number untested', async () => {
    const phone = await startPhone();
    function isAnnaTested(): boolean {
      const { trustedRequesters, sharingState } = phone.getStoredData();
      return trustedRequesters[0].phone in sharingState.lastRequestByPhone;
    }
    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(30_000);
    expect(isAnnaTested()).toBe(true);

    await phone.getServices().store.commit(editContact(ANNA.id, { phone: NEW_PHONE }));
    expect(isAnnaTested()).toBe(false);
  });

  test('updates an SOS number that was typed and equals the contact’s', () => {
    const recipient = {
      id: 'typed',
      contactId: null,
      phone: TOM.phone,
      order: 0,
      sendSms: true,
      call: true,
    };
    const update = editContact(TOM.id, { phone: NEW_PHONE });
    expect(update({ ...SAMPLE_DATA, sosRecipients: [recipient] }).sosRecipients).toEqual([
      { ...recipient, contactId: TOM.id, phone: NEW_PHONE },
    ]);
  });

  test('texts an SOS recipient again once its short number is replaced', () => {
    const data = { ...SAMPLE_DATA, ...editContact(DAVID.id, { phone: '911' })(SAMPLE_DATA) };
    expect(editContact(DAVID.id, { phone: NEW_PHONE })(data).sosRecipients[1].sendSms).toBe(true);
  });
});

describe('listUpdateEffects', () => {
  test('reports nothing for a new name and number', () => {
    expect(
      listUpdateEffects(SAMPLE_DATA, editContact(ANNA.id, { name: 'Annie', phone: NEW_PHONE })),
    ).toEqual([]);
  });

  test('reports that a short number leaves a text-only SOS with no one to alert', () => {
    const data = {
      ...SAMPLE_DATA,
      sosRecipients: SAMPLE_DATA.sosRecipients.slice(2),
      sosSettings: { ...SAMPLE_DATA.sosSettings, mode: 'sms' },
    };
    expect(listUpdateEffects(data, editContact(PRIYA.id, { phone: '911' }))).toEqual([
      'sosCallOnly',
      'sosEmptied',
    ]);
  });

  test('reports a schedule that loses its only contact', () => {
    const data = { ...SAMPLE_DATA, autoShares: [{ id: 'schedule', contactIds: [TOM.id] }] };
    expect(listUpdateEffects(data, deleteContact(getContact(TOM.id)))).toEqual([
      'scheduleLeft',
      'scheduleDeleted',
    ]);
  });
});

describe('validateContactDraft', () => {
  test.each([
    ['+12025550143', 'US'],
    ['+12025550143', null],
    ['+2412978921', 'GA'],
    ['116117', 'DE'],
  ])('keeps the unedited number %s in %s', (phone, region) => {
    const draft = createContactDraft({ ...getContact(ANNA.id), phone }, region);
    expect(validateContactDraft(draft, region)).toMatchObject({ values: { phone } });
  });

  test('removes invisible marks and extra spaces from a name', () => {
    const draft = {
      ...createContactDraft(getContact(ANNA.id), 'US'),
      name: '\u200e Anna \n Marie ',
    };
    expect(validateContactDraft(draft, 'US')).toMatchObject({ values: { name: 'Anna Marie' } });
  });

  test('counts a character outside the BMP once', () => {
    const draft = { ...createContactDraft(getContact(ANNA.id), 'US'), name: '𠮷'.repeat(40) };
    expect(validateContactDraft(draft, 'US').isValid).toBe(true);
  });
});

describe('address book', () => {
  function createEntry(name: string, phones = [{ type: 'mobile', number: NEW_PHONE }]) {
    return { id: name, name, phones, emails: [], photoUri: null };
  }

  test('entries are sorted without regard to case or accents', () => {
    const entries = ['Zoe', 'Émile', 'anna', 'Özlem', 'Oscar'].map(name => createEntry(name));
    expect(listImportableEntries(entries).map(({ name }) => name)).toEqual([
      'anna',
      'Émile',
      'Oscar',
      'Özlem',
      'Zoe',
    ]);
  });

  test('an entry with no number and no email is omitted', () => {
    expect(listImportableEntries([createEntry('Anna', [])])).toEqual([]);
  });

  test('a number saved in two formats is one choice', () => {
    const mobile = { type: 'mobile', number: '(202) 555-0143' };
    const entry = createEntry('Anna', [{ type: 'other', number: NEW_PHONE }, mobile]);
    expect(listPhoneChoices(entry, 'US')).toEqual([mobile]);
  });
});
