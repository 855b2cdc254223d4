import { MAX_LOCATION_SENDS } from '../../constants/limits';
import type { SmsResult } from '../../device/SmsGateway';
import type { LocationSend } from '../../storage/records/locationSend';
import type { DataUpdate } from '../../storage/store';

export function toLogOutcome(result: SmsResult, hasFix: boolean): LocationSend['outcome'] {
  if (result.outcome === 'failed' && result.reason === 'permission_denied') {
    return 'denied';
  }
  return result.outcome === 'sent' && !hasFix ? 'no_fix' : result.outcome;
}

/** Prepends `entry`, replacing any entry with the same id. */
export function addLocationSend(entry: LocationSend): DataUpdate {
  return ({ locationSends }) => ({
    locationSends: [entry, ...locationSends.filter(({ id }) => id !== entry.id)].slice(
      0,
      MAX_LOCATION_SENDS,
    ),
  });
}

export function setLocationSendOutcome(id: string, outcome: LocationSend['outcome']): DataUpdate {
  return ({ locationSends }) => ({
    locationSends: locationSends.map(entry => (entry.id === id ? { ...entry, outcome } : entry)),
  });
}
