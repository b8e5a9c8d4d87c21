import type { Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatSchedule, joinParts } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { useNow, useSession } from '@/queries/session';
import { describeTasks } from './batch';
import { BatchReport } from './batch-report';
import { describeChanged } from './conflict';
import { DayChoice, nearDays } from './day-choice';
import { TechnicianPicker } from './technician-picker';
import { UnderWayWarnings, useNeedsWarning } from './under-way-warning';
import { useBatchSheet } from './use-batch-sheet';
import { type Destination, useMove } from './use-move';

interface Props {
  tasks: readonly Task[];
  /** What to ask for, or the lane that the tasks were dropped on. */
  to: 'technician' | 'day' | { technicianId: string | null; name: string };
  onClose: () => void;
  /** All of them were moved. After a refusal the selection stays, for another try. */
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

function titleOf(tasks: readonly Task[], to: Props['to']): string {
  if (to === 'day') return 'Move to a day';
  if (to !== 'technician') return `Move to ${to.name}`;
  return tasks.some((task) => task.technicianId) ? 'Reassign to' : 'Assign to';
}

/** Gives one task or many to a technician, or moves them to a day. */
export function MoveSheet({ tasks: opened, to, onClose, onMoved }: Props): ReactElement {
  // The move applies to the tasks as the admin saw them, never to what changed behind the sheet.
  const [tasks, setTasks] = useState(opened);
  const [isWarned, setIsWarned] = useState(false);
  const { api } = useSession();
  const move = useMove();
  const sheet = useBatchSheet(describeTasks(tasks), to === 'day' ? 'moved' : 'assigned', onClose);
  const now = useNow();
  const needsWarning = useNeedsWarning();
  const only = tasks.length === 1 ? tasks[0] : undefined;

  function moveTo(destination: Destination): void {
    sheet.run(async () => {
      const result = await move(tasks, destination);
      if (result.refused.length === 0) onMoved?.();
      else if (only) await showIfChanged(only);
      return result;
    });
  }

  /** One task that has changed is shown as it is now, to be chosen for again. */
  async function showIfChanged({ id, version }: Task): Promise<void> {
    const newer = await api.call('getTask', { id });
    if (newer.version === version) return;
    setTasks([newer]);
    throw new Error(describeChanged(newer));
  }

  function question(): ReactElement {
    if (typeof to !== 'string' || (!isWarned && tasks.some(needsWarning))) {
      return (
        <>
          <UnderWayWarnings tasks={tasks} />
          <Button
            look="danger"
            label={to === 'day' ? 'Move anyway' : 'Reassign anyway'}
            isBusy={sheet.isBusy}
            onPress={() =>
              typeof to === 'string' ? setIsWarned(true) : moveTo({ technicianId: to.technicianId })
            }
          />
        </>
      );
    }
    if (to === 'day') {
      return (
        <>
          <DayChoice
            asksAboutPast
            presets={nearDays(now, 0)}
            button={{ label: 'Move', isBusy: sheet.isBusy }}
            onChoose={(scheduledFor) => moveTo({ scheduledFor })}
          />
          <Button
            look="quiet"
            label="Not known yet"
            onPress={() => moveTo({ scheduledFor: null })}
          />
        </>
      );
    }
    return (
      <TechnicianPicker
        taskId={only?.id}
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
    <Sheet title={titleOf(tasks, to)} onClose={onClose}>
      {sheet.report ? (
        <BatchReport result={sheet.report} verb="moved" onClose={onClose} />
      ) : (
        <>
          <DetailLine icon="assignment">
            {joinParts(
              describeTasks(tasks),
              only?.customer.name,
              only && formatSchedule(only, now),
            )}
          </DetailLine>
          <ErrorBanner message={sheet.error} />
          {question()}
        </>
      )}
    </Sheet>
  );
}
