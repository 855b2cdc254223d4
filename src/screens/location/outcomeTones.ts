import type { StatusTone } from '../../components/StatusRow';
import type { LocationSend } from '../../storage/records/locationSend';

export const OUTCOME_TONES: Record<LocationSend['outcome'], StatusTone> = {
  pending: 'pending',
  sent: 'success',
  no_fix: 'warning',
  unconfirmed: 'warning',
  failed: 'error',
  denied: 'error',
};
