import { toSearchKey } from './text';

/** Returns a filter for the items whose text contains every word of a query. */
export function createSearchFilter<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let searchKeys: string[] | undefined;
  return query => {
    const queryKey = toSearchKey(query);
    if (queryKey === '') {
      return items;
    }
    const words = queryKey.split(' ');
    searchKeys ??= items.map(item => toSearchKey(getSearchText(item)));
    return items.filter((_item, index) => words.every(word => searchKeys?.[index]?.includes(word)));
  };
}
