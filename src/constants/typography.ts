export const FONT_FAMILY = 'AtkinsonHyperlegibleNext';

export const LINE_HEIGHT_RATIO = 1.25;

/** Font sizes in dp at the "large" text size and a font scale of 1. */
export const BASE_FONT_SIZES = {
  clock: 64,
  display: 42,
  title: 32,
  button: 26,
  body: 22,
  label: 20,
  caption: 18,
  /** Only for Home's dock and four-button row. */
  compact: 16,
};

export type TextVariant = keyof typeof BASE_FONT_SIZES;

export type FontSizes = Record<TextVariant, number>;

export const TEXT_SCALE_FACTORS = { large: 1, extraLarge: 1.25 };

/** The phone's font scale adds a fixed amount, so that large text grows proportionally less. */
export const FONT_SCALE_GROWTH_DP = 10;

/** Pinned controls grow by this factor at most, to leave room for the content. */
export const MAX_PINNED_TEXT_GROWTH = 1.1;
