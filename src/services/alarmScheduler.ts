import { SECOND_MS } from '../constants/time';
import { withTimeout } from '../utils/timers';
import type { ServiceContext } from './ServiceContext';

/** A storage operation that hangs must not block the tasks. */
const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

export interface ScheduledTask {
  /** Wall-clock time of the next work, or `null` for none. A past time fires immediately. */
  getNextDueTime(): number | null;
  /** Called on every wake event, so it must check what is due. */
  runDueWork(): Promise<void>;
}

/** Shares the device's single alarm between tasks. */
export interface AlarmScheduler {
  register(task: ScheduledTask): void;
  /** Sets the alarm, then keeps it current. Call it once every task is registered. */
  start(): void;
}

export function createAlarmScheduler(context: ServiceContext): AlarmScheduler {
  const { device, store, deviceStatus } = context;
  const tasks: ScheduledTask[] = [];
  /** `undefined` while the device's alarm is unknown. */
  let alarmTime: number | null | undefined;

  function updateAlarm(): void {
    // Unloaded data has no due work, and must not cancel the alarm of the stored data.
    if (!store.getState().isLoaded) {
      return;
    }
    const dueTimes = tasks.flatMap(task => task.getNextDueTime() ?? []);
    const nextDueTime = dueTimes.length > 0 ? Math.min(...dueTimes) : null;
    if (nextDueTime !== alarmTime) {
      alarmTime = nextDueTime;
      device.background.setAlarm(nextDueTime);
    }
  }

  async function handleWake(): Promise<void> {
    const refresh = Promise.all([deviceStatus.refresh(), store.synchronize()]);
    await withTimeout(device.clock, refresh, REFRESH_TIMEOUT_MS, null);
    await Promise.allSettled(tasks.map(task => task.runDueWork()));
    alarmTime = undefined;
    updateAlarm();
  }

  return {
    register(task) {
      tasks.push(task);
    },
    start() {
      device.background.onWake(handleWake);
      store.subscribe(updateAlarm);
      deviceStatus.subscribe(updateAlarm);
      updateAlarm();
    },
  };
}
