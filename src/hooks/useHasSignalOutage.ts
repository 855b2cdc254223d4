import { useEffect, useState } from 'react';
import { SECOND_MS } from '../constants/time';
import type { DeviceStatus } from '../device/DeviceStatus';
import type { Unsubscribe } from '../device/Unsubscribe';
import { useServices } from './useServices';

export const SIGNAL_OUTAGE_DELAY_MS = 30 * SECOND_MS;

/** Whether cell service has been absent for `SIGNAL_OUTAGE_DELAY_MS` without interruption. */
export function useHasSignalOutage(): boolean {
  const { device, deviceStatus } = useServices();
  const [hasOutage, setHasOutage] = useState(false);

  useEffect(() => {
    let cancelTimer: Unsubscribe | null = null;

    function handleStatus({ hasCellService }: DeviceStatus): void {
      if (!hasCellService) {
        cancelTimer ??= device.clock.startTimer(SIGNAL_OUTAGE_DELAY_MS, () => setHasOutage(true));
      } else if (cancelTimer !== null) {
        cancelTimer();
        cancelTimer = null;
        setHasOutage(false);
      }
    }

    handleStatus(deviceStatus.getState());
    const unsubscribe = deviceStatus.subscribe(handleStatus);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [device, deviceStatus]);

  return hasOutage;
}
