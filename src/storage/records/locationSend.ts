import { z } from 'zod/v3';
import { e164Schema, idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './fields';

export const locationSendSchema = z.object({
  id: idSchema,
  to: e164Schema,
  reason: z.enum(['sos', 'request', 'schedule', 'manual', 'low_battery']),
  sentAt: timestampSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** `no_fix`: sent without a position. `denied`: the SMS permission was missing. */
  outcome: z.enum(['pending', 'sent', 'failed', 'unconfirmed', 'no_fix', 'denied']),
});

export type LocationSend = z.infer<typeof locationSendSchema>;
