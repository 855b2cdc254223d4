// Imported from Node, so that Jest's fake timers do not replace it.
import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import type { TimeSource } from '../../dev/phone/time/TimeSource';
import { START_TIME } from './startTime';

export type TaskWrapper = (task: () => Promise<void>) => Promise<void>;

/** A clock that stands still until the scheduler skips it forward. */
export function createVirtualTimeSource(wrapTask: TaskWrapper = task => task()): TimeSource {
  let time = START_TIME;
  return {
    getTime: () => time,
    skipTime(durationMs) {
      time += durationMs;
    },
    setWakeUp() {},
    runTask: task =>
      wrapTask(async () => {
        await task();
        await drainMicrotasks();
      }),
  };
}
