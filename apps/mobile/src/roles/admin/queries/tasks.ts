import type { Query } from '@dispatch/client';
import type { AttentionItem, Status, Task, TaskEvent, Workload } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';
import { type Paged, usePaged } from '@/queries/use-paged';

// A screen stays mounted under the one in front; `subscribed` stops its polling meanwhile.

export function useTasks(filter: Query<'listTasks'>): Paged<Task> {
  const { api } = useSession();
  return usePaged(
    keys.tasks(filter),
    async (page) => {
      const { tasks, nextCursor } = await api.call('listTasks', { query: { ...filter, ...page } });
      return { items: tasks, nextCursor };
    },
    { subscribed: useIsFocused() },
  );
}

export function useTaskCounts(query: Query<'countTasks'>): Record<Status, number> | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.taskCounts(query),
    queryFn: () => api.call('countTasks', { query }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data?.counts;
}

export function useAttention(): AttentionItem[] {
  const { api } = useSession();
  const query = useQuery({
    queryKey: keys.attention,
    queryFn: () => api.call('listAttention'),
    subscribed: useIsFocused(),
  });
  return query.data?.items ?? [];
}

export function useTask(id: string): UseQueryResult<Task> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.task(id),
    queryFn: () => api.call('getTask', { id }),
    subscribed: useIsFocused(),
  });
}

export function useEvents(id: string): UseQueryResult<TaskEvent[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.events(id),
    queryFn: async () => (await api.call('listEvents', { id })).events,
    subscribed: useIsFocused(),
  });
}

export function useWorkloads(query: Query<'listWorkloads'>): UseQueryResult<Workload[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.workloads(query),
    queryFn: async () => (await api.call('listWorkloads', { query })).technicians,
  });
}
