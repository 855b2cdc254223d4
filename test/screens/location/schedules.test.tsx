import { fireEvent, screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { createSchedule } from '../../support/sharingFixtures';
import { openLocationSettings, tapButtons } from './navigation';

const DISABLED_SCHEDULE = createSchedule({ enabled: false });

async function openScheduleList(setup?: PhoneSetup) {
  const phone = await openLocationSettings(setup);
  await tapButtons(phone, /^Schedules/);
  return phone;
}

async function startSchedule(names: string[], setup?: PhoneSetup) {
  const phone = await openScheduleList(setup);
  await tapButtons(phone, 'Add');
  for (const name of names) {
    await phone.tap(screen.getByRole('checkbox', { name }));
  }
  return phone;
}

test('a saved schedule shows when its first text goes', async () => {
  const phone = await startSchedule(['Anna']);

  await tapButtons(phone, 'Save');

  expect(screen.getByText(/Next text today at 15:00/)).toBeOnTheScreen();
});

test('the editor counts the texts a day of a window across midnight', async () => {
  const phone = await startSchedule(['Anna', 'David']);

  await phone.tap(screen.getByRole('radio', { name: 'Every 30 minutes' }));
  await tapButtons(phone, /^From/);
  await phone.answerPrompt('timePicker', '20:00');
  await tapButtons(phone, /^Until/);
  await phone.answerPrompt('timePicker', '06:00');

  expect(screen.getByText('06:00 the next day')).toBeOnTheScreen();
  expect(screen.getByText('40 texts a day')).toBeOnTheScreen();
});

test('a schedule without people is refused', async () => {
  const phone = await startSchedule([]);

  await tapButtons(phone, 'Save');

  expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  expect(phone.getStoredData().autoShares).toEqual([]);
});

test('a failed save keeps the draft', async () => {
  const phone = await startSchedule(['Anna']);
  await phone.set({ isStorageWriteFailing: true });

  await tapButtons(phone, 'Save', 'OK');

  expect(screen.getByRole('checkbox', { name: 'Anna' })).toBeChecked();
});

test('a typed person joins the schedule that is being edited', async () => {
  const phone = await openScheduleList({ data: { autoShares: [DISABLED_SCHEDULE] } });
  await tapButtons(phone, 'Edit schedule 1', 'Someone else');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Rosa');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '2025550143');
  await tapButtons(phone, 'Add', 'Save');

  expect(screen.getByRole('switch')).toHaveAccessibleName(/^Anna, Rosa,/);
});

test('a fourth schedule is refused', async () => {
  const autoShares = ['first', 'second', 'third'].map(id => ({ ...DISABLED_SCHEDULE, id }));
  const phone = await openScheduleList({ data: { autoShares } });

  await tapButtons(phone, 'Add');

  expect(screen.getByText('There are already 3 schedules')).toBeOnTheScreen();
});

test('a schedule cannot be switched on while notifications are blocked', async () => {
  const phone = await openScheduleList({
    data: { autoShares: [DISABLED_SCHEDULE] },
    state: { permissions: { notifications: false } },
  });

  await phone.tap(screen.getByRole('switch'));
  await tapButtons(phone, 'Not now', 'OK');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a confirmed deletion removes the schedule', async () => {
  const phone = await openScheduleList({ data: { autoShares: [DISABLED_SCHEDULE] } });

  await tapButtons(phone, 'Delete schedule 1', 'Delete');

  expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
});
