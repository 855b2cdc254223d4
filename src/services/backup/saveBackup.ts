import { MAX_BACKUP_BYTES } from '../../constants/backup';
import type { PhotoLibrary } from '../../device/PhotoLibrary';
import { isJpegBase64 } from '../../utils/jpeg';
import { toLocalIsoDate } from '../../utils/localTime';
import { listReferencedPhotos } from '../photoCleanup';
import type { ServiceContext } from '../ServiceContext';
import { BACKUP_FORMAT_NAME, BACKUP_VERSION, type Backup } from './backupFormat';
import { parseBackup } from './parseBackup';
import { mapPhotoFileNames, selectSetup } from './setupSelection';

export type SaveBackupResult =
  | { status: 'saved'; omittedPhotoCount: number }
  | { status: 'cancelled' }
  | { status: 'failed'; cause: 'data_unreadable' | 'data_invalid' | 'too_large' | 'write_failed' };

/** Omits each file that is missing, unreadable or not a complete JPEG. */
async function readPhotos(library: PhotoLibrary, fileNames: string[]): Promise<Backup['photos']> {
  const photos: Backup['photos'] = {};
  for (const fileName of fileNames) {
    const base64 = await library.readBase64(fileName).catch(() => null);
    if (base64 !== null && isJpegBase64(base64)) {
      photos[fileName] = base64;
    }
  }
  return photos;
}

/** The result is ASCII, so no editor's code page can alter it, and its length is its size. */
function serializeBackup(backup: Backup): string {
  return JSON.stringify(backup, null, 2).replace(
    /[\u0080-\uffff]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Writes the set-up to a file chosen in the system's picker, unless a restore would refuse it. */
export async function saveBackup({ device, store }: ServiceContext): Promise<SaveBackupResult> {
  const { data, isLoaded } = store.getState();
  // Unloaded data is empty, and its backup could overwrite a complete one.
  if (!isLoaded) {
    return { status: 'failed', cause: 'data_unreadable' };
  }
  const time = device.clock.getTime();
  const setup = selectSetup(data);
  const referencedFileNames = [...new Set(listReferencedPhotos(setup))];
  const photos = await readPhotos(device.photos, referencedFileNames);
  const includedFileNames = Object.keys(photos);
  const text = serializeBackup({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_VERSION,
    createdAt: new Date(time).toISOString(),
    setup: mapPhotoFileNames(setup, new Map(includedFileNames.map(name => [name, name]))),
    photos,
  });
  if (text.length > MAX_BACKUP_BYTES) {
    return { status: 'failed', cause: 'too_large' };
  }
  if (!parseBackup(text).isValid) {
    return { status: 'failed', cause: 'data_invalid' };
  }

  const fileName = `${BACKUP_FORMAT_NAME}-${toLocalIsoDate(device.clock, time)}.json`;
  const omittedPhotoCount = referencedFileNames.length - includedFileNames.length;
  try {
    const status = await device.documents.saveDocument(fileName, text);
    return status === 'saved' ? { status, omittedPhotoCount } : { status };
  } catch {
    return { status: 'failed', cause: 'write_failed' };
  }
}
