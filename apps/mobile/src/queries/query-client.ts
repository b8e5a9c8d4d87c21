import { SECOND, type Topic } from '@dispatch/domain';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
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
    },
  });
}

/**
 * Refetches a topic's queries. Changes that come meanwhile cause one more round afterwards:
 * restarting the requests instead would starve the screen in a busy shop on a slow link.
 */
export function createTopicRefresher(queryClient: QueryClient): (topic: Topic) => Promise<void> {
  const running = new Set<Topic>();
  const outdated = new Set<Topic>();

  return async (topic) => {
    outdated.add(topic);
    if (running.has(topic)) return;
    running.add(topic);
    while (outdated.delete(topic)) await queryClient.invalidateQueries({ queryKey: [topic] });
    running.delete(topic);
  };
}
