import type { Api } from '@dispatch/client';
import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/queries/session';

/** Reads from the API. A screen stays mounted under the one in front, and does not poll meanwhile. */
export function useRead<Data, Shown = Data>(
  queryKey: QueryKey,
  read: (api: Api) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data, Error, Shown>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Shown> {
  const { api } = useSession();
  return useQuery({ queryKey, queryFn: () => read(api), subscribed: useIsFocused(), ...options });
}
