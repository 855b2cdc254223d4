import { z } from 'zod/v3';
import {
  callableNumberSchema,
  e164Schema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';

/** Milliseconds since the hold completed. Unlike a timestamp, it is immune to clock changes. */
const ageSchema = z.number();

const countSchema = z.number().int().min(0);

/** One message to one person, across all its attempts. */
const smsResultSchema = z.object({
  phone: e164Schema,
  channel: z.literal('sms'),
  /** Of the latest attempt. `unsent`: there has been none. `pending`: the radio has the message. */
  outcome: z.enum(['unsent', 'pending', 'sent', 'failed', 'unconfirmed']),
  kind: z.enum(['preliminary', 'alert', 'all_clear']),
  failureReason: z
    .enum(['no_signal', 'radio_off', 'no_sim', 'permission_denied', 'rate_limited', 'unknown'])
    .nullable(),
  hasLocation: z.boolean(),
  /** `phone` is no longer an SMS recipient, so not even Retry sends the message. */
  isWithdrawn: z.boolean(),
  attemptCount: countSchema,
  unconfirmedCount: countSchema,
  backoffExponent: countSchema,
  /** The current or next attempt. `null` once the message is sent, stopped or expired. */
  schedule: z.object({ dueAgeMs: ageSchema, expiryAgeMs: ageSchema }).nullable(),
});

const callResultSchema = z.object({
  phone: callableNumberSchema,
  channel: z.literal('call'),
  /** `started`: the line went off hook, which does not imply an answer. */
  outcome: z.enum(['unconfirmed', 'started', 'dialer_opened', 'failed']),
});

const callLadderSchema = z.object({
  /** `waiting` precedes the first call, and `countdown` each later one. */
  phase: z.enum(['waiting', 'dialing', 'in_call', 'countdown', 'no_service', 'ended']),
  phaseStartAgeMs: ageSchema,
  /** The number being dialled or called. `null` during a call that the SOS did not start. */
  currentPhone: callableNumberSchema.nullable(),
  phones: z.array(callableNumberSchema),
  dialCount: countSchema,
  /** Calls are placed automatically while `dialCount` is below this. */
  dialLimit: countSchema,
  /** The `dialCount` before the calls that were dialled without service. It is restored with service. */
  resumeDialCount: countSchema.nullable(),
});

export const sosEventSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  state: z.enum(['armed', 'locating', 'sending', 'calling', 'done', 'cancelled', 'failed']),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
  results: z.array(z.discriminatedUnion('channel', [smsResultSchema, callResultSchema])),

  isTest: z.boolean(),
  /** "I am safe" was confirmed, or the test was ended. */
  isStopped: z.boolean(),
  /** The event's age and both clocks at its latest update. */
  checkpoint: z.object({
    ageMs: ageSchema,
    time: timestampSchema,
    bootCount: z.number().int(),
    elapsedMs: z.number(),
  }),
  /** When the position in `lat` and `lng` was measured. */
  fixAgeMs: ageSchema.nullable(),
  /** The latest completed position search. */
  search: z
    .object({ endAgeMs: ageSchema, outcome: z.enum(['fresh', 'last_known', 'no_fix']) })
    .nullable(),
  ladder: callLadderSchema,
  /** People whose phone may have received a request for help. They receive the all-clear. */
  alertedPhones: z.array(e164Schema),
  repliedPhones: z.array(e164Schema),
});

export type SosEvent = z.infer<typeof sosEventSchema>;

export type SosSms = z.infer<typeof smsResultSchema>;

export type SosCall = z.infer<typeof callResultSchema>;

export type CallLadderState = z.infer<typeof callLadderSchema>;
