import { LOAD_RETRY_INTERVAL_MS, LOAD_RETRY_WINDOW_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { SosEvent } from '../../storage/records/sosEvent';
import { sleep } from '../../utils/timers';
import type { ServiceContext } from '../ServiceContext';
import { getCurrentAgeMs } from './eventAge';

/** Whether `event`, which began before the data had loaded, should still alert the recipients. */
export function isAwaitingLoad(event: SosEvent, clock: Clock): boolean {
  return !event.isStopped && getCurrentAgeMs(event, clock) < LOAD_RETRY_WINDOW_MS;
}

/** Reads storage again until it loads or the window of `event` ends, also with the screen off. */
export function retryLoad({ device, store }: ServiceContext, event: SosEvent): Promise<void> {
  return device.background.runForegroundJob('sos', async () => {
    while (!store.getState().isLoaded && isAwaitingLoad(event, device.clock)) {
      store.synchronize();
      await sleep(device.clock, LOAD_RETRY_INTERVAL_MS);
    }
  });
}
