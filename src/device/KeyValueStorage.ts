/** The subset of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. Concurrent calls are unordered. */
  setMany(entries: Record<string, string>): Promise<void>;
}
