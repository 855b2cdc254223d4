import { createLocationSource } from '../../src/native/locationSource';
import NativeLocation from '../../src/native/specs/NativeLocation';
import { createEventEmitter } from './eventEmitter';

jest.mock('../../src/native/specs/NativeLocation', () => ({
  getAccessLevel: jest.fn(),
  getLastKnownFixes: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
}));

const START_TIME = 1_800_000_000_000;
const TIMEOUT_MS = 20_000;

const clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

let locationSource;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  NativeLocation.onFix = createEventEmitter();
  NativeLocation.getAccessLevel.mockResolvedValue('precise');
  NativeLocation.getLastKnownFixes.mockResolvedValue([]);
  locationSource = createLocationSource(clock);
});

function createFix(accuracyM, ageMs = 0) {
  return { lat: 48.1, lng: 11.5, accuracyM, ageMs };
}

/** `search.result` stays undefined while `getFix` is pending. */
async function startSearch() {
  const search = {
    result: undefined,
    requestId: undefined,
    async emitFix(accuracyM, ageMs = 0) {
      NativeLocation.onFix.emit({ requestId: search.requestId, fix: createFix(accuracyM, ageMs) });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  locationSource.getFix(TIMEOUT_MS).then(result => (search.result = result));
  await jest.advanceTimersByTimeAsync(0);
  search.requestId = NativeLocation.startUpdates.mock.lastCall?.[0];
  return search;
}

test('resolves an accurate fix immediately, with the time of its measurement', async () => {
  const search = await startSearch();
  await search.emitFix(12, 400);
  expect(search.result).toEqual({
    lat: 48.1,
    lng: 11.5,
    accuracyM: 12,
    lastKnown: false,
    measuredAt: START_TIME - 400,
  });
});

test('accepts a Wi-Fi fix after waiting 4 s for a better one', async () => {
  const search = await startSearch();
  await search.emitFix(100);
  await jest.advanceTimersByTimeAsync(3999);
  expect(search.result).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(search.result).toMatchObject({ accuracyM: 100 });
});

test('keeps waiting for GPS after a cell tower fix', async () => {
  const search = await startSearch();
  await search.emitFix(1800);
  await jest.advanceTimersByTimeAsync(15_000);
  await search.emitFix(9);
  expect(search.result).toMatchObject({ accuracyM: 9 });
});

test('resolves the most accurate fix at the timeout', async () => {
  const search = await startSearch();
  for (const accuracyM of [1800, 600, 900]) {
    await search.emitFix(accuracyM);
  }
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(search.result).toMatchObject({ accuracyM: 600, lastKnown: false });
});

test('accepts the first fix when only approximate location is granted', async () => {
  NativeLocation.getAccessLevel.mockResolvedValue('approximate');
  const search = await startSearch();
  await search.emitFix(2000);
  expect(search.result).toMatchObject({ accuracyM: 2000 });
});

test('does not present a replayed cached fix as fresh', async () => {
  const search = await startSearch();
  await search.emitFix(5, 120_000);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(search.result).toBeNull();
});

test('falls back to the newest last known fix', async () => {
  NativeLocation.getLastKnownFixes.mockResolvedValue([
    createFix(5, 500_000),
    createFix(40, 60_000),
  ]);
  const search = await startSearch();
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(search.result).toMatchObject({
    accuracyM: 40,
    lastKnown: true,
    measuredAt: START_TIME + TIMEOUT_MS - 60_000,
  });
});

test('discards a last known fix that is 10 minutes old', async () => {
  NativeLocation.getLastKnownFixes.mockResolvedValue([createFix(5, 600_000)]);
  const search = await startSearch();
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(search.result).toBeNull();
});

test('resolves null immediately without location access', async () => {
  NativeLocation.getAccessLevel.mockResolvedValue('none');
  expect((await startSearch()).result).toBeNull();
});

test('resolves null when a native call rejects', async () => {
  NativeLocation.getAccessLevel.mockRejectedValue(new Error('SecurityException'));
  expect((await startSearch()).result).toBeNull();
});

test('stops only the updates of the search that finished', async () => {
  await startSearch();
  const secondSearch = await startSearch();
  await secondSearch.emitFix(5);
  expect(NativeLocation.stopUpdates.mock.calls).toEqual([[secondSearch.requestId]]);
});

test('leaves no timer after an early fix', async () => {
  const search = await startSearch();
  await search.emitFix(5);
  expect(jest.getTimerCount()).toBe(0);
});
