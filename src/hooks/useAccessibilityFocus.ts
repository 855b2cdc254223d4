import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from './useServices';

/** Returns a ref whose view takes accessibility focus on mount, and when `focusKey` changes. */
export function useAccessibilityFocus<Instance extends HostInstance>(
  focusKey?: string,
): RefObject<Instance | null> {
  const { feedback } = useServices().device;
  const ref = useRef<Instance>(null);
  useEffect(() => {
    if (ref.current !== null) {
      feedback.setAccessibilityFocus(ref.current);
    }
  }, [feedback, focusKey]);
  return ref;
}
