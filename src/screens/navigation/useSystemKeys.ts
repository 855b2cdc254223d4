import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useServices } from '../../hooks/useServices';

export type NavigationRef = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Gives the Back and Home keys a launcher's behaviour. */
export function useSystemKeys(navigationRef: NavigationRef): void {
  const { device, deviceStatus } = useServices();

  // A layout effect subscribes before the screens' effects, so their handlers take precedence.
  useLayoutEffect(
    () =>
      device.window.onBackKey(() => {
        if (navigationRef.canGoBack()) {
          navigationRef.goBack();
          return true;
        }
        return deviceStatus.getState().isDefaultHome;
      }),
    [device, deviceStatus, navigationRef],
  );

  useEffect(
    () =>
      device.launcher.onHomeIntent(() => {
        if (navigationRef.canGoBack()) {
          navigationRef.dispatch(StackActions.popToTop());
        }
      }),
    [device, navigationRef],
  );
}
