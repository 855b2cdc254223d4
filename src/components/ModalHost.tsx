import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ModalRegistryContext, type ModalRegistry } from '../hooks/useModal';
import { useServices } from '../hooks/useServices';

type ViewRef = ModalRegistry['lastPressedViewRef']['current'];

/** Renders dialogs and sheets above `children`, and returns accessibility focus when they close. */
export function ModalHost({ children }: { children: ReactNode }) {
  const { feedback } = useServices().device;
  const [modalCount, setModalCount] = useState(0);
  const lastPressedViewRef = useRef<ViewRef>(null);
  const hasModal = modalCount > 0;

  const registry = useMemo(
    (): ModalRegistry => ({
      lastPressedViewRef,
      registerModal() {
        setModalCount(count => count + 1);
        return () => setModalCount(count => count - 1);
      },
    }),
    [],
  );

  useEffect(() => {
    const openerRef = hasModal ? lastPressedViewRef.current : null;
    return () => {
      if (openerRef?.current) {
        feedback.setAccessibilityFocus(openerRef.current);
      }
    };
  }, [feedback, hasModal]);

  return (
    <ModalRegistryContext value={registry}>
      <Portal.Host>
        <View aria-hidden={hasModal} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </ModalRegistryContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
