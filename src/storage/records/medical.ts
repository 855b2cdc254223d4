import { z } from 'zod/v3';
import { MAX_MEDICAL_NOTES_LENGTH } from '../../constants/limits';
import {
  callableNumberSchema,
  createTextSchema,
  idSchema,
  photoFileNameSchema,
  timestampSchema,
} from './fields';

export const medicalRecordSchema = z.object({
  fullName: z.string(),
  dateOfBirth: z.string().date().nullable(),
  bloodType: z.enum(['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-', 'unknown']),
  allergies: z.array(z.string()),
  /** An explicit statement. Empty `allergies` alone means "not entered". */
  hasNoKnownAllergies: z.boolean(),
  conditions: z.array(z.string()),
  doctorName: z.string(),
  doctorPhone: z.union([z.literal(''), callableNumberSchema]),
  insurer: z.string(),
  policyNumber: z.string(),
  notes: createTextSchema(MAX_MEDICAL_NOTES_LENGTH),
  photoUri: photoFileNameSchema.nullable(),
  homeAddress: z.string(),
  advanceDirective: z.string(),
  updatedAt: timestampSchema.nullable(),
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
};

export const medicationSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  dose: z.string(),
  frequency: z.string(),
});

export type Medication = z.infer<typeof medicationSchema>;
