import type { Task } from '@dispatch/domain';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Destination } from '../queries/pending-moves';

// These need a pointer, so they live in the browser's twin. A phone moves a selection.

type ViewRef = RefObject<View | null>;

export interface Drag {
  tasks: Task[];
  /** A tile from the clock is placed by its left edge, and any other by the pointer. */
  isFromClock: boolean;
}

export interface Drop {
  tasks: Task[];
  to: Destination;
}

interface DropTarget {
  /** `x` counts from the target's left edge. Null takes no drop. */
  destinationOf: (drag: Drag, x: number) => Destination | null;
  onDrop: (drop: Drop) => void;
}

export interface Edge {
  onMove: (distance: number) => void;
  /** Null when the drag was called off. */
  onEnd: (distance: number | null) => void;
}

/** Lets a tile be dragged. `drag` is asked at the start; with no tasks, it does not start. */
export const useDraggable: (tile: ViewRef, drag: () => Drag) => void = () => undefined;

/** Takes dropped tasks, and says what a drop would do while some hang over it. */
export const useDropTarget: (view: ViewRef, target: DropTarget) => Drop | undefined = () =>
  undefined;

/** Lets a handle be pulled sideways. */
export const useEdgeDrag: (handle: ViewRef, edge: Edge) => void = () => undefined;

/** Shows the whole of a tile's text while the pointer rests on it. */
export const useTooltip: (tile: ViewRef, text: string) => void = () => undefined;
