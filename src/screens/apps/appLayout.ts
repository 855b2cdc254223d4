import { APP_SLOT_COUNTS } from '../../constants/limits';
import { SPACING, type Theme } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import { BASE_FONT_SIZES } from '../../constants/typography';
import { distributeWidth } from '../../utils/distributeWidth';
import { estimateLongestWordWidth } from '../../utils/textWidth';
import { getCellWidth, getTileColumnCount, getTileHeight } from '../../utils/tileLayout';

export const PAGE_ICON_SIZE = 68;

export const DOCK_GAP = SPACING.tiny;
export const DOCK_PADDING = 3;
export const DOCK_BORDER_WIDTH = 1;

/** A dock cell is wide enough for a label of about seven letters. */
const MIN_DOCK_CELL_WIDTH_EM = 4;

export function getDockIconSize({ isShortViewport }: Theme): number {
  return isShortViewport ? 44 : 52;
}

function getTotalCellWidth(dockWidth: number, columnCount: number): number {
  return dockWidth - 2 * (DOCK_PADDING + DOCK_BORDER_WIDTH) - (columnCount - 1) * DOCK_GAP;
}

/** Returns 5, or 3 or 2 when the text is too large for `dockWidth`. */
export function getDockColumnCount({ fontSizes }: Theme, dockWidth: number): number {
  const minCellWidth = fontSizes.compact * MIN_DOCK_CELL_WIDTH_EM;
  const fittingCount = [APP_SLOT_COUNTS.home, 3].find(
    columnCount => getTotalCellWidth(dockWidth, columnCount) >= columnCount * minCellWidth,
  );
  return fittingCount ?? 2;
}

/** In a single row, a long label borrows width from the short ones. */
export function getDockCellWidths(dockWidth: number, labelWidths: number[]): number[] {
  const totalWidth = getTotalCellWidth(dockWidth, labelWidths.length);
  return distributeWidth(totalWidth, labelWidths, TARGET_SIZES.minimum);
}

/** Whether `label` can wrap in a page tile, at the smallest font size, without breaking a word. */
export function canWrapPageLabel(theme: Theme, label: string): boolean {
  const tileWidth = getCellWidth(theme.contentWidth, getTileColumnCount(theme, theme.contentWidth));
  return estimateLongestWordWidth(label, BASE_FONT_SIZES.caption) <= tileWidth - SPACING.gap;
}

export function getPageTileHeight(theme: Theme): number {
  return getTileHeight(theme, PAGE_ICON_SIZE * theme.sizeScale + SPACING.small + SPACING.gap);
}
