import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { PhonePatch } from '../../dev/phone/PhoneConfig';
import { generateAddressBook } from '../../dev/presets/large';
import { ROSA, SAMUEL } from '../../dev/presets/people';
import { fillFields, listButtonNames } from '../support/screenQueries';
import { renderContactEditor } from '../support/settingsScreens';

const NO_PEOPLE = { contacts: [], sosRecipients: [], trustedRequesters: [] };

async function openAddressBook(state?: PhonePatch) {
  const phone = await renderContactEditor(null, { data: NO_PEOPLE, state });

  async function selectEntry(name: string): Promise<void> {
    fillFields({ Search: name });
    await phone.tapButtons(new RegExp(`^${name}`));
  }

  await phone.tapButtons('Pick from contacts');
  return { ...phone, selectEntry };
}

test('the helper chooses among several numbers, with mobile first', async () => {
  const phone = await openAddressBook();
  await phone.selectEntry(ROSA.fullName);
  expect(listButtonNames()).toEqual(['Mobile, (202) 555-0110', 'Home, 202-555-0120', 'Back']);

  await phone.tapButtons(/^Home,/, 'Save');
  expect(phone.findStoredContact(ROSA.fullName)).toMatchObject({
    phone: '+12025550120',
    email: ROSA.email,
  });
});

test('an imported photo still shows after the permission is revoked and the app restarts', async () => {
  const phone = await openAddressBook();
  await phone.selectEntry(SAMUEL.fullName);
  await phone.tapButtons('Save');
  await phone.set({ permissions: { contacts: false } });
  await phone.openApp();

  const tilePhoto = within(screen.getByLabelText(SAMUEL.fullName)).UNSAFE_getByType(Image);
  const { photoUri } = phone.findStoredContact(SAMUEL.fullName);
  expect(phone.getState().photos).toEqual({ [photoUri]: tilePhoto.props.source.uri });
});

test('a second import does not keep the photo of the first', async () => {
  const phone = await openAddressBook();
  await phone.selectEntry(SAMUEL.fullName);
  await phone.tapButtons('Pick from contacts');
  await phone.selectEntry('Corner Pharmacy');
  await phone.tapButtons('Save');
  expect(phone.findStoredContact('Corner Pharmacy').photoUri).toBeNull();
});

test('a photo that cannot be copied is reported, and the rest is imported', async () => {
  const phone = await openAddressBook();
  await phone.injectFault({ method: 'photos.importImage', effect: 'reject' });
  await phone.selectEntry(SAMUEL.fullName);
  expect(screen.getByText('The photo was not copied')).toBeOnTheScreen();
  await phone.tapButtons('OK');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(SAMUEL.fullName);
});

test('a long name and an unusable number are shown whole, for correction', async () => {
  const name = 'Riverside Medical Practice Appointments Line';
  const number = '202-555-0143,,2';
  const phone = await openAddressBook({
    addressBook: [
      { id: '1', name, phones: [{ type: 'work', number }], emails: [], photoUri: null },
    ],
  });
  await phone.selectEntry(name);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  expect(screen.getByText(/This name has 44 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(number);
  expect(screen.getByText(/Extensions cannot be used/)).toBeOnTheScreen();
});

test.each(['alvarez', '5550120'])('the search %j finds Rosa Álvarez only', async query => {
  await openAddressBook();
  fillFields({ Search: query });
  expect(listButtonNames()).toEqual(['Rosa Álvarez, 2 numbers', 'Back']);
});

test('5,000 entries mount about one screen of rows', async () => {
  await openAddressBook({ addressBook: generateAddressBook(5000) });
  // Nine rows fill the 800 dp window, and the last button is Back.
  expect(listButtonNames()).toHaveLength(10);
});

test('the Back key returns from the address book to the draft', async () => {
  const phone = await renderContactEditor(null);
  fillFields({ Name: 'Rosa' });
  await phone.tapButtons('Pick from contacts');
  await phone.pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
});

test('a failed read can be retried', async () => {
  const phone = await renderContactEditor(null);
  await phone.injectFault({ method: 'addressBook.listEntries', effect: 'reject', callCount: 1 });
  await phone.tapButtons('Pick from contacts', 'Retry');
  expect(screen.getByText('Corner Pharmacy')).toBeOnTheScreen();
});

test('a denied permission leaves manual entry', async () => {
  const phone = await openAddressBook({ permissions: { contacts: false } });
  await phone.answerPrompt('permission', 'deny');
  expect(screen.getByText(/Type the details below instead/)).toBeOnTheScreen();

  fillFields({ Name: 'Rosa', 'Phone number': ROSA.phone });
  await phone.tapButtons('Save');
  expect(phone.findStoredContact('Rosa').phone).toBe(ROSA.phone);
});
