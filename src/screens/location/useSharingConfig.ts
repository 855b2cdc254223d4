import { useStoredData } from '../../hooks/useStoredData';
import type { SharingConfig } from '../../services/sharing/sharingConfig';

export function useSharingConfig(): SharingConfig {
  return {
    contacts: useStoredData(data => data.contacts),
    trustedRequesters: useStoredData(data => data.trustedRequesters),
    autoShares: useStoredData(data => data.autoShares),
    lowBatteryAlert: useStoredData(data => data.lowBatteryAlert),
  };
}
