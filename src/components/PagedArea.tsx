import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import type { ScrollPager } from '../hooks/useScrollPager';
import { ScrollButtons } from './ScrollButtons';
import { IsScrollableContext } from './ScrollGestureArea';

interface PagedAreaProps {
  pager: ScrollPager;
  /** The scroll view that received `pager.scrollViewProps`. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Adds Up and Down buttons below a scroll view whose content overflows. */
export function PagedArea({ pager, children, style }: PagedAreaProps) {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <View style={[styles.area, style]} onLayout={pager.onAreaLayout}>
      <IsScrollableContext value={pager.isScrollable}>{children}</IsScrollableContext>
      {pager.isScrollable && !isKeyboardOpen && <ScrollButtons pager={pager} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1, gap: SPACING.gap },
});
