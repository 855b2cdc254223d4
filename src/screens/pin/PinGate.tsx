import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSetupLocked } from '../../hooks/useIsSetupLocked';
import { useStoredData } from '../../hooks/useStoredData';
import type { RouteDefinition } from '../navigation/RouteDefinition';
import { PinPrompt } from './PinPrompt';

interface PinGateProps {
  access: RouteDefinition<never>['access'];
  children: ReactNode;
}

/** Wraps every route, and replaces a `setup` screen with the PIN prompt while setup is locked. */
export function PinGate({ access, children }: PinGateProps) {
  const resolvedAccess = useStoredData(({ settings }) =>
    typeof access === 'function' ? access(settings) : access,
  );
  const isBlocked = useIsSetupLocked() && resolvedAccess === 'setup';
  // Once shown, a screen stays mounted behind the prompt, so that its draft survives a relock.
  const [isMounted, setIsMounted] = useState(!isBlocked);
  if (!isBlocked && !isMounted) {
    setIsMounted(true);
  }

  return (
    <>
      {isMounted && <View style={isBlocked ? styles.hidden : styles.visible}>{children}</View>}
      {isBlocked && <PinPrompt />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
