import { createContext, useEffect, useEffectEvent, type RefObject } from 'react';
import { Keyboard, type HostInstance } from 'react-native';
import type { Unsubscribe } from '../device/Unsubscribe';
import { useBackKey } from './useBackKey';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useSosStatusRequest } from './useSosStatusRequest';

export interface ModalRegistry {
  /** Hides the screens from assistive technology until the returned function is called. */
  registerModal(): Unsubscribe;
  /** The control that receives accessibility focus when a modal closes. */
  lastPressedViewRef: RefObject<RefObject<HostInstance | null> | null>;
}

export const ModalRegistryContext = createContext<ModalRegistry | null>(null);

/** The shared behaviour of a dialog or sheet that is mounted only while it is open. */
export function useModal(onDismiss: () => void): void {
  const { device, setupSession } = useServices();
  const { registerModal } = useRequiredContext(ModalRegistryContext);
  const dismissModal = useEffectEvent(onDismiss);

  useBackKey(onDismiss);
  useSosStatusRequest(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(registerModal, [registerModal]);
  useEffect(() => device.launcher.onHomeIntent(() => dismissModal()), [device]);
  // A setup screen's modal must not remain usable above the PIN prompt.
  useEffect(
    () =>
      setupSession.subscribe((state, previousState) => {
        if (previousState.isActive && !state.isActive) {
          dismissModal();
        }
      }),
    [setupSession],
  );
}
