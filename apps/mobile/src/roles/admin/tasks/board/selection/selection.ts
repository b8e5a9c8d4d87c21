import { groupIntoStops, type Task } from '@dispatch/domain';
import { createContext, useContext, useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

interface Selection {
  /** Each task as it was when it was ticked, so that a later change to it is not overwritten. */
  tasks: ReadonlyMap<string, Task>;
  /** While true, a tap on a task ticks it instead of opening it. */
  isSelecting: boolean;
  /** The tasks as the view lists them, and the one that was last ticked or unticked. */
  order: readonly Task[];
  lastId?: string;
  start: () => void;
  /** Ticks all of these, or unticks them if all are ticked. */
  toggle: (tasks: readonly Task[]) => void;
  /** Ticks these, and all between them and the last one. */
  tickRange: (tasks: readonly Task[]) => void;
  clear: () => void;
  /** What was ticked when a move was last started. */
  handedOver: ReadonlyMap<string, Task>;
  /** Clears the selection for a move, which may yet be refused. */
  handOver: () => void;
  /** Leaves only these ticked, as they now stand, if they are or were the selection. */
  takeBack: (tasks: readonly Task[]) => void;
}

export type SelectionStore = StoreApi<Selection>;
export type Checked = boolean | 'mixed';

export function createSelection(): SelectionStore {
  return createStore<Selection>((set, get) => ({
    tasks: new Map(),
    isSelecting: false,
    order: [],
    start: () => set({ isSelecting: true }),
    toggle(toggled) {
      const tasks = new Map(get().tasks);
      const areAllTicked = toggled.every(({ id }) => tasks.has(id));
      for (const task of toggled) {
        if (areAllTicked) tasks.delete(task.id);
        else tasks.set(task.id, task);
      }
      set({ tasks, isSelecting: tasks.size > 0, lastId: toggled[0]?.id });
    },
    tickRange(clicked) {
      const { lastId, toggle } = get();
      const order = groupIntoStops(get().order).flatMap((stop) => stop.tasks);
      const [from = -1, ...ends] = [lastId, clicked[0]?.id, clicked.at(-1)?.id].map((each) =>
        order.findIndex(({ id }) => id === each),
      );
      if (from < 0 || ends.includes(-1)) return toggle(clicked);
      const range = order.slice(Math.min(from, ...ends), Math.max(from, ...ends) + 1);
      const added = range.filter(({ id }) => !get().tasks.has(id));
      if (added.length > 0) toggle(added);
      set({ lastId });
    },
    clear: () =>
      set({ tasks: new Map(), handedOver: new Map(), isSelecting: false, lastId: undefined }),
    handedOver: new Map(),
    handOver() {
      const { tasks: handedOver, clear } = get();
      clear();
      set({ handedOver });
    },
    takeBack(refused) {
      const { tasks, handedOver } = get();
      const own = refused.filter(({ id }) => (tasks.size > 0 ? tasks : handedOver).has(id));
      if (own.length > 0)
        set({ tasks: new Map(own.map((task) => [task.id, task])), isSelecting: true });
    },
  }));
}

export const SelectionContext = createContext(createSelection());

export function useSelection<Part>(part: (selection: Selection) => Part): Part {
  return useStore(useContext(SelectionContext), part);
}

/** Says in which order a view lists its tasks, for a click with Shift. */
export function useSelectionOrder(order: readonly Task[] | undefined): void {
  const store = useContext(SelectionContext);
  useEffect(() => store.setState({ order: order ?? [] }), [store, order]);
}

export function useChecked(tasks: readonly Task[]): Checked {
  return useSelection(({ tasks: ticked }) => {
    if (ticked.size === 0) return false;
    const count = tasks.filter(({ id }) => ticked.has(id)).length;
    return count > 0 && (count === tasks.length || 'mixed');
  });
}

export function heldKeys(event?: { nativeEvent: object }): Partial<MouseEvent> {
  return event?.nativeEvent ?? {};
}

interface PressHandlers {
  onPress: (event?: GestureResponderEvent) => void;
  onLongPress: () => void;
}

/** A press opens. A long press, one with Ctrl, ⌘ or Shift, and any press while selecting, ticks. */
export function useSelectingPress(tasks: readonly Task[], onOpen: () => void): PressHandlers {
  const store = useContext(SelectionContext);
  const toggle = (): void => store.getState().toggle(tasks);
  return {
    onPress(event) {
      const { ctrlKey, metaKey, shiftKey } = heldKeys(event);
      if (shiftKey) store.getState().tickRange(tasks);
      else if (ctrlKey || metaKey || store.getState().isSelecting) toggle();
      else onOpen();
    },
    // A ticked task is often held for a moment before it is dragged.
    onLongPress: () => void (tasks.every(({ id }) => store.getState().tasks.has(id)) || toggle()),
  };
}
