import { z } from 'zod/v3';
import { MAX_MEDICAL_NOTES_LENGTH } from '../../constants/limits';
import {
  BLOOD_TYPES,
  MAX_MEDICAL_LINE_LENGTH,
  MAX_MEDICAL_LIST_LENGTH,
} from '../../constants/medical';
import { createBoundedListSchema } from './boundedList';
import {
  callableNumberSchema,
  createTextSchema,
  idSchema,
  photoFileNameSchema,
  timestampSchema,
} from './fields';

const lineSchema = createTextSchema(MAX_MEDICAL_LINE_LENGTH);

const itemNameSchema = lineSchema.refine(name => name.trim() !== '');

const itemListSchema = createBoundedListSchema(itemNameSchema, MAX_MEDICAL_LIST_LENGTH);

const multilineSchema = createTextSchema(MAX_MEDICAL_NOTES_LENGTH);

export const medicalRecordSchema = z.object({
  fullName: lineSchema,
  dateOfBirth: z.string().date().nullable(),
  bloodType: z.enum(BLOOD_TYPES),
  allergies: itemListSchema,
  /** An explicit statement. Empty `allergies` alone means "not entered". */
  hasNoKnownAllergies: z.boolean(),
  conditions: itemListSchema,
  doctorName: lineSchema,
  doctorPhone: z.union([z.literal(''), callableNumberSchema]),
  insurer: lineSchema,
  policyNumber: lineSchema,
  notes: multilineSchema,
  photoUri: photoFileNameSchema.nullable(),
  homeAddress: multilineSchema,
  advanceDirective: multilineSchema,
  updatedAt: timestampSchema.nullable(),
  /** A field or a medication was quarantined, and the record has not been saved since. */
  isDamaged: z.boolean(),
});

export type MedicalRecord = z.infer<typeof medicalRecordSchema>;

export const EMPTY_MEDICAL_RECORD: MedicalRecord = {
  fullName: '',
  dateOfBirth: null,
  bloodType: 'unknown',
  allergies: [],
  hasNoKnownAllergies: false,
  conditions: [],
  doctorName: '',
  doctorPhone: '',
  insurer: '',
  policyNumber: '',
  notes: '',
  photoUri: null,
  homeAddress: '',
  advanceDirective: '',
  updatedAt: null,
  isDamaged: false,
};

export const medicationSchema = z.object({
  id: idSchema,
  name: itemNameSchema,
  dose: lineSchema,
  frequency: lineSchema,
});

export type Medication = z.infer<typeof medicationSchema>;
