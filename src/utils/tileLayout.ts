import { SPACING, type Theme } from '../constants/theme';
import { LINE_HEIGHT_RATIO } from '../constants/typography';

/** A tile is wide enough for a name of about eight letters. */
const MIN_TILE_WIDTH_EM = 4.3;

/** The height of a photo in a picker, as a fraction of its tile's width. */
export const PICKER_PHOTO_HEIGHT_RATIO = 0.8;

export function getCellWidth(gridWidth: number, columnCount: number): number {
  return (gridWidth - (columnCount - 1) * SPACING.gap) / columnCount;
}

/** Returns 3, or 2 when the text is too large for three tiles in `gridWidth`. */
export function getTileColumnCount({ fontSizes }: Theme, gridWidth: number): number {
  return getCellWidth(gridWidth, 3) >= fontSizes.label * MIN_TILE_WIDTH_EM ? 3 : 2;
}

/** Returns the height of a tile with a one-line name under an image of `imageHeight`. */
export function getTileHeight({ fontSizes }: Theme, imageHeight: number): number {
  return Math.ceil(imageHeight + fontSizes.label * LINE_HEIGHT_RATIO + SPACING.gap);
}
