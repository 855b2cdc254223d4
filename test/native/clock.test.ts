import { createClock } from '../../src/native/clock';
import NativeClock from '../../src/native/specs/NativeClock';
import { createEventEmitter } from './eventEmitter';

jest.mock('../../src/native/specs/NativeClock', () => ({
  getBootCount: () => 7,
  getElapsedRealtimeMs: () => 1234,
  startTimer: jest.fn(),
  cancelTimer: jest.fn(),
}));

let clock;

beforeEach(() => {
  jest.clearAllMocks();
  NativeClock.onTimer = createEventEmitter();
  clock = createClock();
});

function startTimer(delayMs = 1000) {
  const callback = jest.fn();
  const cancel = clock.startTimer(delayMs, callback);
  return { callback, cancel, id: NativeClock.startTimer.mock.lastCall[0] };
}

test('reports the uptime with its boot count', () => {
  expect(clock.getUptime()).toEqual({ bootCount: 7, elapsedMs: 1234 });
});

test('calls only the callback of the expired timer', () => {
  const timers = [startTimer(), startTimer()];
  NativeClock.onTimer.emit(timers[1].id);
  expect(timers.map(timer => timer.callback.mock.calls.length)).toEqual([0, 1]);
});

test('ignores an expiry that was in flight when the timer was cancelled', () => {
  const timer = startTimer();
  timer.cancel();
  NativeClock.onTimer.emit(timer.id);
  expect(timer.callback).not.toHaveBeenCalled();
});

test('cancels the native timer once', () => {
  const timer = startTimer();
  timer.cancel();
  timer.cancel();
  expect(NativeClock.cancelTimer.mock.calls).toEqual([[timer.id]]);
});

test('rounds a fractional delay up, so that the timer is never early', () => {
  const timer = startTimer(0.2);
  expect(NativeClock.startTimer).toHaveBeenCalledWith(timer.id, 1);
});
