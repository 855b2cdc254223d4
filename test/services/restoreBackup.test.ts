import { ANNA, ROSA } from '../../dev/presets/people';
import { SAMPLE_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { MAX_BACKUP_BYTES } from '../../src/constants/backup';
import { MINUTE_MS } from '../../src/constants/time';
import { listLocationAccess } from '../../src/services/backup/locationAccess';
import { parseBackup } from '../../src/services/backup/parseBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { getDataWithPhotos, restoreBackupFile, saveBackupFile } from '../support/backupFiles';
import { BACKUP_FIXTURE_TEXT } from '../support/backupFixture';
import { startPhone, type TestPhone } from '../support/startPhone';

const { backup: BACKUP } = parseBackup(BACKUP_FIXTURE_TEXT);

function getStoredFiles(phone: TestPhone) {
  const { storage, photos } = phone.getState();
  return { storage, photos };
}

test('the format 1 fixture restores whole', async () => {
  const { setup, photos } = JSON.parse(BACKUP_FIXTURE_TEXT);
  setup.contacts[0].photoUri = `data:image/jpeg;base64,${photos['anna.jpg']}`;
  setup.medicalRecord.photoUri = `data:image/jpeg;base64,${photos['edith.jpg']}`;
  const phone = await startPhone({ preset: 'fresh' });
  await restoreBackupFile(phone, BACKUP_FIXTURE_TEXT);
  expect(getDataWithPhotos(phone)).toMatchObject(setup);
});

test('a restore keeps the settings that belong to the phone', async () => {
  const settings = {
    ...SAMPLE_PIN_SETTINGS,
    simSubscriptionId: 1,
    firstRunDone: false,
    expectsDefaultHome: true,
  };
  const phone = await startPhone({ data: { settings } });
  await restoreBackupFile(phone, BACKUP_FIXTURE_TEXT);
  expect(phone.getStoredData().settings).toMatchObject({ ...settings, keyword: 'FIND' });
});

test('a restore keeps the location log of the phone', async () => {
  const phone = await startPhone({ preset: 'large' });
  const { locationSends } = phone.getStoredData();
  await restoreBackup(phone.getServices(), {
    ...BACKUP,
    setup: { ...BACKUP.setup, autoShares: [] },
  });
  expect(phone.getStoredData().locationSends).toEqual(locationSends);
});

test('only the photo files of the restored records remain', async () => {
  const phone = await startPhone();
  const photos = { ...BACKUP.photos, 'unreferenced.jpg': 'not a photo' };
  await restoreBackupFile(phone, JSON.stringify({ ...BACKUP, photos }));
  expect(Object.keys(phone.getState().photos)).toHaveLength(2);
});

test('the preview lists each number that can get the position, and why', () => {
  expect(listLocationAccess(BACKUP.setup)).toEqual([
    { name: 'Anna', phone: ANNA.phone, reasons: ['sos', 'request'] },
    { name: 'Rosa Álvarez', phone: ROSA.phone, reasons: ['schedule', 'low_battery'] },
  ]);
});

test('restored sharing waits until its notice can be shown', async () => {
  const phone = await startPhone({ state: { permissions: { notifications: false } } });
  await restoreBackupFile(phone, BACKUP_FIXTURE_TEXT);
  await phone.receiveText(ANNA.phone, 'find');
  await phone.advanceTime(5 * MINUTE_MS);
  expect(phone.getTexts()).toEqual([]);

  await phone.set({ permissions: { notifications: true } });
  await phone.getServices().deviceStatus.refresh();
  await phone.receiveText(ANNA.phone, 'find');
  await phone.advanceTime(MINUTE_MS);
  expect(phone.getTexts().map(text => text.to)).toContain(ANNA.phone);
});

test('a file of exactly the size limit is restored', async () => {
  const phone = await startPhone();
  expect(await restoreBackupFile(phone, BACKUP_FIXTURE_TEXT.padEnd(MAX_BACKUP_BYTES))).toBeNull();
});

test('a file over the size limit is refused', async () => {
  const phone = await startPhone();
  const text = BACKUP_FIXTURE_TEXT.padEnd(MAX_BACKUP_BYTES + 1);
  expect(await restoreBackupFile(phone, text)).toEqual({ code: 'too_large' });
});

test('a file that cannot be read is reported', async () => {
  const phone = await startPhone();
  await phone.injectFault({ method: 'documents.openDocument', effect: 'reject' });
  expect(await restoreBackupFile(phone, BACKUP_FIXTURE_TEXT)).toEqual({ code: 'unreadable' });
});

describe.each([
  { method: 'photos.saveBase64', callNumber: 1 },
  { method: 'photos.saveBase64', callNumber: 2 },
  { method: 'storage.setMany', callNumber: 1 },
] as const)('at call $callNumber of $method', call => {
  test('a failure changes nothing', async () => {
    const phone = await startPhone();
    const expectedFiles = getStoredFiles(phone);
    await phone.injectFault({ ...call, effect: 'reject' });
    await expect(restoreBackup(phone.getServices(), BACKUP)).rejects.toThrow();
    expect(getStoredFiles(phone)).toEqual(expectedFiles);
  });

  test('a kill changes nothing', async () => {
    const phone = await startPhone();
    const expectedFiles = getStoredFiles(phone);
    await phone.injectFault({ ...call, effect: 'killBefore' });
    restoreBackup(phone.getServices(), BACKUP);
    await phone.advanceTime(0);
    await phone.openApp();
    expect(getStoredFiles(phone)).toEqual(expectedFiles);
  });
});

test('a kill right after the commit leaves the complete restored set-up', async () => {
  const expectedPhone = await startPhone();
  await restoreBackupFile(expectedPhone, BACKUP_FIXTURE_TEXT);
  const phone = await startPhone();
  await phone.injectFault({ method: 'storage.setMany', effect: 'killAfter' });
  restoreBackup(phone.getServices(), BACKUP);
  await phone.advanceTime(0);
  await phone.openApp();
  expect(await saveBackupFile(phone)).toEqual(await saveBackupFile(expectedPhone));
});
