import { serializeData } from '../../src/storage/serialization';
import { EMPTY_DATA, type StoredData, type TableName } from '../../src/storage/tables';
import type { PhonePatch } from '../phone/PhoneConfig';
import { createPhoneState, type PhoneState } from '../phone/PhoneState';
import { mergePatch } from '../phone/system/configuration';
import { createFreshPreset } from './fresh';
import { createLargePreset } from './large';
import { createSamplePreset } from './sample';

const PRESET_FACTORIES = {
  sample: createSamplePreset,
  fresh: createFreshPreset,
  large: createLargePreset,
};

export type PresetName = keyof typeof PRESET_FACTORIES;

type DataOverrides = {
  [Name in TableName]?: StoredData[Name] extends unknown[]
    ? StoredData[Name]
    : Partial<StoredData[Name]>;
};

/** Describes a new phone. It is JSON-serialisable. */
export interface PhoneSetup {
  /** Default: `sample`. */
  preset?: PresetName;
  /** A list replaces the preset's table, and a single record is merged into it. */
  data?: DataOverrides;
  /** Raw storage entries, applied after `data`. */
  storage?: Record<string, string>;
  state?: PhonePatch;
  /** The wall-clock time, as epoch milliseconds or an ISO 8601 string. */
  time?: number | string;
}

function mergeData(data: Partial<StoredData>, overrides: DataOverrides): Partial<StoredData> {
  const tables = (Object.keys(overrides) as TableName[]).map(name => {
    const override = overrides[name];
    const table = data[name] ?? EMPTY_DATA[name];
    return [name, Array.isArray(override) ? override : { ...table, ...override }];
  });
  return { ...data, ...Object.fromEntries(tables) };
}

export function createInitialState(setup: PhoneSetup, monotonicTime: number): PhoneState {
  const preset = PRESET_FACTORIES[setup.preset ?? 'sample']();
  const data = mergeData(preset.data, setup.data ?? {});
  const storage = Object.keys(data).length > 0 ? serializeData(data) : {};
  const state = {
    ...createPhoneState(monotonicTime),
    ...preset.state,
    storage: { ...storage, ...setup.storage },
    wallClockOffsetMs: new Date(setup.time ?? monotonicTime).getTime() - monotonicTime,
  };
  return mergePatch(state, setup.state ?? {}, monotonicTime);
}
