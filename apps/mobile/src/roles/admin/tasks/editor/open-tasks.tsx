import { machineOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { formatSchedule, joinParts } from '@/components/format';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';
import { useTasks } from '../../queries/tasks';

const SHOWN = 2;

interface Props {
  customerId: string;
  /** The task that is being edited. */
  exceptId: string | undefined;
}

export function useOpenTasks({ customerId, exceptId }: Props): { tasks: Task[]; hasMore: boolean } {
  const { items = [], hasMore } = useTasks({ customerId, due: 'open' });
  return { tasks: items.filter(({ id }) => id !== exceptId), hasMore };
}

/** What is already booked for a customer, so that nothing is booked twice unawares. */
export function OpenTasks(props: Props): ReactElement {
  const { tasks, hasMore } = useOpenTasks(props);
  const now = useNow();
  const others = tasks.length - SHOWN;
  return (
    <>
      {tasks.slice(0, SHOWN).map((task, index) => (
        <DetailLine key={task.id} isBrief icon="event" color={colors.warning}>
          {joinParts(
            `Open: #${task.number} ${formatSchedule(task, now)}`,
            task.title,
            index === SHOWN - 1 && others > 0
              ? `and ${hasMore ? 'over ' : ''}${others} more`
              : machineOf(task),
          )}
        </DetailLine>
      ))}
    </>
  );
}
