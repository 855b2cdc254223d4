import { saveMedicalRecord } from '../../src/services/medical/medicalUpdates';
import { acknowledgeDamagedRecords } from '../../src/services/safety/damagedRecords';
import { restoreBackupFile, saveBackupFile } from '../support/backupFiles';
import { startPhone, type TestPhone } from '../support/startPhone';

const LOCK_SCREEN_DATA = { settings: { showsMedicalIdOnLockScreen: true } };

async function hasWarningAfterRestart(phone: TestPhone): Promise<boolean> {
  await phone.kill();
  await phone.openApp();
  return JSON.stringify(phone.getState().lockScreenMedicalId).includes('may be missing');
}

describe.each([
  ['medication', { medications: '[{"name":"Warfarin"}]' }],
  ['allergy list', { medicalRecord: '{"fullName":"Edith","allergies":[7]}' }],
  ['record', { medicalRecord: '{"fullName":' }],
])('the warning for a damaged %s', (_name, storage) => {
  function startDamagedPhone(): Promise<TestPhone> {
    return startPhone({ data: LOCK_SCREEN_DATA, storage });
  }

  test('stays after the helper has acknowledged the damage', async () => {
    const phone = await startDamagedPhone();
    await phone.getServices().store.commit(acknowledgeDamagedRecords);
    expect(await hasWarningAfterRestart(phone)).toBe(true);
  });

  test('follows a backup to another phone', async () => {
    const { text } = await saveBackupFile(await startDamagedPhone());
    const phone = await startPhone();
    await restoreBackupFile(phone, text);
    expect(await hasWarningAfterRestart(phone)).toBe(true);
  });

  test('ends when the record is saved again', async () => {
    const phone = await startDamagedPhone();
    const { store } = phone.getServices();
    const values = { record: store.getData().medicalRecord, medications: [] };
    await store.commit(saveMedicalRecord(values, phone.getTime()));
    expect(await hasWarningAfterRestart(phone)).toBe(false);
  });

  test('ends when an intact backup is restored', async () => {
    const { text } = await saveBackupFile(await startPhone({ data: LOCK_SCREEN_DATA }));
    const phone = await startDamagedPhone();
    await restoreBackupFile(phone, text);
    expect(await hasWarningAfterRestart(phone)).toBe(false);
  });
});
