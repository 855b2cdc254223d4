import { memo } from 'react';
import { useStore } from 'zustand';
import { App } from '../src/App';
import type { PhoneSystem } from './phone/system/PhoneSystem';

/** Mounts the app while its process has an activity. As on Android, nothing above re-renders it. */
export const AppActivity = memo(function Activity({ system }: { system: PhoneSystem }) {
  const app = useStore(system.runtime, runtime => (runtime.hasActivity ? runtime.app : null));
  return app && <App key={app.process.id} device={app.device} services={app.services} />;
});
