import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsDataLoaded(): boolean {
  return useStore(useServices().store, state => state.isLoaded);
}
