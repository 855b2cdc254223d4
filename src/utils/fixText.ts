import type { Clock } from '../device/Clock';
import type { LocationFix } from '../device/LocationSource';
import { toLocalIsoTime } from './localTime';
import { buildMapLink } from './mapLink';

/** Returns the interpolation values that describe `fix` in an SMS. They ignore the locale. */
export function getFixTextValues(clock: Clock, fix: LocationFix) {
  return {
    link: buildMapLink(fix),
    accuracy: String(Math.max(1, Math.round(fix.accuracyM))),
    time: toLocalIsoTime(clock, fix.measuredAt),
  };
}
