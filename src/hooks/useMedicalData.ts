import { useShallow } from 'zustand/react/shallow';
import { selectMedicalData, type MedicalData } from '../services/medical/medicalData';
import { useStoredData } from './useStoredData';

export function useMedicalData(): MedicalData {
  return useStoredData(useShallow(selectMedicalData));
}
