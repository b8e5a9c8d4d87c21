import { isOnVisit, MINUTE, type Task, type Visit } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';

/** A task's visits, oldest first. They show whole minutes, and are read again when it changes. */
export function useVisits({ id, version, status }: Task): UseQueryResult<Visit[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...keys.visits(id), version],
    queryFn: async () => (await api.call('listVisits', { id })).visits,
    placeholderData: (earlier) => earlier,
    subscribed: useIsFocused(),
    refetchInterval: isOnVisit(status) ? MINUTE / 2 : MINUTE,
  });
}
