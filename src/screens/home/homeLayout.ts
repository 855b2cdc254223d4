import type { Theme } from '../../constants/theme';
import { getCellWidth, getTileColumnCount, getTileHeight } from '../../utils/tileLayout';

/** The smallest photo height, at which all of Home fits 360 x 640 with its system bars. */
const COMPACT_PHOTO_HEIGHT = 44;

const MIN_PHOTO_HEIGHT = 116;
const MAX_PHOTO_RATIO = 1.25;

/** The column count at which `tileCount` faces best fill a portrait grid. */
function getFillingColumnCount(tileCount: number): number {
  if (tileCount <= 2) {
    return 1;
  }
  return tileCount <= 6 ? 2 : 3;
}

export function getContactGridLayout(theme: Theme, tileCount: number) {
  const { fullContentWidth, isLandscape } = theme;
  const fillingColumnCount = isLandscape
    ? Math.min(tileCount, 3)
    : getFillingColumnCount(tileCount);
  const columnCount = Math.min(fillingColumnCount, getTileColumnCount(theme, fullContentWidth));
  const tileWidth = getCellWidth(fullContentWidth, columnCount);
  // Only the three-column grid shrinks its photos so far: the others have room, or scroll anyway.
  const minPhotoHeight =
    columnCount === 3 && !isLandscape ? COMPACT_PHOTO_HEIGHT : MIN_PHOTO_HEIGHT;
  return {
    columnCount,
    minHeight: getTileHeight(theme, minPhotoHeight),
    maxHeight: getTileHeight(theme, tileWidth * MAX_PHOTO_RATIO),
  };
}
