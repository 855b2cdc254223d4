import { DEFAULT_FIX } from '../../dev/phone/PhoneConfig';
import { LAST_KNOWN_FIX_MAX_AGE_MS, LOCATION_FIX_TIMEOUT_MS } from '../../src/constants/limits';
import { MINUTE_MS } from '../../src/constants/time';
import type { TestPhone } from '../support/startPhone';
import { START_TIME } from '../support/startTime';
import { startBarePhone } from './startBarePhone';

const POSITION = { lat: 48.137154, lng: 11.576124, accuracyM: 30 };

async function searchUntilTimeout(phone: TestPhone) {
  const fix = phone.getDevice().location.getFix(LOCATION_FIX_TIMEOUT_MS);
  await phone.advanceTime(LOCATION_FIX_TIMEOUT_MS);
  return fix;
}

test('a fresh fix carries the time of its arrival', async () => {
  const { phone } = await startBarePhone({ state: { fix: { ...POSITION, afterMs: 3000 } } });

  expect(await searchUntilTimeout(phone)).toEqual({
    ...POSITION,
    lastKnown: false,
    measuredAt: START_TIME + 3000,
  });
});

test.each([
  [50, 1000],
  [150, 4000],
  [800, LOCATION_FIX_TIMEOUT_MS],
])(
  'a fix within %d m that arrives after 1 s ends the search at %d ms',
  async (accuracyM, endMs) => {
    const { phone, device } = await startBarePhone({
      state: { fix: { ...POSITION, accuracyM, afterMs: 1000 } },
    });

    const result = device.location
      .getFix(LOCATION_FIX_TIMEOUT_MS)
      .then(fix => [fix.accuracyM, device.clock.getTime() - START_TIME]);
    await phone.advanceTime(LOCATION_FIX_TIMEOUT_MS);

    expect(await result).toEqual([accuracyM, endMs]);
  },
);

test('a search that times out falls back to the last known fix', async () => {
  const { phone } = await startBarePhone({
    state: { fix: null, lastKnownFix: { ...POSITION, ageMs: MINUTE_MS } },
  });

  expect(await searchUntilTimeout(phone)).toEqual({
    ...POSITION,
    lastKnown: true,
    measuredAt: START_TIME - MINUTE_MS,
  });
});

test('a last known fix that expires during the search is not used', async () => {
  const { phone } = await startBarePhone({
    state: { fix: null, lastKnownFix: { ...POSITION, ageMs: LAST_KNOWN_FIX_MAX_AGE_MS - 1 } },
  });

  expect(await searchUntilTimeout(phone)).toBeNull();
});

test('with location off, a search ends without time passing', async () => {
  const { device } = await startBarePhone({ state: { locationOn: false } });

  expect(await device.location.getFix(LOCATION_FIX_TIMEOUT_MS)).toBeNull();
});

test('a running search gets a fix that becomes available', async () => {
  const { phone, device } = await startBarePhone({ state: { fix: null } });
  const fix = device.location.getFix(LOCATION_FIX_TIMEOUT_MS);

  await phone.set({ fix: { ...POSITION, afterMs: 0 } });

  expect(await fix).toMatchObject(POSITION);
});

describe('without the background location permission', () => {
  const setup = { state: { permissions: { backgroundLocation: false } } };

  test('a background search gets no fix', async () => {
    const { phone } = await startBarePhone(setup);
    await phone.turnScreenOff();

    expect(await searchUntilTimeout(phone)).toBeNull();
  });

  test('a job started in the foreground keeps its location access', async () => {
    const { phone, device } = await startBarePhone(setup);
    const fix = device.background.runForegroundJob('sos', () =>
      device.location.getFix(LOCATION_FIX_TIMEOUT_MS),
    );

    await phone.turnScreenOff();
    await phone.advanceTime(DEFAULT_FIX.afterMs);

    expect(await fix).toMatchObject({ lat: DEFAULT_FIX.lat });
  });
});
