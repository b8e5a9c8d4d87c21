import { type Member, MINUTE, type WorkTotals } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useSession } from '@/queries/session';
import { todayZone } from '@/runtime/shop';

export function useTeam(): UseQueryResult<Member[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.team,
    queryFn: async () => (await api.call('listTeam')).members,
    refetchInterval: SLOW_POLL_MS,
    subscribed: useIsFocused(),
  });
}

export function useWorkTotals(days: { from: string; to: string }): UseQueryResult<WorkTotals[]> {
  const { api } = useSession();
  const query = { from: days.from, to: days.to, timeZone: todayZone() };
  return useQuery({
    queryKey: keys.workTotals(query),
    queryFn: async () => (await api.call('listWorkTotals', { query })).totals,
    subscribed: useIsFocused(),
    // The totals show whole minutes, and a completion refreshes them at once.
    refetchInterval: MINUTE,
  });
}
