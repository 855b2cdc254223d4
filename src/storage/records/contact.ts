import { z } from 'zod/v3';
import { CONTACT_TILE_COUNT, MAX_EMAIL_LENGTH } from '../../constants/limits';
import {
  callableNumberSchema,
  idSchema,
  personNameSchema,
  photoFileNameSchema,
  timestampSchema,
} from './fields';

export const contactSchema = z.object({
  id: idSchema,
  name: personNameSchema,
  phone: callableNumberSchema.nullable(),
  email: z.string().min(1).max(MAX_EMAIL_LENGTH).nullable(),
  /** Relative to the photo directory. `PhotoLibrary.getUri` resolves it. */
  photoUri: photoFileNameSchema.nullable(),
  /** `null` for a contact that is not on Home. */
  tilePosition: z.number().int().min(0).lt(CONTACT_TILE_COUNT).nullable(),
  createdAt: timestampSchema,
});

export type Contact = z.infer<typeof contactSchema>;
