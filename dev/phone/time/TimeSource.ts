/** What distinguishes the virtual clock of Jest from the real clock of the browser. */
export interface TimeSource {
  /** Monotonic epoch milliseconds. */
  getTime(): number;
  skipTime(durationMs: number): void;
  /** Replaces the single wake-up call. A source whose time does not pass by itself ignores it. */
  setWakeUp(time: number, callback: () => void): void;
  /** Calls `task`, and resolves once the promise continuations that it caused have run. */
  runTask(task: () => unknown): Promise<void>;
}
