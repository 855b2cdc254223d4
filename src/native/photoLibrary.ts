import { PHOTO_SIZE_PX } from '../constants/limits';
import type { PhotoLibrary } from '../device/PhotoLibrary';
import NativePhotos from './specs/NativePhotos';

export function createPhotoLibrary(): PhotoLibrary {
  const directoryUri = NativePhotos.getDirectoryUri();
  return {
    async pickFromGallery() {
      const uri = await NativePhotos.pickImage();
      return uri === null ? null : NativePhotos.importImage(uri);
    },
    importImage: uri => NativePhotos.importImage(uri),
    saveCrop(image, region) {
      // Bitmap.createBitmap takes integers, and throws if the region exceeds the image.
      const size = clampToInteger(region.size, 1, Math.min(image.width, image.height));
      const x = clampToInteger(region.x, 0, image.width - size);
      const y = clampToInteger(region.y, 0, image.height - size);
      return NativePhotos.saveCrop(image.uri, x, y, size, PHOTO_SIZE_PX);
    },
    saveBase64: jpegBase64 => NativePhotos.saveBase64(jpegBase64),
    readBase64: fileName => NativePhotos.readBase64(fileName),
    getUri: fileName => `${directoryUri}/${encodeURIComponent(fileName)}`,
    listFileNames: () => NativePhotos.listFileNames(),
    deleteFiles: fileNames => NativePhotos.deleteFiles(fileNames),
  };
}

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}
