import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { TouchArea } from '../services/sos/holdTracker';
import { useServices } from './useServices';

const UNREACHABLE_DISTANCE_DP = 100_000;

/**
 * Reports the first finger down and the last finger up in `area` to the SOS service. A pan that
 * never activates survives any drift and further fingers, both of which cancel a long press.
 */
export function useHoldGesture(area: TouchArea): PanGesture {
  const { sos, pressDebouncer } = useServices();

  // An unmounted view reports no release, and the hold must not complete without a finger.
  useEffect(() => () => sos.handleTouchUp(area), [sos, area]);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`sos-${area}`)
        .minDistance(UNREACHABLE_DISTANCE_DP)
        .runOnJS(true)
        .onBegin(() => sos.handleTouchDown(area))
        .onFinalize(({ absoluteX, absoluteY }) => {
          sos.handleTouchUp(area);
          pressDebouncer.recordRelease({ point: { x: absoluteX, y: absoluteY } });
        }),
    [sos, pressDebouncer, area],
  );
}
