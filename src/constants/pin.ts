import { MINUTE_MS } from './time';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = MINUTE_MS;
export const SETUP_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
