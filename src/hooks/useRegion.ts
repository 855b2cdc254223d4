import { useDeviceStatus } from './useDeviceStatus';
import { useStoredData } from './useStoredData';

/** The region for national phone numbers. */
export function useRegion(): string | null {
  const regionOverride = useStoredData(data => data.settings.regionOverride);
  const deviceRegion = useDeviceStatus(status => status.region);
  return regionOverride ?? deviceRegion;
}
