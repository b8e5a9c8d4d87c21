import type { Stop, Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '@/theme';
import { DetailLine } from '../detail-line';
import { joinParts } from '../format';
import { Icon } from '../icon';
import { ProgressBar } from '../progress-bar';
import { formatProgress, leadingTask, machineTag } from './stops';
import { describePause, PauseLine, TaskCard } from './task-card';

const MOST_PAUSES = 2;

interface Props {
  stop: Stop<Task>;
  /** All of the stop, where the list has its other tasks in another section. */
  whole: Stop<Task>;
  isUnfolded: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** Several tasks at one customer, folded into one card. */
export function StopCard({ stop, whole, isUnfolded, ...card }: Props): ReactElement {
  const paused = stop.tasks.filter(describePause).slice(0, MOST_PAUSES);
  return (
    <TaskCard
      {...card}
      testID={`stop-${stop.tasks[0].id}`}
      task={leadingTask(stop)}
      stopTasks={whole.tasks}
      isExpanded={isUnfolded}
      badge={<Icon name={isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />}
      machines={
        <>
          <DetailLine isBrief icon="layers">
            {formatProgress(whole)}
          </DetailLine>
          <ProgressBar fraction={whole.doneCount / whole.tasks.length} />
          {paused.map((task) => (
            <PauseLine key={task.id}>{joinParts(describePause(task), machineTag(task))}</PauseLine>
          ))}
        </>
      }
    />
  );
}
