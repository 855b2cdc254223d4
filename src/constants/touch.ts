/** A touch that begins this soon after, and this near to, the previous one is a tremor bounce. */
export const PRESS_DEBOUNCE_MS = 400;
export const PRESS_DEBOUNCE_RADIUS_DP = 80;

/** How far a finger may slide before its press is cancelled. */
export const PRESS_SLIDE_TOLERANCE_DP = 100;

/** How far a finger must slide vertically before a press becomes a scroll. */
export const SCROLL_THRESHOLD_DP = 40;

export const TARGET_SIZES = { minimum: 56, regular: 64, large: 88 } as const;
