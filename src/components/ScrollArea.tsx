import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { useScrollPager } from '../hooks/useScrollPager';
import { PagedArea } from './PagedArea';
import { ScrollGestureArea } from './ScrollGestureArea';

/** Scrolls a descendant of the enclosing `ScrollArea` to the top of the viewport. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollAreaProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollArea({ children, contentStyle }: ScrollAreaProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const pendingViewRef = useRef<View | null>(null);
  const pager = useScrollPager((y, animated) => scrollViewRef.current?.scrollTo({ y, animated }));

  // When several fields report an error in one render, the first request wins.
  const scrollToView = useCallback(async (view: View) => {
    pendingViewRef.current ??= view;
    await Promise.resolve();
    if (contentRef.current !== null) {
      pendingViewRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    }
    pendingViewRef.current = null;
  }, []);

  return (
    <PagedArea pager={pager}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={pager.isScrollable ? 0 : undefined}
        contentContainerStyle={styles.container}
        {...pager.scrollViewProps}
      >
        <ScrollGestureArea ref={contentRef} style={[styles.content, contentStyle]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </ScrollGestureArea>
      </ScrollView>
    </PagedArea>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.gap },
});
