import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnreadableDataScreen } from '../../components/UnreadableDataScreen';
import { useIsDataLoaded } from '../../hooks/useIsDataLoaded';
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
  const { t } = useTranslation();
  const isLoaded = useIsDataLoaded();
  const resolvedAccess = useStoredData(({ settings }) =>
    typeof access === 'function' ? access(settings) : access,
  );
  // Unloaded data has no PIN, and a draft of it would overwrite the stored record after a load.
  const isBlocked = (useIsSetupLocked() || !isLoaded) && resolvedAccess === 'setup';
  // Once shown, a screen stays mounted behind the prompt, so that its draft survives a relock.
  const [isMounted, setIsMounted] = useState(!isBlocked);
  if (!isBlocked && !isMounted) {
    setIsMounted(true);
  }

  return (
    <>
      {isMounted && <View style={isBlocked ? styles.hidden : styles.visible}>{children}</View>}
      {isBlocked &&
        (isLoaded ? <PinPrompt /> : <UnreadableDataScreen title={t('settings.title')} />)}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
