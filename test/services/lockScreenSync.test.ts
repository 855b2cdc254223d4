import { updateSettings } from '../../src/services/settingsUpdates';
import { removeSosRecipient } from '../../src/services/sos/sosRecipients';
import { startPhone, type TestPhone } from '../support/startPhone';

const LOCK_SCREEN_SETUP = { data: { settings: { showsMedicalIdOnLockScreen: true } } };

function getLockScreenText(phone: TestPhone): string {
  return JSON.stringify(phone.getState().lockScreenMedicalId);
}

test('nothing is on the lock screen by default', async () => {
  const phone = await startPhone();
  expect(phone.getState().lockScreenMedicalId).toBeNull();
});

test('the lock screen has every section but the address, insurer and policy number', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  expect(phone.getState().lockScreenMedicalId.sections.map(({ heading }) => heading)).toEqual([
    'Name',
    'Date of birth',
    'Allergies (2)',
    'Blood type',
    'Conditions (2)',
    'Medications (3)',
    'Advance directive',
    'Notes',
    'Emergency contacts',
    'Doctor',
    'Last updated',
  ]);
});

test('the notification does not depend on the record', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  const emptyPhone = await startPhone({ ...LOCK_SCREEN_SETUP, preset: 'fresh' });
  expect(phone.getState().lockScreenMedicalId.notification).toEqual(
    emptyPhone.getState().lockScreenMedicalId.notification,
  );
});

test('an empty record says so', async () => {
  const phone = await startPhone({ ...LOCK_SCREEN_SETUP, preset: 'fresh' });
  expect(getLockScreenText(phone)).toContain('No details entered');
});

test('the text is the same years later and in another country', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  const laterPhone = await startPhone({
    ...LOCK_SCREEN_SETUP,
    time: '2031-08-01',
    state: { region: 'FR' },
  });
  expect(getLockScreenText(laterPhone)).toBe(getLockScreenText(phone));
});

test('it follows the record', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.getServices().store.commit(({ medicalRecord }) => ({
    medicalRecord: { ...medicalRecord, allergies: ['Codeine'] },
  }));
  expect(phone.getState().lockScreenMedicalId.sections).toContainEqual({
    heading: 'Allergies',
    text: 'Codeine',
  });
});

test('it follows the SOS people', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.getServices().store.commit(removeSosRecipient('sos-david'));
  expect(phone.getState().lockScreenMedicalId.sections).toContainEqual({
    heading: 'Emergency contacts',
    text: '• Anna: +1 202 555 0101\n• Priya: +1 202 555 0103',
  });
});

test('it follows the language setting', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.getServices().store.commit(updateSettings({ language: 'de' }));
  expect(getLockScreenText(phone)).toContain('12. März 1942');
});

test('it follows the locale of the phone', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.set({ locale: 'en-GB' });
  expect(getLockScreenText(phone)).toContain('12 March 1942');
});

test('turning the switch off erases the native copy', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.getServices().store.commit(updateSettings({ showsMedicalIdOnLockScreen: false }));
  expect(phone.getState().lockScreenMedicalId).toBeNull();
});

test('an unrelated change does not publish the text again', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.getServices().store.commit(updateSettings({ palette: 'light' }));
  expect(phone.getDeviceCallCount('notifications.setLockScreenMedicalId')).toBe(1);
});

test('unreadable storage leaves the native copy in place', async () => {
  const phone = await startPhone(LOCK_SCREEN_SETUP);
  await phone.kill();
  await phone.set({ isStorageReadFailing: true });
  await phone.openApp();
  expect(getLockScreenText(phone)).toContain('Penicillin');
});

test('a damaged medication adds a warning', async () => {
  const phone = await startPhone({
    ...LOCK_SCREEN_SETUP,
    storage: { medications: '[{"name":"Warfarin"}]' },
  });
  expect(getLockScreenText(phone)).toContain('a medication may be missing');
});
