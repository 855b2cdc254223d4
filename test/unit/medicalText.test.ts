import { createSamplePreset } from '../../dev/presets/sample';
import { createI18n } from '../../src/i18n/createI18n';
import { selectMedicalData } from '../../src/services/medical/medicalData';
import { buildExportText } from '../../src/services/medical/medicalText';
import { EMPTY_DATA } from '../../src/storage/tables';
import { createDateFormatter } from '../../src/utils/dateFormatter';
import { FORTY_MEDICATIONS, MULTILINGUAL_RECORD } from '../support/medicalSamples';

const SAMPLE_DATA = { ...EMPTY_DATA, ...createSamplePreset().data };

function exportRecord(fields = {}, medications = SAMPLE_DATA.medications): string {
  const medicalRecord = { ...SAMPLE_DATA.medicalRecord, ...fields };
  return buildExportText(selectMedicalData({ ...SAMPLE_DATA, medicalRecord, medications }), {
    t: createI18n('en').t,
    dateFormatter: createDateFormatter({ getUtcOffsetMs: () => 0 }, 'en-GB', true),
  });
}

test('the export holds every field, with allergies first after the identity', () => {
  expect(exportRecord().split('\n\n')).toEqual([
    'Medical ID',
    'Name\nEdith Example',
    'Date of birth\n12 March 1942',
    'Allergies (2)\n• Penicillin\n• Latex',
    'Blood type\nO negative (O−)',
    'Conditions (2)\n• Atrial fibrillation\n• Early dementia',
    'Medications (3)\n• Warfarin 3 mg: Every evening\n• Donepezil 5 mg: At bedtime\n• Bisoprolol 2.5 mg: Every morning',
    'Advance directive\nAnna holds power of attorney for health care.',
    'Notes\nHard of hearing on the left. Walks with a stick.',
    'Emergency contacts\n• Anna: +1 202 555 0101\n• David: +1 202 555 0102\n• Priya: +1 202 555 0103',
    'Doctor\nDr Okafor: +1 202 555 0104',
    'Home address\n12 Example Lane, Washington, DC',
    'Insurer\nExample Health',
    'Policy number\nEX-4471-0932',
    'Last updated\n2 November 2026',
  ]);
});

test('an empty allergy list reads as not entered', () => {
  expect(exportRecord({ allergies: [] })).toContain('Allergies\nNot entered');
});

test('"No known allergies" appears when it was stated', () => {
  expect(exportRecord({ allergies: [], hasNoKnownAllergies: true })).toContain(
    'Allergies\nNo known allergies',
  );
});

test('a listed allergy overrides "No known allergies"', () => {
  expect(exportRecord({ hasNoKnownAllergies: true })).toBe(exportRecord());
});

test('a dose is separated from a name that ends in a digit', () => {
  const medication = { id: 'insulin', name: 'Humalog Mix 25', dose: '10 units', frequency: '' };
  expect(exportRecord({}, [medication])).toContain('Medications\nHumalog Mix 25 (10 units)\n');
});

test('40 medications, 1,000 characters of notes and a multilingual name are exported whole', () => {
  const lines = exportRecord(MULTILINGUAL_RECORD, FORTY_MEDICATIONS).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      ...Object.values(MULTILINGUAL_RECORD),
      ...FORTY_MEDICATIONS.map(({ name, dose, frequency }) => `• ${name} ${dose}: ${frequency}`),
    ]),
  );
});
