import { z } from 'zod/v3';

/** Runtime state of location sharing. It belongs to this phone and is not backed up. */
export const sharingStateSchema = z.object({
  /** Set by a restore: nothing is shared until the permissions and the notice are in place. */
  isSuspended: z.boolean(),
});

export type SharingState = z.infer<typeof sharingStateSchema>;

export const DEFAULT_SHARING_STATE: SharingState = { isSuspended: false };
