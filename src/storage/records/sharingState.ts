import { z } from 'zod/v3';
import { e164Schema, idSchema, timestampSchema } from './fields';
import { locationSendSchema } from './locationSend';

/** One moment on both the wall clock and the monotonic clock. */
const instantSchema = z.object({
  time: timestampSchema,
  bootCount: z.number().int(),
  elapsedMs: z.number(),
});

export type Instant = z.infer<typeof instantSchema>;

const slotClaimSchema = z.object({
  scheduleId: idSchema,
  /** The start of the latest slot that was claimed, or skipped because the schedule was new. */
  slotStart: timestampSchema,
  /** When the schedule last started a send. */
  startedAt: instantSchema.nullable(),
});

export type SlotClaim = z.infer<typeof slotClaimSchema>;

const pendingSendSchema = locationSendSchema.pick({ id: true, to: true, reason: true }).extend({
  claimedAt: timestampSchema,
  /** While this is `true` in storage, the message has certainly not been sent. */
  isLocating: z.boolean(),
});

export type PendingSend = z.infer<typeof pendingSendSchema>;

/** Runtime state of location sharing. It belongs to this phone and is not backed up. */
export const sharingStateSchema = z.object({
  /** Set by a restore: nothing is shared until the permissions and the notice are in place. */
  isSuspended: z.boolean(),
  /** Each trusted number's latest request that passed the throttle. */
  lastRequestByPhone: z.record(e164Schema, instantSchema),
  slotClaims: z.array(slotClaimSchema),
  lastScheduledSendByPhone: z.record(e164Schema, instantSchema),
  /** `null` until the battery is low, and again once it has recovered. */
  lastLowBatteryAttempt: instantSchema.nullable(),
  lowBatteryNotifiedPhones: z.array(e164Schema),
  /** Sends that are claimed but not yet handed to the radio. */
  pendingSends: z.array(pendingSendSchema),
});

export type SharingState = z.infer<typeof sharingStateSchema>;

export const DEFAULT_SHARING_STATE: SharingState = {
  isSuspended: false,
  lastRequestByPhone: {},
  slotClaims: [],
  lastScheduledSendByPhone: {},
  lastLowBatteryAttempt: null,
  lowBatteryNotifiedPhones: [],
  pendingSends: [],
};
