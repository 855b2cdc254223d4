import { startPhone } from '../support/startPhone';

test('deletes a photo once its record is removed', async () => {
  const { store, device } = (await startPhone()).getServices();
  const [removedContact, ...contacts] = store.getData().contacts;
  await store.commit(() => ({ contacts }));
  const fileNames = await device.photos.listFileNames();
  expect(fileNames).not.toContain(removedContact.photoUri);
  expect(fileNames).toEqual(expect.arrayContaining(contacts.map(contact => contact.photoUri)));
});

test('keeps the photo when the removal fails to save', async () => {
  const phone = await startPhone({ state: { isStorageWriteFailing: true } });
  await expect(phone.getServices().store.commit(() => ({ contacts: [] }))).rejects.toThrow();
  expect(phone.getDeviceCallCount('photos.deleteFiles')).toBe(0);
});

test('deletes unreferenced photos at start-up', async () => {
  const phone = await startPhone({ data: { contacts: [], medicalRecord: { photoUri: null } } });
  expect(await phone.getDevice().photos.listFileNames()).toEqual([]);
});
