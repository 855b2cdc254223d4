import { z } from 'zod/v3';
import { APP_SLOT_COUNTS } from '../../constants/limits';
import { idSchema } from './fields';

export const appSlotSchema = z
  .object({
    id: idSchema,
    area: z.enum(['home', 'page']),
    index: z.number().int().min(0),
    packageName: z.string().min(1),
    activityName: z.string().min(1),
    label: z.string(),
  })
  .refine(slot => slot.index < APP_SLOT_COUNTS[slot.area]);

export type AppSlot = z.infer<typeof appSlotSchema>;

export type AppArea = AppSlot['area'];
