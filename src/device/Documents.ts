export type OpenDocumentResult =
  { status: 'opened'; text: string } | { status: 'cancelled' } | { status: 'too_large' };

/** UTF-8 files chosen in the system's file picker. Both methods reject on an I/O error. */
export interface Documents {
  saveDocument(suggestedFileName: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Stops reading past `maxBytes`. A byte-order mark stays in `text` as U+FEFF. */
  openDocument(maxBytes: number): Promise<OpenDocumentResult>;
}
