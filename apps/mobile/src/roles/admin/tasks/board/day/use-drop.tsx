import { isOnVisit, type Task } from '@dispatch/domain';
import { type ReactElement, useCallback, useContext, useMemo, useState } from 'react';
import { messageOf } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { type BatchResult, describeTasks } from '../../../assign/batch';
import { BatchReport } from '../../../assign/batch-report';
import { MoveSheet } from '../../../assign/move-sheet';
import { useMove } from '../../../assign/use-move';
import { showFailure } from '../../../assign/use-sheet-action';
import { SelectionContext } from '../selection/selection';
import type { Lane } from './lanes';

interface Drop {
  onDrop: (tasks: Task[], lane: Lane) => void;
  movingIds: ReadonlySet<string>;
  /** The question before a visit is taken away, or the report of what was refused. */
  sheet: ReactElement | undefined;
}

/** Moves dropped tasks to their new lane: at once, unless a visit is under way. */
export function useDrop(): Drop {
  const move = useMove();
  const selection = useContext(SelectionContext);
  const [asking, setAsking] = useState<{ tasks: Task[]; lane: Lane }>();
  const [report, setReport] = useState<BatchResult>();
  const [moves, setMoves] = useState<Task[][]>([]);
  const movingIds = useMemo(() => new Set(moves.flat().map(({ id }) => id)), [moves]);

  const onDrop = useCallback(
    (dropped: Task[], lane: Lane) => {
      const { technicianId } = lane;
      const tasks = dropped.filter((task) => task.technicianId !== technicianId);
      selection.getState().clear();
      if (tasks.some(({ status }) => isOnVisit(status))) return setAsking({ tasks, lane });
      setMoves((others) => [...others, tasks]);
      move(tasks, { technicianId })
        .finally(() => setMoves((all) => all.filter((other) => other !== tasks)))
        .then(
          (result) => result.refused.length > 0 && setReport(result),
          (error: unknown) =>
            showFailure(`${describeTasks(tasks)} may not have been moved`, messageOf(error)),
        );
    },
    [move, selection],
  );

  if (asking) {
    return {
      onDrop,
      movingIds,
      sheet: (
        <MoveSheet tasks={asking.tasks} to={asking.lane} onClose={() => setAsking(undefined)} />
      ),
    };
  }
  const close = (): void => setReport(undefined);
  return {
    onDrop,
    movingIds,
    sheet: report && (
      <Sheet title="Not moved" onClose={close}>
        <BatchReport result={report} verb="moved" onClose={close} />
      </Sheet>
    ),
  };
}
