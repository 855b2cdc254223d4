import { APP_SLOT_COUNTS } from '../../constants/limits';
import type { AppArea, AppSlot } from '../../storage/records/appSlot';
import type { DataUpdate } from '../../storage/store';
import { createId } from '../../utils/ids';
import { getAppKey, type AppIdentity } from './appList';

export type SlotPosition = Pick<AppSlot, 'area' | 'index'>;

export interface SlotCell extends SlotPosition {
  /** `undefined` if the position is empty. */
  slot: AppSlot | undefined;
}

export function isValidPosition({ area, index }: SlotPosition): boolean {
  return index >= 0 && index < APP_SLOT_COUNTS[area];
}

function isAtPosition(slot: AppSlot, { area, index }: SlotPosition): boolean {
  return slot.area === area && slot.index === index;
}

function listAllCells(slots: AppSlot[], area: AppArea): SlotCell[] {
  return Array.from({ length: APP_SLOT_COUNTS[area] }, (_, index) => ({
    area,
    index,
    slot: slots.find(slot => isAtPosition(slot, { area, index })),
  }));
}

/** Returns the cells to draw, in index order. The page ends one cell after its last app. */
export function listVisibleCells(
  slots: AppSlot[],
  area: AppArea,
  hidesEmptyCells: boolean,
): SlotCell[] {
  const cells = listAllCells(slots, area);
  const occupiedCells = cells.filter(cell => cell.slot !== undefined);
  if (hidesEmptyCells) {
    return occupiedCells;
  }
  const lastOccupiedIndex = occupiedCells.at(-1)?.index ?? -1;
  return area === 'home' ? cells : cells.filter(cell => cell.index <= lastOccupiedIndex + 1);
}

/** Returns the lowest empty index, or `null` if `area` is full. */
export function findEmptyIndex(slots: AppSlot[], area: AppArea): number | null {
  return listAllCells(slots, area).find(cell => cell.slot === undefined)?.index ?? null;
}

/** Moves a slot within its area, swapping it with any slot that is at `index`. */
export function moveSlot(slotId: string, index: number): DataUpdate {
  return ({ appSlots }) => {
    const movedSlot = appSlots.find(slot => slot.id === slotId);
    if (movedSlot === undefined || !isValidPosition({ area: movedSlot.area, index })) {
      return {};
    }
    const displacedSlot = appSlots.find(slot =>
      isAtPosition(slot, { area: movedSlot.area, index }),
    );
    return {
      appSlots: appSlots.map(slot => {
        if (slot === movedSlot) {
          return { ...slot, index };
        }
        return slot === displacedSlot ? { ...slot, index: movedSlot.index } : slot;
      }),
    };
  };
}

/** Adds or replaces the app at a position. An app that is already in `area` is moved instead. */
export function placeApp({ area, index }: SlotPosition, app: AppIdentity): DataUpdate {
  const { packageName, activityName, label } = app;
  const newSlot: AppSlot = { id: createId(), area, index, packageName, activityName, label };
  return data => {
    const existingSlot = data.appSlots.find(
      slot => slot.area === area && getAppKey(slot) === getAppKey(app),
    );
    if (existingSlot !== undefined) {
      return moveSlot(existingSlot.id, index)(data);
    }
    return { appSlots: [...data.appSlots.filter(slot => !isAtPosition(slot, newSlot)), newSlot] };
  };
}

export function removeSlot(slotId: string): DataUpdate {
  return ({ appSlots }) => ({ appSlots: appSlots.filter(slot => slot.id !== slotId) });
}
