import { z } from 'zod/v3';
import {
  callableNumberSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';

export const sosEventSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  state: z.enum(['armed', 'locating', 'sending', 'calling', 'done', 'cancelled', 'failed']),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
  results: z.array(
    z.object({
      phone: callableNumberSchema,
      channel: z.enum(['sms', 'call']),
      outcome: z.string(),
    }),
  ),
});

export type SosEvent = z.infer<typeof sosEventSchema>;
