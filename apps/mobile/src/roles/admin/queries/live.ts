import {
  isOnVisit,
  type LiveTechnician,
  splitTrail,
  type Task,
  type TrailPart,
} from '@dispatch/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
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

/** Refetched when this task's own dot moves, not whenever anyone's does. */
export function useTrail(
  { id }: Task,
  lastSeenAt: string | null | undefined,
): TrailPart[] | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.trail(id, lastSeenAt),
    queryFn: async () => splitTrail((await api.call('getTrail', { id })).points),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
