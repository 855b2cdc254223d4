import type { CropRegion, SourceImage } from '../../src/device/PhotoLibrary';

/** Image operations, which need the host's graphics. Both reject for an undecodable image. */
export interface ImageCodec {
  decodeImage(uri: string): Promise<SourceImage>;
  /** Resolves a square JPEG of `PHOTO_SIZE_PX`, in Base64. */
  encodeCrop(uri: string, region: CropRegion): Promise<string>;
}
