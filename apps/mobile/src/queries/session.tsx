import { SECOND, type Shop } from '@dispatch/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  useContext,
  useEffect,
  useReducer,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { onForegroundChange } from '@/platform/app-activity';
import type { Session } from '@/runtime/session';
import { shopStore } from '@/runtime/shop';
import { createQueryClient, createTopicRefresher } from './query-client';

const SessionContext = createContext<Session | null>(null);
const TickContext = createContext(0);
const TICK_MS = 5 * SECOND;

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This screen needs someone to be signed in');
  return session;
}

/** `isKnown` is false until this device has read it once. */
export function useShop(): Shop & { isKnown: boolean } {
  return useStore(shopStore);
}

/** The server's time. It keeps moving with no connection, so old data is seen to age. */
export function useNow(): number {
  useContext(TickContext);
  // Times are shown on the shop's clock.
  useStore(shopStore, (shop) => shop.timeZone);
  return useSession().clock.now();
}

/** Mount one per account: its cache goes when it does. */
export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [tick, advance] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(() => startTransition(advance), TICK_MS);
    const stopListening = onForegroundChange(advance);
    return () => {
      clearInterval(timer);
      stopListening();
      queryClient.clear();
    };
  }, [queryClient]);

  useEffect(() => {
    // A technician's store follows changes by itself, since it must also do so with no screen.
    if (session.user.role !== 'admin') return undefined;
    const refresh = createTopicRefresher(queryClient);
    return session.onChange((topics) => topics.forEach(refresh));
  }, [session, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <TickContext value={tick}>{children}</TickContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
