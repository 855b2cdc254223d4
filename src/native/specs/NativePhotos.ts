import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeImage = { uri: string; width: number; height: number };

export interface Spec extends TurboModule {
  /** Resolves a provider URI, or `null` if cancelled. */
  pickImage(): Promise<string | null>;
  importImage(uri: string): Promise<NativeImage>;
  saveCrop(uri: string, x: number, y: number, size: number, outputSize: number): Promise<string>;
  saveBase64(jpegBase64: string): Promise<string>;
  readBase64(fileName: string): Promise<string | null>;
  /** Returns a `file:` URI with no trailing slash. */
  getDirectoryUri(): string;
  listFileNames(): Promise<string[]>;
  deleteFiles(fileNames: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightPhotos');
