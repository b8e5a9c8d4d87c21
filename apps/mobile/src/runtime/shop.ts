import { oneAtATime } from '@dispatch/client';
import { type Shop, shopSchema } from '@dispatch/domain';
import { createStore } from 'zustand/vanilla';
import { readPreference, writePreference } from '@/platform/preferences';
import type { Session } from './open-session';

const NOT_SET: Shop = {
  name: null,
  phone: null,
  lat: null,
  lon: null,
  timeZone: null,
  country: null,
};
const KEY = 'shop';

/** Kept on the device, so that a phone with no signal still knows which day it is at the shop. */
export const shopStore = createStore<Shop & { isKnown: boolean }>(() => ({
  ...NOT_SET,
  isKnown: false,
}));

/** Undefined, until the shop has one, is the device's own zone. */
export function shopZone(): string | undefined {
  return shopStore.getState().timeZone ?? undefined;
}

const { timeZone: ownZone } = Intl.DateTimeFormat().resolvedOptions();

/** Undefined where it has no standard name, such as a hand-set "GMT+05:30", which the server refuses. */
export const deviceZone = /^(UTC|(?!Etc\/Unknown)[A-Za-z]+\/[\w+\-/]+)$/.test(ownZone)
  ? ownZone
  : undefined;

/** For requests that need "today", so that the server counts days as the screen does. */
export function todayZone(): string | undefined {
  return shopZone() ?? deviceZone;
}

export function keepShop(shop: Shop): Promise<void> {
  shopStore.setState({ ...shop, isKnown: true }, true);
  return writePreference(KEY, JSON.stringify(shop));
}

export function forgetShop(): Promise<void> {
  shopStore.setState({ ...NOT_SET, isKnown: false }, true);
  return writePreference(KEY, null);
}

export async function followShop({ api, onChange }: Session): Promise<void> {
  const reads = oneAtATime();
  // A read that fails is repeated when the long poll next starts, which reports every topic.
  onChange((topics) => {
    if (topics.includes('team'))
      reads(() => api.call('getShop').then(keepShop)).catch(() => undefined);
  });
  const saved = await readPreference(KEY);
  if (saved && !shopStore.getState().isKnown)
    shopStore.setState({ ...shopSchema.parse(JSON.parse(saved)), isKnown: true });
}
