import { screen } from '@testing-library/react-native';
import type { PhonePatch } from '../../dev/phone/PhoneConfig';
import { createApp, createAppSlots } from '../../dev/presets/apps';
import type { AppSlot } from '../../src/storage/records/appSlot';
import { removeSetupPin } from '../support/phoneSetups';
import { renderApp } from '../support/renderApp';
import { fillFields, getButton } from '../support/screenQueries';

const ACCENTED_APPS = ['Zoom', 'Öffi', 'Ça va'].map(createApp);

async function openPicker(state: PhonePatch = {}, appSlots: AppSlot[] = []) {
  const phone = await renderApp(removeSetupPin({ data: { appSlots }, state }));
  await phone.tapButtons('Tap to add an app, Home slot 5');
  return phone;
}

test('an empty slot asks for the PIN', async () => {
  const phone = await renderApp({ data: { appSlots: [] } });
  await phone.tapButtons('Tap to add an app, Home slot 1');
  expect(screen.getByText(phone.getServices().i18n.t('pin.promptTitle'))).toBeOnTheScreen();
});

test.each([
  ['OFFI', 'Öffi'],
  [' ca  va ', 'Ça va'],
])('the search %j finds only %s', async (query, expectedLabel) => {
  await openPicker({ apps: ACCENTED_APPS });
  fillFields({ Search: query });
  expect(getButton(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByText('Zoom')).toBeNull();
});

test('a search with no match says so', async () => {
  await openPicker();
  fillFields({ Search: 'xyz' });
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('only apps in the target area are marked', async () => {
  await openPicker({}, [
    ...createAppSlots('home', [createApp('Bank')]),
    ...createAppSlots('page', [createApp('Books')]),
  ]);
  expect(getButton('Bank, Added')).toBeOnTheScreen();
  expect(screen.getAllByText('Added')).toHaveLength(1);
});

test.each(['Phone', 'Contacts'])('%s opens its own activity of a shared package', async label => {
  const apps = ['Phone', 'Contacts'].map(name => ({
    packageName: 'com.example.dialer',
    activityName: `${name}Activity`,
    label: name,
  }));
  const phone = await openPicker({ apps });
  await phone.tapButtons(label, label);
  expect(phone.getSurface()).toMatchObject({ kind: 'app', activityName: `${label}Activity` });
});

test('two apps with one label show their package names', async () => {
  await openPicker({
    apps: [createApp('Bank'), { packageName: 'org.example.savings', label: 'Bank' }],
  });
  expect(getButton('Bank, com.example.bank')).toBeOnTheScreen();
  expect(getButton('Bank, org.example.savings')).toBeOnTheScreen();
});

test('an app installed while the picker is open appears', async () => {
  const phone = await openPicker({ apps: ACCENTED_APPS });
  await phone.set({ apps: [...ACCENTED_APPS, createApp('Chess')] });
  expect(getButton('Chess')).toBeOnTheScreen();
});

test('Retry lists the apps after a failed scan', async () => {
  const phone = await openPicker({ isAppScanFailing: true });
  await phone.set({ isAppScanFailing: false });
  await phone.tapButtons('Retry');
  expect(getButton('Bank')).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const phone = await openPicker({ isStorageWriteFailing: true });
  await phone.tapButtons('Bank');
  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
});
