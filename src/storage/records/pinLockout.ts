import { z } from 'zod/v3';

export const pinLockoutSchema = z.object({
  failedAttemptCount: z.number().int().min(0),
  /** Uptime at which the lockout began. A changed wall clock does not affect it. */
  lockedSince: z.object({ bootCount: z.number().int(), elapsedMs: z.number() }).nullable(),
});

export type PinLockout = z.infer<typeof pinLockoutSchema>;

export const NO_PIN_LOCKOUT: PinLockout = { failedAttemptCount: 0, lockedSince: null };
