import { createPermissionFlags } from '../PhoneConfig';
import type { PhoneSystem } from './PhoneSystem';

/** Also turns the screen off, because Android would restart a visible activity at once. */
export function killApp({ processes, surfaces, navigation }: PhoneSystem): void {
  const isCallVisible = surfaces.getTopSurface()?.kind === 'call';
  processes.killProcess();
  navigation.turnScreenOff();
  surfaces.closeSurfaces('datePicker', 'timePicker');
  if (isCallVisible) {
    surfaces.showSurface({ kind: 'call' });
  }
}

export function rebootPhone(system: PhoneSystem): void {
  const { state, scheduler, processes, surfaces, calls, alarms } = system;
  processes.killProcess();
  processes.cancelServiceRestart();
  surfaces.replaceSurfaces([{ kind: 'screenOff' }]);
  calls.endCall();
  state.setState(({ bootCount }) => ({
    bootCount: bootCount + 1,
    bootedAt: scheduler.getTime(),
    recentPartTimes: [],
    lastKnownFix: null,
  }));
  alarms.sendBroadcast('boot');
}

/** "Clear storage" in the app's system settings. Saved documents and the history remain. */
export function clearAppData(system: PhoneSystem): void {
  killApp(system);
  system.processes.cancelServiceRestart();
  system.alarms.setAlarm(null);
  system.state.setState({
    storage: {},
    photos: {},
    incomingFilter: [],
    notificationLabels: null,
    sharingNotice: null,
    lockScreenMedicalId: null,
    permissions: createPermissionFlags(false),
    deniedPermissions: [],
    blockedPermissions: [],
  });
}

/** Sets the wall clock to epoch milliseconds or an ISO 8601 string. No time passes. */
export function setWallClock(system: PhoneSystem, time: number | string): void {
  const { state, scheduler, alarms, getProcess } = system;
  state.setState({ wallClockOffsetMs: new Date(time).getTime() - scheduler.getTime() });
  alarms.rescheduleAlarm();
  getProcess()?.statusChange.emit();
  alarms.sendBroadcast('time_changed');
}
