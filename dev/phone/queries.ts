import { deserializeData } from '../../src/storage/serialization';
import { listNotifications } from './system/notificationList';
import type { PhoneSystem } from './system/PhoneSystem';

/** What can be observed about the phone. Each result is a serialisable snapshot. */
export function createQueries(system: PhoneSystem) {
  const { getState } = system.state;
  const { getState: getRuntime } = system.runtime;
  return {
    log: () => getState().history.log.slice(),
    getTexts: () => getState().history.texts.slice(),
    getCalls: () => getState().history.calls.slice(),
    getSpeech: () => getState().history.speech.slice(),
    getAnnouncements: () => getState().history.announcements.slice(),
    getVibrations: () => getState().history.vibrations.slice(),

    getState,
    /** The records in storage, as a new process would load them. */
    getStoredData: () => deserializeData(getState().storage),
    getTime: system.getWallTime,
    getMonotonicTime: system.scheduler.getTime,
    getAlarmTime: () => getState().alarmTime,
    getCallState: system.calls.getCallState,
    getNotifications: () => listNotifications(getState(), getRuntime().foregroundJobs),
    /** `null` while nothing covers the app. */
    getSurface: system.surfaces.getTopSurface,
    getDeviceCallCount: system.faults.getCallCount,

    isProcessRunning: () => getRuntime().app !== null,
    hasActivity: () => getRuntime().hasActivity,
    isAppInForeground: () => getRuntime().isForeground,
    isForegroundServiceRunning: () => getRuntime().foregroundJobs.length > 0,
    isKeepAwakeOn: () => getRuntime().isKeepAwakeOn,
    isSpeaking: () => getRuntime().currentSpeech !== null,
  };
}
