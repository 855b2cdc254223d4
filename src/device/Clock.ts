import type { Unsubscribe } from './Unsubscribe';

/** A monotonic instant. `elapsedMs` values are comparable only within one `bootCount`. */
export interface Uptime {
  bootCount: number;
  /** Milliseconds since boot, including deep sleep. */
  elapsedMs: number;
}

export interface Clock {
  /** Wall-clock epoch milliseconds. Can jump in either direction. */
  getTime(): number;
  getUptime(): Uptime;
  /** Offset of the current time zone at `epochMs`, positive east of UTC. */
  getUtcOffsetMs(epochMs: number): number;
  /**
   * One-shot native timer that fires while JS timers are paused. It holds no wake lock, so it is
   * punctual only while the screen is on or a background job runs. It dies with the process.
   */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
