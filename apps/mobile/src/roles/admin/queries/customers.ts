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
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keys } from '@/queries/keys';
import { useSession, useShop } from '@/queries/session';
import { type Paged, usePaged } from '@/queries/use-paged';
import { useRead } from './use-read';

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
  return useRead(keys.customer(id), (api) => api.call('getCustomer', { id }), {
    enabled: id !== '',
  });
}

/** Where the shop's pins are, the busiest district first, and then the shop itself. */
export function useShopArea(): Position[] {
  const { data } = useRead(keys.shopArea, (api) => api.call('getShopArea'), {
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
  return useRead(
    keys.knownPlaces(q),
    async (api) => (await api.call('geocode', { query: { q } })).results,
    { enabled: q !== '', refetchInterval: false, placeholderData: keepPreviousData },
  );
}

export function useSimilarCustomers(
  query: Query<'listSimilarCustomers'>,
): Reply<'listSimilarCustomers'>['matches'] {
  const { data } = useRead(
    keys.similarCustomers(query),
    (api) => api.call('listSimilarCustomers', { query }),
    { refetchInterval: false, placeholderData: keepPreviousData },
  );
  return data?.matches ?? [];
}

/** The newest repairs, up to `limit` for each machine. */
export function useRepairs(
  id: string,
  query: Query<'listRepairs'>,
  enabled = true,
): UseQueryResult<Repair[]> {
  return useRead(
    keys.repairs(id, query),
    async (api) => (await api.call('listRepairs', { id, query })).repairs,
    {
      enabled,
      // A factory's list is long, and the long poll tells of every change to it.
      refetchInterval: MINUTE,
    },
  );
}
