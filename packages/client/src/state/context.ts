import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { LocalStore } from '../storage/local-store';
import type { Connection } from './connection';
import type { ServerClock } from '../time/server-clock';
import type { Overlay, Self } from './overlay';

/** What the work store, the sender and the tracker of one signed-in technician share. */
export interface Context {
  self: Self;
  api: Api;
  clock: ServerClock;
  local: LocalStore;
  connection: StoreApi<Connection>;
  overlay: Overlay;
  /** A UUID that sorts by the given time. */
  newId(atMs: number): string;
  /** From 0 to 1. */
  random(): number;
  onInboxChanged(): Promise<void>;
}
