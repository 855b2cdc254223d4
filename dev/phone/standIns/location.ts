import { LAST_KNOWN_FIX_MAX_AGE_MS } from '../../../src/constants/limits';
import {
  RELAXED_ACCURACY_DELAY_MS,
  RELAXED_ACCURACY_M,
  TARGET_ACCURACY_M,
} from '../../../src/constants/location';
import type { LocationFix, LocationSource } from '../../../src/device/LocationSource';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { Position } from '../PhoneConfig';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

const APPROXIMATE_ACCURACY_M = 2000;

function approximatePosition({ lat, lng }: Position): Position {
  return {
    lat: Number(lat.toFixed(2)),
    lng: Number(lng.toFixed(2)),
    accuracyM: APPROXIMATE_ACCURACY_M,
  };
}

/** How long a search waits for a better fix than one of `accuracyM`. */
function getMinSearchDurationMs(accuracyM: number): number {
  if (accuracyM <= TARGET_ACCURACY_M) {
    return 0;
  }
  return accuracyM <= RELAXED_ACCURACY_M ? RELAXED_ACCURACY_DELAY_MS : Infinity;
}

export function createLocationSource(system: PhoneSystem, process: AppProcess): LocationSource {
  const { state, runtime, scheduler, surfaces } = system;

  /** Android withholds positions silently, so a search without access runs to its timeout. */
  function hasLocationAccess(): boolean {
    const { locationOn, permissions, apiLevel } = state.getState();
    const { isForeground, foregroundJobs } = runtime.getState();
    const isInUse = isForeground || foregroundJobs.some(job => job.isStartedInForeground);
    return locationOn && (isInUse || permissions.backgroundLocation || apiLevel < 29);
  }

  function isReceiverSuspended(): boolean {
    const isScreenOff = surfaces.getTopSurface()?.kind === 'screenOff';
    return isScreenOff && state.getState().isPowerSaveBlockingLocation;
  }

  function createFix(position: Position, ageMs: number, lastKnown: boolean): LocationFix {
    const { isLocationPrecise } = state.getState();
    const { lat, lng, accuracyM } = isLocationPrecise ? position : approximatePosition(position);
    return { lat, lng, accuracyM, lastKnown, measuredAt: system.getWallTime() - ageMs };
  }

  function getLastKnownFix(): LocationFix | null {
    const { lastKnownFix } = state.getState();
    if (lastKnownFix === null || !hasLocationAccess()) {
      return null;
    }
    const ageMs = scheduler.getTime() - lastKnownFix.measuredAt;
    return ageMs < LAST_KNOWN_FIX_MAX_AGE_MS ? createFix(lastKnownFix, ageMs, true) : null;
  }

  function searchForFix(timeoutMs: number, resolve: (fix: LocationFix | null) => void): void {
    const startTime = scheduler.getTime();
    let freshFix: LocationFix | null = null;
    let cancelArrival: Unsubscribe | undefined;
    scheduleArrival();
    const unsubscribe = process.fixChange.subscribe(scheduleArrival);
    const cancelTimeout = scheduler.schedule(timeoutMs, () =>
      finishSearch(freshFix ?? getLastKnownFix()),
    );
    const cancelRelaxTimer = scheduler.schedule(RELAXED_ACCURACY_DELAY_MS, finishIfAccurate);

    function scheduleArrival(): void {
      cancelArrival?.();
      const { fix } = state.getState();
      if (fix !== null) {
        cancelArrival = scheduler.schedule(fix.afterMs, () => receivePosition(fix));
      }
    }

    function receivePosition(position: Position): void {
      if (process.isAlive() && hasLocationAccess() && !isReceiverSuspended()) {
        state.setState({ lastKnownFix: { ...position, measuredAt: scheduler.getTime() } });
        freshFix = createFix(position, 0, false);
        finishIfAccurate();
      }
    }

    function finishIfAccurate(): void {
      if (freshFix === null) {
        return;
      }
      const isAccurate =
        scheduler.getTime() - startTime >= getMinSearchDurationMs(freshFix.accuracyM);
      if (isAccurate || !state.getState().isLocationPrecise) {
        finishSearch(freshFix);
      }
    }

    function finishSearch(fix: LocationFix | null): void {
      cancelArrival?.();
      cancelTimeout();
      cancelRelaxTimer();
      unsubscribe();
      resolve(fix);
    }
  }

  return {
    async getFix(timeoutMs) {
      const { locationOn, permissions } = state.getState();
      if (!locationOn || !permissions.location) {
        return null;
      }
      return new Promise(resolve => searchForFix(timeoutMs, resolve));
    },
  };
}
