import type { BackgroundRunner } from '../../../src/device/BackgroundRunner';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createBackgroundRunner(system: PhoneSystem, process: AppProcess): BackgroundRunner {
  return {
    setAlarm: system.alarms.setAlarm,
    onWake: process.wake.subscribe,
    runForegroundJob: system.processes.runForegroundJob,
  };
}
