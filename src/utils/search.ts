import { toSearchKey } from './text';

export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
) {
  let searchKeys: string[] | undefined;

  /** Only the first call does any work. */
  function buildKeys(): string[] {
    searchKeys ??= items.map(item => toSearchKey(getSearchText(item)));
    return searchKeys;
  }

  /** Returns the items whose text contains every word of `query`. */
  function filterItems(query: string): readonly Item[] {
    const queryKey = toSearchKey(query);
    if (queryKey === '') {
      return items;
    }
    const words = queryKey.split(' ');
    const keys = buildKeys();
    return items.filter((_item, index) => words.every(word => keys[index]?.includes(word)));
  }

  return { buildKeys, filterItems };
}
