import { useCallback, useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSosStatusRequest } from '../../hooks/useSosStatusRequest';
import { isSosRunning } from '../../services/sos/eventQueries';
import type { NavigationRef } from '../navigation/useSystemKeys';

/** Shows the SOS status over any screen. Call it after `useSystemKeys`, which pops to Home. */
export function useSosNavigation(navigationRef: NavigationRef): void {
  const { store } = useServices();

  const showStatus = useCallback(() => {
    if (navigationRef.isReady()) {
      navigationRef.navigate('SosStatus', undefined, { pop: true });
    }
  }, [navigationRef]);

  useSosStatusRequest(showStatus);

  useEffect(() => {
    function showResumedSos(): void {
      if (isSosRunning(store.getData())) {
        showStatus();
      }
    }
    showResumedSos();
    return navigationRef.addListener('ready', showResumedSos);
  }, [navigationRef, showStatus, store]);
}
