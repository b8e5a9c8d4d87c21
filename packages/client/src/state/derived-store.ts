import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Context } from './context';

/** A store that follows the saved state and the connection, and notifies only when its own view changes. */
export function derivedStore<T>(
  { local, connection }: Context,
  derive: (previous?: T) => T,
): StoreApi<T> {
  const store = createStore(() => derive());
  function update(): void {
    const next = derive(store.getState());
    if (!shallow(next, store.getState())) store.setState(next, true);
  }
  local.saved.subscribe(update);
  connection.subscribe(update);
  return store;
}

/** The earlier value if it has the same parts, so that what shows it is not redrawn. */
export function reuse<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}
