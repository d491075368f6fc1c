import {useCallback, useState} from 'react';

const PAGE_SIZE = 50;

interface Pagination<Item> {
  loadedItems: Item[];
  hasMore: boolean;
  loadNextPage(): void;
  resetPages(): void;
}

export function usePagination<Item>(items: Item[]): Pagination<Item> {
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  const hasMore = loadedCount < items.length;
  return {
    loadedItems: items.slice(0, loadedCount),
    hasMore,
    loadNextPage() {
      if (hasMore) {
        setLoadedCount(loadedCount + PAGE_SIZE);
      }
    },
    resetPages: useCallback(() => setLoadedCount(PAGE_SIZE), []),
  };
}
