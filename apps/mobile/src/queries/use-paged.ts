import { LIMITS } from '@dispatch/domain';
import {
  hashKey,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

/** The part of a query that a loading or error state needs. */
export interface Loadable {
  error: Error | null;
  refetch: () => unknown;
}

/** A page that was asked for and has not come yet. */
export interface NextPage {
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

export interface Paged<Item> extends Loadable {
  items: Item[] | undefined;
  /** The items are still those of the query before. */
  isOutdated: boolean;
  hasMore: boolean;
  loadMore: () => void;
  nextPage: NextPage | undefined;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type FetchPage<Item> = (
  query: { cursor?: string; limit: number },
  pageNumber: number,
) => Promise<Page<Item>>;

/** The API client keeps unchanged items. react-query's own sharing would copy each one that moved. */
function keepIfUnchanged(...copies: unknown[]): unknown {
  const [before, after] = copies as [
    InfiniteData<Page<unknown>> | undefined,
    InfiniteData<Page<unknown>>,
  ];
  const isSame =
    before?.pages.length === after.pages.length &&
    before.pages.every(({ items }, i) => items === after.pages[i]?.items);
  return isSame ? before : after;
}

export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  options: {
    subscribed: boolean;
    refetchInterval?: number;
    placeholderData?: typeof keepPreviousData;
  },
): Paged<Item> {
  const query = useInfiniteQuery({
    queryKey,
    // A small first page draws sooner; large later ones keep a deep list's refresh to few requests.
    queryFn: ({ pageParam: { cursor, number } }) =>
      fetchPage({ cursor, limit: cursor ? LIMITS.page.max : LIMITS.page.default }, number),
    initialPageParam: { cursor: undefined as string | undefined, number: 0 },
    getNextPageParam: ({ nextCursor: cursor }, { length }) =>
      cursor ? { cursor, number: length } : null,
    structuralSharing: keepIfUnchanged,
    ...options,
  });
  const { data, isError, isFetchingNextPage, isRefetching, fetchNextPage, refetch } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  // A refresh can cancel the request, so the wish is kept until the list has grown.
  const end = hashKey([queryKey, data?.pages.length]);
  const [askedAt, setAskedAt] = useState<string>();
  const [failure, setFailure] = useState<{ end: string; error: Error }>();
  const isWanted = query.hasNextPage && askedAt === end;
  const pageError = failure?.end === end ? failure.error : null;

  const fetchMore = useCallback(() => {
    void fetchNextPage().then(({ error }) => {
      if (error) setFailure({ end, error });
      // The request took the place of a refresh that was under way.
      else if (isRefetching) void refetch({ cancelRefetch: false });
    });
  }, [end, fetchNextPage, isRefetching, refetch]);

  useEffect(() => {
    // After a failure, the next poll that succeeds clears the error, and so tries again.
    if (isWanted && !isFetchingNextPage && !isError) fetchMore();
  }, [isWanted, isFetchingNextPage, isError, fetchMore]);

  return {
    items,
    error: query.error === pageError ? null : query.error,
    refetch,
    isOutdated: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    loadMore: useCallback(() => setAskedAt(end), [end]),
    nextPage: isWanted
      ? { isLoading: isFetchingNextPage, error: pageError ?? query.error, retry: fetchMore }
      : undefined,
  };
}
