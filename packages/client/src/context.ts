import type { StoreApi } from 'zustand/vanilla';
import type { Api } from './api/api';
import type { LocalStore } from './storage/local-store';
import type { Link } from './sync/link';
import type { ServerClock } from './time/server-clock';
import type { Overlay, Self } from './work/overlay';

/** What the work store, the sender and the tracker of one signed-in technician share. */
export interface Context {
  self: Self;
  api: Api;
  clock: ServerClock;
  local: LocalStore;
  link: StoreApi<Link>;
  overlay: Overlay;
  /** A UUID that sorts by the given time. */
  newId(atMs: number): string;
  /** From 0 to 1. */
  chance(): number;
  onInboxChanged(): Promise<void>;
}
