import { createContext, useContext, useRef, type Ref } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { SCROLL_THRESHOLD_DP } from '../constants/touch';

/** A ref, because only touch handlers read it, and a change must not render every control. */
export const IsScrollableRefContext = createContext({ current: false });

/**
 * Wraps controls inside a scroll view. A pressed control blocks native scrolling, whose 8 dp
 * threshold a tremor exceeds. Taking the responder at `SCROLL_THRESHOLD_DP` lifts that block.
 */
export function ScrollGestureArea(props: ViewProps & { ref?: Ref<View> }) {
  const isScrollableRef = useContext(IsScrollableRefContext);
  const startYRef = useRef(0);

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    startYRef.current = nativeEvent.pageY;
    return false;
  }

  function isScrollGesture({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceDp = Math.abs(nativeEvent.pageY - startYRef.current);
    return isScrollableRef.current && distanceDp > SCROLL_THRESHOLD_DP;
  }

  return (
    <View
      {...props}
      collapsable={false}
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={isScrollGesture}
    />
  );
}
