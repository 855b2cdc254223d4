import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import type { ScrollPager } from '../hooks/useScrollPager';
import { ScrollButtons } from './ScrollButtons';
import { IsScrollableRefContext } from './ScrollGestureArea';

interface PagedAreaProps {
  pager: ScrollPager;
  /** The scroll view that received `pager.scrollViewProps`. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Adds Up and Down buttons below a scroll view whose content overflows. */
export function PagedArea({ pager, children, style }: PagedAreaProps) {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isScrollableRef = useRef(false);

  useLayoutEffect(() => {
    isScrollableRef.current = pager.isScrollable;
  }, [pager.isScrollable]);

  return (
    <View style={[styles.area, style]} onLayout={pager.onAreaLayout}>
      <IsScrollableRefContext value={isScrollableRef}>{children}</IsScrollableRefContext>
      {pager.isScrollable && !isKeyboardOpen && <ScrollButtons pager={pager} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1, gap: SPACING.gap },
});
