import { z } from 'zod/v3';
import { LANGUAGES } from '../../constants/languages';

export const settingsSchema = z.object({
  /** `<algorithm>$<iterationCount>$<key in Base64>` */
  pinHash: z.string().nullable(),
  pinSalt: z.string().nullable(),
  keyword: z.string().min(1),
  textScale: z.enum(['large', 'extraLarge']),
  firstRunDone: z.boolean(),
  /** Name of the first-run step to resume at. */
  firstRunStep: z.string().nullable(),
  palette: z.enum(['dark', 'light']),
  /** `null` follows the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  /** `null` follows the phone's region. */
  regionOverride: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  /** `null` follows the phone's default SIM. */
  simSubscriptionId: z.number().int().nullable(),
  speaksButtonNames: z.boolean(),
  hidesEmptyTiles: z.boolean(),
  requiresPinToSwitchHome: z.boolean(),
  showsMedicalIdOnLockScreen: z.boolean(),
  /** Distinguishes a lost Home role from one that was never chosen. */
  expectsDefaultHome: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  pinHash: null,
  pinSalt: null,
  keyword: 'WHERE',
  textScale: 'large',
  firstRunDone: false,
  firstRunStep: null,
  palette: 'dark',
  language: null,
  regionOverride: null,
  simSubscriptionId: null,
  speaksButtonNames: false,
  hidesEmptyTiles: false,
  requiresPinToSwitchHome: false,
  showsMedicalIdOnLockScreen: false,
  expectsDefaultHome: false,
};
