import { type Task, type Visit } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useSession } from '@/queries/session';

/** A task's visits, oldest first. They show whole minutes, and are read again when it changes. */
export function useVisits({ id, version }: Task): UseQueryResult<Visit[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...keys.visits(id), version],
    queryFn: async () => (await api.call('listVisits', { id })).visits,
    placeholderData: (earlier) => earlier,
    subscribed: useIsFocused(),
    refetchInterval: SLOW_POLL_MS,
  });
}
