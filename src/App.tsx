import { useEffect, useState } from 'react';
import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import type { Device } from './device/Device';
import { AppNavigator } from './screens/navigation/AppNavigator';
import { CrashScreen } from './screens/sos/CrashScreen';
import { StartupFailureScreen } from './screens/sos/StartupFailureScreen';
import type { Services } from './services/createServices';

interface AppProps {
  device: Device;
  /** `createServices(device)`. The entry point owns it, because it outlives the activity. */
  services: Promise<Services>;
}

export function App({ device, services: servicesPromise }: AppProps) {
  const [services, setServices] = useState<Services | 'pending' | 'failed'>('pending');

  useEffect(() => {
    servicesPromise.then(setServices, () => setServices('failed'));
  }, [servicesPromise]);

  if (services === 'pending') {
    return null;
  }
  const failureScreen = <StartupFailureScreen device={device} />;
  if (services === 'failed') {
    return failureScreen;
  }
  return (
    <ErrorBoundary renderFallback={() => failureScreen}>
      <AppProviders services={services}>
        <ErrorBoundary renderFallback={resetError => <CrashScreen onRestart={resetError} />}>
          <AppNavigator />
        </ErrorBoundary>
      </AppProviders>
    </ErrorBoundary>
  );
}
