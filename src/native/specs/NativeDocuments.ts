import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Each picker resolves a document URI, or `null` if cancelled. */
  pickNewDocument(suggestedFileName: string): Promise<string | null>;
  pickExistingDocument(): Promise<string | null>;
  writeText(uri: string, text: string): Promise<void>;
  /** Resolves `null` if the document is larger than `maxBytes`. */
  readText(uri: string, maxBytes: number): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightDocuments');
