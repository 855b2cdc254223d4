import { APP_SLOT_COUNTS } from '../../constants/limits';
import { SPACING, type Theme } from '../../constants/theme';
import { getTileHeight } from '../../utils/tileLayout';

export const PAGE_ICON_SIZE = 68;

export const DOCK_GAP = SPACING.tiny;
export const DOCK_PADDING = 3;
export const DOCK_BORDER_WIDTH = 1;

/** A dock cell is wide enough for a label of about seven letters. */
const MIN_DOCK_CELL_WIDTH_EM = 4;

export function getDockIconSize({ isShortViewport }: Theme): number {
  return isShortViewport ? 44 : 52;
}

/** Returns 5, or 3 or 2 when the text is too large for `dockWidth`. */
export function getDockColumnCount({ fontSizes }: Theme, dockWidth: number): number {
  const innerWidth = dockWidth - 2 * (DOCK_PADDING + DOCK_BORDER_WIDTH);
  const minCellWidth = fontSizes.compact * MIN_DOCK_CELL_WIDTH_EM;
  const maxColumnCount = (innerWidth + DOCK_GAP) / (minCellWidth + DOCK_GAP);
  return [APP_SLOT_COUNTS.home, 3].find(columnCount => columnCount <= maxColumnCount) ?? 2;
}

export function getPageTileHeight(theme: Theme): number {
  return getTileHeight(theme, PAGE_ICON_SIZE * theme.sizeScale + SPACING.small + SPACING.gap);
}
