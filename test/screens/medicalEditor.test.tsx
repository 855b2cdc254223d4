import { fireEvent, screen } from '@testing-library/react-native';
import { GALLERY_PICTURES } from '../../dev/artwork/pictures';
import { DOCTOR } from '../../dev/presets/people';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { renderApp, type RenderedPhone } from '../support/renderApp';

const EMPTY_RECORD = { medicalRecord: EMPTY_MEDICAL_RECORD, medications: [] };

let phone: RenderedPhone;

function tapControl(name: string | RegExp): Promise<void> {
  return phone.tap(screen.getByLabelText(name));
}

function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openEditor(data = {}): Promise<void> {
  phone = await renderApp({ data: { ...data, settings: NO_PIN_SETTINGS } });
  await tapControl('Medical ID');
  await tapControl('Edit');
}

test('Save stores every field, including list items that were only typed', async () => {
  await openEditor(EMPTY_RECORD);
  Object.entries({
    'Full name': 'Edith Example',
    'Date of birth': '12 mar 38',
    'Allergy 1': 'Penicillin',
    'Allergy 2': 'Latex',
    'Condition 1': 'Asthma',
    'Medication 1': 'Warfarin',
    'Medication 1: dose': '3 mg',
    'Medication 1: how often': 'Daily',
    'Doctor’s name': 'Dr Okafor',
    'Doctor’s phone number': '202 555 0104',
    Insurer: 'Example Health',
    'Policy number': '0042',
    'Advance directive': 'On the fridge',
    Notes: 'Pacemaker',
    'Home address': '12 Example Lane',
  }).forEach(([label, text]) => typeText(label, text));
  await tapControl('AB negative (AB−)');
  await tapControl('Save');

  const { medicalRecord, medications } = phone.getStoredData();
  expect(medications).toMatchObject([{ name: 'Warfarin', dose: '3 mg', frequency: 'Daily' }]);
  expect(medicalRecord).toEqual({
    fullName: 'Edith Example',
    dateOfBirth: '1938-03-12',
    bloodType: 'AB-',
    allergies: ['Penicillin', 'Latex'],
    hasNoKnownAllergies: false,
    conditions: ['Asthma'],
    doctorName: 'Dr Okafor',
    doctorPhone: '+12025550104',
    insurer: 'Example Health',
    policyNumber: '0042',
    advanceDirective: 'On the fridge',
    notes: 'Pacemaker',
    homeAddress: '12 Example Lane',
    photoUri: null,
    updatedAt: phone.getTime(),
    isDamaged: false,
  });
});

test('a stored medication is edited in place', async () => {
  await openEditor();
  await tapControl(/^Edit Medication 2: Donepezil/);
  typeText('Medication 2: dose', '10 mg');
  await tapControl('Save');
  expect(phone.getStoredData().medications.map(({ dose }) => dose)).toEqual([
    '3 mg',
    '10 mg',
    '2.5 mg',
  ]);
});

test('an allergy is removed after a confirmation', async () => {
  await openEditor();
  await tapControl('Edit Allergy 1: Penicillin');
  await tapControl('Remove Allergy 1');
  await tapControl('Remove');
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.allergies).toEqual(['Latex']);
});

test('"No known allergies" is stated with a switch', async () => {
  await openEditor(EMPTY_RECORD);
  await tapControl(/^No known allergies/);
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.hasNoKnownAllergies).toBe(true);
});

test('an ambiguous date is saved only after a choice', async () => {
  await openEditor(EMPTY_RECORD);
  typeText('Date of birth', '3/4/38');
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.updatedAt).toBeNull();
  await tapControl('April 3, 1938');
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.dateOfBirth).toBe('1938-04-03');
});

test('the date can come from the system picker', async () => {
  await openEditor();
  await tapControl('Pick the date');
  expect(phone.getSurface()).toMatchObject({ initialDate: '1942-03-12', maxDate: '2027-01-07' });
  await phone.answerPrompt('datePicker', '1938-01-02');
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.dateOfBirth).toBe('1938-01-02');
});

test('the doctor can be copied from a contact', async () => {
  await openEditor(EMPTY_RECORD);
  await tapControl('Choose from people');
  await tapControl(DOCTOR.name);
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord).toMatchObject({
    doctorName: DOCTOR.name,
    doctorPhone: DOCTOR.phone,
  });
});

test('a photo from the gallery is saved with the record', async () => {
  await openEditor();
  await tapControl('Gallery');
  await phone.answerPrompt('gallery', GALLERY_PICTURES.square);
  await tapControl('Done');
  await tapControl('Save');
  expect(phone.getState().photos).toHaveProperty([phone.getStoredData().medicalRecord.photoUri]);
});

test('Back asks before discarding a typed item', async () => {
  await openEditor();
  typeText('Allergy 3', 'Codeine');
  await tapControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a failed write keeps the draft for another Save', async () => {
  await openEditor();
  typeText('Allergy 3', 'Codeine');
  await phone.injectFault({ method: 'storage.setMany', effect: 'reject', callCount: 1 });
  await tapControl('Save');
  await tapControl('OK');
  await tapControl('Save');
  expect(phone.getStoredData().medicalRecord.allergies).toContain('Codeine');
});

test.each([
  ['killBefore', [2, 3]],
  ['killAfter', [3, 4]],
])('%s the write leaves both tables in the same version', async (effect, expectedCounts) => {
  await openEditor();
  typeText('Allergy 3', 'Codeine');
  typeText('Medication 4', 'Aspirin');
  await phone.injectFault({ method: 'storage.setMany', effect });
  await tapControl('Save');
  const { medicalRecord, medications } = phone.getStoredData();
  expect([medicalRecord.allergies.length, medications.length]).toEqual(expectedCounts);
});
