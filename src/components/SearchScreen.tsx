import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET_SIZES } from '../constants/touch';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { createSearchIndex } from '../utils/search';
import { EmptyState } from './EmptyState';
import { PagedList, type PagedListProps } from './PagedList';
import { PinnedArea } from './PinnedArea';
import { ScreenFrame, type ScreenControlProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { SideTitle } from './SideTitle';
import { TextBox } from './TextBox';

/** After the list's first paint, and before a finger can reach the keyboard. */
const INDEXING_DELAY_MS = 300;

interface SearchScreenProps<Item>
  extends
    Omit<ScreenControlProps, 'actions'>,
    Pick<PagedListProps<Item>, 'items' | 'renderItem' | 'minRowHeight'> {
  title: string;
  /** Must be a stable function. */
  getSearchText(item: Item): string;
  /** Shown while `items` is empty: loading, failed, or nothing to list. */
  emptyState?: ReactElement;
}

/** A long list under a search box that ignores case and accents. */
export function SearchScreen<Item>({
  title,
  items,
  getSearchText,
  renderItem,
  minRowHeight,
  emptyState,
  ...controlProps
}: SearchScreenProps<Item>) {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const { isLandscape } = useTheme();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => createSearchIndex(items, getSearchText),
    [items, getSearchText],
  );
  const matchingItems = useMemo(() => searchIndex.filterItems(query), [searchIndex, query]);

  useEffect(() => clock.startTimer(INDEXING_DELAY_MS, searchIndex.buildKeys), [clock, searchIndex]);

  const noMatchState = (
    <EmptyState
      icon="magnify-close"
      title={t('common.nothingFound')}
      message={t('common.nothingFoundHint')}
    />
  );
  return (
    <ScreenFrame {...controlProps} actions={isLandscape && <SideTitle title={title} />}>
      <PinnedArea>
        {!isLandscape && (
          <View style={isKeyboardOpen && styles.hidden}>
            <ScreenTitle title={title} />
          </View>
        )}
        <TextBox
          label={t('common.search')}
          placeholder={t('common.search')}
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
        />
      </PinnedArea>
      <PagedList
        items={matchingItems}
        renderItem={renderItem}
        minRowHeight={minRowHeight}
        emptyState={items.length === 0 ? emptyState : noMatchState}
        reservedHeight={TARGET_SIZES.regular}
        scrollResetKey={query}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
