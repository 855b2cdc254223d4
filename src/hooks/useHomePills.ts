import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listHomePills, type PillName } from '../services/safety/homePills';
import { createSafetyContext } from '../services/safety/safetyContext';
import { useHasSignalOutage } from './useHasSignalOutage';
import { useServices } from './useServices';

/** Causes a render only when the list of pills changes. */
export function useHomePills(): PillName[] {
  const { store, deviceStatus } = useServices();
  const selectPills = useShallow(listHomePills);
  // A pill moves the contact tiles, so a brief loss of signal must not show one.
  const hasCellService = !useHasSignalOutage();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [store.subscribe(onChange), deviceStatus.subscribe(onChange)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, deviceStatus],
  );

  return useSyncExternalStore(subscribe, () =>
    selectPills(
      createSafetyContext(store.getState(), { ...deviceStatus.getState(), hasCellService }),
    ),
  );
}
