import { MAX_MEDICAL_NOTES_LENGTH } from '../../constants/limits';
import { MAX_MEDICAL_LINE_LENGTH } from '../../constants/medical';
import type { MedicalRecord, Medication } from '../../storage/records/medical';
import {
  normalizePhoneNumber,
  type PhoneNumberError,
  type PhoneNumberResult,
} from '../../utils/phoneNumber';
import { countCharacters, normalizeLine } from '../../utils/text';
import type { ValidationResult } from '../../utils/validation';
import { parseDateOfBirth, type DateOfBirthResult } from './dateOfBirth';
import { hasItemText, type DraftItem, type ItemFieldName, type MedicalDraft } from './medicalDraft';

type LineFieldName = 'fullName' | 'doctorName' | 'insurer' | 'policyNumber';

type MultilineFieldName = 'advanceDirective' | 'homeAddress' | 'notes';

export type TextFieldName = LineFieldName | MultilineFieldName;

export type TextError =
  { code: 'missing_name' } | { code: 'too_long'; maxLength: number; excessCount: number };

/** Keyed by `TextFieldName`, or by `getItemFieldKey`. */
export type TextErrors = Record<string, TextError>;

export interface MedicalErrors {
  text: TextErrors;
  dateOfBirth?: Exclude<DateOfBirthResult['status'], 'valid'>;
  doctorPhone?: PhoneNumberError;
}

export interface MedicalValues {
  record: Omit<MedicalRecord, 'updatedAt' | 'isDamaged'>;
  medications: Medication[];
}

export function getItemFieldKey(itemId: string, fieldName: ItemFieldName): string {
  return `${itemId}.${fieldName}`;
}

function parseOptionalPhone(input: string, region: string | null): PhoneNumberResult {
  return normalizeLine(input) === ''
    ? { isValid: true, phone: '' }
    : normalizePhoneNumber(input, region);
}

/** Normalises `draft`. Text over a limit is an error, and is never truncated. */
export function validateMedicalDraft(
  draft: MedicalDraft,
  { today, region }: { today: string; region: string | null },
): ValidationResult<MedicalValues, MedicalErrors> {
  const textErrors: TextErrors = {};

  function checkLength(key: string, text: string, maxLength: number): string {
    const excessCount = countCharacters(text) - maxLength;
    if (excessCount > 0) {
      textErrors[key] = { code: 'too_long', maxLength, excessCount };
    }
    return text;
  }

  function parseLine(key: string, input: string): string {
    return checkLength(key, normalizeLine(input), MAX_MEDICAL_LINE_LENGTH);
  }

  function parseMultiline(fieldName: MultilineFieldName): string {
    const lines = draft[fieldName].split(/\r\n|[\r\n\u2028\u2029]/).map(normalizeLine);
    return checkLength(fieldName, lines.join('\n').trim(), MAX_MEDICAL_NOTES_LENGTH);
  }

  function parseItems(items: DraftItem[]): Medication[] {
    return items.filter(hasItemText).map(({ id, name, dose, frequency }) => {
      if (normalizeLine(name) === '') {
        textErrors[getItemFieldKey(id, 'name')] = { code: 'missing_name' };
      }
      return {
        id,
        name: parseLine(getItemFieldKey(id, 'name'), name),
        dose: parseLine(getItemFieldKey(id, 'dose'), dose),
        frequency: parseLine(getItemFieldKey(id, 'frequency'), frequency),
      };
    });
  }

  const dateOfBirth = parseDateOfBirth(draft.dateOfBirth, today);
  const doctorPhone = parseOptionalPhone(draft.doctorPhone, region);
  const medications = parseItems(draft.medications);
  const record: MedicalValues['record'] = {
    fullName: parseLine('fullName', draft.fullName),
    dateOfBirth: dateOfBirth.status === 'valid' ? dateOfBirth.date : null,
    bloodType: draft.bloodType,
    allergies: parseItems(draft.allergies).map(item => item.name),
    hasNoKnownAllergies: draft.hasNoKnownAllergies,
    conditions: parseItems(draft.conditions).map(item => item.name),
    doctorName: parseLine('doctorName', draft.doctorName),
    doctorPhone: doctorPhone.isValid ? doctorPhone.phone : '',
    insurer: parseLine('insurer', draft.insurer),
    policyNumber: parseLine('policyNumber', draft.policyNumber),
    notes: parseMultiline('notes'),
    photoUri: draft.photoUri,
    homeAddress: parseMultiline('homeAddress'),
    advanceDirective: parseMultiline('advanceDirective'),
  };
  const errors: MedicalErrors = {
    text: textErrors,
    dateOfBirth: dateOfBirth.status === 'valid' ? undefined : dateOfBirth.status,
    doctorPhone: doctorPhone.isValid ? undefined : doctorPhone.error,
  };
  return errors.dateOfBirth || errors.doctorPhone || Object.keys(textErrors).length > 0
    ? { isValid: false, errors }
    : { isValid: true, values: { record, medications } };
}
