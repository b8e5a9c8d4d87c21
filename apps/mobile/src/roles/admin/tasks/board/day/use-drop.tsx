import { isOnVisit } from '@dispatch/domain';
import { type ReactElement, useCallback, useContext, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatDate } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { describeTasks } from '../../../assign/batch';
import { isAt, showRefusals } from '../../../assign/move-sender';
import { UnderWayWarnings } from '../../../assign/under-way-warning';
import { showMoveFailure, useMove } from '../../../assign/use-move';
import type { Drop } from '../../../days/pointer';
import { SelectionContext } from '../selection/selection';

/** The day before today that a drop would move work to, if it would. */
function pastDayOf({ tasks, to: { scheduledFor } }: Drop, today: string): string | undefined {
  const isNew = tasks.some((task) => task.scheduledFor !== scheduledFor);
  return scheduledFor && scheduledFor < today && isNew ? scheduledFor : undefined;
}

const takesVisit = ({ tasks, to: { plannedMinutes, scheduledTime, ...to } }: Drop): boolean =>
  tasks.some((task) => isOnVisit(task.status) && !isAt(task, to));

/** Moves dropped tasks at once, unless a visit is under way or the day is over. `sheet` then asks. */
export function useDrop(today: string): { onDrop: (drop: Drop) => void; sheet?: ReactElement } {
  const move = useMove();
  const selection = useContext(SelectionContext);
  const [asking, setAsking] = useState<Drop>();

  const carryOut = useCallback(
    ({ tasks, to }: Drop) => {
      setAsking(undefined);
      const { tasks: ticked, handOver } = selection.getState();
      if (tasks.some(({ id }) => ticked.has(id))) handOver();
      move(tasks, to).then(showRefusals, (error: unknown) => {
        selection.getState().takeBack(tasks);
        showMoveFailure(tasks, error);
      });
    },
    [move, selection],
  );
  const onDrop = useCallback(
    ({ tasks, to }: Drop) => {
      const drop = { tasks: tasks.filter((task) => !isAt(task, to)), to };
      if (drop.tasks.length === 0) return;
      (takesVisit(drop) || pastDayOf(drop, today) ? setAsking : carryOut)(drop);
    },
    [carryOut, today],
  );
  if (!asking) return { onDrop };

  const pastDay = pastDayOf(asking, today);
  const isReassigned = takesVisit(asking) && asking.to.technicianId !== undefined;
  const sheet = (
    <Sheet
      title={pastDay ? 'Move to a past day?' : 'Move a visit under way?'}
      onClose={() => setAsking(undefined)}
    >
      <DetailLine icon="assignment">{describeTasks(asking.tasks)}</DetailLine>
      {pastDay && (
        <Banner
          icon="history"
          title={`${formatDate(pastDay)} is in the past`}
          lines={['The work would be overdue at once.']}
        />
      )}
      <UnderWayWarnings tasks={asking.tasks} />
      <Button
        look="danger"
        label={isReassigned ? 'Reassign anyway' : 'Move anyway'}
        onPress={() => carryOut(asking)}
      />
    </Sheet>
  );
  return { onDrop, sheet };
}
