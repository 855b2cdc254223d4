import { useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { PRESS_SLIDE_TOLERANCE_DP } from '../constants/touch';
import { getDistance, type Point } from '../services/pressDebouncer';
import { createAccessibilityClickProps } from '../utils/accessibilityClick';
import { useServices } from './useServices';

function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/**
 * Returns `View` handlers for a tremor-tolerant press. `Pressable` measures a slide from the
 * control's edge and cannot veto a press by its start time, so this uses the responder system.
 */
export function usePressHandlers(
  onPress: () => void,
  isInScrollableAreaRef: RefObject<boolean>,
  repeatGroup?: string,
) {
  const { pressDebouncer } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  /** `null` while no touch is down, or the touch is a bounce. */
  const startPointRef = useRef<Point | null>(null);

  function cancelPress(): void {
    startPointRef.current = null;
    setIsPressed(false);
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event: GestureResponderEvent) {
      const point = getTouchPoint(event);
      if (!pressDebouncer.isBounce({ point, repeatGroup })) {
        startPointRef.current = point;
        setIsPressed(true);
      }
      // `true` stops a native ScrollView from taking the touch: see `ScrollGestureArea`. On
      // Android it also cancels every gesture, such as another finger's hold on SOS.
      return isInScrollableAreaRef.current;
    },
    onResponderRelease(event: GestureResponderEvent) {
      const startPoint = startPointRef.current;
      const point = getTouchPoint(event);
      cancelPress();
      pressDebouncer.recordRelease({ point, repeatGroup });
      if (startPoint !== null && getDistance(startPoint, point) <= PRESS_SLIDE_TOLERANCE_DP) {
        onPress();
      }
    },
    onResponderTerminate: cancelPress,
    ...createAccessibilityClickProps(onPress),
  };
  return { isPressed, handlers };
}
