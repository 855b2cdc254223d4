import type { Documents } from '../device/Documents';
import NativeDocuments from './specs/NativeDocuments';

export function createDocuments(): Documents {
  return {
    async saveDocument(suggestedFileName, text) {
      const uri = await NativeDocuments.pickNewDocument(suggestedFileName);
      if (uri === null) {
        return 'cancelled';
      }
      await NativeDocuments.writeText(uri, text);
      return 'saved';
    },
    async openDocument(maxBytes) {
      const uri = await NativeDocuments.pickExistingDocument();
      if (uri === null) {
        return { status: 'cancelled' };
      }
      const text = await NativeDocuments.readText(uri, maxBytes);
      return text === null ? { status: 'too_large' } : { status: 'opened', text };
    },
  };
}
