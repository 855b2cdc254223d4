import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { sleep } from '../../src/utils/timers';
import { START_TIME } from '../support/startTime';
import { observePromise, startBarePhone } from './startBarePhone';

test('timers fire in order of due time, then of creation', async () => {
  const { phone, device } = await startBarePhone();
  const firedNames: string[] = [];
  device.clock.startTimer(20, () => firedNames.push('late'));
  device.clock.startTimer(10, () => firedNames.push('first'));
  device.clock.startTimer(10, () => firedNames.push('second'));

  await phone.advanceTime(20);

  expect(firedNames).toEqual(['first', 'second', 'late']);
});

test('a timer started by a promise continuation fires within the same advance', async () => {
  const { phone, device } = await startBarePhone();
  const { clock } = device;
  const endTime = sleep(clock, 10)
    .then(() => sleep(clock, 10))
    .then(clock.getTime);

  await phone.advanceTime(100);

  expect(await endTime).toBe(START_TIME + 20);
});

test('time advances while JS timers are frozen', async () => {
  jest.useFakeTimers();
  const { phone, device } = await startBarePhone();
  const handleSettled = observePromise(sleep(device.clock, 10));

  await phone.advanceTime(10);
  jest.useRealTimers();

  expect(handleSettled).toHaveBeenCalled();
});

test('a loop of zero-delay timers is reported', async () => {
  const { phone, device } = await startBarePhone();
  const restartTimer = () => device.clock.startTimer(0, restartTimer);
  restartTimer();

  await expect(phone.advanceTime(0)).rejects.toThrow('busy loop');
});

test('with the screen off, a timer waits until the phone wakes', async () => {
  const { phone, device } = await startBarePhone();
  const fireTime = sleep(device.clock, 10).then(device.clock.getTime);

  await phone.turnScreenOff();
  await phone.advanceTime(MINUTE_MS);
  await phone.unlockScreen();

  expect(await fireTime).toBe(START_TIME + MINUTE_MS);
});

test('with the screen off, a timer is punctual inside a foreground job', async () => {
  const { phone, device } = await startBarePhone();
  const fireTime = device.background.runForegroundJob('sos', () =>
    sleep(device.clock, 10).then(device.clock.getTime),
  );

  await phone.turnScreenOff();
  await phone.advanceTime(MINUTE_MS);

  expect(await fireTime).toBe(START_TIME + 10);
});

test('setting the wall clock leaves the uptime unchanged', async () => {
  const { phone, device } = await startBarePhone();
  const uptime = device.clock.getUptime();

  await phone.setTime(START_TIME - HOUR_MS);

  expect(device.clock.getTime()).toBe(START_TIME - HOUR_MS);
  expect(device.clock.getUptime()).toEqual(uptime);
});

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -5],
  ['America/New_York', '2027-03-14T07:00:00Z', -4],
  ['Asia/Kathmandu', '2027-01-01T00:00:00Z', 5.75],
  ['UTC', '2027-01-01T00:00:00Z', 0],
])('%s at %s is %d hours from UTC', async (timeZone, instant, offsetHours) => {
  const { device } = await startBarePhone({ state: { timeZone } });

  expect(device.clock.getUtcOffsetMs(Date.parse(instant))).toBe(offsetHours * HOUR_MS);
});

test('key derivation completes without simulated time passing', async () => {
  const { phone, device } = await startBarePhone();
  // The inputs and the first 20 bytes of the key are a test vector of RFC 6070.
  const key = device.keyDerivation.deriveKey('password', {
    algorithm: 'PBKDF2WithHmacSHA1',
    iterationCount: 4096,
    saltBase64: btoa('salt'),
  });
  const handleSettled = observePromise(
    key.then(value => Buffer.from(value, 'base64').toString('hex', 0, 20)),
  );

  await phone.advanceTime(0);

  expect(handleSettled).toHaveBeenCalledWith('4b007901b765489abead49d926f721d065a429c1');
});
