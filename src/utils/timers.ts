import type { Clock } from '../device/Clock';

export function sleep(clock: Clock, durationMs: number): Promise<void> {
  return new Promise(resolve => {
    clock.startTimer(durationMs, resolve);
  });
}

/** Settles like `promise`, or resolves `fallback` if `promise` is pending after `timeoutMs`. */
export function withTimeout<Value, Fallback>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Fallback,
): Promise<Value | Fallback> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => resolve(fallback));
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
