import { useEffect, useEffectEvent } from 'react';
import { isSosRunning } from '../services/sos/eventQueries';
import { useServices } from './useServices';

/** Calls `showStatus` when the service requests it, and on the Home key while an SOS is running. */
export function useSosStatusRequest(showStatus: () => void): void {
  const { device, sos, store } = useServices();
  const handleRequest = useEffectEvent(showStatus);

  useEffect(
    () =>
      sos.subscribe((state, previousState) => {
        if (state.statusRequestCount !== previousState.statusRequestCount) {
          handleRequest();
        }
      }),
    [sos],
  );

  useEffect(
    () =>
      device.launcher.onHomeIntent(() => {
        if (isSosRunning(store.getData())) {
          handleRequest();
        }
      }),
    [device, store],
  );
}
