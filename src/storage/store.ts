import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/time';
import type { Device } from '../device/Device';
import { withTimeout } from '../utils/timers';
import { deserializeData, serializeData, STORAGE_KEYS } from './serialization';
import { EMPTY_DATA, TABLE_NAMES, TABLES, type StoredData } from './tables';

/** After this, Home and SOS start without the data, which is published when the read completes. */
const INITIAL_LOAD_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns the tables to replace. It must be pure, because `commit` can call it twice. */
export type DataUpdate = (data: StoredData) => Partial<StoredData>;

export interface StoreState {
  data: StoredData;
  /** `false` if storage could not be read. `data` is then empty, and every write fails. */
  isLoaded: boolean;
  /** A write failed, and `data` holds changes that storage does not. */
  hasUnsavedChanges: boolean;
}

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface DataStore extends ReadonlyStore<StoreState> {
  getData(): StoredData;
  /** For edits: validates, writes, then publishes. Rejects, changing nothing, on any failure. */
  commit(update: DataUpdate): Promise<void>;
  /**
   * For safety paths: publishes synchronously, then writes. Resolves whether the write succeeded,
   * and never rejects. An unsaved change is included in the next write.
   */
  apply(update: DataUpdate): Promise<boolean>;
  /** Calls `callback` once: now if the data is loaded, or else when a retry loads it. */
  onLoad(callback: () => void): void;
  /** Retries a failed load or write. Never rejects. */
  synchronize(): Promise<boolean>;
}

function pickChangedTables(data: StoredData, baseline: StoredData): Partial<StoredData> {
  const changedNames = TABLE_NAMES.filter(name => data[name] !== baseline[name]);
  return Object.fromEntries(changedNames.map(name => [name, data[name]]));
}

function assertValidTables(tables: Partial<StoredData>): void {
  for (const name of TABLE_NAMES) {
    if (name in tables && TABLES[name].decode(tables[name]).rejectedValues.length > 0) {
      throw new Error(`update contains an invalid record in table "${name}"`);
    }
  }
}

export async function openDataStore({ storage, clock }: Device): Promise<DataStore> {
  const state = createStore<StoreState>(() => ({
    data: EMPTY_DATA,
    isLoaded: false,
    hasUnsavedChanges: false,
  }));
  let persistedData = EMPTY_DATA;
  let queueTail: Promise<unknown> = Promise.resolve();

  function getData(): StoredData {
    return state.getState().data;
  }

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function loadData(): Promise<void> {
    const data = deserializeData(await storage.getMany(STORAGE_KEYS));
    // The first write must include the quarantine, as it may overwrite the rejected originals.
    persistedData = data.quarantine.length > 0 ? { ...data, quarantine: [] } : data;
    state.setState({ data, isLoaded: true, hasUnsavedChanges: false });
  }

  async function writeData(data: StoredData): Promise<void> {
    if (!state.getState().isLoaded) {
      throw new Error('write refused because the stored data was not loaded');
    }
    const changedTables = pickChangedTables(data, persistedData);
    if (Object.keys(changedTables).length > 0) {
      await storage.setMany(serializeData(changedTables));
      persistedData = data;
    }
    if (state.getState().hasUnsavedChanges) {
      state.setState({ hasUnsavedChanges: false });
    }
  }

  async function flushChanges(): Promise<boolean> {
    try {
      await writeData(getData());
      return true;
    } catch {
      state.setState({ hasUnsavedChanges: true });
      return false;
    }
  }

  function apply(update: DataUpdate): Promise<boolean> {
    state.setState({ data: { ...getData(), ...update(getData()) } });
    return enqueue(flushChanges);
  }

  async function commitUpdate(update: DataUpdate): Promise<void> {
    const previousData = getData();
    const tables = update(previousData);
    assertValidTables(tables);
    const data = { ...previousData, ...tables };
    await writeData(data);
    if (getData() === previousData) {
      state.setState({ data });
    } else {
      // An `apply` ran during the write. Publishing `data` would discard its change.
      apply(update);
    }
  }

  function synchronize(): Promise<boolean> {
    return enqueue(() =>
      state.getState().isLoaded
        ? flushChanges()
        : loadData().then(
            () => true,
            () => false,
          ),
    );
  }

  function onLoad(callback: () => void): void {
    if (state.getState().isLoaded) {
      callback();
      return;
    }
    const unsubscribe = state.subscribe(({ isLoaded }) => {
      if (isLoaded) {
        unsubscribe();
        callback();
      }
    });
  }

  await withTimeout(clock, synchronize(), INITIAL_LOAD_TIMEOUT_MS, false);
  return {
    ...state,
    getData,
    commit: update => enqueue(() => commitUpdate(update)),
    apply,
    onLoad,
    synchronize,
  };
}
