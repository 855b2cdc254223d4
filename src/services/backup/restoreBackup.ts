import { MAX_BACKUP_BYTES } from '../../constants/backup';
import type { DataUpdate } from '../../storage/store';
import { listReferencedPhotos } from '../photoCleanup';
import type { ServiceContext } from '../ServiceContext';
import { resetSharingForRestore } from '../sharing/sharingRestore';
import type { Backup, Setup } from './backupFormat';
import { parseBackup, type BackupParseResult } from './parseBackup';
import { mapPhotoFileNames } from './setupSelection';

/** Reads and validates a file chosen in the system's picker. Resolves `null` if it is cancelled. */
export async function openBackup({ device }: ServiceContext): Promise<BackupParseResult | null> {
  const document = await device.documents.openDocument(MAX_BACKUP_BYTES).catch(() => null);
  switch (document?.status) {
    case 'opened':
      return parseBackup(document.text);
    case 'cancelled':
      return null;
    case 'too_large':
      return { isValid: false, problem: { code: 'too_large' } };
    default:
      return { isValid: false, problem: { code: 'unreadable' } };
  }
}

function replaceSetup(setup: Setup): DataUpdate {
  return ({ settings }) => ({
    ...setup,
    settings: { ...settings, ...setup.settings },
    ...resetSharingForRestore(setup),
  });
}

/**
 * Replaces the set-up, or rejects and changes nothing. The photos are written first, under new
 * names, so the single commit is the only step that affects existing data.
 */
export async function restoreBackup(
  { device, store }: ServiceContext,
  { setup, photos }: Backup,
): Promise<void> {
  const referencedFileNames = new Set(listReferencedPhotos(setup));
  const savedFileNames = new Map<string, string>();
  try {
    for (const [fileName, base64] of Object.entries(photos)) {
      if (referencedFileNames.has(fileName)) {
        savedFileNames.set(fileName, await device.photos.saveBase64(base64));
      }
    }
    await store.commit(replaceSetup(mapPhotoFileNames(setup, savedFileNames)));
  } catch (error) {
    await device.photos.deleteFiles([...savedFileNames.values()]);
    throw error;
  }
}
