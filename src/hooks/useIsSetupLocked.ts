import { useStore } from 'zustand';
import { hasPin } from '../services/pin/pinService';
import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

export function useIsSetupLocked(): boolean {
  const isPinSet = useStoredData(data => hasPin(data.settings));
  const isSessionActive = useStore(useServices().setupSession, state => state.isActive);
  return isPinSet && !isSessionActive;
}
