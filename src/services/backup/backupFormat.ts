import { z } from 'zod/v3';
import { MAX_BACKUP_LIST_LENGTH } from '../../constants/backup';
import { MAX_AUTO_SHARES, MAX_SOS_RECIPIENTS } from '../../constants/limits';
import { MAX_MEDICAL_LIST_LENGTH } from '../../constants/medical';
import { appSlotSchema } from '../../storage/records/appSlot';
import { createBoundedListSchema } from '../../storage/records/boundedList';
import { contactSchema } from '../../storage/records/contact';
import { timestampSchema } from '../../storage/records/fields';
import { medicalRecordSchema, medicationSchema } from '../../storage/records/medical';
import { settingsSchema } from '../../storage/records/settings';
import {
  autoShareSchema,
  lowBatteryAlertSchema,
  trustedRequesterSchema,
} from '../../storage/records/sharing';
import { sosRecipientSchema, sosSettingsSchema } from '../../storage/records/sos';
import { findKeywordError, normalizeKeyword } from '../sharing/keyword';

export const BACKUP_FORMAT_NAME = 'porchlight-backup';

/** Raise it, and migrate in `parseBackup`, whenever a released `backupSchema` changes. */
export const BACKUP_VERSION = 1;

/** The other settings belong to one phone: the PIN, the SIM, first run and the Home role. */
export const setupSettingsSchema = settingsSchema.pick({
  keyword: true,
  textScale: true,
  palette: true,
  language: true,
  regionOverride: true,
  speaksButtonNames: true,
  hidesEmptyTiles: true,
  requiresPinToSwitchHome: true,
  showsMedicalIdOnLockScreen: true,
});

/** A smaller value is in seconds, and Medical ID would show it as a date in 1970. */
const MIN_UPDATE_TIME = 1e11;

const keywordSchema = z
  .string()
  .refine(keyword => findKeywordError(normalizeKeyword(keyword)) === null);

// Strict, because a misspelt or invented field would otherwise be dropped without notice.
const setupSchema = z.strictObject({
  contacts: createBoundedListSchema(contactSchema.strict(), MAX_BACKUP_LIST_LENGTH),
  appSlots: createBoundedListSchema(
    appSlotSchema.innerType().strict().pipe(appSlotSchema),
    MAX_BACKUP_LIST_LENGTH,
  ),
  sosRecipients: createBoundedListSchema(sosRecipientSchema.strict(), MAX_SOS_RECIPIENTS),
  sosSettings: sosSettingsSchema.strict(),
  medicalRecord: medicalRecordSchema
    .extend({ updatedAt: timestampSchema.min(MIN_UPDATE_TIME).nullable() })
    .strict(),
  medications: createBoundedListSchema(medicationSchema.strict(), MAX_MEDICAL_LIST_LENGTH),
  trustedRequesters: createBoundedListSchema(
    trustedRequesterSchema.strict(),
    MAX_BACKUP_LIST_LENGTH,
  ),
  autoShares: createBoundedListSchema(autoShareSchema.strict(), MAX_AUTO_SHARES),
  lowBatteryAlert: lowBatteryAlertSchema.strict(),
  settings: setupSettingsSchema.extend({ keyword: keywordSchema }).strict(),
});

export type Setup = z.infer<typeof setupSchema>;

export const SETUP_TABLE_NAMES = setupSchema.keyof().options;

/** An ISO 8601 time with any offset, normalised to the UTC form that every engine parses. */
const instantSchema = z
  .string()
  .transform(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.string().datetime({ offset: true }))
  .transform(text => Date.parse(text))
  .pipe(timestampSchema)
  .transform(time => new Date(time).toISOString());

/** One for each contact, and one for the medical record. */
const MAX_PHOTO_COUNT = MAX_BACKUP_LIST_LENGTH + 1;

/** Base64 JPEG data by `photoUri`. The count is checked before any entry. */
const photosSchema = z
  .custom(value => typeof value !== 'object' || Object.keys(value ?? {}).length <= MAX_PHOTO_COUNT)
  .pipe(z.record(z.string()));

export const backupSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  setup: setupSchema,
  photos: photosSchema,
});

export type Backup = z.infer<typeof backupSchema>;
