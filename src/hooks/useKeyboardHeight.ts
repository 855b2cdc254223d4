import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The on-screen keyboard's height above the bottom safe-area inset, in dp. */
export function useKeyboardHeight(): number {
  const { device } = useServices();
  const [heightDp, setHeightDp] = useState(0);
  useEffect(() => device.window.onKeyboardHeightChange(setHeightDp), [device]);
  return heightDp;
}
