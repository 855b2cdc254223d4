import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** While mounted, replaces the Back key's navigation with `onBack`, unless that is `undefined`. */
export function useBackKey(onBack: (() => void) | undefined): void {
  const { device } = useServices();
  const isEnabled = onBack !== undefined;
  const handleBackKey = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(
    () => (isEnabled ? device.window.onBackKey(() => handleBackKey()) : undefined),
    [device, isEnabled],
  );
}
