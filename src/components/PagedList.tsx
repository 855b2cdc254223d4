import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useScrollPager } from '../hooks/useScrollPager';
import { useTheme } from '../hooks/useTheme';
import { PagedArea } from './PagedArea';
import { ScrollGestureArea } from './ScrollGestureArea';

/** In viewport heights: the visible rows, and half a viewport above and below. */
const WINDOW_SIZE = 2;

export interface PagedListProps<Item> {
  items: readonly Item[];
  getKey(item: Item, index: number): string;
  /** Memoise it, so that rows render only when their item changes. */
  renderItem(item: Item, index: number): ReactElement;
  /** The smallest height of a row, which sets how many rows the first render mounts. */
  minRowHeight: number;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualised list with Up and Down buttons. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  minRowHeight,
  header,
  emptyState,
  scrollResetKey,
}: PagedListProps<Item>) {
  const { viewport } = useTheme();
  const listRef = useRef<FlatList<Item>>(null);
  const pager = useScrollPager((offset, animated) =>
    listRef.current?.scrollToOffset({ offset, animated }),
  );
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <ScrollGestureArea>{renderItem(item, index)}</ScrollGestureArea>
    ),
    [renderItem],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <PagedArea pager={pager}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={renderRow}
        initialNumToRender={Math.ceil(viewport.height / minRowHeight)}
        windowSize={WINDOW_SIZE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        tabIndex={pager.isScrollable ? 0 : undefined}
        {...pager.scrollViewProps}
      />
    </PagedArea>
  );
}
