import type { PhonePatch } from '../../dev/phone/PhoneConfig';
import { ANNA } from '../../dev/presets/people';
import { MINUTE_MS } from '../../src/constants/time';
import { startBarePhone } from './startBarePhone';

const CALL_OPTIONS = { useSpeaker: true, subscriptionId: null };

test('the call screen pauses the app until the call ends', async () => {
  const { phone, device } = await startBarePhone({ state: { callDurationMs: 1000 } });
  const events: unknown[] = [];
  device.dialer.onCallStateChange(state => events.push(state));
  device.window.onForegroundChange(isForeground => events.push({ isForeground }));

  await device.dialer.call(ANNA.phone, CALL_OPTIONS);
  await phone.advanceTime(1000);

  expect(events).toEqual(['offhook', { isForeground: false }, 'idle', { isForeground: true }]);
});

test.each<PhonePatch>([{ signal: false }, { callStartDelayMs: null }])(
  'with %j, a call is placed but never starts',
  async state => {
    const { phone, device } = await startBarePhone({ state });

    expect(await device.dialer.call(ANNA.phone, CALL_OPTIONS)).toBe('placed');
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getCallState()).toBe('idle');
  },
);

test('calling an emergency number only opens the dialer', async () => {
  const { phone, device } = await startBarePhone();

  await device.dialer.call('911', CALL_OPTIONS);

  expect(phone.log()).toMatchObject([{ kind: 'dialer', to: '911' }]);
});

test('a call without the phone permission opens the dialer', async () => {
  const { device } = await startBarePhone({ state: { permissions: { phone: false } } });

  expect(await device.dialer.call(ANNA.phone, CALL_OPTIONS)).toBe('dialer_opened');
});

test('the dialer of a background app that is not the default home is dropped silently', async () => {
  const { phone, device } = await startBarePhone({ state: { isDefaultHome: false } });
  await phone.pressHome();

  expect(await device.dialer.openDialer('911')).toBe('dialer_opened');
  expect(phone.getSurface()).toEqual({ kind: 'standardHome' });
});

test('without the phone permission, the call state can be polled but fires no event', async () => {
  const { phone, device } = await startBarePhone({ state: { permissions: { phone: false } } });
  const handler = jest.fn();
  device.dialer.onCallStateChange(handler);

  await phone.receiveCall(ANNA.phone);

  expect(handler).not.toHaveBeenCalled();
  expect(device.dialer.getCallState()).toBe('ringing');
});

test('a call outlives the process that placed it', async () => {
  const { phone, device } = await startBarePhone();
  await device.dialer.call(ANNA.phone, CALL_OPTIONS);

  await phone.kill();
  await phone.openApp();

  expect(phone.getDevice().dialer.getCallState()).toBe('offhook');
});
