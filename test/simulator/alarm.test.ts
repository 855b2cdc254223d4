import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { START_TIME } from '../support/startTime';
import { startBarePhone } from './startBarePhone';

test('an alarm starts a dead process without an activity', async () => {
  const { phone, device, handleWake } = await startBarePhone();
  device.background.setAlarm(START_TIME + MINUTE_MS);
  await phone.kill();

  await phone.advanceTime(MINUTE_MS);

  expect(handleWake.mock.calls).toEqual([['alarm']]);
  expect(phone.hasActivity()).toBe(false);
});

test('a late alarm fires after alarmDelayMs', async () => {
  const { phone, device, handleWake } = await startBarePhone({ state: { alarmDelayMs: 500 } });
  device.background.setAlarm(START_TIME + 1000);

  await phone.advanceTime(1499);
  expect(handleWake).not.toHaveBeenCalled();
  await phone.advanceTime(1);
  expect(handleWake).toHaveBeenCalledTimes(1);
});

test('setting the clock past the alarm fires it', async () => {
  const { phone, device, handleWake } = await startBarePhone();
  device.background.setAlarm(START_TIME + MINUTE_MS);

  await phone.setTime(START_TIME + HOUR_MS);

  expect(handleWake.mock.calls).toEqual([['time_changed'], ['alarm']]);
});

test('a reboot wakes the app and restores its stored alarm', async () => {
  const { phone, device, handleWake } = await startBarePhone();
  device.background.setAlarm(START_TIME + MINUTE_MS);

  await phone.reboot();
  await phone.advanceTime(MINUTE_MS);

  expect(handleWake.mock.calls).toEqual([['boot'], ['alarm']]);
});

test('a reboot with no stored alarm does not start the process', async () => {
  const { phone } = await startBarePhone();

  await phone.reboot();

  expect(phone.isProcessRunning()).toBe(false);
});

test('a fired alarm repeats every 5 minutes until the app replaces it', async () => {
  const { phone, device, handleWake } = await startBarePhone();
  device.background.setAlarm(START_TIME);

  await phone.advanceTime(10 * MINUTE_MS);
  device.background.setAlarm(null);
  await phone.advanceTime(HOUR_MS);

  expect(handleWake).toHaveBeenCalledTimes(3);
});
