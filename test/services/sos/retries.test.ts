import { DEFAULT_FIX } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID, PRIYA } from '../../../dev/presets/people';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { createRecipients, holdSos, listSentTexts, startSos } from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

const TEXT_ONLY = { sosSettings: { mode: 'sms' } };
const NO_SIGNAL = { data: TEXT_ONLY, state: { signal: false } };
const EVERYONE = [ANNA, DAVID, PRIYA].map(({ phone }) => ({ to: phone }));

function startSosWithRadioFault(effect: string) {
  return startSos({ data: TEXT_ONLY, state: { radioFaults: [{ to: PRIYA.phone, effect }] } });
}

test('only the failed text goes again', async () => {
  const phone = await startSosWithRadioFault('fail');
  await phone.set({ radioFaults: [] });
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts()).toMatchObject([...EVERYONE, { to: PRIYA.phone, outcome: 'sent' }]);
});

test('when the signal returns after 90 s, each text goes again once, with a new position', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(90_000);
  await phone.set({ signal: true, fix: { ...DEFAULT_FIX, lat: 40, afterMs: 0 } });
  const expected = {
    at: phone.getTime(),
    outcome: 'sent',
    body: expect.stringContaining('40.00000'),
  };
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts().slice(3)).toMatchObject(Array(3).fill(expected));
});

test('a retry without a new position marks the earlier one as last known', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(90_000);
  await phone.set({ signal: true, locationOn: false });
  expect(listSentTexts(phone)[0].body).toMatch(/38\.88947.*14:25\), last known$/);
});

test('a retry that waits for a position sends the preliminary text first', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(90_000);
  await phone.set({ signal: true, fix: null });
  await phone.advanceTime(2000);
  expect(listSentTexts(phone)).toMatchObject(
    Array(3).fill({ body: 'HELP needed. Location follows.' }),
  );
});

test('the retry delay doubles from 15 s up to 10 minutes', async () => {
  const radioFaults = [{ to: PRIYA.phone, effect: 'fail' }];
  const phone = await startSos({ data: TEXT_ONLY, state: { radioFaults, locationOn: false } });
  await phone.advanceTime(40 * MINUTE_MS);
  const times = phone
    .getTexts()
    .filter(({ to }) => to === PRIYA.phone)
    .map(({ at }) => at);
  const delaysSeconds = times.slice(1).map((time, index) => (time - times[index]) / 1000);
  expect(delaysSeconds).toEqual([15, 30, 60, 120, 240, 480, 600, 600]);
});

test('back-off holds neither the foreground service nor the screen', async () => {
  const phone = await startSos(NO_SIGNAL);
  expect([phone.isForegroundServiceRunning(), phone.isKeepAwakeOn()]).toEqual([false, false]);
});

test('a text still goes after 23 hours with the process dead', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(23 * HOUR_MS);
  await phone.kill();
  await phone.set({ signal: true });
  await phone.advanceTime(11 * MINUTE_MS);
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test('retries end after 24 hours', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(DAY_MS);
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listSentTexts(phone)).toEqual([]);
  expect(phone.getAlarmTime()).toBeNull();
});

test('retries keep one location log entry for each person', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.advanceTime(HOUR_MS);
  expect(phone.getStoredData().locationSends).toHaveLength(3);
});

test('an unconfirmed text is repeated at once, then after 5 minutes, doubling to 2 hours', async () => {
  const phone = await startSosWithRadioFault('neverAnswer');
  await phone.advanceTime(7 * HOUR_MS);
  const times = phone
    .getTexts()
    .filter(({ to }) => to === PRIYA.phone)
    .map(({ at }) => at);
  const delaysMinutes = times
    .slice(1)
    .map((time, index) => Math.floor((time - times[index]) / MINUTE_MS));
  expect(delaysMinutes).toEqual([0, 5, 10, 20, 40, 80, 120, 120]);
});

test('"OK" ends the repeats of its sender\'s unconfirmed text', async () => {
  const phone = await startSosWithRadioFault('neverAnswer');
  await phone.advanceTime(2 * MINUTE_MS);
  await phone.receiveText(PRIYA.phone, 'OK');
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts().filter(({ to }) => to === PRIYA.phone)).toHaveLength(2);
});

test('a text that hangs twice is still sent', async () => {
  const phone = await startPhone({ data: TEXT_ONLY });
  await phone.injectFault({
    method: 'sms.send',
    args: [PRIYA.phone],
    effect: 'hang',
    callCount: 2,
  });
  await holdSos(phone);
  await phone.advanceTime(10 * MINUTE_MS);
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test('a text that stays unconfirmed without signal goes when the signal returns', async () => {
  const phone = await startPhone(NO_SIGNAL);
  await phone.injectFault({ method: 'sms.send', effect: 'hang' });
  await holdSos(phone);
  await phone.advanceTime(10 * MINUTE_MS);
  await phone.clearFaults();
  await phone.set({ signal: true });
  await phone.advanceTime(MINUTE_MS);
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test('a double press of Retry sends once', async () => {
  const phone = await startSosWithRadioFault('fail');
  await phone.set({ radioFaults: [] });
  phone.getServices().sos.retryMessage({ kind: 'alert', phone: PRIYA.phone });
  phone.getServices().sos.retryMessage({ kind: 'alert', phone: PRIYA.phone });
  await phone.advanceTime(HOUR_MS);
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test('the texts go when the SMS permission is granted', async () => {
  const phone = await startSos({ state: { permissions: { sendSms: false } } });
  await phone.set({ permissions: { sendSms: true } });
  await phone.endCall();
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test("the longest SOS stays under Android's limit while the signal flaps", async () => {
  const sosSettings = { mode: 'sms', messageTemplate: 'x'.repeat(120) };
  const phone = await startSos({
    data: { sosSettings, sosRecipients: createRecipients() },
    state: { radioFaults: [{ effect: 'fail' }] },
  });
  for (let count = 0; count < 40; count += 1) {
    await phone.set({ signal: count % 2 === 1 });
    await phone.advanceTime(3000);
  }
  await phone.set({ radioFaults: [] });
  await phone.advanceTime(3 * MINUTE_MS);
  expect(phone.getTexts().filter(({ reason }) => reason === 'rate_limited')).toEqual([]);
  expect(listSentTexts(phone)).toHaveLength(5);
});

test('a new SOS takes over the retries', async () => {
  const phone = await startSos(NO_SIGNAL);
  await holdSos(phone);
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listSentTexts(phone)).toMatchObject(EVERYONE);
});

test('a write that hangs does not hold the foreground service through back-off', async () => {
  const phone = await startSos(NO_SIGNAL);
  await phone.injectFault({ method: 'storage.setMany', effect: 'hang' });
  phone.getServices().sos.retryMessage({ kind: 'alert', phone: ANNA.phone });
  await phone.advanceTime(5000);
  expect(phone.isForegroundServiceRunning()).toBe(false);
});
