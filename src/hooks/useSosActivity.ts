import { getCurrentEvent, getSosActivity, type SosActivity } from '../services/sos/eventQueries';
import { useStoredData } from './useStoredData';

export function useSosActivity(): SosActivity {
  return useStoredData(data => getSosActivity(getCurrentEvent(data)));
}
