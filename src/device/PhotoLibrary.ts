/** A temporary upright copy of an image. Dimensions are in pixels. */
export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

/** A square within a `SourceImage`, in its pixels. */
export interface CropRegion {
  x: number;
  y: number;
  size: number;
}

/**
 * The app's private photo files. Records store the file name, and every save creates a new one.
 * Methods that decode or write an image reject when that fails.
 */
export interface PhotoLibrary {
  /** Resolves `null` if the picker is cancelled. */
  pickFromGallery(): Promise<SourceImage | null>;
  /** Copies a camera file or an address book provider URI. */
  importImage(uri: string): Promise<SourceImage>;
  /** Saves `region` as a square JPEG of `PHOTO_SIZE_PX`, and resolves its file name. */
  saveCrop(image: SourceImage, region: CropRegion): Promise<string>;
  /** Saves the JPEG bytes unchanged, and resolves the file name. */
  saveBase64(jpegBase64: string): Promise<string>;
  /** Resolves `null` if the file is missing. */
  readBase64(fileName: string): Promise<string | null>;
  /** Returns a URI for `Image`, which fails to load if the file is missing. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  deleteFiles(fileNames: string[]): Promise<void>;
}
