import { screen } from '@testing-library/react-native';
import { ANNA } from '../../dev/presets/people';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { renderApp } from '../support/renderApp';

test('advances each minute', async () => {
  const phone = await renderApp();
  await phone.advanceTime(MINUTE_MS);
  expect(screen.getByText('14:26')).toBeVisible();
});

test("follows the phone's 12-hour setting", async () => {
  const phone = await renderApp();
  await phone.set({ is24HourClock: false });
  expect(screen.getByText('2:25')).toBeVisible();
  expect(screen.getByText('PM')).toBeVisible();
});

test('shows the current time and day after a resume', async () => {
  const phone = await renderApp();
  await phone.receiveCall(ANNA.phone);
  await phone.advanceTime(10 * HOUR_MS);
  await phone.endCall();
  expect(screen.getByText('00:25')).toBeVisible();
  expect(screen.getByText('Friday')).toBeVisible();
});

test('follows a time zone change within the same minute', async () => {
  const phone = await renderApp();
  await phone.set({ timeZone: 'Europe/London' });
  expect(screen.getByText('19:25')).toBeVisible();
});
