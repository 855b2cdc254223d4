import { DAY_MS } from '../../src/constants/time';
import type { TimeSource } from '../phone/time/TimeSource';

const SKIPPED_TIME_KEY = 'porchlight.skippedMs';

// Captured at load, so that the phone's timers outlive a script that freezes the JS timers.
const startTimeout = window.setTimeout.bind(window);
const cancelTimeout = window.clearTimeout.bind(window);

/** A message is delivered after all microtasks, and without the minimum delay of a timeout. */
function drainMicrotasks(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Real time plus all the time that has been skipped, which survives a reload. */
export function createRealTimeSource(): TimeSource {
  let skippedMs = Number(localStorage.getItem(SKIPPED_TIME_KEY));
  let timeoutId: number | undefined;

  function getTime(): number {
    return Date.now() + skippedMs;
  }

  return {
    getTime,
    skipTime(durationMs) {
      skippedMs += durationMs;
      localStorage.setItem(SKIPPED_TIME_KEY, String(skippedMs));
    },
    setWakeUp(time, callback) {
      cancelTimeout(timeoutId);
      // A delay of over 24.8 days overflows. The scheduler renews a wake-up that comes early.
      timeoutId = startTimeout(callback, Math.min(time - getTime(), DAY_MS));
    },
    async runTask(task) {
      await task();
      await drainMicrotasks();
    },
  };
}
