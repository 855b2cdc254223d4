import { PHOTO_SIZE_PX } from '../../src/constants/limits';
import type { ImageCodec } from '../phone/ImageCodec';

const JPEG_QUALITY = 0.85;

/** The browser applies the EXIF orientation while decoding. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export const canvasImageCodec: ImageCodec = {
  async decodeImage(uri) {
    const { naturalWidth, naturalHeight } = await loadImage(uri);
    return { uri, width: naturalWidth, height: naturalHeight };
  },
  async encodeCrop(uri, { x, y, size }) {
    const image = await loadImage(uri);
    const canvas = document.createElement('canvas');
    canvas.width = PHOTO_SIZE_PX;
    canvas.height = PHOTO_SIZE_PX;
    canvas.getContext('2d')?.drawImage(image, x, y, size, size, 0, 0, PHOTO_SIZE_PX, PHOTO_SIZE_PX);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^data:.*?,/, '');
  },
};
