import { ANNA, DAVID, PRIYA } from '../../../dev/presets/people';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { createRecipients, holdSos, listSentTexts, startSos } from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

const ALL_CLEAR = 'I am safe now. My SOS is over.';

function listAllClearPhones(phone): string[] {
  return listSentTexts(phone)
    .filter(({ body }) => body === ALL_CLEAR)
    .map(({ to }) => to);
}

test("after Anna's text and before David's, only the all-clear goes out, to Anna alone", async () => {
  const phone = await startPhone();
  const usage = { ...phone.getDevice().clock.getUptime(), partCount: 28, priority: 'sos' };
  await phone.getServices().store.apply(() => ({ smsUsage: [usage] }));
  await holdSos(phone);
  phone.getServices().sos.stopSos();
  await phone.advanceTime(HOUR_MS);
  expect(phone.log()).toMatchObject([{ to: ANNA.phone }, { to: ANNA.phone, body: ALL_CLEAR }]);
});

test('a text that is with the radio gets an all-clear only if it was not refused', async () => {
  const phone = await startSos({
    state: { smsResultDelayMs: 2000, radioFaults: [{ to: DAVID.phone, effect: 'fail' }] },
  });
  phone.getServices().sos.stopSos();
  await phone.set({ radioFaults: [] });
  await phone.advanceTime(HOUR_MS);
  expect(listAllClearPhones(phone)).toEqual([ANNA.phone, PRIYA.phone]);
});

test('a person who got only the preliminary text gets the all-clear and no alert', async () => {
  const phone = await startSos({ state: { fix: null } });
  await phone.advanceTime(2000);
  phone.getServices().sos.stopSos();
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts().slice(3)).toMatchObject(Array(3).fill({ body: ALL_CLEAR, partCount: 1 }));
});

test('if nobody was alerted, nothing is sent', async () => {
  const phone = await startSos({ state: { signal: false } });
  phone.getServices().sos.stopSos();
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listSentTexts(phone)).toEqual([]);
});

test('the all-clear survives lost signal and a reboot', async () => {
  const phone = await startSos();
  await phone.set({ signal: false });
  phone.getServices().sos.stopSos();
  await phone.advanceTime(0);
  await phone.reboot();
  await phone.set({ signal: true });
  expect(listAllClearPhones(phone)).toHaveLength(3);
});

test('the all-clear goes even two days after the hold', async () => {
  const phone = await startSos();
  await phone.advanceTime(2 * DAY_MS);
  phone.getServices().sos.stopSos();
  expect(listAllClearPhones(phone)).toHaveLength(3);
});

test('a new SOS withdraws an all-clear that has not gone out', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
  await phone.set({ signal: false });
  phone.getServices().sos.stopSos();
  await holdSos(phone);
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listAllClearPhones(phone)).toEqual([]);
});

test('people alerted only by the previous SOS get the all-clear too', async () => {
  const phone = await startSos({
    data: { sosSettings: { mode: 'sms' }, sosRecipients: createRecipients([ANNA.phone]) },
  });
  await phone.set({ signal: false });
  await holdSos(phone);
  phone.getServices().sos.stopSos();
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listAllClearPhones(phone)).toEqual([ANNA.phone]);
});

test('an all-clear that a new SOS withdrew is sent when that SOS is stopped', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
  await phone.set({ signal: false });
  phone.getServices().sos.stopSos();
  await holdSos(phone);
  phone.getServices().sos.stopSos();
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listAllClearPhones(phone)).toHaveLength(3);
});
