import type { Unsubscribe } from './Unsubscribe';

/** `time_changed` covers both a set clock and a new time zone. Any reason can be delivered twice. */
export type WakeReason = 'alarm' | 'boot' | 'app_updated' | 'time_changed';

/** Selects the foreground service's notification text. */
export type ForegroundJobKind = 'sos' | 'location';

export interface BackgroundRunner {
  /**
   * Replaces the app's single wall-clock alarm; `null` cancels it. The alarm survives process
   * death but not a reboot, and can fire late when exact alarms are not allowed.
   */
  setAlarm(triggerAtMs: number | null): void;
  /**
   * A wake event starts the process if necessary. The foreground service and its wake lock last
   * until every `handler` promise settles.
   */
  onWake(handler: (reason: WakeReason) => Promise<void>): Unsubscribe;
  /**
   * Calls `job` synchronously, and holds the foreground service and a wake lock until it settles.
   * `job` runs even if Android refuses or times out the service. Jobs may overlap.
   */
  runForegroundJob<Result>(kind: ForegroundJobKind, job: () => Promise<Result>): Promise<Result>;
}
