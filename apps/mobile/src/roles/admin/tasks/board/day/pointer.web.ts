import {
  draggable,
  dropTargetForElements,
} from '@atlaskit/pragmatic-drag-and-drop/adapter/element-adapter';
import { setCustomNativeDragPreview } from '@atlaskit/pragmatic-drag-and-drop/utils/set-custom-native-drag-preview';
import type { Task } from '@dispatch/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { counted } from '@/components/format';
import { useIsDesk } from '@/components/layout';
import { colors, radii, space } from '@/theme';
import type * as Phone from './pointer';

const tasksIn = ({ data }: { data: Record<string, unknown> }): Task[] => data.tasks as Task[];

function drawCount(container: HTMLElement, count: number): void {
  const label = container.appendChild(document.createElement('div'));
  label.textContent = counted(count, 'task');
  Object.assign(label.style, {
    padding: `${space.md}px ${space.xl}px`,
    borderRadius: `${radii.small}px`,
    background: colors.ink,
    color: colors.onDark,
    fontWeight: '600',
  });
}

export const useDraggable: typeof Phone.useDraggable = (tile, tasks) => {
  const isDesk = useIsDesk();
  const currentTasks = useEffectEvent(tasks);

  useEffect(() => {
    const element: unknown = tile.current;
    if (!isDesk || !(element instanceof HTMLElement)) return undefined;
    return draggable({
      element,
      canDrag: () => currentTasks().length > 0,
      getInitialData: () => ({ tasks: currentTasks() }),
      onGenerateDragPreview({ source, nativeSetDragImage }) {
        const count = tasksIn(source).length;
        if (count === 1) return;
        setCustomNativeDragPreview({
          nativeSetDragImage,
          render: ({ container }) => drawCount(container, count),
        });
      },
      onDragStart: () => element.style.setProperty('opacity', '0.4'),
      onDrop: () => element.style.removeProperty('opacity'),
    });
  }, [tile, isDesk]);
};

export const useDropTarget: typeof Phone.useDropTarget = (lane, target) => {
  const [isOver, setIsOver] = useState(false);
  const accepts = useEffectEvent(target.accepts);
  const onDrop = useEffectEvent(target.onDrop);

  useEffect(() => {
    const element: unknown = lane.current;
    if (!(element instanceof HTMLElement)) return undefined;
    return dropTargetForElements({
      element,
      canDrop: ({ source }) => accepts(tasksIn(source)),
      onDragEnter: () => setIsOver(true),
      onDragLeave: () => setIsOver(false),
      onDrop({ source }) {
        setIsOver(false);
        onDrop(tasksIn(source));
      },
    });
  }, [lane]);

  return isOver;
};

export const useTooltip: typeof Phone.useTooltip = (tile, text) => {
  useEffect(() => {
    const element: unknown = tile.current;
    if (element instanceof HTMLElement) element.setAttribute('title', text);
  }, [tile, text]);
};
