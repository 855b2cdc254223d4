import type { QuarantinedRecord } from '../../storage/records/quarantine';
import type { StoredData, TableName } from '../../storage/tables';

/** Tables that are not listed hold logs and runtime state, which nobody can enter again. */
const TABLE_NAMES_BY_AREA = {
  sos: ['sosRecipients', 'sosSettings'],
  contacts: ['contacts'],
  medical: ['medicalRecord', 'medications'],
  sharing: ['trustedRequesters', 'autoShares', 'lowBatteryAlert'],
  apps: ['appSlots'],
  settings: ['settings'],
} satisfies Record<string, TableName[]>;

export type DataArea = keyof typeof TABLE_NAMES_BY_AREA;

/** Returns the editable areas that have an unacknowledged record in `quarantine`. */
export function listDamagedAreas(quarantine: QuarantinedRecord[]): DataArea[] {
  const damagedTableNames = quarantine
    .filter(record => !record.isAcknowledged)
    .map(record => record.tableName);
  return (Object.keys(TABLE_NAMES_BY_AREA) as DataArea[]).filter(area =>
    TABLE_NAMES_BY_AREA[area].some(tableName => damagedTableNames.includes(tableName)),
  );
}

/** A `DataUpdate`. The records themselves are preserved. */
export function acknowledgeDamagedRecords({ quarantine }: StoredData): Partial<StoredData> {
  return { quarantine: quarantine.map(record => ({ ...record, isAcknowledged: true })) };
}
