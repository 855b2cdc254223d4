import { useStore } from 'zustand';
import { createSafetyContext, type SafetyContext } from '../services/safety/safetyContext';
import { useServices } from './useServices';

/** Renders on every change of the store or the device status, so Home uses `useHomePills`. */
export function useSafetyContext(): SafetyContext {
  const { store, deviceStatus } = useServices();
  return createSafetyContext(useStore(store), useStore(deviceStatus));
}
