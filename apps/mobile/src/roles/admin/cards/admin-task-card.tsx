import type { Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { joinParts } from '@/components/format';
import { TaskCard } from '@/components/tasks/task-card';

interface Props {
  task: Task;
  onPress: () => void;
  onAssign?: () => void;
  isSelected?: boolean;
}

export function AdminTaskCard({ task, onAssign, ...card }: Props): ReactElement {
  const { technician, status, seenAt } = task;
  return (
    <TaskCard
      {...card}
      task={task}
      action={
        onAssign &&
        status === 'unassigned' && (
          <Button isSmall look="tinted" icon="person-add" label="Assign" onPress={onAssign} />
        )
      }
    >
      <DetailLine isBrief icon="engineering">
        {joinParts(
          technician?.name ?? 'No technician',
          status === 'assigned' && !seenAt && 'not on their phone yet',
        )}
      </DetailLine>
    </TaskCard>
  );
}
