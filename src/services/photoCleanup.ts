import type { StoredData } from '../storage/tables';
import type { ServiceContext } from './ServiceContext';

export function listReferencedPhotos(
  data: Pick<StoredData, 'contacts' | 'medicalRecord'>,
): string[] {
  return [...data.contacts, data.medicalRecord].flatMap(record => record.photoUri ?? []);
}

/** Deletes each photo file once no record refers to it, including those of abandoned drafts. */
export function startPhotoCleanup({ device, store }: ServiceContext): void {
  async function deleteUnreferencedPhotos(fileNames: string[]): Promise<void> {
    const data = store.getData();
    const referencedFileNames = listReferencedPhotos(data);
    const unreferencedFileNames = fileNames.filter(
      fileName =>
        !referencedFileNames.includes(fileName) &&
        !data.quarantine.some(record => record.json.includes(fileName)),
    );
    if (unreferencedFileNames.length > 0) {
      await device.photos.deleteFiles(unreferencedFileNames);
    }
  }

  // Rejections are ignored: the next start-up retries any file that was not deleted.
  store.subscribe((_state, previousState) => {
    deleteUnreferencedPhotos(listReferencedPhotos(previousState.data)).catch(() => undefined);
  });
  if (store.getState().isLoaded) {
    device.photos
      .listFileNames()
      .then(deleteUnreferencedPhotos)
      .catch(() => undefined);
  }
}
