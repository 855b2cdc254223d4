import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useLayoutFlag } from './useLayoutFlag';
import { useTheme } from './useTheme';

/** A page overlaps the previous one, so that the reader keeps their position. */
const PAGE_FRACTION = 0.75;

/** Absorbs rounding in the reported sizes. */
const TOLERANCE_DP = 2;

export type ScrollPager = ReturnType<typeof useScrollPager>;

/** Tracks a vertical scroll view for the Up and Down buttons. */
export function useScrollPager(scrollToOffset: (offset: number, isAnimated: boolean) => void) {
  const { isReduceMotionEnabled } = useTheme();
  // `areaHeight` includes the buttons, so that showing them cannot itself cause an overflow.
  const metricsRef = useRef({ areaHeight: 0, viewportHeight: 0, contentHeight: 0, offset: 0 });
  const [isScrollable, setIsScrollable] = useLayoutFlag();
  const [canScrollUp, setCanScrollUp] = useLayoutFlag();
  const [canScrollDown, setCanScrollDown] = useLayoutFlag();

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { areaHeight, viewportHeight, contentHeight, offset } = metricsRef.current;
    // A size is 0 before the first layout, and while the screen is hidden.
    if (areaHeight > 0 && viewportHeight > 0 && contentHeight > 0) {
      setIsScrollable(contentHeight > areaHeight + TOLERANCE_DP);
      setCanScrollUp(offset > TOLERANCE_DP);
      setCanScrollDown(offset + viewportHeight < contentHeight - TOLERANCE_DP);
    }
  }

  function scrollByPages(pageCount: number): void {
    const { offset, viewportHeight } = metricsRef.current;
    const targetOffset = offset + pageCount * viewportHeight * PAGE_FRACTION;
    scrollToOffset(Math.max(0, targetOffset), !isReduceMotionEnabled);
  }

  return {
    isScrollable,
    canScrollUp,
    canScrollDown,
    scrollByPages,
    onAreaLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ areaHeight: nativeEvent.layout.height }),
    scrollViewProps: {
      keyboardShouldPersistTaps: 'handled' as const,
      showsVerticalScrollIndicator: false,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width: number, contentHeight: number) =>
        updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
