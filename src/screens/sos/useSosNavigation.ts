import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSosStatusRequest } from '../../hooks/useSosStatusRequest';
import { isSosRunning } from '../../services/sos/eventQueries';
import type { NavigationRef } from '../navigation/useSystemKeys';

/** Shows the SOS status over any screen. Call it after `useSystemKeys`, which pops to Home. */
export function useSosNavigation(navigationRef: NavigationRef): void {
  const { store } = useServices();

  const showStatus = useCallback(() => {
    if (navigationRef.isReady()) {
      Keyboard.dismiss();
      // A push, because a form with changes would block a pop to an earlier status screen.
      navigationRef.navigate('SosStatus');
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
