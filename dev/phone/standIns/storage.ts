import type { KeyValueStorage } from '../../../src/device/KeyValueStorage';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createKeyValueStorage({ state }: PhoneSystem): KeyValueStorage {
  return {
    async getMany(keys) {
      const { storage, isStorageReadFailing } = state.getState();
      if (isStorageReadFailing) {
        throw new Error('getMany failed because isStorageReadFailing is set');
      }
      return Object.fromEntries(keys.map(key => [key, storage[key] ?? null]));
    },
    async setMany(entries) {
      const { storage, isStorageWriteFailing } = state.getState();
      if (isStorageWriteFailing) {
        throw new Error('setMany failed because isStorageWriteFailing is set');
      }
      state.setState({ storage: { ...storage, ...entries } });
    },
  };
}
