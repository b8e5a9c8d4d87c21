import { LIMITS } from '@dispatch/domain';
import { type keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** The part of a query that a loading or error state needs. */
export interface Loadable {
  error: Error | null;
  refetch: () => unknown;
}

export interface Paged<Item> extends Loadable {
  items: Item[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

type FetchPage<Item> = (page: {
  cursor?: string;
  limit: number;
}) => Promise<{ items: Item[]; nextCursor: string | null }>;

export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  options: { subscribed: boolean; placeholderData?: typeof keepPreviousData },
): Paged<Item> {
  const query = useInfiniteQuery({
    queryKey,
    // A small first page draws sooner; large later ones keep a deep list's refresh to few requests.
    queryFn: ({ pageParam: cursor }) =>
      fetchPage({ cursor, limit: cursor ? LIMITS.page.max : LIMITS.page.default }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    items,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
