import { type Member, MINUTE, type WorkTotals } from '@dispatch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { todayZone } from '@/runtime/shop';
import { useRead } from './use-read';

export function useTeam(): UseQueryResult<Member[]> {
  return useRead(keys.team, async (api) => (await api.call('listTeam')).members, {
    refetchInterval: SLOW_POLL_MS,
  });
}

export function useWorkTotals(days: { from: string; to: string }): UseQueryResult<WorkTotals[]> {
  const query = { from: days.from, to: days.to, timeZone: todayZone() };
  return useRead(
    keys.workTotals(query),
    async (api) => (await api.call('listWorkTotals', { query })).totals,
    {
      // The totals show whole minutes, and a completion refreshes them at once.
      refetchInterval: MINUTE,
    },
  );
}
