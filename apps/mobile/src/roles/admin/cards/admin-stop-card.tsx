import type { Query } from '@dispatch/client';
import type { Stop, Task } from '@dispatch/domain';
import type { ComponentProps, ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { StopCard } from '@/components/tasks/stop-card';

export function AdminStopCard(
  props: Omit<ComponentProps<typeof StopCard>, 'children'>,
): ReactElement {
  return (
    <StopCard {...props}>
      <DetailLine isBrief icon="engineering">
        {props.stop.tasks[0].technician?.name ?? 'No technician'}
      </DetailLine>
    </StopCard>
  );
}

/**
 * What to say of a stop in place of its progress, when a filter or a page still to come may be
 * hiding some of its tasks.
 */
export function partialSummary(
  stop: Stop<Task>,
  filter: Query<'listTasks'>,
  lastLoaded: Task | undefined,
): string | undefined {
  if (lastLoaded && stop.tasks.includes(lastLoaded)) return `${stop.tasks.length} or more tasks`;
  return filter.status || filter.q || filter.due || filter.machineId
    ? `${stop.tasks.length} tasks`
    : undefined;
}
