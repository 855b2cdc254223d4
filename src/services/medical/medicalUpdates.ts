import type { DataUpdate } from '../../storage/store';
import type { MedicalValues } from './draftValidation';

export function saveMedicalRecord(values: MedicalValues, updatedAt: number): DataUpdate {
  return () => ({
    medicalRecord: { ...values.record, updatedAt, isDamaged: false },
    medications: values.medications,
  });
}
