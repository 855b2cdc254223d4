import { useStore } from 'zustand';
import type { StoredData } from '../storage/tables';
import { useServices } from './useServices';

/** `selector` must return a primitive or a stored object, never a newly built one. */
export function useStoredData<Value>(selector: (data: StoredData) => Value): Value {
  return useStore(useServices().store, state => selector(state.data));
}
