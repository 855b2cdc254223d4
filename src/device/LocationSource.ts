export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  lastKnown: boolean;
  /** Wall-clock epoch milliseconds at which the position was measured. */
  measuredAt: number;
}

export interface LocationSource {
  /**
   * Waits up to `timeoutMs` for a fresh fix, then falls back to a last known fix younger than
   * `LAST_KNOWN_FIX_MAX_AGE_MS`, then to `null`. With location off or its permission denied, it
   * resolves `null` immediately. Concurrent calls are independent.
   */
  getFix(timeoutMs: number): Promise<LocationFix | null>;
}
