import { useQuery } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useSession } from '@/queries/session';

/** Mounted once, to keep the list that every row reads. The long poll says when it changes. */
export function useLoadUnreadNotes(): void {
  const { api } = useSession();
  useQuery({
    queryKey: keys.unreadNotes,
    queryFn: () => api.call('listUnreadNotes'),
    refetchInterval: SLOW_POLL_MS,
    notifyOnChangeProps: [],
  });
}

/** The ids of these tasks' notes that the admin has yet to see. */
export function useUnreadNoteIds(tasks: readonly { id: string }[]): string[] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: keys.unreadNotes,
    queryFn: () => api.call('listUnreadNotes'),
    enabled: false,
    select: ({ notes }) =>
      notes.filter(({ taskId }) => tasks.some(({ id }) => id === taskId)).map(({ id }) => id),
  });
  return data ?? [];
}
