import { MINUTE_MS, SECOND_MS } from './time';

export const MAX_KEYWORD_LENGTH = 20;
export const REQUEST_THROTTLE_MS = 2 * MINUTE_MS;

/** The retries of a failed reply must fit the 3-minute limit of Android's short service. */
export const MAX_REPLY_RETRY_COUNT = 2;
export const REPLY_RETRY_DELAY_MS = 30 * SECOND_MS;

/** A reply that a kill interrupted is resumed only if the request is younger than this. */
export const REPLY_RESUME_MAX_AGE_MS = 30 * MINUTE_MS;

/** A storage write that hangs delays a send by this much at most. */
export const STATE_WRITE_TIMEOUT_MS = 3 * SECOND_MS;

/** After a late send, each interval is this much shorter until the schedule is on time again. */
export const SCHEDULE_CATCH_UP_MS = MINUTE_MS;

export const LOW_BATTERY_PERCENT = 10;

/** Higher than `LOW_BATTERY_PERCENT`, so that a fluctuating reading cannot repeat the alert. */
export const LOW_BATTERY_RESET_PERCENT = 15;

export const LOW_BATTERY_RETRY_DELAYS_MS = { inService: 5 * MINUTE_MS, noService: 15 * MINUTE_MS };

export const BATTERY_POLL_INTERVALS_MS = { normal: 30 * MINUTE_MS, frequent: 10 * MINUTE_MS };
export const FREQUENT_BATTERY_POLL_PERCENT = 30;

/** An open preview locates again after this long, so that Send never uses an old position. */
export const PREVIEW_FIX_MAX_AGE_MS = 2 * MINUTE_MS;

export const DEFAULT_SCHEDULE_INTERVAL_MINUTES = 60;
export const DEFAULT_SCHEDULE_WINDOW = { activeFrom: '08:00', activeTo: '20:00' };
export const ALL_DAY_WINDOW = { activeFrom: '00:00', activeTo: '00:00' };
