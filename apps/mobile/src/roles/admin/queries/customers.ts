import type { Customer, CustomerDetail } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';
import { type Paged, usePaged } from '@/queries/use-paged';

export function useCustomers(q: string): Paged<Customer> {
  const { api } = useSession();
  return usePaged(
    keys.customers(q),
    async (page) => {
      const { customers, nextCursor } = await api.call('listCustomers', { query: { q, ...page } });
      return { items: customers, nextCursor };
    },
    { subscribed: useIsFocused(), placeholderData: keepPreviousData },
  );
}

export function useCustomer(id: string): UseQueryResult<CustomerDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.customer(id),
    queryFn: () => api.call('getCustomer', { id }),
    enabled: id !== '',
    subscribed: useIsFocused(),
  });
}
