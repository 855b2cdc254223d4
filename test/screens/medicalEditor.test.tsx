import { screen } from '@testing-library/react-native';
import { GALLERY_PICTURES } from '../../dev/artwork/pictures';
import { DOCTOR } from '../../dev/presets/people';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { removeSetupPin } from '../support/phoneSetups';
import { renderApp, type RenderedPhone } from '../support/renderApp';
import { fillFields } from '../support/screenQueries';

const EMPTY_RECORD = { medicalRecord: EMPTY_MEDICAL_RECORD, medications: [] };

async function openEditor(data = {}): Promise<RenderedPhone> {
  const phone = await renderApp(removeSetupPin({ data }));
  await phone.tapButtons('Medical ID', 'Edit');
  return phone;
}

test('Save stores every field, including list items that were only typed', async () => {
  const phone = await openEditor(EMPTY_RECORD);
  fillFields({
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
  });
  await phone.tapControl('radio', 'AB negative (AB−)');
  await phone.tapButtons('Save');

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
  const phone = await openEditor();
  await phone.tapButtons(/^Edit Medication 2: Donepezil/);
  fillFields({ 'Medication 2: dose': '10 mg' });
  await phone.tapButtons('Save');
  expect(phone.getStoredData().medications.map(({ dose }) => dose)).toEqual([
    '3 mg',
    '10 mg',
    '2.5 mg',
  ]);
});

test('an allergy is removed after a confirmation', async () => {
  const phone = await openEditor();
  await phone.tapButtons('Edit Allergy 1: Penicillin', 'Remove Allergy 1', 'Remove', 'Save');
  expect(phone.getStoredData().medicalRecord.allergies).toEqual(['Latex']);
});

test('"No known allergies" is stated with a switch', async () => {
  const phone = await openEditor(EMPTY_RECORD);
  await phone.tapControl('switch', /^No known allergies/);
  await phone.tapButtons('Save');
  expect(phone.getStoredData().medicalRecord.hasNoKnownAllergies).toBe(true);
});

test('an ambiguous date is saved only after a choice', async () => {
  const phone = await openEditor(EMPTY_RECORD);
  fillFields({ 'Date of birth': '3/4/38' });
  await phone.tapButtons('Save');
  expect(phone.getStoredData().medicalRecord.updatedAt).toBeNull();
  await phone.tapButtons('April 3, 1938', 'Save');
  expect(phone.getStoredData().medicalRecord.dateOfBirth).toBe('1938-04-03');
});

test('the date can come from the system picker', async () => {
  const phone = await openEditor();
  await phone.tapButtons('Pick the date');
  expect(phone.getSurface()).toMatchObject({ initialDate: '1942-03-12', maxDate: '2027-01-07' });
  await phone.answerPrompt('datePicker', '1938-01-02');
  await phone.tapButtons('Save');
  expect(phone.getStoredData().medicalRecord.dateOfBirth).toBe('1938-01-02');
});

test('the doctor can be copied from a contact', async () => {
  const phone = await openEditor(EMPTY_RECORD);
  await phone.tapButtons('Choose from people', DOCTOR.name, 'Save');
  expect(phone.getStoredData().medicalRecord).toMatchObject({
    doctorName: DOCTOR.name,
    doctorPhone: DOCTOR.phone,
  });
});

test('a photo from the gallery is saved with the record', async () => {
  const phone = await openEditor();
  await phone.tapButtons('Gallery');
  await phone.answerPrompt('gallery', GALLERY_PICTURES.square);
  await phone.tapButtons('Done', 'Save');
  expect(phone.getState().photos).toHaveProperty([phone.getStoredData().medicalRecord.photoUri]);
});

test('Back asks before discarding a typed item', async () => {
  const phone = await openEditor();
  fillFields({ 'Allergy 3': 'Codeine' });
  await phone.tapButtons('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a failed write keeps the draft for another Save', async () => {
  const phone = await openEditor();
  fillFields({ 'Allergy 3': 'Codeine' });
  await phone.injectFault({ method: 'storage.setMany', effect: 'reject', callCount: 1 });
  await phone.tapButtons('Save', 'OK', 'Save');
  expect(phone.getStoredData().medicalRecord.allergies).toContain('Codeine');
});

test.each([
  ['killBefore', [2, 3]],
  ['killAfter', [3, 4]],
])('%s the write leaves both tables in the same version', async (effect, expectedCounts) => {
  const phone = await openEditor();
  fillFields({ 'Allergy 3': 'Codeine', 'Medication 4': 'Aspirin' });
  await phone.injectFault({ method: 'storage.setMany', effect });
  await phone.tapButtons('Save');
  const { medicalRecord, medications } = phone.getStoredData();
  expect([medicalRecord.allergies.length, medications.length]).toEqual(expectedCounts);
});
