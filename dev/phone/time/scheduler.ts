import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { TimeSource } from './TimeSource';

const MAX_TIMERS_PER_INSTANT = 10_000;

interface Timer {
  dueTime: number;
  callback(): void;
}

export interface Scheduler {
  /** Monotonic epoch milliseconds. */
  getTime(): number;
  /** Timers with the same due time fire in scheduling order. */
  schedule(delayMs: number, callback: () => void): Unsubscribe;
  /** Makes `advanceTime` wait for `work`, which the host runs outside the microtask queue. */
  trackWork<Result>(work: Promise<Result>): Promise<Result>;
  /** Fires the timers due within `durationMs` in order, and drains promises after each. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createScheduler(timeSource: TimeSource): Scheduler {
  /** Sorted by `dueTime`. */
  let timers: Timer[] = [];
  const pendingWork = new Set<Promise<unknown>>();
  let previousAdvance: Promise<unknown> = Promise.resolve();

  function requestWakeUp(): void {
    if (timers[0] !== undefined) {
      timeSource.setWakeUp(timers[0].dueTime, fireDueTimer);
    }
  }

  function fireDueTimer(): void {
    const timer = hasTimerDueBy(timeSource.getTime()) ? timers.shift() : undefined;
    requestWakeUp();
    timer?.callback();
  }

  function hasTimerDueBy(time: number): boolean {
    return getNextDueTime() <= time;
  }

  function getNextDueTime(): number {
    return timers[0]?.dueTime ?? Infinity;
  }

  function skipTo(time: number): void {
    timeSource.skipTime(Math.max(0, time - timeSource.getTime()));
  }

  async function runToCompletion(task: () => void): Promise<void> {
    await timeSource.runTask(task);
    while (pendingWork.size > 0) {
      await timeSource.runTask(() => Promise.allSettled([...pendingWork]));
    }
  }

  async function fireTimersWithin(durationMs: number): Promise<void> {
    const endTime = timeSource.getTime() + durationMs;
    let instantTimerCount = 0;
    await runToCompletion(() => {});
    while (hasTimerDueBy(endTime)) {
      instantTimerCount = hasTimerDueBy(timeSource.getTime()) ? instantTimerCount + 1 : 0;
      if (instantTimerCount > MAX_TIMERS_PER_INSTANT) {
        throw new Error(`busy loop: ${MAX_TIMERS_PER_INSTANT} timers fired without time passing`);
      }
      skipTo(getNextDueTime());
      await runToCompletion(fireDueTimer);
    }
    skipTo(endTime);
    requestWakeUp();
  }

  return {
    getTime: timeSource.getTime,
    schedule(delayMs, callback) {
      const timer = { dueTime: timeSource.getTime() + Math.max(0, delayMs), callback };
      timers.splice(timers.findLastIndex(other => other.dueTime <= timer.dueTime) + 1, 0, timer);
      requestWakeUp();
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    trackWork(work) {
      pendingWork.add(work);
      return work.finally(() => pendingWork.delete(work));
    },
    advanceTime(durationMs) {
      const advance = previousAdvance.then(() => fireTimersWithin(durationMs));
      previousAdvance = advance.catch(() => undefined);
      return advance;
    },
  };
}
