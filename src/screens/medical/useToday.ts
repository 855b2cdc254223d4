import { MINUTE_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { toLocalIsoDate } from '../../utils/localTime';

/** Every time zone's midnight falls on a multiple of this interval. */
const UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the local calendar date as `YYYY-MM-DD`. */
export function useToday(): string {
  return toLocalIsoDate(useServices().device.clock, useCurrentTime(UPDATE_INTERVAL_MS));
}
