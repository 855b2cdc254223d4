import { z } from 'zod/v3';

/** A stored value that failed validation, preserved verbatim. */
export const quarantinedRecordSchema = z.object({
  tableName: z.string(),
  json: z.string(),
  /** Set once the safety check has reported it. */
  isAcknowledged: z.boolean(),
});

export type QuarantinedRecord = z.infer<typeof quarantinedRecordSchema>;
