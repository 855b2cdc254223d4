import { MINUTE_MS, SECOND_MS } from './time';

export const CONTACT_TILE_COUNT = 9;
export const MAX_NAME_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const PHOTO_SIZE_PX = 512;

export const APP_SLOT_COUNTS = { home: 5, page: 60 } as const;

export const MAX_SOS_RECIPIENTS = 5;
export const SOS_HOLD_SECONDS = [2, 3, 4, 5] as const;
export const MAX_SOS_TEMPLATE_LENGTH = 120;

export const MAX_MEDICAL_NOTES_LENGTH = 1000;

export const MAX_AUTO_SHARES = 3;
export const MAX_AUTO_SHARE_CONTACTS = 3;
export const AUTO_SHARE_INTERVAL_MINUTES = [15, 30, 60, 120, 240] as const;
export const MAX_LOCATION_SENDS = 50;

export const LOCATION_FIX_TIMEOUT_MS = 20 * SECOND_MS;
export const LAST_KNOWN_FIX_MAX_AGE_MS = 10 * MINUTE_MS;
export const SMS_RESULT_TIMEOUT_MS = 30 * SECOND_MS;
