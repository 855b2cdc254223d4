import { useRuntimeState } from '../usePhone';
import { NavigationBar } from './NavigationBar';
import { PhoneDisplay } from './PhoneDisplay';
import { StatusBar } from './StatusBar';

export function PhoneFrame() {
  const barBackground = useRuntimeState(runtime =>
    runtime.surfaces.length === 0 ? runtime.systemBarBackground : 'dark',
  );
  return (
    <main className="phone-frame" data-bar-background={barBackground}>
      <StatusBar />
      <PhoneDisplay />
      <NavigationBar />
    </main>
  );
}
