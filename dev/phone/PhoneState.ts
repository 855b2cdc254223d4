import { HOUR_MS } from '../../src/constants/time';
import type {
  LockScreenMedicalId,
  NotificationContent,
  NotificationLabels,
} from '../../src/device/Notifications';
import type { PermissionName } from '../../src/device/Permissions';
import { createHistory, type History } from './History';
import { DEFAULT_CONFIG, type PhoneConfig, type Position } from './PhoneConfig';

export interface ActiveCall {
  state: 'ringing' | 'offhook';
  number: string;
  useSpeaker: boolean;
}

/** Everything that survives a process kill. It is JSON-serialisable. */
export interface PhoneState extends PhoneConfig {
  storage: Record<string, string>;
  /** Data URIs by file name. */
  photos: Record<string, string>;
  savedPhotoCount: number;
  /** File contents by file name. */
  documents: Record<string, string>;

  /** Wall-clock time minus monotonic time. */
  wallClockOffsetMs: number;
  bootCount: number;
  /** Monotonic time. */
  bootedAt: number;

  /** A reboot clears Android's alarm, and Kotlin's boot receiver restores it from this copy. */
  alarmTime: number | null;
  /** Monotonic times of the SMS parts that count towards Android's sending limit. */
  recentPartTimes: number[];
  incomingFilter: string[];

  notificationLabels: NotificationLabels | null;
  sharingNotice: NotificationContent | null;
  lockScreenMedicalId: LockScreenMedicalId | null;

  /** `measuredAt` is monotonic time. */
  lastKnownFix: (Position & { measuredAt: number }) | null;
  call: ActiveCall | null;
  /** Denied once: a second denial blocks them. */
  deniedPermissions: PermissionName[];
  pinnedShortcutLabel: string | null;
  history: History;
}

export function createPhoneState(monotonicTime: number): PhoneState {
  return {
    ...DEFAULT_CONFIG,
    storage: {},
    photos: {},
    savedPhotoCount: 0,
    documents: {},
    wallClockOffsetMs: 0,
    bootCount: 1,
    bootedAt: monotonicTime - HOUR_MS,
    alarmTime: null,
    recentPartTimes: [],
    incomingFilter: [],
    notificationLabels: null,
    sharingNotice: null,
    lockScreenMedicalId: null,
    lastKnownFix: null,
    call: null,
    deniedPermissions: [],
    pinnedShortcutLabel: null,
    history: createHistory(),
  };
}
