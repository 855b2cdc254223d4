import { MAX_MEDICAL_LIST_LENGTH } from '../../constants/medical';
import type { MedicalRecord, Medication } from '../../storage/records/medical';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { normalizeLine } from '../../utils/text';
import type { DateOfBirthInput } from './dateOfBirth';
import type { MedicalFormatting } from './medicalSections';

const MEDICAL_LIST_NAMES = ['allergies', 'conditions', 'medications'] as const;

export type MedicalListName = (typeof MEDICAL_LIST_NAMES)[number];

/** An allergy or a condition uses only `id` and `name`. */
export type DraftItem = Medication;

const ITEM_FIELD_NAMES = ['name', 'dose', 'frequency'] as const;

export type ItemFieldName = (typeof ITEM_FIELD_NAMES)[number];

/**
 * The editor's state. Each list ends in a blank item that becomes an entry as it is typed, so
 * there is no "Add" step that the user could omit before saving.
 */
export interface MedicalDraft
  extends
    Omit<MedicalRecord, MedicalListName | 'dateOfBirth' | 'updatedAt' | 'isDamaged'>,
    Record<MedicalListName, DraftItem[]> {
  dateOfBirth: DateOfBirthInput;
}

function createItem(name = ''): DraftItem {
  return { id: createId(), name, dose: '', frequency: '' };
}

export function hasItemText(item: DraftItem): boolean {
  return ITEM_FIELD_NAMES.some(fieldName => normalizeLine(item[fieldName]) !== '');
}

function appendBlankItem(items: DraftItem[]): DraftItem[] {
  const lastItem = items[items.length - 1];
  const needsBlankItem = lastItem === undefined || hasItemText(lastItem);
  return needsBlankItem && items.length < MAX_MEDICAL_LIST_LENGTH
    ? [...items, createItem()]
    : items;
}

export function createMedicalDraft(
  { medicalRecord, medications }: Pick<StoredData, 'medicalRecord' | 'medications'>,
  { dateFormatter, region }: Omit<MedicalFormatting, 't'>,
): MedicalDraft {
  const { dateOfBirth, allergies, conditions, doctorPhone } = medicalRecord;
  return {
    ...medicalRecord,
    dateOfBirth: {
      text: dateOfBirth === null ? '' : dateFormatter.formatIsoDate(dateOfBirth),
      selectedDate: dateOfBirth,
    },
    hasNoKnownAllergies: medicalRecord.hasNoKnownAllergies && allergies.length === 0,
    allergies: appendBlankItem(allergies.map(name => createItem(name))),
    conditions: appendBlankItem(conditions.map(name => createItem(name))),
    medications: appendBlankItem(medications),
    doctorPhone: formatPhoneNumber(doctorPhone, region),
  };
}

export function replaceDraftItem(
  draft: MedicalDraft,
  listName: MedicalListName,
  item: DraftItem,
): MedicalDraft {
  const items = draft[listName].map(current => (current.id === item.id ? item : current));
  // Entering an allergy withdraws the statement. Removing the allergy does not make it again.
  const isAllergyEntered = listName === 'allergies' && hasItemText(item);
  return {
    ...draft,
    [listName]: appendBlankItem(items),
    hasNoKnownAllergies: draft.hasNoKnownAllergies && !isAllergyEntered,
  };
}

export function removeDraftItem(
  draft: MedicalDraft,
  listName: MedicalListName,
  itemId: string,
): MedicalDraft {
  return {
    ...draft,
    [listName]: appendBlankItem(draft[listName].filter(({ id }) => id !== itemId)),
  };
}

function serializeDraft(draft: MedicalDraft): string {
  const lists = MEDICAL_LIST_NAMES.map(name => [name, draft[name].filter(hasItemText)]);
  return JSON.stringify({
    ...draft,
    ...Object.fromEntries(lists),
    dateOfBirth: draft.dateOfBirth.text,
  });
}

export function hasDraftChanged(draft: MedicalDraft, initialDraft: MedicalDraft): boolean {
  return serializeDraft(draft) !== serializeDraft(initialDraft);
}
