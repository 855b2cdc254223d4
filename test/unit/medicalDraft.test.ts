import { MAX_MEDICAL_LIST_LENGTH } from '../../src/constants/medical';
import { validateMedicalDraft } from '../../src/services/medical/draftValidation';
import {
  createMedicalDraft,
  hasDraftChanged,
  removeDraftItem,
  replaceDraftItem,
} from '../../src/services/medical/medicalDraft';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';

function createDraft(fields = {}) {
  return createMedicalDraft(
    { medicalRecord: { ...EMPTY_MEDICAL_RECORD, ...fields }, medications: [] },
    { dateFormatter: { formatIsoDate: String }, region: 'US' },
  );
}

function validateFields(fields) {
  return validateMedicalDraft(
    { ...createDraft(), ...fields },
    { today: '2027-01-07', region: 'US' },
  );
}

function typeIntoLastItem(draft, listName, fields) {
  return replaceDraftItem(draft, listName, { ...draft[listName].at(-1), ...fields });
}

describe('lists', () => {
  test('typing into the blank item appends another', () => {
    const draft = typeIntoLastItem(createDraft(), 'allergies', { name: 'Latex' });
    expect(draft.allergies.map(item => item.name)).toEqual(['Latex', '']);
  });

  test('a full list has no blank item', () => {
    const conditions = Array(MAX_MEDICAL_LIST_LENGTH).fill('Asthma');
    expect(createDraft({ conditions }).conditions).toHaveLength(MAX_MEDICAL_LIST_LENGTH);
  });

  test('an item that was typed and then erased is not a change', () => {
    const initialDraft = createDraft();
    const typedDraft = typeIntoLastItem(initialDraft, 'allergies', { name: 'L' });
    const erasedDraft = replaceDraftItem(typedDraft, 'allergies', initialDraft.allergies[0]);
    expect(hasDraftChanged(erasedDraft, initialDraft)).toBe(false);
  });

  test('"No known allergies" stays withdrawn after an allergy is added and removed', () => {
    const draft = typeIntoLastItem(createDraft({ hasNoKnownAllergies: true }), 'allergies', {
      name: 'Latex',
    });
    expect(removeDraftItem(draft, 'allergies', draft.allergies[0].id).hasNoKnownAllergies).toBe(
      false,
    );
  });
});

describe('validation', () => {
  test('an untouched draft gives the empty record', () => {
    const { values } = validateFields({});
    expect(values).toEqual({
      record: { ...EMPTY_MEDICAL_RECORD, updatedAt: undefined, isDamaged: undefined },
      medications: [],
    });
  });

  test('pasted text gives the same record as clean text', () => {
    const { values } = validateFields({
      fullName: '\u200e Zoe\u0308\u00a0 Example ',
      notes: '\r\nFirst line  \r\n\r\nSecond line\r\n',
      doctorPhone: ' (202) 555-0104 ',
    });
    expect(values.record).toMatchObject({
      fullName: 'Zoë Example',
      notes: 'First line\n\nSecond line',
      doctorPhone: '+12025550104',
    });
  });

  test('an emoji counts as one character of the notes', () => {
    expect(validateFields({ notes: '💊'.repeat(1000) }).isValid).toBe(true);
  });

  test('notes over the limit are refused with the excess', () => {
    expect(validateFields({ notes: 'x'.repeat(1003) }).errors.text).toEqual({
      notes: { code: 'too_long', maxLength: 1000, excessCount: 3 },
    });
  });

  test('a dose without a name is refused, not dropped', () => {
    const medications = [{ id: 'first', name: ' ', dose: '3 mg', frequency: '' }];
    expect(validateFields({ medications }).errors.text).toEqual({
      'first.name': { code: 'missing_name' },
    });
  });

  test('an invalid doctor number is refused with its cause', () => {
    expect(validateFields({ doctorPhone: '202 555 0104 ext 2' }).errors.doctorPhone).toBe(
      'extension',
    );
  });
});
