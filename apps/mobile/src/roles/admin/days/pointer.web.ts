import {
  draggable,
  dropTargetForElements,
  monitorForElements,
} from '@atlaskit/pragmatic-drag-and-drop/adapter/element-adapter';
import { setCustomNativeDragPreview } from '@atlaskit/pragmatic-drag-and-drop/utils/set-custom-native-drag-preview';
import type { Task } from '@dispatch/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { counted } from '@/components/format';
import { useIsDesk } from '@/components/layout';
import { colors, fonts, radii, space } from '@/theme';
import type * as Phone from './pointer';

/** `grip` is how far from the tile's left edge it is held. */
type Held = Phone.Drag & { grip: number };

interface DragState {
  source: { data: Record<string, unknown> };
  location: { current: { input: { clientX: number } } };
}

/** A small label below the pointer, so that the place where the tasks would land stays in sight. */
function drawLabel(container: HTMLElement, tasks: Task[]): void {
  const label = container.appendChild(document.createElement('div'));
  const [first] = tasks;
  label.textContent =
    first && tasks.length === 1 ? first.customer.name : counted(tasks.length, 'task');
  Object.assign(label.style, {
    marginTop: `${space.xxl}px`,
    padding: `${space.xs}px ${space.sm}px`,
    borderRadius: `${radii.small}px`,
    background: colors.ink,
    color: colors.onDark,
    fontSize: `${fonts.fixed.fontSize}px`,
  });
}

/** A toast lies over the last lanes, and would take their drop. */
function hideToastsUntilDrop(): void {
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '[data-sonner-toaster] { visibility: hidden }';
  // The tile itself may be gone by then, if someone else has moved it.
  const stop = monitorForElements({
    onDrop() {
      style.remove();
      stop();
    },
  });
}

export const useDraggable: typeof Phone.useDraggable = (tile, drag) => {
  const isDesk = useIsDesk();
  const currentDrag = useEffectEvent(drag);

  useEffect(() => {
    const element: unknown = tile.current;
    if (!isDesk || !(element instanceof HTMLElement)) return undefined;
    return draggable({
      element,
      canDrag: () => currentDrag().tasks.length > 0,
      getInitialData({ input }) {
        const started = currentDrag();
        const grip = started.isFromClock ? input.clientX - element.getBoundingClientRect().left : 0;
        return { held: { ...started, grip } satisfies Held };
      },
      onGenerateDragPreview: ({ nativeSetDragImage }) =>
        setCustomNativeDragPreview({
          nativeSetDragImage,
          render: ({ container }) => drawLabel(container, currentDrag().tasks),
        }),
      onDragStart() {
        element.style.setProperty('opacity', '0.4');
        hideToastsUntilDrop();
      },
      onDrop: () => element.style.removeProperty('opacity'),
    });
  }, [tile, isDesk]);
};

export const useDropTarget: typeof Phone.useDropTarget = (view, target) => {
  const [hanging, setHanging] = useState<Phone.Drop>();
  const destinationOf = useEffectEvent(target.destinationOf);
  const onDrop = useEffectEvent(target.onDrop);

  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const dropAt = ({ source, location }: DragState): Phone.Drop | undefined => {
      const held = source.data.held as Held;
      const x = location.current.input.clientX - held.grip - element.getBoundingClientRect().left;
      const to = destinationOf(held, x);
      return to ? { tasks: held.tasks, to } : undefined;
    };
    function follow(state: DragState): void {
      const drop = dropAt(state);
      setHanging((before) => (shallow(before?.to, drop?.to) ? before : drop));
    }
    return dropTargetForElements({
      element,
      onDragEnter: follow,
      onDrag: follow,
      onDragLeave: () => setHanging(undefined),
      onDrop(state) {
        setHanging(undefined);
        const drop = dropAt(state);
        if (drop) onDrop(drop);
      },
    });
  }, [view]);

  return hanging;
};

function followEdge(element: HTMLElement, { onMove, onEnd }: Phone.Edge): void {
  Object.assign(element.style, { cursor: 'ew-resize', touchAction: 'none' });
  element.onpointerdown = (down) => {
    if (down.button !== 0) return;
    down.preventDefault();
    element.setPointerCapture(down.pointerId);
    const finish = (distance: number | null): void => {
      element.onpointermove = element.onpointerup = element.onpointercancel = null;
      onEnd(distance);
    };
    element.onpointermove = ({ clientX }) => onMove(clientX - down.clientX);
    element.onpointerup = ({ clientX }) => finish(clientX - down.clientX);
    element.onpointercancel = () => finish(null);
  };
}

export const useEdgeDrag: typeof Phone.useEdgeDrag = (handle, edge) => {
  const onMove = useEffectEvent(edge.onMove);
  const onEnd = useEffectEvent(edge.onEnd);

  useEffect(() => {
    const element: unknown = handle.current;
    if (element instanceof HTMLElement) followEdge(element, { onMove, onEnd });
  }, [handle]);
};

export const useTooltip: typeof Phone.useTooltip = (tile, text) => {
  useEffect(() => {
    const element: unknown = tile.current;
    if (element instanceof HTMLElement) element.setAttribute('title', text);
  }, [tile, text]);
};
