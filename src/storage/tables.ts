import { MAX_AUTO_SHARES, MAX_SOS_RECIPIENTS } from '../constants/limits';
import { appSlotSchema } from './records/appSlot';
import { contactSchema } from './records/contact';
import { locationSendSchema } from './records/locationSend';
import { EMPTY_MEDICAL_RECORD, medicalRecordSchema, medicationSchema } from './records/medical';
import { NO_PIN_LOCKOUT, pinLockoutSchema } from './records/pinLockout';
import { quarantinedRecordSchema } from './records/quarantine';
import { DEFAULT_SETTINGS, settingsSchema } from './records/settings';
import {
  autoShareSchema,
  DEFAULT_LOW_BATTERY_ALERT,
  lowBatteryAlertSchema,
  trustedRequesterSchema,
} from './records/sharing';
import { DEFAULT_SHARING_STATE, sharingStateSchema } from './records/sharingState';
import { smsUsageSchema } from './records/smsUsage';
import { DEFAULT_SOS_SETTINGS, sosRecipientSchema, sosSettingsSchema } from './records/sos';
import { sosEventSchema } from './records/sosEvent';
import { defineListTable, defineSingletonTable } from './table';

/** Each property name is also the table's storage key. */
export const TABLES = {
  contacts: defineListTable(contactSchema, {
    getUniqueKeys: ({ id, tilePosition }) =>
      tilePosition === null ? [id] : [id, `tile:${tilePosition}`],
  }),
  appSlots: defineListTable(appSlotSchema, {
    getUniqueKeys: ({ id, area, index }) => [id, `${area}:${index}`],
  }),
  sosRecipients: defineListTable(sosRecipientSchema, {
    maxCount: MAX_SOS_RECIPIENTS,
    getUniqueKeys: ({ id }) => [id],
  }),
  sosSettings: defineSingletonTable(sosSettingsSchema, DEFAULT_SOS_SETTINGS),
  /** Newest first. */
  sosEvents: defineListTable(sosEventSchema),
  medicalRecord: defineSingletonTable(medicalRecordSchema, EMPTY_MEDICAL_RECORD),
  medications: defineListTable(medicationSchema, { getUniqueKeys: ({ id }) => [id] }),
  trustedRequesters: defineListTable(trustedRequesterSchema, { getUniqueKeys: ({ id }) => [id] }),
  autoShares: defineListTable(autoShareSchema, {
    maxCount: MAX_AUTO_SHARES,
    getUniqueKeys: ({ id }) => [id],
  }),
  lowBatteryAlert: defineSingletonTable(lowBatteryAlertSchema, DEFAULT_LOW_BATTERY_ALERT),
  sharingState: defineSingletonTable(sharingStateSchema, DEFAULT_SHARING_STATE),
  /** Newest first. */
  locationSends: defineListTable(locationSendSchema),
  smsUsage: defineListTable(smsUsageSchema),
  settings: defineSingletonTable(settingsSchema, DEFAULT_SETTINGS),
  pinLockout: defineSingletonTable(pinLockoutSchema, NO_PIN_LOCKOUT),
  quarantine: defineListTable(quarantinedRecordSchema),
};

export type TableName = keyof typeof TABLES;

export type StoredData = { [Name in TableName]: (typeof TABLES)[Name]['defaultValue'] };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export const EMPTY_DATA = Object.fromEntries(
  TABLE_NAMES.map(name => [name, TABLES[name].defaultValue]),
) as StoredData;
