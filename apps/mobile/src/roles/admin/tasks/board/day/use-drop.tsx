import { type ReactElement, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Sheet } from '@/components/sheets/sheet';
import { describeTasks, showRefusals } from '../../../assign/batch';
import { describePastDay } from '../../../assign/day-choice';
import { isAt } from '../../../assign/move-sender';
import { UnderWayWarnings, useNeedsWarning } from '../../../assign/under-way-warning';
import { showMoveFailure, useMove } from '../../../assign/use-move';
import type { Drop } from '../../../days/pointer';
import { SelectionContext } from '../selection/selection';

/** The day before today that a drop would move work to, if it would. */
function pastDayOf({ tasks, to: { scheduledFor } }: Drop, today: string): string | undefined {
  const isNew = tasks.some((task) => task.scheduledFor !== scheduledFor);
  return scheduledFor && scheduledFor < today && isNew ? scheduledFor : undefined;
}

/** Moves dropped tasks at once, unless a visit is under way or the day is over. `sheet` then asks. */
export function useDrop(today: string): { onDrop: (drop: Drop) => void; sheet?: ReactElement } {
  const move = useMove();
  const selection = useContext(SelectionContext);
  const [asking, setAsking] = useState<Drop>();

  const needsWarning = useNeedsWarning();
  const takesWork = ({ tasks, to: { plannedMinutes, scheduledTime, ...to } }: Drop): boolean =>
    tasks.some((task) => needsWarning(task) && !isAt(task, to));
  // Read at the drop, so that news for Needs attention does not redraw every tile.
  const latest = useRef(takesWork);
  useEffect(() => void (latest.current = takesWork));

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
      (latest.current(drop) || pastDayOf(drop, today) ? setAsking : carryOut)(drop);
    },
    [carryOut, today],
  );
  if (!asking) return { onDrop };

  const pastDay = pastDayOf(asking, today);
  const isReassigned = takesWork(asking) && asking.to.technicianId !== undefined;
  const sheet = (
    <Sheet
      title={pastDay ? 'Move to a past day?' : 'Move work that has begun?'}
      onClose={() => setAsking(undefined)}
    >
      <DetailLine icon="assignment">{describeTasks(asking.tasks)}</DetailLine>
      {pastDay && (
        <Banner
          icon="history"
          title={describePastDay(pastDay)}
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
