import type { Task } from '@dispatch/domain';
import type { RefObject } from 'react';
import type { View } from 'react-native';

// These need a pointer, so they live in the browser's twin. A phone moves a selection.

type ViewRef = RefObject<View | null>;

interface DropTarget {
  accepts: (tasks: Task[]) => boolean;
  onDrop: (tasks: Task[]) => void;
}

/** Lets a tile be dragged. `tasks` is asked when the drag starts; with none, it does not start. */
export const useDraggable: (tile: ViewRef, tasks: () => Task[]) => void = () => undefined;

/** Lets tasks be dropped on a lane, and says whether some hang over it. */
export const useDropTarget: (lane: ViewRef, target: DropTarget) => boolean = () => false;

/** Shows the whole of a tile's text while the pointer rests on it. */
export const useTooltip: (tile: ViewRef, text: string) => void = () => undefined;
