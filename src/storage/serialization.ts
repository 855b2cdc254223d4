import type { QuarantinedRecord } from './records/quarantine';
import { EMPTY_DATA, TABLE_NAMES, TABLES, type StoredData, type TableName } from './tables';

/** Raise it, and migrate in `deserializeData`, when a released record no longer validates. */
export const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';

export const STORAGE_KEYS = [FORMAT_VERSION_KEY, ...TABLE_NAMES];

const MEDICAL_TABLE_NAMES: string[] = ['medicalRecord', 'medications'] satisfies TableName[];

function deserializeTable(name: TableName, json: string) {
  try {
    const { value, rejectedValues } = TABLES[name].decode(JSON.parse(json));
    return { value, rejectedJson: rejectedValues.map(rejected => JSON.stringify(rejected)) };
  } catch {
    return { value: TABLES[name].defaultValue, rejectedJson: [json] };
  }
}

function isSameRecord(first: QuarantinedRecord, second: QuarantinedRecord): boolean {
  return first.tableName === second.tableName && first.json === second.json;
}

/** Loads every valid record, and moves each invalid one to `quarantine`. */
export function deserializeData(entries: Record<string, string | null>): StoredData {
  const storedVersion = Number(entries[FORMAT_VERSION_KEY]);
  if (storedVersion > FORMAT_VERSION) {
    throw new Error(`formatVersion ${storedVersion} is newer than ${FORMAT_VERSION}`);
  }
  let data = EMPTY_DATA;
  const rejectedRecords: QuarantinedRecord[] = [];
  for (const tableName of TABLE_NAMES) {
    const tableJson = entries[tableName];
    if (typeof tableJson === 'string') {
      const { value, rejectedJson } = deserializeTable(tableName, tableJson);
      data = { ...data, [tableName]: value };
      rejectedJson.forEach(json =>
        rejectedRecords.push({ tableName, json, isAcknowledged: false }),
      );
    }
  }
  if (rejectedRecords.some(({ tableName }) => MEDICAL_TABLE_NAMES.includes(tableName))) {
    data = { ...data, medicalRecord: { ...data.medicalRecord, isDamaged: true } };
  }
  // An invalid record is rejected again on every load until its table is rewritten.
  const { quarantine } = data;
  const newRecords = rejectedRecords.filter(
    record => !quarantine.some(known => isSameRecord(known, record)),
  );
  return { ...data, quarantine: [...quarantine, ...newRecords] };
}

export function serializeData(tables: Partial<StoredData>): Record<string, string> {
  const entries = Object.entries(tables).map(([name, value]) => [name, JSON.stringify(value)]);
  return { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION), ...Object.fromEntries(entries) };
}
