import { SECOND_MS } from './time';

/** A fix this accurate ends a position search at once. */
export const TARGET_ACCURACY_M = 50;

/** Indoors only a Wi-Fi fix arrives, and waiting for GPS until the timeout would delay help. */
export const RELAXED_ACCURACY_M = 150;
export const RELAXED_ACCURACY_DELAY_MS = 4 * SECOND_MS;
