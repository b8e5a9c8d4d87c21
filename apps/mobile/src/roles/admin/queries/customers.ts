import type { Query } from '@dispatch/client';
import {
  type Customer,
  type CustomerDetail,
  MINUTE,
  type Place,
  type Position,
  positionOf,
  type Repair,
  type Reply,
} from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keys } from '@/queries/keys';
import { useSession, useShop } from '@/queries/session';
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

/** Where the shop's pins are, the busiest district first, and then the shop itself. */
export function useShopArea(): Position[] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: keys.shopArea,
    queryFn: () => api.call('getShopArea'),
    refetchInterval: false,
  });
  const { lat, lon } = useShop();
  return useMemo(
    () => (data?.places ?? []).concat(positionOf({ lat, lon }) ?? []),
    [data, lat, lon],
  );
}

/** Known places with this address, or on its street or postcode, or else one in its town. */
export function useKnownPlaces(q: string): UseQueryResult<Place[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.knownPlaces(q),
    queryFn: async () => (await api.call('geocode', { query: { q } })).results,
    enabled: q !== '',
    refetchInterval: false,
    placeholderData: keepPreviousData,
  });
}

export function useSimilarCustomers(
  query: Query<'listSimilarCustomers'>,
): Reply<'listSimilarCustomers'>['matches'] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: keys.similarCustomers(query),
    queryFn: () => api.call('listSimilarCustomers', { query }),
    refetchInterval: false,
    placeholderData: keepPreviousData,
  });
  return data?.matches ?? [];
}

/** The newest repairs, up to `limit` for each machine. */
export function useRepairs(
  id: string,
  query: Query<'listRepairs'>,
  enabled = true,
): UseQueryResult<Repair[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.repairs(id, query),
    queryFn: async () => (await api.call('listRepairs', { id, query })).repairs,
    enabled,
    // A factory's list is long, and the long poll tells of every change to it.
    refetchInterval: MINUTE,
    subscribed: useIsFocused(),
  });
}
