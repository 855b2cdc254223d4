import { openBackup, restoreBackup } from '../../src/services/backup/restoreBackup';
import { saveBackup } from '../../src/services/backup/saveBackup';
import type { TestPhone } from './startPhone';

export function createJpegBase64(content: Uint8Array): string {
  const parts = [Buffer.from([0xff, 0xd8, 0xff]), content, Buffer.from([0xff, 0xd9])];
  return Buffer.concat(parts).toString('base64');
}

/** Resolves the result of saving a backup, and the text of the file if one was written. */
export async function saveBackupFile(phone: TestPhone) {
  await phone.answerPrompt('saveDocument', true);
  const result = await saveBackup(phone.getServices());
  return { result, text: Object.values(phone.getState().documents)[0] };
}

/** Restores the file `text` if it is accepted, and otherwise resolves its problem. */
export async function restoreBackupFile(phone: TestPhone, text: string) {
  await phone.answerPrompt('openDocument', text);
  const result = await openBackup(phone.getServices());
  if (!result.isValid) {
    return result.problem;
  }
  await restoreBackup(phone.getServices(), result.backup);
  await phone.advanceTime(0);
  return null;
}

/** Returns the stored data with each `photoUri` replaced by the content of its file. */
export function getDataWithPhotos(phone: TestPhone) {
  const data = phone.getStoredData();
  function inlinePhoto(record) {
    return { ...record, photoUri: record.photoUri && phone.getState().photos[record.photoUri] };
  }
  return {
    ...data,
    contacts: data.contacts.map(inlinePhoto),
    medicalRecord: inlinePhoto(data.medicalRecord),
  };
}
