import { screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { fillFields } from '../../support/screenQueries';
import { renderLocationSettings } from '../../support/settingsScreens';
import { createSchedule } from '../../support/sharingFixtures';

const DISABLED_SCHEDULE = createSchedule({ enabled: false });

function openScheduleList(setup?: PhoneSetup) {
  return renderLocationSettings(setup, /^Schedules/);
}

async function startSchedule(names: string[], setup?: PhoneSetup) {
  const phone = await openScheduleList(setup);
  await phone.tapButtons('Add');
  for (const name of names) {
    await phone.tapControl('checkbox', name);
  }
  return phone;
}

test('a saved schedule shows when its first text goes', async () => {
  const phone = await startSchedule(['Anna']);

  await phone.tapButtons('Save');

  expect(screen.getByText(/Next text today at 15:00/)).toBeOnTheScreen();
});

test('the editor counts the texts a day of a window across midnight', async () => {
  const phone = await startSchedule(['Anna', 'David']);

  await phone.tapControl('radio', 'Every 30 minutes');
  await phone.tapButtons(/^From/);
  await phone.answerPrompt('timePicker', '20:00');
  await phone.tapButtons(/^Until/);
  await phone.answerPrompt('timePicker', '06:00');

  expect(screen.getByText('06:00 the next day')).toBeOnTheScreen();
  expect(screen.getByText('40 texts a day')).toBeOnTheScreen();
});

test('a schedule without people is refused', async () => {
  const phone = await startSchedule([]);

  await phone.tapButtons('Save');

  expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  expect(phone.getStoredData().autoShares).toEqual([]);
});

test('a failed save keeps the draft', async () => {
  const phone = await startSchedule(['Anna']);
  await phone.set({ isStorageWriteFailing: true });

  await phone.tapButtons('Save', 'OK');

  expect(screen.getByRole('checkbox', { name: 'Anna' })).toBeChecked();
});

test('a typed person joins the schedule that is being edited', async () => {
  const phone = await openScheduleList({ data: { autoShares: [DISABLED_SCHEDULE] } });
  await phone.tapButtons('Edit schedule 1', 'Someone else');

  fillFields({ Name: 'Rosa', 'Phone number': '2025550143' });
  await phone.tapButtons('Add', 'Save');

  expect(screen.getByRole('switch')).toHaveAccessibleName(/^Anna, Rosa,/);
});

test('a fourth schedule is refused', async () => {
  const autoShares = ['first', 'second', 'third'].map(id => ({ ...DISABLED_SCHEDULE, id }));
  const phone = await openScheduleList({ data: { autoShares } });

  await phone.tapButtons('Add');

  expect(screen.getByText('There are already 3 schedules')).toBeOnTheScreen();
});

test('a schedule cannot be switched on while notifications are blocked', async () => {
  const phone = await openScheduleList({
    data: { autoShares: [DISABLED_SCHEDULE] },
    state: { permissions: { notifications: false } },
  });

  await phone.tapControl('switch');
  await phone.tapButtons('Not now', 'OK');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a confirmed deletion removes the schedule', async () => {
  const phone = await openScheduleList({ data: { autoShares: [DISABLED_SCHEDULE] } });

  await phone.tapButtons('Delete schedule 1', 'Delete');

  expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
});
