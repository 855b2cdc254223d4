import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FunctionComponent, ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { isFirstRunPending } from '../../services/firstRun';
import { PinGate } from '../pin/PinGate';
import { useSosNavigation } from '../sos/useSosNavigation';
import { ROUTES } from './routes';
import { useSystemKeys } from './useSystemKeys';

const Stack = createNativeStackNavigator();

function renderGatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  return <PinGate access={ROUTES[route.name]?.access ?? 'setup'}>{children}</PinGate>;
}

export function AppNavigator() {
  const { store, setupSession } = useServices();
  const { colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  useSystemKeys(navigationRef);
  useSosNavigation(navigationRef);

  function endSetupSessionOnHome(): void {
    if (navigationRef.getCurrentRoute()?.name === 'Home') {
      setupSession.end();
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={endSetupSessionOnHome}
      onStateChange={endSetupSessionOnHome}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={isFirstRunPending(store.getState()) ? 'FirstRun' : 'Home'}
        screenLayout={renderGatedScreen}
        screenOptions={{
          headerShown: false,
          animation: 'none',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        {Object.entries(ROUTES).map(([name, { getComponent }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => FunctionComponent}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
