import { ANNA, DAVID } from '../../../dev/presets/people';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  createRecipients,
  getStoredEvent,
  holdSos,
  listSentTexts,
  startSos,
} from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

async function startTest(setup?) {
  const phone = await startPhone(setup);
  phone.getServices().sos.startTest();
  await phone.advanceTime(1000);
  return phone;
}

test('every text of a test begins by saying so', async () => {
  const phone = await startTest({ state: { fix: null } });
  await phone.advanceTime(MINUTE_MS);
  const body = expect.stringMatching(/^TEST of my SOS button\. No help is needed\. /);
  expect(phone.getTexts()).toMatchObject(Array(6).fill({ body }));
});

test('a test calls each person once, and no emergency or service number', async () => {
  const sosRecipients = createRecipients(['911', ANNA.phone, '116117', DAVID.phone]);
  const phone = await startTest({ data: { sosRecipients }, state: { callDurationMs: 5000 } });
  phone.getServices().sos.callEmergencyNumber();
  await phone.advanceTime(HOUR_MS);
  expect(phone.log().filter(({ kind }) => kind !== 'text')).toMatchObject([
    { to: ANNA.phone },
    { to: DAVID.phone },
  ]);
});

test('ending a test sends no all-clear', async () => {
  const phone = await startTest();
  phone.getServices().sos.stopSos();
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts()).toHaveLength(3);
});

test('a test stops retrying after 5 minutes', async () => {
  const phone = await startTest({ state: { signal: false } });
  await phone.advanceTime(5 * MINUTE_MS);
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  expect(listSentTexts(phone)).toEqual([]);
});

test('a real hold takes over a running test', async () => {
  const phone = await startTest({ state: { fix: null } });
  await holdSos(phone);
  expect(getStoredEvent(phone).isTest).toBe(false);
});

test('a test does not take over a real SOS that is retrying', async () => {
  const phone = await startSos({
    data: { sosSettings: { mode: 'sms' } },
    state: { signal: false },
  });
  phone.getServices().sos.startTest();
  await phone.advanceTime(0);
  expect(getStoredEvent(phone).isTest).toBe(false);
});
