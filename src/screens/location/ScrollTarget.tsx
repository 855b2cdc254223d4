import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from '../../components/ScrollArea';

interface ScrollTargetProps {
  /** `null` renders nothing. Each other value scrolls `children` into view once. */
  scrollKey: string | number | null;
  children: ReactNode;
}

/** Shows the result of a pinned button, which can be pressed at any scroll position. */
export function ScrollTarget({ scrollKey, children }: ScrollTargetProps) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current !== null) {
      scrollToView?.(viewRef.current);
    }
  }, [scrollKey, scrollToView]);
  return scrollKey === null ? null : (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
