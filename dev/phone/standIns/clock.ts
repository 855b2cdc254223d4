import type { Clock } from '../../../src/device/Clock';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';
import { getUtcOffsetMs } from '../time/timeZone';

export function createClock(system: PhoneSystem, process: AppProcess): Clock {
  const { state, runtime, scheduler, surfaces } = system;

  function isCpuAsleep(): boolean {
    const holdsWakeLock = runtime.getState().foregroundJobs.length > 0;
    return surfaces.getTopSurface()?.kind === 'screenOff' && !holdsWakeLock;
  }

  function startTimer(delayMs: number, callback: () => void): Unsubscribe {
    let cancelWait = scheduler.schedule(delayMs, handleDueTime);

    function fireTimer(): void {
      if (process.isAlive()) {
        callback();
      }
    }

    function handleDueTime(): void {
      if (process.isAlive() && isCpuAsleep()) {
        cancelWait = runtime.subscribe(scheduleIfAwake);
      } else {
        fireTimer();
      }
    }

    function scheduleIfAwake(): void {
      if (!isCpuAsleep()) {
        cancelWait();
        cancelWait = scheduler.schedule(0, fireTimer);
      }
    }

    return () => cancelWait();
  }

  return {
    getTime: system.getWallTime,
    getUptime() {
      const { bootCount, bootedAt } = state.getState();
      return { bootCount, elapsedMs: scheduler.getTime() - bootedAt };
    },
    getUtcOffsetMs: epochMs => getUtcOffsetMs(state.getState().timeZone, epochMs),
    startTimer,
  };
}
