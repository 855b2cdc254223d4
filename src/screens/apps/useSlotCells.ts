import { useMemo } from 'react';
import { useStoredData } from '../../hooks/useStoredData';
import { listVisibleCells, type SlotCell } from '../../services/apps/appSlots';
import type { AppArea } from '../../storage/records/appSlot';

/** Returns the cells to draw for `area`. Edit mode always includes the empty ones. */
export function useSlotCells(area: AppArea, isEditing: boolean): SlotCell[] {
  const slots = useStoredData(data => data.appSlots);
  const hidesEmptyCells = useStoredData(data => data.settings.hidesEmptyTiles) && !isEditing;
  return useMemo(
    () => listVisibleCells(slots, area, hidesEmptyCells),
    [slots, area, hidesEmptyCells],
  );
}
