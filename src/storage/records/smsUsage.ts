import { z } from 'zod/v3';

/** One SMS recently handed to the radio. Android's send limit outlives our process. */
export const smsUsageSchema = z.object({
  bootCount: z.number().int(),
  elapsedMs: z.number(),
  partCount: z.number().int().min(1),
  priority: z.enum(['sos', 'routine']),
});

export type SmsUsage = z.infer<typeof smsUsageSchema>;

export type SmsPriority = SmsUsage['priority'];
