import { ANNA } from '../../dev/presets/people';
import { MINUTE_MS } from '../../src/constants/time';
import { sleep } from '../../src/utils/timers';
import { observePromise, startBarePhone } from './startBarePhone';

test('the device of a killed process has no effect', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });
  await phone.kill();

  device.storage.setMany({ key: 'value' });
  device.sms.send(ANNA.phone, 'Hello', null);
  device.background.setAlarm(0);

  expect(phone.getState().storage).toEqual({});
  expect(phone.log()).toEqual([]);
  expect(phone.getAlarmTime()).toBeNull();
});

test('the promises and timers of a killed process never complete', async () => {
  const { phone, device } = await startBarePhone();
  const handleSettled = observePromise(
    Promise.race([device.location.getFix(5000), sleep(device.clock, 10)]),
  );

  await phone.kill();
  await phone.openApp();
  await phone.advanceTime(MINUTE_MS);

  expect(handleSettled).not.toHaveBeenCalled();
});

test('the handlers of a killed process never fire', async () => {
  const { phone, device } = await startBarePhone();
  const handler = jest.fn();
  device.system.onStatusChange(handler);
  device.window.onForegroundChange(handler);

  await phone.kill();
  await phone.openApp();
  await phone.set({ signal: false });

  expect(handler).not.toHaveBeenCalled();
});

test('a kill ends the foreground service and keep-awake', async () => {
  const { phone, device } = await startBarePhone();
  device.window.setKeepAwake(true);
  device.background.runForegroundJob('sos', () => sleep(device.clock, MINUTE_MS));

  await phone.kill();

  expect(phone.isForegroundServiceRunning()).toBe(false);
  expect(phone.isKeepAwakeOn()).toBe(false);
});

test('the foreground service runs until the last overlapping job settles', async () => {
  const { phone, device } = await startBarePhone();
  device.background.runForegroundJob('sos', () => sleep(device.clock, 10));
  device.background.runForegroundJob('location', () => sleep(device.clock, 20));

  await phone.advanceTime(19);
  expect(phone.isForegroundServiceRunning()).toBe(true);
  await phone.advanceTime(1);
  expect(phone.isForegroundServiceRunning()).toBe(false);
});

test('revoking a permission kills a background process', async () => {
  const { phone } = await startBarePhone();
  await phone.turnScreenOff();

  await phone.set({ permissions: { contacts: false } });

  expect(phone.isProcessRunning()).toBe(false);
});

test('revoking a permission restarts a visible app in a new process', async () => {
  const { phone, device } = await startBarePhone();

  await phone.set({ permissions: { contacts: false } });

  expect(phone.getDevice()).not.toBe(device);
  expect(phone.isAppInForeground()).toBe(true);
});

test('a reboot restarts the uptime under a new boot count', async () => {
  const { phone } = await startBarePhone();

  await phone.reboot();
  await phone.openApp();

  expect(phone.getDevice().clock.getUptime()).toEqual({ bootCount: 2, elapsedMs: 0 });
});

describe('on a phone that restarts killed services', () => {
  const setup = { state: { serviceRestartDelayMs: 1000 } };

  test('a message that was being handled comes back as an alarm wake', async () => {
    const { phone, device, handleIncoming, handleWake } = await startBarePhone(setup);
    handleIncoming.mockImplementationOnce(() => sleep(device.clock, MINUTE_MS));
    device.sms.setIncomingFilter(['5550101']);
    await phone.receiveText(ANNA.phone, 'where');

    await phone.kill();
    await phone.advanceTime(1000);

    expect(handleIncoming).toHaveBeenCalledTimes(1);
    expect(handleWake.mock.calls).toEqual([['alarm']]);
  });

  test('an idle process stays dead', async () => {
    const { phone } = await startBarePhone(setup);

    await phone.kill();
    await phone.advanceTime(MINUTE_MS);

    expect(phone.isProcessRunning()).toBe(false);
  });
});
