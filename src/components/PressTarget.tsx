import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET_SIZES } from '../constants/touch';
import { ModalRegistryContext } from '../hooks/useModal';
import { usePressHandlers } from '../hooks/usePressHandlers';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { speakControlLabel } from '../services/speech';
import { IsScrollableRefContext } from './ScrollGestureArea';

export interface PressTargetProps {
  /** The accessible name, which is also spoken when that setting is on. */
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  children: ReactNode;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Prevents the app from speaking `label`. */
  isSecret?: boolean;
  /** Takes accessibility focus when it appears. */
  hasInitialFocus?: boolean;
  /** Controls that share a group accept quick repeated presses. */
  repeatGroup?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control. */
export function PressTarget({
  label,
  onPress,
  children,
  role = 'button',
  isChecked,
  isDisabled = false,
  isSecret = false,
  hasInitialFocus = false,
  repeatGroup,
  style,
}: PressTargetProps) {
  const services = useServices();
  const { isReduceMotionEnabled } = useTheme();
  const { lastPressedViewRef } = useRequiredContext(ModalRegistryContext);
  const isInScrollableAreaRef = useContext(IsScrollableRefContext);
  const viewRef = useRef<View>(null);
  const isPendingRef = useRef(false);

  useEffect(() => {
    if (hasInitialFocus && viewRef.current !== null) {
      services.device.feedback.setAccessibilityFocus(viewRef.current);
    }
  }, [hasInitialFocus, services]);

  async function handlePress(): Promise<void> {
    if (isDisabled || isPendingRef.current) {
      return;
    }
    lastPressedViewRef.current = viewRef;
    services.setupSession.recordActivity();
    if (!isSecret) {
      speakControlLabel(services, label);
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      await result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  const { isPressed, handlers } = usePressHandlers(handlePress, isInScrollableAreaRef, repeatGroup);
  const pressedStyle = isReduceMotionEnabled ? styles.dimmed : styles.scaled;

  return (
    <View
      ref={viewRef}
      accessible
      tabIndex={0}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-disabled={isDisabled}
      style={[styles.target, style, isPressed && !isDisabled && pressedStyle]}
      {...handlers}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_SIZES.minimum, minHeight: TARGET_SIZES.minimum, cursor: 'pointer' },
  scaled: { opacity: 0.8, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.6 },
});
