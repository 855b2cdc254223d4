import { createPermissionFlags } from '../../dev/phone/PhoneConfig';
import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { SAMPLE_PIN } from '../../dev/presets/samplePin';
import { MINUTE_MS } from '../../src/constants/time';
import { deserializeData } from '../../src/storage/serialization';
import storage from '../fixtures/storage-format-1.json';
import { createPhone, type TestPhone } from '../support/startPhone';

// The fixture stands for released phones, so it is never regenerated. It was captured during the
// first call of an SOS, with Anna's text sent, David's failed and Priya's still with the radio.
// Anna had just asked for the position.
const TABLE_ENTRIES = Object.entries(storage).filter(([key]) => key !== 'formatVersion');
const CAPTURE_TIME = JSON.parse(storage.sosEvents)[0].checkpoint.time;

async function bootFixturePhone(): Promise<TestPhone> {
  const phone = createPhone({
    preset: 'fresh',
    storage,
    time: CAPTURE_TIME + MINUTE_MS,
    state: { permissions: createPermissionFlags(true) },
  });
  await phone.reboot();
  await phone.openApp();
  return phone;
}

test.each(TABLE_ENTRIES)('the format 1 table %s loads whole', (tableName, json) => {
  expect(deserializeData(storage)[tableName]).toMatchObject(JSON.parse(json));
});

test('opening format 1 quarantines nothing', async () => {
  const phone = await bootFixturePhone();
  expect(phone.getStoredData().quarantine).toEqual(JSON.parse(storage.quarantine));
});

test.each([
  [SAMPLE_PIN, true],
  ['4321', false],
])('the format 1 PIN hash verifies %s as %s', async (pin, expected) => {
  const phone = await bootFixturePhone();
  expect(await phone.getServices().pin.verifyPin(pin)).toBe(expected);
});

test('the format 1 SOS sends its two open texts, and calls the next person', async () => {
  const phone = await bootFixturePhone();
  await phone.advanceTime(MINUTE_MS);
  const alert = { kind: 'text', outcome: 'sent', body: expect.stringContaining('Zoë') };
  expect(phone.log().filter(({ to }) => to !== ANNA.phone)).toMatchObject([
    { ...alert, to: DAVID.phone },
    { ...alert, to: PRIYA.phone },
    { kind: 'call', to: DAVID.phone },
  ]);
});

test('the format 1 request is answered, and the sent alert is not repeated', async () => {
  const phone = await bootFixturePhone();
  await phone.advanceTime(MINUTE_MS);
  expect(phone.log().filter(({ to }) => to === ANNA.phone)).toMatchObject([
    { body: expect.stringContaining('Battery') },
  ]);
});
