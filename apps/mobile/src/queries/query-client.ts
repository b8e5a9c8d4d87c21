import { SECOND, type Topic } from '@dispatch/domain';
import { focusManager, onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import { isInForeground, onForegroundChange, onReconnect } from '@/platform/app-activity';

// react-query cannot tell by itself when a phone app is hidden, and would poll on.
focusManager.setEventListener(onForegroundChange);
focusManager.setFocused(isInForeground());
onlineManager.setEventListener((setOnline) =>
  onReconnect(() => {
    setOnline(false);
    setOnline(true);
  }),
);

/** For what only adds to a screen. The long poll still refreshes it at once. */
export const SLOW_POLL_MS = 30 * SECOND;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The floor under the long poll.
        refetchInterval: 5 * SECOND,
        // The next poll is the retry, and a failure should show at once.
        retry: false,
        // A phone's own idea of being online is often wrong, so always try.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      // A save that waited for the network would hold its form, and land when nobody expects it.
      mutations: { networkMode: 'always' },
    },
  });
}

function isLoadingNextPage({ state }: Query): boolean {
  return state.fetchStatus === 'fetching' && !!state.fetchMeta?.fetchMore;
}

/**
 * Refetches a topic's queries. Changes that come meanwhile cause one more round afterwards:
 * restarting the requests instead would starve the screen in a busy shop on a slow link. For the
 * same reason, a list that is loading its next page is refetched once that page has come.
 */
export function createTopicRefresher(queryClient: QueryClient): (topic: Topic) => Promise<void> {
  const running = new Set<Topic>();
  const outdated = new Set<Topic>();
  const waiting = new Set<Query>();

  function refetchAfterPage(query: Query): void {
    if (waiting.has(query)) return;
    waiting.add(query);
    query.promise
      ?.finally(() => waiting.delete(query))
      .then(() => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }))
      // The list shows the failure, and its poll tries again.
      .catch(() => undefined);
  }

  return async (topic) => {
    outdated.add(topic);
    if (running.has(topic)) return;
    running.add(topic);
    while (outdated.delete(topic)) {
      const queryKey = [topic];
      const paging = queryClient
        .getQueryCache()
        .findAll({ queryKey, predicate: isLoadingNextPage });
      paging.forEach(refetchAfterPage);
      await queryClient.invalidateQueries({
        queryKey,
        predicate: (query) => !paging.includes(query),
      });
    }
    running.delete(topic);
  };
}
