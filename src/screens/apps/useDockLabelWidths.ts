import { useTranslation } from 'react-i18next';
import { useAppCatalog } from '../../hooks/useAppCatalog';
import { useTheme } from '../../hooks/useTheme';
import { findInstalledApp } from '../../services/apps/appList';
import type { SlotCell } from '../../services/apps/appSlots';
import { estimateLongestWordWidth, estimateTextWidth } from '../../utils/textWidth';

/** The width estimates are for the bold font, and dock labels use the regular one. */
const REGULAR_WIDTH_RATIO = 0.96;

/** Returns the width that each cell needs to show its text without an ellipsis or a broken word. */
export function useDockLabelWidths(cells: SlotCell[]): number[] {
  const { t } = useTranslation();
  const fontSize = useTheme().fontSizes.compact * REGULAR_WIDTH_RATIO;
  const { appsByPackage, uninstalledPackages } = useAppCatalog(state => state);

  return cells.map(({ slot }) => {
    if (slot === undefined) {
      return estimateLongestWordWidth(t('common.tapToAdd'), fontSize);
    }
    if (uninstalledPackages.includes(slot.packageName)) {
      return estimateLongestWordWidth(t('apps.removed'), fontSize);
    }
    return estimateTextWidth((findInstalledApp(appsByPackage, slot) ?? slot).label, fontSize);
  });
}
