import type { Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DetailLine } from '@/components/detail-line';
import { formatSchedule, joinParts } from '@/components/format';
import { isGone } from '@/components/load-state';
import { Touchable } from '@/components/touchable';
import { SLOW_POLL_MS } from '@/queries/query-client';
import { useNow } from '@/queries/session';
import { colors, space } from '@/theme';
import { useTask, useTasks } from '../../queries/tasks';

interface Props {
  task: Task;
  onOpen: (taskId: string) => void;
}

function TaskLink({ task, words, onOpen }: Props & { words: string }): ReactElement {
  const now = useNow();
  const when = task.status === 'cancelled' ? 'cancelled' : formatSchedule(task, now);
  return (
    <Touchable style={styles.link} onPress={() => onOpen(task.id)}>
      <DetailLine icon="link" color={colors.primary}>
        {joinParts(`${words} #${task.number}`, when)}
      </DetailLine>
    </Touchable>
  );
}

function EarlierTask({ id, onOpen }: { id: string } & Pick<Props, 'onOpen'>): ReactElement | null {
  const { data, error } = useTask(id);
  return data && !isGone(error) ? <TaskLink task={data} words="Follows" onOpen={onOpen} /> : null;
}

/** The task that this one was booked from, and those that were booked from it. */
export function LinkedTasks({ task, onOpen }: Props): ReactElement {
  const later = useTasks({ followsTaskId: task.id }, { refetchInterval: SLOW_POLL_MS }).items;
  return (
    <>
      {task.followsTaskId && <EarlierTask id={task.followsTaskId} onOpen={onOpen} />}
      {later?.map((next) => (
        <TaskLink key={next.id} task={next} words="Booked again as" onOpen={onOpen} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginVertical: -space.xs },
});
