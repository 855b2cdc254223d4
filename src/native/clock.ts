import type { Clock } from '../device/Clock';
import NativeClock from './specs/NativeClock';

export function createClock(): Clock {
  const bootCount = NativeClock.getBootCount();
  const timerCallbacks = new Map<number, () => void>();
  let nextTimerId = 1;

  NativeClock.onTimer(timerId => {
    const callback = timerCallbacks.get(timerId);
    timerCallbacks.delete(timerId);
    callback?.();
  });

  return {
    // eslint-disable-next-line no-restricted-properties -- This implements Clock.getTime.
    getTime: () => Date.now(),
    getUptime: () => ({ bootCount, elapsedMs: NativeClock.getElapsedRealtimeMs() }),
    getUtcOffsetMs: epochMs => NativeClock.getUtcOffsetMs(epochMs),
    startTimer(delayMs, callback) {
      const timerId = nextTimerId++;
      timerCallbacks.set(timerId, callback);
      NativeClock.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        if (timerCallbacks.delete(timerId)) {
          NativeClock.cancelTimer(timerId);
        }
      };
    },
  };
}
