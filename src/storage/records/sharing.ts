import { z } from 'zod/v3';
import { AUTO_SHARE_INTERVAL_MINUTES, MAX_AUTO_SHARE_CONTACTS } from '../../constants/limits';
import {
  createNumberChoiceSchema,
  e164Schema,
  idSchema,
  personNameSchema,
  timestampSchema,
} from './fields';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const trustedRequesterSchema = z.object({
  id: idSchema,
  contactId: idSchema.nullable(),
  /** `name` and `phone` equal the contact's while `contactId` is set. */
  name: personNameSchema,
  phone: e164Schema,
  enabled: z.boolean(),
});

export type TrustedRequester = z.infer<typeof trustedRequesterSchema>;

export const autoShareSchema = z.object({
  id: idSchema,
  contactIds: z.array(idSchema).min(1).max(MAX_AUTO_SHARE_CONTACTS),
  intervalMinutes: createNumberChoiceSchema(AUTO_SHARE_INTERVAL_MINUTES),
  activeFrom: timeOfDaySchema,
  activeTo: timeOfDaySchema,
  enabled: z.boolean(),
  lastSentAt: timestampSchema.nullable(),
});

export type AutoShare = z.infer<typeof autoShareSchema>;

export const lowBatteryAlertSchema = z.object({
  enabled: z.boolean(),
  contactIds: z.array(idSchema).max(MAX_AUTO_SHARE_CONTACTS),
});

export type LowBatteryAlert = z.infer<typeof lowBatteryAlertSchema>;

export const DEFAULT_LOW_BATTERY_ALERT: LowBatteryAlert = { enabled: false, contactIds: [] };
