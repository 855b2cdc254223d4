import { screen } from '@testing-library/react-native';
import { DAVID, DOCTOR } from '../../dev/presets/people';
import { MINUTE_MS } from '../../src/constants/time';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

async function openMedicalId(setup?) {
  const phone = await renderApp(setup);
  await phone.tapButtons('Medical ID');
  return phone;
}

test('one tap shows every section without the PIN, allergies first', async () => {
  await openMedicalId();
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Medical ID',
    'Allergies (2)',
    'Blood type',
    'Conditions (2)',
    'Medications (3)',
    'Advance directive',
    'Notes',
    'Emergency contacts',
    'Doctor',
    'Home address',
    'Insurer',
    'Policy number',
    'Last updated',
  ]);
});

test.each([DAVID, DOCTOR])('a tap calls $name', async person => {
  const phone = await openMedicalId();
  await phone.tapButtons(`Call ${person.name}`);
  expect(phone.getCalls()).toMatchObject([{ to: person.phone }]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'the date of birth is not shifted in %s',
  async timeZone => {
    await openMedicalId({ state: { timeZone } });
    expect(screen.getByText('March 12, 1942 · age 84')).toBeVisible();
  },
);

test('the age changes at local midnight', async () => {
  const phone = await openMedicalId({ time: '2027-03-11T23:59:00-05:00' });
  expect(screen.getByText(/age 84/)).toBeVisible();
  await phone.advanceTime(MINUTE_MS);
  expect(screen.getByText(/age 85/)).toBeVisible();
});

test('an empty record still lists the emergency contacts', async () => {
  await openMedicalId({ data: { medicalRecord: EMPTY_MEDICAL_RECORD, medications: [] } });
  expect(screen.getByText('No details entered')).toBeVisible();
  expect(getButton('Call Anna')).toBeVisible();
});

test('unreadable storage offers a retry instead of an empty record', async () => {
  const phone = await openMedicalId({ state: { isStorageReadFailing: true } });
  expect(screen.queryByText('No details entered')).toBeNull();
  await phone.set({ isStorageReadFailing: false });
  await phone.tapButtons('Retry');
  expect(screen.getByText('Penicillin')).toBeVisible();
});
