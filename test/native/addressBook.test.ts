import { PermissionsAndroid } from 'react-native';
import Contacts from 'react-native-contacts';
import { createAddressBook } from '../../src/native/addressBook';

jest.mock('react-native-contacts', () => ({ getAll: jest.fn() }));
jest.mock('../../src/native/apiLevel', () => ({ getApiLevel: () => 36 }));
jest.mock('../../src/native/specs/NativeNotifications', () => ({}));
jest.mock('../../src/native/specs/NativeAddressBook', () => ({
  getPhoneTypeLabels: async () => ({ mobile: 'Mobil', home: 'Privat', work: 'Geschäftlich' }),
}));

const EMPTY_CONTACT = {
  recordID: '7',
  displayName: null,
  phoneNumbers: [],
  emailAddresses: [],
  thumbnailPath: '',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

test('rejects without the permission, and never reaches the library', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  await expect(createAddressBook().listEntries()).rejects.toThrow('READ_CONTACTS');
  expect(Contacts.getAll).not.toHaveBeenCalled();
});

test('recognises phone types by their labels in the system language', async () => {
  const phoneNumbers = ['Privat', 'Mobil', 'Geschäftlich', 'Fax'].map(label => ({
    label,
    number: '030 1234',
  }));
  Contacts.getAll.mockResolvedValue([{ ...EMPTY_CONTACT, phoneNumbers }]);
  const [entry] = await createAddressBook().listEntries();
  expect(entry.phones.map(phone => phone.type)).toEqual(['home', 'mobile', 'work', 'other']);
});

test('converts a contact that has no name and no photo', async () => {
  Contacts.getAll.mockResolvedValue([EMPTY_CONTACT]);
  expect(await createAddressBook().listEntries()).toEqual([
    { id: '7', name: '', phones: [], emails: [], photoUri: null },
  ]);
});
