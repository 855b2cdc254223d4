import { updateSettings } from '../../src/services/settingsUpdates';
import { createPhone, startPhone } from '../support/startPhone';

const SAMPLE_CONTACTS = createPhone().getStoredData().contacts;

function renameOwner(fullName: string) {
  return ({ medicalRecord }) => ({ medicalRecord: { ...medicalRecord, fullName } });
}

describe('commit', () => {
  it('persists the change for the next process', async () => {
    const phone = await startPhone();
    await phone.getServices().store.commit(renameOwner('Zoë'));
    await phone.kill();
    await phone.openApp();
    expect(phone.getServices().store.getData().medicalRecord.fullName).toBe('Zoë');
  });

  it('rejects and changes nothing when the write fails', async () => {
    const phone = await startPhone({ state: { isStorageWriteFailing: true } });
    const { store } = phone.getServices();
    const previousData = store.getData();
    await expect(store.commit(renameOwner('Zoë'))).rejects.toThrow();
    expect(store.getData()).toBe(previousData);
  });

  it('rejects a record that the next load would quarantine', async () => {
    const { store } = (await startPhone()).getServices();
    const update = ({ contacts }) => ({ contacts: [...contacts, { ...contacts[0], id: 'copy' }] });
    await expect(store.commit(update)).rejects.toThrow('invalid record in table "contacts"');
  });

  it('applies concurrent commits in order', async () => {
    const phone = await startPhone();
    const { store } = phone.getServices();
    await Promise.all([
      store.commit(updateSettings({ keyword: 'FIRST', palette: 'light' })),
      store.commit(updateSettings({ keyword: 'SECOND' })),
    ]);
    expect(phone.getStoredData().settings).toMatchObject({ keyword: 'SECOND', palette: 'light' });
  });

  it('keeps a change that is applied to the same table during its write', async () => {
    const phone = await startPhone();
    const { store } = phone.getServices();
    const commit = store.commit(updateSettings({ keyword: 'FIND' }));
    await Promise.resolve();
    store.apply(updateSettings({ palette: 'light' }));
    await commit;
    await phone.advanceTime(0);
    expect(phone.getStoredData().settings).toMatchObject({ keyword: 'FIND', palette: 'light' });
  });

  it.each([
    ['killBefore', false],
    ['killAfter', true],
  ] as const)('writes all of its tables or none on %s', async (effect, isWritten) => {
    const phone = await startPhone();
    const previousData = phone.getStoredData();
    const tables = { sosRecipients: [], medications: [] };
    await phone.injectFault({ method: 'storage.setMany', effect });
    phone.getServices().store.commit(() => tables);
    await phone.advanceTime(0);
    expect(phone.getStoredData()).toEqual(
      isWritten ? { ...previousData, ...tables } : previousData,
    );
  });
});

describe('apply', () => {
  it('publishes the change and reports it as unsaved when the write fails', async () => {
    const { store } = (await startPhone({ state: { isStorageWriteFailing: true } })).getServices();
    expect(await store.apply(renameOwner('Zoë'))).toBe(false);
    expect(store.getState()).toMatchObject({
      data: { medicalRecord: { fullName: 'Zoë' } },
      hasUnsavedChanges: true,
    });
  });

  it('saves an unsaved change with the next write', async () => {
    const phone = await startPhone({ state: { isStorageWriteFailing: true } });
    const { store } = phone.getServices();
    await store.apply(renameOwner('Zoë'));
    await phone.set({ isStorageWriteFailing: false });
    await store.commit(updateSettings({ palette: 'light' }));
    expect(phone.getStoredData().medicalRecord.fullName).toBe('Zoë');
    expect(store.getState().hasUnsavedChanges).toBe(false);
  });
});

describe('damaged data', () => {
  const [firstContact, ...otherContacts] = SAMPLE_CONTACTS;
  const damagedContact = { ...firstContact, phone: 42 };
  const storage = { contacts: JSON.stringify([damagedContact, ...otherContacts]) };

  it('loads the other records of the table', async () => {
    const phone = await startPhone({ storage });
    expect(phone.getServices().store.getData().contacts).toEqual(otherContacts);
  });

  it('keeps the damaged record after its table is rewritten', async () => {
    const phone = await startPhone({ storage });
    await phone.getServices().store.commit(() => ({ contacts: [] }));
    expect(phone.getStoredData().quarantine).toEqual([
      { tableName: 'contacts', json: JSON.stringify(damagedContact), isAcknowledged: false },
    ]);
  });

  it('quarantines the record once across restarts', async () => {
    const phone = await startPhone({ storage });
    await phone.getServices().store.commit(renameOwner('Zoë'));
    await phone.kill();
    await phone.openApp();
    expect(phone.getServices().store.getData().quarantine).toHaveLength(1);
  });

  it("keeps the damaged record's photo", async () => {
    const phone = await startPhone({ storage });
    expect(await phone.getDevice().photos.listFileNames()).toContain(firstContact.photoUri);
  });

  it.each(['[{"id":', 'null', '7', '"text"', ''])('quarantines the table value %p', async json => {
    const phone = await startPhone({ storage: { medications: json, sosSettings: json } });
    const { quarantine, contacts } = phone.getServices().store.getData();
    expect(quarantine.map(record => record.json)).toEqual([json, json]);
    expect(contacts).toEqual(SAMPLE_CONTACTS);
  });

  it('keeps the PIN when another setting is invalid', async () => {
    const { settings } = createPhone().getStoredData();
    const damagedSettings = JSON.stringify({ ...settings, textScale: 'huge' });
    const phone = await startPhone({ storage: { settings: damagedSettings } });
    expect(phone.getServices().store.getData().settings).toEqual(settings);
  });
});

describe('unreadable storage', () => {
  it.each([
    ['a failed read', { state: { isStorageReadFailing: true } }],
    ['a newer format', { storage: { formatVersion: '2' } }],
  ])('overwrites nothing after %s', async (_cause, setup) => {
    const phone = await startPhone(setup);
    await phone.getServices().store.apply(() => ({ contacts: [] }));
    expect(phone.getDeviceCallCount('storage.setMany')).toBe(0);
    expect(phone.getDeviceCallCount('photos.deleteFiles')).toBe(0);
  });

  it('starts the services although the first read hangs', async () => {
    const phone = createPhone();
    await phone.injectFault({ method: 'storage.getMany', effect: 'hang' });
    await phone.openApp();
    await phone.advanceTime(5000);
    expect(phone.getServices().store.getState().isLoaded).toBe(false);
  });

  it('loads the data on the next resume', async () => {
    const phone = await startPhone({ state: { isStorageReadFailing: true } });
    await phone.set({ isStorageReadFailing: false });
    await phone.receiveCall('+12025550101');
    await phone.endCall();
    expect(phone.getServices().store.getData().contacts).toEqual(SAMPLE_CONTACTS);
  });
});
