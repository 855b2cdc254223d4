import { LAST_KNOWN_FIX_MAX_AGE_MS } from '../../constants/limits';
import { SEARCH_RESULT_MAX_AGE_MS } from '../../constants/sos';
import type { Device } from '../../device/Device';
import type { LocationFix } from '../../device/LocationSource';
import type { SosEvent } from '../../storage/records/sosEvent';
import { findLocationFix } from '../locationFix';
import { toAgeMs, toWallClockTime } from './eventAge';
import type { EventUpdate } from './eventRepository';

/** Unlike a promise it is readable synchronously, so that a ready position costs no delay. */
export interface PositionSearch {
  isFinished: boolean;
  fix: LocationFix | null;
}

export function startPositionSearch(device: Device, onFinish: () => void): PositionSearch {
  const search: PositionSearch = { isFinished: false, fix: null };
  findLocationFix(device).then(fix => {
    search.isFinished = true;
    search.fix = fix;
    onFinish();
  });
  return search;
}

export function recordSearchResult(fix: LocationFix | null): EventUpdate {
  return event => {
    const { checkpoint, fixAgeMs } = event;
    const endAgeMs = checkpoint.ageMs;
    if (fix === null) {
      // A reboot clears Android's last known position, but not the event's.
      const hasRecentFix = fixAgeMs !== null && endAgeMs - fixAgeMs < LAST_KNOWN_FIX_MAX_AGE_MS;
      return { ...event, search: { endAgeMs, outcome: hasRecentFix ? 'last_known' : 'no_fix' } };
    }
    return {
      ...event,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: fix.accuracyM,
      fixAgeMs: toAgeMs(checkpoint, fix.measuredAt),
      search: { endAgeMs, outcome: fix.lastKnown ? 'last_known' : 'fresh' },
    };
  };
}

export function hasCurrentSearchResult({ checkpoint, search }: SosEvent): boolean {
  return search !== null && checkpoint.ageMs - search.endAgeMs < SEARCH_RESULT_MAX_AGE_MS;
}

/** Returns the position that the latest search produced. */
export function getEventFix(event: SosEvent): LocationFix | null {
  const { lat, lng, accuracyM, fixAgeMs, search, checkpoint } = event;
  const hasPosition = lat !== null && lng !== null && accuracyM !== null && fixAgeMs !== null;
  if (!hasPosition || search === null || search.outcome === 'no_fix') {
    return null;
  }
  const measuredAt = toWallClockTime(checkpoint, fixAgeMs);
  return { lat, lng, accuracyM, measuredAt, lastKnown: search.outcome === 'last_known' };
}
