import { isOnVisit, navigationTarget, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { TaskPlace } from '@/components/map/task-place';
import { openDirections } from '@/platform/links';
import { useOwnPin } from '../location/use-own-pin';

/** The customer on a technician's task, and the ways to get there. */
export function VisitPlace({ task }: { task: Task }): ReactElement {
  const ownPin = useOwnPin();
  return (
    <TaskPlace
      foldsWithNoKey
      task={task}
      technicianPin={isOnVisit(task.status) ? ownPin : undefined}
      action={
        <Button
          isSmall
          icon="directions"
          label="Navigate"
          onPress={() => openDirections(navigationTarget(task.customer))}
        />
      }
    />
  );
}
