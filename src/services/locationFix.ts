import { LOCATION_FIX_TIMEOUT_MS } from '../constants/limits';
import { SECOND_MS } from '../constants/time';
import type { Device } from '../device/Device';
import type { LocationFix } from '../device/LocationSource';
import { withTimeout } from '../utils/timers';

/** Longer than the search's own timeout, so it applies only if the location source hangs. */
const SOURCE_TIMEOUT_MS = LOCATION_FIX_TIMEOUT_MS + SECOND_MS;

/** Never rejects: any failure of the location source resolves `null`. */
export async function findLocationFix({ clock, location }: Device): Promise<LocationFix | null> {
  try {
    return await withTimeout(
      clock,
      location.getFix(LOCATION_FIX_TIMEOUT_MS),
      SOURCE_TIMEOUT_MS,
      null,
    );
  } catch {
    return null;
  }
}
