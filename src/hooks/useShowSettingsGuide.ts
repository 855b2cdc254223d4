import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import type { SettingsGuideName } from '../services/safety/settingsGuides';
import { useIsScreenOpen } from './useIsScreenOpen';

/**
 * Returns a function that opens a guide, and resolves when its route leaves the stack. It opens
 * nothing once the calling screen has closed.
 */
export function useShowSettingsGuide(): (guideName: SettingsGuideName) => Promise<void> {
  // The container's listener still fires if the Home key removes the calling screen too.
  const navigation = useContext(NavigationContainerRefContext);
  if (navigation === undefined) {
    throw new Error('useShowSettingsGuide was called outside NavigationContainer');
  }
  const isScreenOpen = useIsScreenOpen();
  return useCallback(
    async guideName => {
      if (!isScreenOpen()) {
        return;
      }
      await new Promise<void>(resolve => {
        navigation.navigate('SettingsGuide', { guideName });
        const unsubscribe = navigation.addListener('state', () => {
          if (!navigation.getRootState()?.routes.some(route => route.name === 'SettingsGuide')) {
            unsubscribe();
            resolve();
          }
        });
      });
    },
    [navigation, isScreenOpen],
  );
}
