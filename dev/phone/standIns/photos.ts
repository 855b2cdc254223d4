import type { PhotoLibrary } from '../../../src/device/PhotoLibrary';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

export function createPhotoLibrary(system: PhoneSystem, process: AppProcess): PhotoLibrary {
  const { state, surfaces, imageCodec } = system;

  async function saveBase64(jpegBase64: string): Promise<string> {
    const { photos, savedPhotoCount } = state.getState();
    const fileName = `photo-${savedPhotoCount + 1}.jpg`;
    // The process can die while a crop is being encoded.
    if (process.isAlive()) {
      state.setState({
        photos: { ...photos, [fileName]: JPEG_URI_PREFIX + jpegBase64 },
        savedPhotoCount: savedPhotoCount + 1,
      });
    }
    return fileName;
  }

  /** The sample portraits are stored as SVG, and are converted when the app reads their bytes. */
  async function convertToJpeg(uri: string): Promise<string> {
    if (uri.startsWith(JPEG_URI_PREFIX)) {
      return uri.slice(JPEG_URI_PREFIX.length);
    }
    const { width } = await imageCodec.decodeImage(uri);
    return imageCodec.encodeCrop(uri, { x: 0, y: 0, size: width });
  }

  return {
    async pickFromGallery() {
      const uri = await surfaces.showPrompt({ kind: 'gallery' }, answer => answer);
      return uri === null ? null : imageCodec.decodeImage(uri);
    },
    async importImage(uri) {
      const { permissions, addressBook } = state.getState();
      if (!permissions.contacts && addressBook.some(entry => entry.photoUri === uri)) {
        throw new Error('importImage requires the contacts permission for an address book uri');
      }
      return imageCodec.decodeImage(uri);
    },
    saveCrop: async (image, region) => saveBase64(await imageCodec.encodeCrop(image.uri, region)),
    saveBase64,
    async readBase64(fileName) {
      const uri = state.getState().photos[fileName];
      return uri === undefined ? null : convertToJpeg(uri);
    },
    // An empty JPEG fails to load without a network request.
    getUri: fileName => state.getState().photos[fileName] ?? JPEG_URI_PREFIX,
    listFileNames: async () => Object.keys(state.getState().photos),
    async deleteFiles(fileNames) {
      const files = Object.entries(state.getState().photos);
      state.setState({
        photos: Object.fromEntries(files.filter(([fileName]) => !fileNames.includes(fileName))),
      });
    },
  };
}
