import { createApp, createAppSlots } from '../../dev/presets/apps';
import {
  findEmptyIndex,
  listVisibleCells,
  moveSlot,
  placeApp,
  removeSlot,
} from '../../src/services/apps/appSlots';
import type { AppArea, AppSlot } from '../../src/storage/records/appSlot';
import type { DataUpdate } from '../../src/storage/store';
import { EMPTY_DATA } from '../../src/storage/tables';

const PAGE_SLOTS = createAppSlots('page', ['Bank', 'Books', 'Bus'].map(createApp));
const [BANK, BOOKS, BUS] = PAGE_SLOTS;

function applyUpdate(update: DataUpdate): AppSlot[] {
  return update({ ...EMPTY_DATA, appSlots: PAGE_SLOTS }).appSlots ?? PAGE_SLOTS;
}

function getLabels(slots: AppSlot[], area: AppArea = 'page', hidesEmptyCells = false) {
  return listVisibleCells(slots, area, hidesEmptyCells).map(cell => cell.slot?.label ?? null);
}

test('the page ends with one empty cell', () => {
  expect(getLabels(PAGE_SLOTS)).toEqual(['Bank', 'Books', 'Bus', null]);
});

test('an empty dock has five cells', () => {
  expect(getLabels([], 'home')).toEqual([null, null, null, null, null]);
});

test('empty cells can be hidden', () => {
  expect(getLabels(applyUpdate(removeSlot(BOOKS.id)), 'page', true)).toEqual(['Bank', 'Bus']);
});

test('removing an app leaves the others at their positions', () => {
  expect(getLabels(applyUpdate(removeSlot(BOOKS.id)))).toEqual(['Bank', null, 'Bus', null]);
});

test('a gap is filled before the end of the page', () => {
  expect(findEmptyIndex(applyUpdate(removeSlot(BOOKS.id)), 'page')).toBe(1);
});

test('moving onto another app swaps the two', () => {
  expect(getLabels(applyUpdate(moveSlot(BANK.id, 1)))).toEqual(['Books', 'Bank', 'Bus', null]);
});

test('moving onto an empty cell leaves a gap', () => {
  expect(getLabels(applyUpdate(moveSlot(BUS.id, 3)))).toEqual(['Bank', 'Books', null, 'Bus', null]);
});

test('placing an app that is already in the area swaps it into position', () => {
  const slots = applyUpdate(placeApp({ area: 'page', index: 0 }, BUS));
  expect(getLabels(slots)).toEqual(['Bus', 'Books', 'Bank', null]);
});

test('an app can be in both the dock and the page', () => {
  const slots = applyUpdate(placeApp({ area: 'home', index: 0 }, BUS));
  expect(slots.filter(slot => slot.label === 'Bus').map(slot => slot.area)).toEqual([
    'page',
    'home',
  ]);
});
