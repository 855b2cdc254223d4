import { ANNA } from '../../dev/presets/people';
import { parseBackup } from '../../src/services/backup/parseBackup';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { DEFAULT_SETTINGS } from '../../src/storage/records/settings';
import { TABLE_NAMES } from '../../src/storage/tables';
import { createJpegBase64, saveBackupFile } from '../support/backupFiles';
import { createSchedule } from '../support/sharingFixtures';
import { startPhone, type TestPhone } from '../support/startPhone';

const SCHEDULE = createSchedule({ activeFrom: '09:00', activeTo: '10:00', lastSentAt: 1000 });

async function setMedicalPhoto(phone: TestPhone, base64: string): Promise<void> {
  const { device, store } = phone.getServices();
  const photoUri = await device.photos.saveBase64(base64);
  await store.commit(({ medicalRecord }) => ({ medicalRecord: { ...medicalRecord, photoUri } }));
}

async function saveAndParseSetup(phoneSetup?) {
  const { text } = await saveBackupFile(await startPhone(phoneSetup));
  return parseBackup(text).backup.setup;
}

test('the file is named after the local date', async () => {
  const phone = await startPhone({ time: '2027-01-08T02:00:00Z' });
  await saveBackupFile(phone);
  expect(Object.keys(phone.getState().documents)).toEqual(['porchlight-backup-2027-01-07.json']);
});

test('a backup omits only the tables that belong to one phone', async () => {
  const setup = await saveAndParseSetup();
  expect(TABLE_NAMES.filter(name => !(name in setup)).sort()).toEqual([
    'locationSends',
    'pinLockout',
    'quarantine',
    'sharingState',
    'smsUsage',
    'sosEvents',
  ]);
});

test('a backup omits only the settings that belong to one phone', async () => {
  const { settings } = await saveAndParseSetup();
  expect(
    Object.keys(DEFAULT_SETTINGS)
      .filter(name => !(name in settings))
      .sort(),
  ).toEqual([
    'expectsDefaultHome',
    'firstRunDone',
    'firstRunStep',
    'pinHash',
    'pinSalt',
    'simSubscriptionId',
  ]);
});

test('a backup omits the time at which a schedule last sent', async () => {
  const { autoShares } = await saveAndParseSetup({ data: { autoShares: [SCHEDULE] } });
  expect(autoShares).toEqual([{ ...SCHEDULE, lastSentAt: null }]);
});

test('the file is ASCII whatever the records hold', async () => {
  const phone = await startPhone({ data: { medicalRecord: { fullName: 'Zoë 💊' } } });
  const { text } = await saveBackupFile(phone);
  expect(Buffer.byteLength(text)).toBe(text.length);
});

test('references to a lost contact are removed, and its numbers are kept', async () => {
  const setup = await saveAndParseSetup({
    data: { autoShares: [SCHEDULE], lowBatteryAlert: { contactIds: ['anna'] } },
    storage: { contacts: '[{"id":"anna"}]' },
  });
  expect(setup).toMatchObject({
    sosRecipients: [{ contactId: null, phone: ANNA.phone }, {}, {}],
    trustedRequesters: [{ contactId: null, phone: ANNA.phone }],
    autoShares: [],
    lowBatteryAlert: { contactIds: [] },
  });
});

describe.each([
  ['missing', (phone: TestPhone) => phone.getDevice().photos.deleteFiles(['anna.jpg'])],
  ['truncated', (phone: TestPhone) => setMedicalPhoto(phone, '/9j/AAAA')],
  [
    'unreadable',
    (phone: TestPhone) =>
      phone.injectFault({ method: 'photos.readBase64', args: ['anna.jpg'], effect: 'reject' }),
  ],
])('with a %s photo file', (_description, damagePhoto) => {
  let saved;

  beforeEach(async () => {
    const phone = await startPhone();
    await damagePhoto(phone);
    saved = await saveBackupFile(phone);
  });

  test('the omission is reported', () => {
    expect(saved.result).toEqual({ status: 'saved', omittedPhotoCount: 1 });
  });

  test('the file is valid', () => {
    expect(parseBackup(saved.text).isValid).toBe(true);
  });
});

test('no file is written if it would exceed the size limit', async () => {
  const phone = await startPhone();
  await setMedicalPhoto(phone, createJpegBase64(new Uint8Array(15_000_000)));
  expect(await saveBackupFile(phone)).toEqual({ result: { status: 'failed', cause: 'too_large' } });
});

test.each([
  ['data_unreadable', { state: { isStorageReadFailing: true } }],
  ['data_invalid', { data: { medicalRecord: { dateOfBirth: '2999-01-01' } } }],
])('no file is written for the cause %s', async (cause, setup) => {
  const phone = await startPhone(setup);
  expect(await saveBackupFile(phone)).toEqual({ result: { status: 'failed', cause } });
});

test('a failed write is reported', async () => {
  const phone = await startPhone();
  await phone.injectFault({ method: 'documents.saveDocument', effect: 'reject' });
  expect(await saveBackup(phone.getServices())).toEqual({
    status: 'failed',
    cause: 'write_failed',
  });
});

test('a dismissed picker is not reported as saved', async () => {
  const phone = await startPhone();
  await phone.answerPrompt('saveDocument', null);
  expect(await saveBackup(phone.getServices())).toEqual({ status: 'cancelled' });
});
