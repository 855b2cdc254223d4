import { MINUTE_MS } from '../../../src/constants/time';
import type { WakeReason } from '../../../src/device/BackgroundRunner';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { Kernel } from './kernel';
import type { ProcessManager } from './processManager';

/** Kotlin re-arms on each wake, so that a process that dies before `setAlarm` is woken again. */
const ALARM_RETRY_MS = 5 * MINUTE_MS;

export interface AlarmManager {
  setAlarm(alarmTime: number | null): void;
  /** Call it after a change to the wall clock or to the alarm's configuration. */
  rescheduleAlarm(): void;
  /** Wakes the app only if it has stored an alarm. */
  sendBroadcast(reason: WakeReason): void;
}

export function createAlarmManager(
  { state, scheduler, getWallTime }: Kernel,
  processes: ProcessManager,
): AlarmManager {
  let cancelTimer: Unsubscribe | undefined;

  function sendBroadcast(reason: WakeReason): void {
    const { alarmTime } = state.getState();
    if (alarmTime !== null) {
      setAlarm(Math.min(alarmTime, getWallTime() + ALARM_RETRY_MS));
      processes.runHeadlessTask(process => process.wake.emit(reason));
    }
  }

  function fireAlarm(): void {
    setAlarm(getWallTime() + ALARM_RETRY_MS);
    sendBroadcast('alarm');
  }

  function rescheduleAlarm(): void {
    cancelTimer?.();
    const { alarmTime, alarmDelayMs, isBackgroundRestricted } = state.getState();
    if (alarmTime !== null && !isBackgroundRestricted) {
      cancelTimer = scheduler.schedule(alarmTime + alarmDelayMs - getWallTime(), fireAlarm);
    }
  }

  function setAlarm(alarmTime: number | null): void {
    state.setState({ alarmTime });
    rescheduleAlarm();
  }

  rescheduleAlarm();
  return { setAlarm, rescheduleAlarm, sendBroadcast };
}
