import type { Documents, OpenDocumentResult } from '../../../src/device/Documents';
import type { PhoneSystem } from '../system/PhoneSystem';

function readDocument(text: string | null, maxBytes: number): OpenDocumentResult {
  if (text === null) {
    return { status: 'cancelled' };
  }
  const byteCount = new TextEncoder().encode(text).length;
  return byteCount > maxBytes ? { status: 'too_large' } : { status: 'opened', text };
}

export function createDocuments({ state, surfaces }: PhoneSystem): Documents {
  return {
    async saveDocument(fileName, text) {
      if (!(await surfaces.showPrompt({ kind: 'saveDocument', fileName, text }, Boolean))) {
        return 'cancelled';
      }
      state.setState(({ documents }) => ({ documents: { ...documents, [fileName]: text } }));
      return 'saved';
    },
    openDocument: maxBytes =>
      surfaces.showPrompt({ kind: 'openDocument' }, text => readDocument(text, maxBytes)),
  };
}
