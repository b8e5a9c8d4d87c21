import type { Member } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';

export function useTeam(): UseQueryResult<Member[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.team,
    queryFn: async () => (await api.call('listTeam')).members,
    subscribed: useIsFocused(),
  });
}
