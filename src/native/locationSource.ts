import { LAST_KNOWN_FIX_MAX_AGE_MS } from '../constants/limits';
import {
  RELAXED_ACCURACY_DELAY_MS,
  RELAXED_ACCURACY_M,
  TARGET_ACCURACY_M,
} from '../constants/location';
import { SECOND_MS } from '../constants/time';
import type { Clock } from '../device/Clock';
import type { LocationFix, LocationSource } from '../device/LocationSource';
import NativeLocation, { type NativeFix } from './specs/NativeLocation';

/** A provider can replay a cached fix to a new listener. */
const FRESH_FIX_MAX_AGE_MS = 30 * SECOND_MS;

export function createLocationSource(clock: Clock): LocationSource {
  let nextRequestId = 1;

  function toLocationFix({ ageMs, ...position }: NativeFix, lastKnown: boolean): LocationFix {
    return { ...position, lastKnown, measuredAt: clock.getTime() - ageMs };
  }

  /** Resolves the first fix within `targetAccuracyM`, else the most accurate at `timeoutMs`. */
  function findFreshFix(timeoutMs: number, targetAccuracyM: number): Promise<LocationFix | null> {
    return new Promise(resolve => {
      const requestId = nextRequestId++;
      let acceptedAccuracyM = targetAccuracyM;
      let bestFix: LocationFix | null = null;

      function finishSearch(): void {
        cancelTimeout();
        cancelRelaxTimer();
        subscription.remove();
        NativeLocation.stopUpdates(requestId);
        resolve(bestFix);
      }

      function finishIfAccurate(): void {
        if (bestFix !== null && bestFix.accuracyM <= acceptedAccuracyM) {
          finishSearch();
        }
      }

      const cancelTimeout = clock.startTimer(timeoutMs, finishSearch);
      const cancelRelaxTimer = clock.startTimer(RELAXED_ACCURACY_DELAY_MS, () => {
        acceptedAccuracyM = Math.max(acceptedAccuracyM, RELAXED_ACCURACY_M);
        finishIfAccurate();
      });
      const subscription = NativeLocation.onFix(event => {
        const isFresh = event.requestId === requestId && event.fix.ageMs <= FRESH_FIX_MAX_AGE_MS;
        if (isFresh && event.fix.accuracyM <= (bestFix?.accuracyM ?? Infinity)) {
          bestFix = toLocationFix(event.fix, false);
          finishIfAccurate();
        }
      });
      NativeLocation.startUpdates(requestId, timeoutMs);
    });
  }

  async function findLastKnownFix(): Promise<LocationFix | null> {
    const [newestFix] = (await NativeLocation.getLastKnownFixes())
      .filter(({ ageMs }) => ageMs >= 0 && ageMs < LAST_KNOWN_FIX_MAX_AGE_MS)
      .sort((first, second) => first.ageMs - second.ageMs);
    return newestFix === undefined ? null : toLocationFix(newestFix, true);
  }

  async function findFix(timeoutMs: number): Promise<LocationFix | null> {
    const accessLevel = await NativeLocation.getAccessLevel();
    if (accessLevel === 'none') {
      return null;
    }
    // An approximate fix never improves, so the first one is final.
    const targetAccuracyM = accessLevel === 'precise' ? TARGET_ACCURACY_M : Infinity;
    return (await findFreshFix(timeoutMs, targetAccuracyM)) ?? findLastKnownFix();
  }

  return { getFix: timeoutMs => findFix(timeoutMs).catch(() => null) };
}
