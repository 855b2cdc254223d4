import { EMPTY_MEDICAL_RECORD, type MedicalRecord } from '../../storage/records/medical';
import type { StoredData } from '../../storage/tables';

export type MedicalData = ReturnType<typeof selectMedicalData>;

/** Selects everything that the sections depend on, for shallow comparison. */
export function selectMedicalData(data: StoredData) {
  const { medicalRecord, medications, sosRecipients, contacts, trustedRequesters } = data;
  return { medicalRecord, medications, sosRecipients, contacts, trustedRequesters };
}

/** A damaged record counts, because it must never read as "No details entered". */
export function hasMedicalDetails({
  medicalRecord,
  medications,
}: Pick<StoredData, 'medicalRecord' | 'medications'>): boolean {
  const fieldNames = Object.keys(EMPTY_MEDICAL_RECORD) as (keyof MedicalRecord)[];
  const hasEnteredField = fieldNames
    .filter(name => name !== 'updatedAt')
    .some(name => {
      const value = medicalRecord[name];
      return Array.isArray(value) ? value.length > 0 : value !== EMPTY_MEDICAL_RECORD[name];
    });
  return hasEnteredField || medications.length > 0;
}
