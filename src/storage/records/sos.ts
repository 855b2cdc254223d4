import { z } from 'zod/v3';
import { MAX_SOS_TEMPLATE_LENGTH, SOS_HOLD_SECONDS } from '../../constants/limits';
import {
  callableNumberSchema,
  createNumberChoiceSchema,
  createTextSchema,
  idSchema,
} from './fields';

export const sosRecipientSchema = z.object({
  id: idSchema,
  contactId: idSchema.nullable(),
  /** Equals the contact's phone while `contactId` is set. */
  phone: callableNumberSchema,
  order: z.number().int().min(0),
  sendSms: z.boolean(),
  call: z.boolean(),
});

export type SosRecipient = z.infer<typeof sosRecipientSchema>;

export const sosSettingsSchema = z.object({
  mode: z.enum(['sms', 'call', 'both']),
  holdSeconds: createNumberChoiceSchema(SOS_HOLD_SECONDS),
  messageTemplate: createTextSchema(MAX_SOS_TEMPLATE_LENGTH),
  isCallLadderEnabled: z.boolean(),
});

export type SosSettings = z.infer<typeof sosSettingsSchema>;

export const DEFAULT_SOS_SETTINGS: SosSettings = {
  mode: 'both',
  holdSeconds: 3,
  messageTemplate: '',
  isCallLadderEnabled: true,
};
