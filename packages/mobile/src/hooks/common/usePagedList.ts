// Presents the pages of an infinite query as one list.
import { useMemo } from 'react';

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** Undefined on the last page. */
  loadMore: (() => void) | undefined;
  isLoadingMore: boolean;
}

interface InfiniteQueryResult<Item> {
  currentData?: { pages: { results: Item[] }[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<unknown>;
}

export function usePagedList<Item>(
  query: InfiniteQueryResult<Item>
): PagedList<Item> {
  const pages = query.currentData?.pages;
  return {
    items: useMemo(() => pages?.flatMap(({ results }) => results), [pages]),
    error: query.error,
    refetch: query.refetch,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}
