import { receiptOf, type Task } from '@dispatch/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatAgo, joinParts } from '@/components/format';
import { TaskCard } from '@/components/tasks/task-card';
import { useNow } from '@/queries/session';

interface Props extends Omit<ComponentProps<typeof TaskCard>, 'children' | 'action'> {
  onAssign?: () => void;
}

/** Said for as long as the holder's phone lacks the assignment, or its latest edit. */
export function receiptWarning(task: Task): string | null {
  const receipt = receiptOf(task);
  if (!receipt || receipt.seenAt || receipt.about === 'cancellation') return null;
  return `${receipt.about === 'edit' ? 'edit ' : ''}not on their phone yet`;
}

/** Only this follows the clock, so that its tick does not redraw every card. */
function NumberAndAge({ task }: { task: Task }): ReactElement {
  const age = `Created ${formatAgo(task.createdAt, useNow())}`;
  return (
    <DetailLine isBrief icon="tag">
      {joinParts(String(task.number), task.status !== 'completed' && age)}
    </DetailLine>
  );
}

export function AdminTaskCard({ task, onAssign, ...card }: Props): ReactElement {
  return (
    <TaskCard
      {...card}
      task={task}
      action={
        onAssign &&
        task.status === 'unassigned' && (
          <Button isSmall look="tinted" icon="person-add" label="Assign" onPress={onAssign} />
        )
      }
    >
      <DetailLine isBrief icon="engineering">
        {joinParts(task.technician?.name ?? 'No technician', receiptWarning(task))}
      </DetailLine>
      <NumberAndAge task={task} />
    </TaskCard>
  );
}
