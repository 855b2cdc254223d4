import { useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/Unsubscribe';
import { useServices } from './useServices';

/**
 * Returns the wall-clock time rounded down to `intervalMs`. The component renders when that value
 * or the time zone changes, including after a resume.
 */
export function useCurrentTime(intervalMs: number): number {
  const { device } = useServices();
  const { clock } = device;

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      function handleTick(): void {
        cancelTimer?.();
        if (device.window.isForeground()) {
          cancelTimer = clock.startTimer(intervalMs - (clock.getTime() % intervalMs), handleTick);
        }
        onChange();
      }
      const removeForegroundListener = device.window.onForegroundChange(handleTick);
      const removeStatusListener = device.system.onStatusChange(handleTick);
      handleTick();
      return () => {
        cancelTimer?.();
        removeForegroundListener();
        removeStatusListener();
      };
    },
    [device, clock, intervalMs],
  );

  const snapshot = useSyncExternalStore(subscribe, () => {
    const time = Math.floor(clock.getTime() / intervalMs) * intervalMs;
    // The offset is part of the snapshot so that a new time zone causes a render.
    return `${time} ${clock.getUtcOffsetMs(time)}`;
  });
  return Number.parseInt(snapshot, 10);
}
