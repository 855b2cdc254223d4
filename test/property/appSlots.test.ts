import fc from 'fast-check';
import { getMainActivityName } from '../../dev/phone/standIns/launcher';
import { createAppSlots } from '../../dev/presets/apps';
import { generateApps } from '../../dev/presets/large';
import { APP_SLOT_COUNTS } from '../../src/constants/limits';
import { findEmptyIndex, moveSlot, placeApp, removeSlot } from '../../src/services/apps/appSlots';
import type { AppArea, AppSlot } from '../../src/storage/records/appSlot';
import type { DataUpdate } from '../../src/storage/store';
import { EMPTY_DATA } from '../../src/storage/tables';

const APPS = generateApps(80).map(({ packageName, label }) => ({
  packageName,
  activityName: getMainActivityName(packageName),
  label,
}));

interface Edit {
  kind: 'add' | 'replace' | 'moveLeft' | 'moveRight' | 'remove';
  area: AppArea;
  /** Selects one of the area's slots, modulo their count. */
  slotNumber: number;
  app: (typeof APPS)[number];
}

interface Transition {
  after: AppSlot[];
  expectedEntries: string[];
}

const editArbitrary = fc.record<Edit>({
  kind: fc.constantFrom('add', 'replace', 'moveLeft', 'moveRight', 'remove'),
  area: fc.constantFrom('home', 'page'),
  slotNumber: fc.nat(APP_SLOT_COUNTS.page - 1),
  app: fc.constantFrom(...APPS),
});

const initialSlotsArbitrary = fc
  .tuple(fc.nat(APP_SLOT_COUNTS.home), fc.constantFrom(0, 3, 59, 60))
  .map(([homeCount, pageCount]) => [
    ...createAppSlots('home', APPS.slice(0, homeCount)),
    ...createAppSlots('page', APPS.slice(0, pageCount)),
  ]);

function toEntry({ area, packageName }: Pick<AppSlot, 'area' | 'packageName'>): string {
  return `${area}:${packageName}`;
}

function applyEdit(before: AppSlot[], { kind, area, slotNumber, app }: Edit): Transition {
  const areaSlots = before.filter(slot => slot.area === area);
  const slot = areaSlots[slotNumber % areaSlots.length];
  const entries = new Set(before.map(toEntry));
  const appEntry = toEntry({ area, ...app });
  let update: DataUpdate = () => ({});

  if (kind === 'add' || slot === undefined) {
    const index = findEmptyIndex(before, area);
    update = index === null ? update : placeApp({ area, index }, app);
    if (areaSlots.length < APP_SLOT_COUNTS[area]) {
      entries.add(appEntry);
    }
  } else if (kind === 'replace') {
    update = placeApp(slot, app);
    if (!entries.has(appEntry)) {
      entries.delete(toEntry(slot));
      entries.add(appEntry);
    }
  } else if (kind === 'remove') {
    update = removeSlot(slot.id);
    entries.delete(toEntry(slot));
  } else {
    update = moveSlot(slot.id, slot.index + (kind === 'moveLeft' ? -1 : 1));
  }

  const after = update({ ...EMPTY_DATA, appSlots: before }).appSlots ?? before;
  return { after, expectedEntries: [...entries].sort() };
}

function assertAfterEveryEdit(assertTransition: (transition: Transition) => void): void {
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(initialSlotsArbitrary, editsArbitrary, (initialSlots, edits) => {
      let slots = initialSlots;
      for (const edit of edits) {
        const transition = applyEdit(slots, edit);
        assertTransition(transition);
        slots = transition.after;
      }
    }),
    { seed: 1, numRuns: 100 },
  );
}

describe('any series of add, replace, move and remove', () => {
  test('keeps each app exactly once, unless it was removed or replaced', () => {
    assertAfterEveryEdit(({ after, expectedEntries }) => {
      expect(after.map(toEntry).sort()).toEqual(expectedEntries);
    });
  });

  test('never puts two apps at one position', () => {
    assertAfterEveryEdit(({ after }) => {
      expect(new Set(after.map(slot => `${slot.area}:${slot.index}`)).size).toBe(after.length);
    });
  });

  test('keeps every index within the limit of its area', () => {
    assertAfterEveryEdit(({ after }) => {
      const invalidSlots = after.filter(
        ({ area, index }) => index < 0 || index >= APP_SLOT_COUNTS[area],
      );
      expect(invalidSlots).toEqual([]);
    });
  });
});
