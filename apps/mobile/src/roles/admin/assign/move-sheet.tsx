import type { Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { dayOf } from '@/components/format';
import { useNow, useSession } from '@/queries/session';
import type { Destination } from '../queries/pending-moves';
import { BatchSheet, useBatch } from './batch-sheet';
import { describeChanged } from './conflict';
import { DayChoice, weekFrom } from './day-choice';
import { TechnicianPicker } from './technician-picker';
import { UnderWayWarnings, useNeedsWarning } from './under-way-warning';
import { useMove } from './use-move';

interface Props {
  tasks: readonly Task[];
  to: 'technician' | 'day';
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

  return tasks.some((task) => task.technicianId) ? 'Reassign to' : 'Assign to';
}

/** Gives one task or many to a technician, or moves them to a day. */
export function MoveSheet({ tasks: opened, to, onClose, onMoved }: Props): ReactElement {
  // The move applies to the tasks as the admin saw them, never to what changed behind the sheet.
  const [tasks, setTasks] = useState(opened);
  const [isWarned, setIsWarned] = useState(false);
  const { api } = useSession();
  const move = useMove();
  const batch = useBatch(tasks, 'moved', onClose);
  const now = useNow();
  const needsWarning = useNeedsWarning();
  const only = tasks.length === 1 ? tasks[0] : undefined;

  function moveTo(destination: Destination): void {
    batch.run(async () => {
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
    if (!isWarned && tasks.some(needsWarning)) {
      return (
        <>
          <UnderWayWarnings tasks={tasks} />
          <Button
            look="danger"
            label={to === 'day' ? 'Move anyway' : 'Reassign anyway'}
            onPress={() => setIsWarned(true)}
          />
        </>
      );
    }
    if (to === 'day') {
      return (
        <>
          <DayChoice
            asksAboutPast
            presets={weekFrom(dayOf(now), now)}
            button={{ label: 'Move', isBusy: batch.isBusy }}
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
        disabled={batch.isBusy}
        onPick={(technicianId) => moveTo({ technicianId })}
      />
    );
  }

  return (
    <BatchSheet title={titleOf(tasks, to)} batch={batch}>
      {question()}
    </BatchSheet>
  );
}
