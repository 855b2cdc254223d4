import type { Theme } from '../../constants/theme';
import { getCellWidth, getTileColumnCount, getTileHeight } from '../../utils/tileLayout';

/** The smallest photo height, at which all of Home fits 360 x 640 with its system bars. */
const MIN_PHOTO_HEIGHT = 44;

const MIN_SCROLLING_PHOTO_RATIO = 0.8;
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
  // Text large enough to cost a column makes Home scroll, so the photos need not shrink.
  const minPhotoHeight =
    columnCount < fillingColumnCount ? tileWidth * MIN_SCROLLING_PHOTO_RATIO : MIN_PHOTO_HEIGHT;
  return {
    columnCount,
    minHeight: getTileHeight(theme, minPhotoHeight),
    maxHeight: getTileHeight(theme, tileWidth * MAX_PHOTO_RATIO),
  };
}
