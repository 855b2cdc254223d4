import { assignSimRegion, DEFAULT_CONFIG, type PhonePatch } from '../PhoneConfig';
import type { PhoneState } from '../PhoneState';
import type { PhoneSystem } from './PhoneSystem';

type FieldName = keyof PhonePatch;

/** Android reports no change of permission, role or battery exemption. */
const STATUS_FIELDS: FieldName[] = [
  'signal',
  'simCards',
  'defaultSmsSubscriptionId',
  'defaultVoiceSubscriptionId',
  'isAirplaneModeOn',
  'locationOn',
  'batteryPercent',
  'isCharging',
  'isPowerSaveBlockingLocation',
  'isRingerOff',
  'locale',
  'region',
  'fontScale',
  'is24HourClock',
  'isReduceMotionEnabled',
  'isScreenReaderEnabled',
  'timeZone',
];

function assertKnownFields(patch: object, knownFields: object): void {
  const unknownName = Object.keys(patch).find(name => !(name in knownFields));
  if (unknownName !== undefined) {
    throw new Error(`patch has the unknown field "${unknownName}"`);
  }
}

function resolveLastKnownFix(
  state: PhoneState,
  { lastKnownFix, fix, locationOn }: PhonePatch,
  monotonicTime: number,
): PhoneState['lastKnownFix'] {
  if (lastKnownFix) {
    const { ageMs, ...position } = lastKnownFix;
    return { ...position, measuredAt: monotonicTime - ageMs };
  }
  const isCleared = lastKnownFix === null || fix === null || locationOn === false;
  return isCleared ? null : state.lastKnownFix;
}

/** A new `region` also applies to the SIMs, and `fix: null` also clears the last known fix. */
export function mergePatch(
  state: PhoneState,
  patch: PhonePatch,
  monotonicTime: number,
): PhoneState {
  const { region, permissions = {} } = patch;
  assertKnownFields(patch, { ...DEFAULT_CONFIG, lastKnownFix: null });
  assertKnownFields(permissions, DEFAULT_CONFIG.permissions);
  return {
    ...state,
    simCards: region === undefined ? state.simCards : assignSimRegion(state.simCards, region),
    ...patch,
    permissions: { ...state.permissions, ...permissions },
    lastKnownFix: resolveLastKnownFix(state, patch, monotonicTime),
  };
}

function revokesPermission(state: PhoneState, patch: PhonePatch): boolean {
  const grants: Record<string, boolean> = state.permissions;
  return (
    Object.entries(patch.permissions ?? {}).some(
      ([name, isGranted]) => grants[name] && !isGranted,
    ) ||
    (state.permissions.location && state.isLocationPrecise && patch.isLocationPrecise === false)
  );
}

/** Changes the phone, and tells the app as much as Android would. */
export function applyPatch(system: PhoneSystem, patch: PhonePatch): void {
  const { state, scheduler, processes, surfaces, alarms, getProcess } = system;
  const previousState = state.getState();
  const includesField = (...names: FieldName[]) => names.some(name => name in patch);
  state.setState(mergePatch(previousState, patch, scheduler.getTime()));

  if (revokesPermission(previousState, patch)) {
    processes.killProcess();
    // This also restarts the activity if it was visible, as Android does.
    surfaces.closeSurfaces('datePicker', 'timePicker');
  }
  if (includesField(...STATUS_FIELDS)) {
    getProcess()?.statusChange.emit();
  }
  if (includesField('fix', 'locationOn')) {
    getProcess()?.fixChange.emit();
  }
  if (includesField('apps', 'unavailablePackages')) {
    getProcess()?.appsChange.emit();
  }
  if (includesField('alarmDelayMs', 'isBackgroundRestricted')) {
    alarms.rescheduleAlarm();
  }
  if (includesField('timeZone')) {
    alarms.sendBroadcast('time_changed');
  }
}
