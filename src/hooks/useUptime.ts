import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the monotonic `elapsedMs`, and renders the component every `intervalMs`. */
export function useUptime(intervalMs: number): number {
  const { clock } = useServices().device;
  const [elapsedMs, setElapsedMs] = useState(() => clock.getUptime().elapsedMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, handleTick);
    function handleTick(): void {
      cancelTimer = clock.startTimer(intervalMs, handleTick);
      setElapsedMs(clock.getUptime().elapsedMs);
    }
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return elapsedMs;
}
