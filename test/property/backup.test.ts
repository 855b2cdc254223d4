import fc from 'fast-check';
import { SETUP_TABLE_NAMES } from '../../src/services/backup/backupFormat';
import {
  createJpegBase64,
  getDataWithPhotos,
  restoreBackupFile,
  saveBackupFile,
} from '../support/backupFiles';
import { PHOTO_FILE_NAMES, setupArbitrary } from '../support/setupArbitrary';
import { startPhone, type TestPhone } from '../support/startPhone';

const photo = fc.uint8Array().map(bytes => `data:image/jpeg;base64,${createJpegBase64(bytes)}`);
const photoFiles = fc.record(Object.fromEntries(PHOTO_FILE_NAMES.map(name => [name, photo])));

function getSetupTables(phone: TestPhone) {
  const data = getDataWithPhotos(phone);
  // A generated record that the store rejects would make the two quarantines differ.
  return [...SETUP_TABLE_NAMES, 'quarantine'].map(name => data[name]);
}

test('any valid set-up survives a backup, cleared data and a restore unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(setupArbitrary, photoFiles, async (data, photos) => {
      const phone = await startPhone({ preset: 'fresh', data });
      phone.system.state.setState({ photos });
      const expectedTables = getSetupTables(phone);
      const { text } = await saveBackupFile(phone);
      await phone.clearAppData();
      await phone.openApp();
      await restoreBackupFile(phone, text);
      expect(getSetupTables(phone)).toEqual(expectedTables);
    }),
    { seed: 565, numRuns: 200 },
  );
});
