import { isOnVisit, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { describeTasks } from './batch';
import { BatchReport } from './batch-report';
import { DayChoice, nearDays } from './day-choice';
import { TechnicianPicker } from './technician-picker';
import { UnderWayWarnings } from './under-way-warning';
import { useBatchSheet } from './use-batch-sheet';
import { type Destination, useMove } from './use-move';

interface Props {
  tasks: readonly Task[];
  /** What to ask for, or the lane that the tasks were dropped on. */
  to: 'technician' | 'day' | { technicianId: string | null; name: string };
  onClose: () => void;
  /** The server has answered, whether or not it moved them all. */
  onMoved?: () => void;
}

/** The value that all the tasks have, if they agree. */
function sharedBy(
  tasks: readonly Task[],
  field: 'technicianId' | 'customerId' | 'scheduledFor',
): string | null {
  const value = tasks[0]?.[field] ?? null;
  return tasks.every((task) => task[field] === value) ? value : null;
}

/** Moves one task or many to a technician or a day. */
export function MoveSheet({ tasks: opened, to, onClose, onMoved }: Props): ReactElement {
  // The move applies to the tasks as the admin saw them, never to what changed behind the sheet.
  const [tasks] = useState(opened);
  const [isWarned, setIsWarned] = useState(false);
  const move = useMove();
  const sheet = useBatchSheet(describeTasks(tasks), 'moved', onClose);
  const now = useNow();
  const hasVisit = tasks.some((task) => isOnVisit(task.status));

  function moveTo(destination: Destination): void {
    sheet.run(async () => {
      const result = await move(tasks, destination);
      onMoved?.();
      return result;
    });
  }

  function question(): ReactElement {
    if (to === 'day') {
      return (
        <>
          <UnderWayWarnings tasks={tasks} />
          <DayChoice
            presets={nearDays(now, 0)}
            button={{
              label: hasVisit ? 'Move anyway' : 'Move',
              look: hasVisit ? 'danger' : 'primary',
              isBusy: sheet.isBusy,
            }}
            onChoose={(scheduledFor) => moveTo({ scheduledFor })}
          />
        </>
      );
    }
    if (to !== 'technician' || (hasVisit && !isWarned)) {
      return (
        <>
          <UnderWayWarnings tasks={tasks} />
          <Button
            look="danger"
            label="Reassign anyway"
            isBusy={sheet.isBusy}
            onPress={() =>
              to === 'technician' ? setIsWarned(true) : moveTo({ technicianId: to.technicianId })
            }
          />
        </>
      );
    }
    return (
      <TechnicianPicker
        taskId={tasks.length === 1 ? tasks[0]?.id : undefined}
        customerId={sharedBy(tasks, 'customerId') ?? undefined}
        day={sharedBy(tasks, 'scheduledFor')}
        currentId={sharedBy(tasks, 'technicianId')}
        canClear={tasks.some((task) => task.technicianId)}
        disabled={sheet.isBusy}
        onPick={(technicianId) => moveTo({ technicianId })}
      />
    );
  }

  return (
    <Sheet title={`Move to ${typeof to === 'string' ? `a ${to}` : to.name}`} onClose={onClose}>
      {sheet.report ? (
        <BatchReport result={sheet.report} verb="moved" onClose={onClose} />
      ) : (
        <>
          <DetailLine icon="assignment">{describeTasks(tasks)}</DetailLine>
          <ErrorBanner message={sheet.error} />
          {question()}
        </>
      )}
    </Sheet>
  );
}
