import type { Api, Query } from '@dispatch/client';
import {
  type Day,
  isSameStop,
  LIMITS,
  MINUTE,
  type Reply,
  type Status,
  stopKeyOf,
  type Task,
  type TaskEvent,
  type Visit,
  weightiestFirst,
  type Workload,
} from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useSession } from '@/queries/session';
import { type Paged, usePaged } from '@/queries/use-paged';
import { todayZone } from '@/runtime/shop';
import { useAsMoved } from './pending-moves';
import { useRead } from './use-read';

export function useTasks(
  filter: Query<'listTasks'>,
  poll?: { refetchInterval: number },
): Paged<Task> {
  const { api } = useSession();
  const asMoved = useAsMoved();
  const paged = usePaged(
    keys.tasks(filter),
    async (page, pageNumber) => {
      const { tasks, nextCursor } = await api.call('listTasks', {
        query: { ...filter, ...page, timeZone: todayZone() },
        pageNumber,
      });
      return { items: tasks, nextCursor };
    },
    { subscribed: useIsFocused(), ...poll },
  );
  return { ...paged, items: useMemo(() => paged.items?.map(asMoved), [paged.items, asMoved]) };
}

export function useTaskCounts(query: Query<'countTasks'>): Record<Status, number> | undefined {
  return useRead(
    keys.taskCounts(query),
    (api) => api.call('countTasks', { query: { ...query, timeZone: todayZone() } }),
    { placeholderData: keepPreviousData, refetchInterval: SLOW_POLL_MS },
  ).data?.counts;
}

const dayQuery = (api: Api, date: string): UseQueryOptions<Day> => ({
  queryKey: keys.day(date),
  // The API client keeps unchanged tasks. This would copy each one whose place has shifted.
  structuralSharing: false,
  queryFn: () => api.call('getDay', { query: { date, timeZone: todayZone() } }),
});

/** Starts reading a day that is about to be chosen. */
export function usePrefetchDay(): (date: string) => void {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return (date) => void queryClient.prefetchQuery({ ...dayQuery(api, date), staleTime: MINUTE });
}

/** A date's tasks and technicians, with the overdue, undated and unassigned work. */
export function useDay(date: string): UseQueryResult<Day> {
  const { api } = useSession();
  const asMoved = useAsMoved();
  return useQuery({
    select: useCallback((day: Day) => ({ ...day, tasks: day.tasks.map(asMoved) }), [asMoved]),
    ...dayQuery(api, date),
    subscribed: useIsFocused(),
  });
}

/** Puts changed tasks in their lanes at once, ahead of the refresh that follows. */
export function showInDay(queryClient: QueryClient, changed: readonly Task[]): void {
  const byId = new Map(changed.map((task) => [task.id, task]));
  queryClient.setQueriesData<Day>(
    { queryKey: keys.allDays },
    (day) => day && { ...day, tasks: day.tasks.map((task) => byId.get(task.id) ?? task) },
  );
}

/** The stops of seven days. */
export function useWeek(from: string): UseQueryResult<Reply<'getWeek'>> {
  return useRead(
    keys.week(from),
    (api) => api.call('getWeek', { query: { from, timeZone: todayZone() } }),
    { placeholderData: keepPreviousData, refetchInterval: SLOW_POLL_MS },
  );
}

function byWeight({ items, total }: Reply<'listAttention'>): Reply<'listAttention'> {
  return { items: weightiestFirst(items, ({ reasons }) => reasons), total };
}

export function useAttention(): UseQueryResult<Reply<'listAttention'>> {
  return useRead(
    keys.attention,
    (api) => api.call('listAttention', { query: { timeZone: todayZone() } }),
    { select: byWeight },
  );
}

/** The open tasks of this task's stop, as many as one move takes. */
export function useStopTasks(task: Task, enabled: boolean): UseQueryResult<Task[]> {
  const { customerId, technicianId, scheduledFor: day } = task;
  return useRead(
    keys.stop(stopKeyOf(task)),
    async (api) => {
      const { tasks } = await api.call('listTasks', {
        query: {
          customerId,
          ...(technicianId ? { technicianId } : { status: 'unassigned' }),
          ...(day ? { due: 'open', from: day, to: day } : { due: 'undated' }),
          limit: LIMITS.page.max,
        },
      });
      return tasks.filter((other) => isSameStop(other, task));
    },
    { enabled },
  );
}

export function useJobsBefore(id: string): number | null | undefined {
  return useRead(
    keys.jobsBefore(id),
    (api) => api.call('countJobsBefore', { id, query: { timeZone: todayZone() } }),
    { refetchInterval: SLOW_POLL_MS },
  ).data?.count;
}

export function useTask(id: string): UseQueryResult<Task> {
  return useRead(keys.task(id), (api) => api.call('getTask', { id }), { select: useAsMoved() });
}

export function useEvents(id: string): UseQueryResult<TaskEvent[]> {
  return useRead(keys.events(id), async (api) => (await api.call('listEvents', { id })).events);
}

export function useWorkloads(query: Query<'listWorkloads'>): UseQueryResult<Workload[]> {
  return useRead(
    keys.workloads(query),
    async (api) =>
      (await api.call('listWorkloads', { query: { ...query, timeZone: todayZone() } })).technicians,
  );
}

/** A task's visits, oldest first. They show whole minutes, and are read again when it changes. */
export function useVisits({ id, version }: Task): UseQueryResult<Visit[]> {
  return useRead(
    keys.visits(id, version),
    async (api) => (await api.call('listVisits', { id })).visits,
    { placeholderData: (earlier) => earlier, refetchInterval: SLOW_POLL_MS },
  );
}

/** Whether the shop has yet to book its first task. Undefined until that is known. */
export function useIsNewShop(): boolean | undefined {
  const { data, isError } = useRead(
    keys.hasNoTasks,
    async (api) => (await api.call('listTasks', { query: { limit: 1 } })).tasks.length === 0,
    { enabled: ({ state }) => state.data !== false },
  );
  return data ?? (isError ? false : undefined);
}
