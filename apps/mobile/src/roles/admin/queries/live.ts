import {
  isOnVisit,
  type LiveTechnician,
  mergeTrail,
  splitTrail,
  type Task,
  type TrailPart,
  type TrailPoint,
} from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useSession } from '@/queries/session';

export function useLiveTechnicians(subscribed: boolean): UseQueryResult<LiveTechnician[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.live,
    queryFn: async () => (await api.call('listLive')).technicians,
    subscribed,
  });
}

export function useLiveRow({ id, status }: Task): LiveTechnician | undefined {
  const { data } = useLiveTechnicians(isOnVisit(status));
  return isOnVisit(status) ? data?.find((row) => row.taskId === id) : undefined;
}

interface KnownTrail {
  points: readonly TrailPoint[];
  cursor: string;
}

const partsOf = ({ points }: KnownTrail): TrailPart[] => splitTrail(points);

function useTrailQuery<Shown>(
  id: string,
  select: (trail: KnownTrail) => Shown,
): UseQueryResult<Shown> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const queryKey = keys.trail(id);
  return useQuery({
    queryKey,
    async queryFn(): Promise<KnownTrail> {
      const known = queryClient.getQueryData<KnownTrail>(queryKey);
      const reply = await api.call('getTrail', { id, query: { after: known?.cursor } });
      return { points: mergeTrail(known?.points ?? [], reply), cursor: reply.cursor };
    },
    select,
    refetchInterval: SLOW_POLL_MS,
    subscribed: useIsFocused(),
  });
}

export function useTrailPoints(id: string): readonly TrailPoint[] | undefined {
  return useTrailQuery(id, ({ points }) => points).data;
}

/** Asks only for the points that it lacks, and at once when this task's own dot moves. */
export function useTrail(
  { id }: Task,
  lastSeenAt: string | null | undefined,
): TrailPart[] | undefined {
  const isFocused = useIsFocused();
  const { data, refetch } = useTrailQuery(id, partsOf);
  useEffect(() => {
    if (isFocused && lastSeenAt) void refetch({ cancelRefetch: false });
  }, [isFocused, lastSeenAt, refetch]);
  return data;
}
