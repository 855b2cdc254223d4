/** Vendors whose own battery manager stops background work. No API reports its state. */
export type BatteryManagerName = 'samsung' | 'xiaomi' | 'huawei' | 'oppo' | 'vivo';

const BATTERY_MANAGERS_BY_MANUFACTURER = new Map<string, BatteryManagerName>([
  ['samsung', 'samsung'],
  ['xiaomi', 'xiaomi'],
  ['redmi', 'xiaomi'],
  ['poco', 'xiaomi'],
  ['huawei', 'huawei'],
  ['honor', 'huawei'],
  ['oppo', 'oppo'],
  ['oneplus', 'oppo'],
  ['realme', 'oppo'],
  ['vivo', 'vivo'],
  ['iqoo', 'vivo'],
]);

export function findBatteryManager(manufacturer: string): BatteryManagerName | undefined {
  return BATTERY_MANAGERS_BY_MANUFACTURER.get(manufacturer.trim().toLowerCase());
}
