import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { TARGET_SIZES } from '../constants/touch';
import { useScrollPager } from '../hooks/useScrollPager';
import { useTheme } from '../hooks/useTheme';
import { PagedArea } from './PagedArea';
import { ScrollGestureArea } from './ScrollGestureArea';

/** In viewport heights: the visible rows, and half a viewport above and below. */
const WINDOW_SIZE = 2;

/** About the height that a title and the bottom bar take from the rows. */
const FRAME_HEIGHT = 2 * TARGET_SIZES.regular;

export interface PagedListProps<Item> {
  items: readonly Item[];
  /** Defaults to the index, so that new search results reuse the mounted rows. */
  getKey?(item: Item, index: number): string;
  /** Memoise it, so that rows render only when their item changes. */
  renderItem(item: Item): ReactElement;
  /** The smallest height of a row, which sets how many rows the first render mounts. */
  minRowHeight: number;
  /** The height of any further pinned controls. */
  reservedHeight?: number;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

type ListRowProps<Item> = Pick<PagedListProps<Item>, 'renderItem'> & { item: Item };

/** `FlatList` renders every mounted cell again whenever it renders. */
function ListRow<Item>({ item, renderItem }: ListRowProps<Item>) {
  return useMemo(
    () => <ScrollGestureArea>{renderItem(item)}</ScrollGestureArea>,
    [item, renderItem],
  );
}

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/** A virtualised list with Up and Down buttons. */
export function PagedList<Item>({
  items,
  getKey = getIndexKey,
  renderItem,
  minRowHeight,
  reservedHeight = 0,
  header,
  emptyState,
  scrollResetKey,
}: PagedListProps<Item>) {
  const { viewport } = useTheme();
  const rowAreaHeight = viewport.height - FRAME_HEIGHT - reservedHeight;
  const listRef = useRef<FlatList<Item>>(null);
  const pager = useScrollPager((offset, animated) =>
    listRef.current?.scrollToOffset({ offset, animated }),
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => <ListRow item={item} renderItem={renderItem} />,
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
        initialNumToRender={Math.max(1, Math.ceil(rowAreaHeight / minRowHeight))}
        windowSize={WINDOW_SIZE}
        ListHeaderComponent={header && <ScrollGestureArea>{header}</ScrollGestureArea>}
        ListEmptyComponent={emptyState && <ScrollGestureArea>{emptyState}</ScrollGestureArea>}
        tabIndex={pager.isScrollable ? 0 : undefined}
        {...pager.scrollViewProps}
      />
    </PagedArea>
  );
}
