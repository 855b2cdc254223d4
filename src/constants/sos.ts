import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const MAX_HOLD_LIFT_MS = 300;
export const MAX_HOLD_TOTAL_LIFT_MS = 600;
export const HOLD_TICK_VIBRATION_MS = 80;
export const HOLD_COMPLETE_VIBRATION_MS = 600;

/** Replaces the hold after a TalkBack, switch or keyboard click, and leaves time to reach Cancel. */
export const CLICK_COUNTDOWN_SECONDS = 5;

/** How long a position search may take before the preliminary SMS is sent. */
export const PRELIMINARY_SMS_DELAY_MS = 2 * SECOND_MS;

/** An alert that is sent later than this after a position search starts a new search. */
export const SEARCH_RESULT_MAX_AGE_MS = 30 * SECOND_MS;

export const MIN_RETRY_DELAY_MS = 15 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Failed sends count towards Android's limit, which must have capacity when service returns. */
export const MIN_OFFLINE_RETRY_DELAY_MS = 2 * MINUTE_MS;

export const RETRY_WINDOW_MS = DAY_MS;
export const TEST_RETRY_WINDOW_MS = 5 * MINUTE_MS;

/** Longer than for a failure, because each unconfirmed alert may have reached its recipient. */
export const MIN_UNCONFIRMED_DELAY_MS = 5 * MINUTE_MS;
export const MAX_UNCONFIRMED_DELAY_MS = 2 * HOUR_MS;

/** How long the first call waits for the radio's SMS results. */
export const SMS_RESULT_WAIT_MS = 3 * SECOND_MS;

export const CALL_START_TIMEOUT_MS = 30 * SECOND_MS;
export const CALL_COUNTDOWN_MS = 20 * SECOND_MS;
export const CALL_COUNTDOWN_SPEECH_INTERVAL_SECONDS = 10;
export const CALL_ROUND_COUNT = 3;

/** A longer call is taken to be a conversation, not voicemail. */
export const LONG_CALL_MS = 2 * MINUTE_MS;

export const MAX_SOS_DURATION_MS = 30 * MINUTE_MS;

/** An SOS that has ended still records replies, and keeps its pill on Home, until it is this old. */
export const OPEN_EVENT_MAX_AGE_MS = HOUR_MS;

/** How often, and for how long, an SOS retries to read its recipients from unreadable storage. */
export const LOAD_RETRY_INTERVAL_MS = 5 * SECOND_MS;
export const LOAD_RETRY_WINDOW_MS = 5 * MINUTE_MS;

/** Each heartbeat postpones the watchdog alarm, which therefore fires only after a kill. */
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const WATCHDOG_DELAY_MS = 15 * SECOND_MS;

export const FINAL_WRITE_TIMEOUT_MS = 5 * SECOND_MS;

/** Each category is capped separately, so that tests and cancelled holds evict no real event. */
export const SOS_HISTORY_LIMITS = { real: 20, test: 5, cancelled: 5 } as const;
