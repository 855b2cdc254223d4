import type { DeviceStatus } from '../../device/DeviceStatus';
import type { SosRecipient } from '../../storage/records/sos';
import type { StoreState } from '../../storage/store';
import { listEnabledFeatures } from '../sharing/sharingConfig';
import { getSosTargets, sortSosRecipients, type SosTargets } from '../sos/sosRecipients';

/** The input of every safety rule: the phone, the store, and the features that are in use. */
export interface SafetyContext extends StoreState, SosTargets {
  status: DeviceStatus;
  /** The recipients that the SOS mode texts or calls, in order. */
  reachableRecipients: SosRecipient[];
  usesSosSms: boolean;
  usesSosCalls: boolean;
  /** `false` while sharing is suspended. */
  usesSharing: boolean;
  usesRemoteRequests: boolean;
  hasSuspendedSharing: boolean;
}

export function createSafetyContext(storeState: StoreState, status: DeviceStatus): SafetyContext {
  const { data } = storeState;
  const { smsRecipients, callRecipients } = getSosTargets(data);
  const sharingFeatures = listEnabledFeatures(data, status);
  const { isSuspended } = data.sharingState;
  return {
    ...storeState,
    status,
    smsRecipients,
    callRecipients,
    reachableRecipients: sortSosRecipients([...new Set([...smsRecipients, ...callRecipients])]),
    usesSosSms: smsRecipients.length > 0,
    usesSosCalls: callRecipients.length > 0,
    usesSharing: sharingFeatures.length > 0 && !isSuspended,
    usesRemoteRequests: sharingFeatures.includes('request') && !isSuspended,
    hasSuspendedSharing: sharingFeatures.length > 0 && isSuspended,
  };
}
