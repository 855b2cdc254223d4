import { SOS_HISTORY_LIMITS } from '../../../src/constants/sos';
import { getStoredEvent, holdSos, startSos } from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

/** `durationsMs` alternates between finger down and finger up. */
async function performTouches(phone, ...durationsMs: number[]): Promise<void> {
  const { sos } = phone.getServices();
  for (const [index, durationMs] of durationsMs.entries()) {
    (index % 2 === 0 ? sos.handleTouchDown : sos.handleTouchUp)('button');
    await phone.advanceTime(durationMs);
  }
}

test.each([2, 3, 4, 5])('a hold time of %i s sends at exactly that time', async holdSeconds => {
  const phone = await startPhone({ data: { sosSettings: { holdSeconds } } });
  const startTime = phone.getTime();
  await performTouches(phone, 6000);
  expect(phone.getTexts()[0].at - startTime).toBe(holdSeconds * 1000);
});

test('a hold vibrates each second, and longer when it completes', async () => {
  expect((await startSos()).getVibrations()).toEqual([80, 80, 80, 600]);
});

test.each([
  ['one lift of 299 ms', [1000, 299, 1701]],
  ['lifts of 597 ms in all', [500, 199, 500, 199, 500, 199, 903]],
  ['a lift across the end of the hold', [2900, 200, 0]],
])('a hold survives %s', async (_name, durationsMs) => {
  const phone = await startPhone();
  await performTouches(phone, ...durationsMs);
  expect(phone.getTexts()).toHaveLength(3);
});

test.each([
  ['a lift of 300 ms', [1000, 300, 2000, 60_000]],
  ['lifts of 600 ms in all', [500, 200, 500, 200, 500, 200, 1000, 60_000]],
  ['a release just before the end', [2999, 60_000]],
  ['quick repeated taps', Array(200).fill(120)],
])('nothing is sent after %s', async (_name, durationsMs) => {
  const phone = await startPhone();
  await performTouches(phone, ...durationsMs);
  expect(phone.log()).toEqual([]);
});

test('a touch outside the button starts no hold', async () => {
  const phone = await startPhone();
  phone.getServices().sos.handleTouchDown('screen');
  await phone.advanceTime(5000);
  expect(phone.getStoredData().sosEvents).toEqual([]);
});

test('a cancelled hold stores no position', async () => {
  const phone = await startPhone();
  await performTouches(phone, 2000, 30_000);
  expect(phone.getStoredData().sosEvents).toMatchObject([{ state: 'cancelled', lat: null }]);
});

test('a hold cut short by a kill counts as cancelled', async () => {
  const phone = await startPhone();
  await performTouches(phone, 2000);
  await phone.kill();
  await phone.openApp();
  await phone.advanceTime(60_000);
  expect(phone.getStoredData().sosEvents).toMatchObject([{ state: 'cancelled', results: [] }]);
});

test('a countdown completes with the screen off', async () => {
  const phone = await startPhone();
  phone.getServices().sos.startCountdown();
  await phone.turnScreenOff();
  await phone.advanceTime(5000);
  expect(phone.getTexts()).toHaveLength(3);
});

test('a second click neither cancels nor restarts a countdown', async () => {
  const phone = await startPhone();
  phone.getServices().sos.startCountdown();
  await phone.advanceTime(2000);
  phone.getServices().sos.startCountdown();
  await phone.advanceTime(3000);
  expect(phone.getTexts()).toHaveLength(3);
});

test.each([
  ['locating', { state: { fix: null } }],
  ['sending', { data: { sosSettings: { mode: 'sms' } }, state: { smsResultDelayMs: 20_000 } }],
  ['on a call', {}],
])('a hold while an SOS is %s only shows its status', async (_name, setup) => {
  const phone = await startSos(setup);
  await holdSos(phone);
  expect(phone.getStoredData().sosEvents).toHaveLength(1);
  expect(phone.getServices().sos.getState().statusRequestCount).toBe(2);
});

test('a hold between calls starts a new SOS', async () => {
  const phone = await startSos();
  await phone.endCall();
  await holdSos(phone);
  expect(phone.getStoredData().sosEvents).toMatchObject([{ state: 'calling' }, { state: 'done' }]);
});

test('a cancelled hold leaves the running SOS alone', async () => {
  const phone = await startSos();
  await phone.endCall();
  await performTouches(phone, 1000, 19_000);
  expect(phone.getCalls()).toHaveLength(2);
});

test('cancelled holds do not evict a real event from the history', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
  await performTouches(phone, ...Array(100).fill(500));
  expect(getStoredEvent(phone).state).toBe('done');
  expect(phone.getStoredData().sosEvents).toHaveLength(1 + SOS_HISTORY_LIMITS.cancelled);
});

test('the history of real events is capped', async () => {
  const phone = await startPhone({ data: { sosRecipients: [] } });
  for (let count = 0; count <= SOS_HISTORY_LIMITS.real; count += 1) {
    await holdSos(phone);
  }
  expect(phone.getStoredData().sosEvents).toHaveLength(SOS_HISTORY_LIMITS.real);
});
