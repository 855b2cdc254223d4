import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS } from '../../constants/pin';
import type { Uptime } from '../../device/Clock';
import type { PinLockout } from '../../storage/records/pinLockout';

export function getLockoutRemainingMs({ lockedSince }: PinLockout, now: Uptime): number {
  if (lockedSince === null) {
    return 0;
  }
  // After a reboot, the time since boot is all that is known to have elapsed.
  const isSameBoot =
    now.bootCount === lockedSince.bootCount && now.elapsedMs >= lockedSince.elapsedMs;
  const elapsedMs = isSameBoot ? now.elapsedMs - lockedSince.elapsedMs : now.elapsedMs;
  return Math.max(0, PIN_LOCKOUT_MS - elapsedMs);
}

export function addFailedAttempt(lockout: PinLockout, now: Uptime): PinLockout {
  const failedAttemptCount = lockout.failedAttemptCount + 1;
  return failedAttemptCount < MAX_PIN_ATTEMPTS
    ? { failedAttemptCount, lockedSince: null }
    : { failedAttemptCount: 0, lockedSince: now };
}
