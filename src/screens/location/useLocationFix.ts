import { useEffect, useState } from 'react';
import { PREVIEW_FIX_MAX_AGE_MS } from '../../constants/sharing';
import { MINUTE_MS } from '../../constants/time';
import type { LocationFix } from '../../device/LocationSource';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { findLocationFix } from '../../services/locationFix';

interface SearchResult {
  fix: LocationFix | null;
  completedAt: number;
}

/** Locates on mount, and again whenever the result is out of date, unless `isPaused`. */
export function useLocationFix(isPaused: boolean) {
  const { device } = useServices();
  const time = useCurrentTime(MINUTE_MS);
  const [result, setResult] = useState<SearchResult | null>(null);
  const isOutOfDate =
    result === null || Math.abs(time - result.completedAt) >= PREVIEW_FIX_MAX_AGE_MS;
  const isLocating = isOutOfDate && !isPaused;

  useEffect(() => {
    if (isLocating) {
      findLocationFix(device).then(fix => setResult({ fix, completedAt: device.clock.getTime() }));
    }
  }, [device, isLocating]);

  return { isLocating, fix: result?.fix ?? null, restartSearch: () => setResult(null) };
}
