import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { getLockoutRemainingMs } from '../../services/pin/pinLockout';

/** Counts down the remaining seconds of the PIN lockout, to 0. */
export function useLockoutSeconds(): number {
  const { clock } = useServices().device;
  const pinLockout = useStoredData(data => data.pinLockout);
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  const remainingMs = getLockoutRemainingMs(pinLockout, clock.getUptime());

  useEffect(
    () =>
      remainingMs > 0 ? clock.startTimer(remainingMs % SECOND_MS || SECOND_MS, addTick) : undefined,
    [clock, remainingMs, tickCount],
  );
  return Math.ceil(remainingMs / SECOND_MS);
}
