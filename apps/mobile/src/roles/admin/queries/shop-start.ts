import { useQuery } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';

/** Whether the shop has yet to book its first task. Undefined until that is known. */
export function useIsNewShop(): boolean | undefined {
  const { api } = useSession();
  const { data, isError } = useQuery({
    queryKey: keys.hasNoTasks,
    queryFn: async () => (await api.call('listTasks', { query: { limit: 1 } })).tasks.length === 0,
    enabled: ({ state }) => state.data !== false,
  });
  return data ?? (isError ? false : undefined);
}
