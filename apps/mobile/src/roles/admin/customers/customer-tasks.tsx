import type { Query } from '@dispatch/client';
import { machineOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { DetailLine } from '@/components/detail-line';
import { formatMoment, formatSchedule, joinParts } from '@/components/format';
import { Section } from '@/components/layout';
import { NextPageState } from '@/components/lists/card-list';
import { ListCard } from '@/components/lists/list-card';
import { NotLoaded } from '@/components/load-state';
import { useShown } from '@/components/lists/use-shown';
import { useNow } from '@/queries/session';
import { fonts, statusTones } from '@/theme';
import { useTasks } from '../queries/tasks';

/** Without the customer, whom the page names, and with how the job ended. */
function JobCard({ task, onPress }: { task: Task; onPress: () => void }): ReactElement {
  const now = useNow();
  const machine = machineOf(task);
  const when = task.completedAt ? formatMoment(task.completedAt, now) : formatSchedule(task, now);
  const ending = task.status === 'cancelled' ? task.cancelReason : task.resolutionNote;
  return (
    <ListCard
      testID={`task-${task.id}`}
      title={task.title}
      badge={<StatusBadge status={task.status} />}
      stripe={statusTones[task.status].solid}
      onPress={onPress}
    >
      <DetailLine isBrief icon="event">
        {joinParts(`#${task.number}`, when, task.technician?.name)}
      </DetailLine>
      {machine && (
        <DetailLine isBrief icon="precision-manufacturing">
          {machine}
        </DetailLine>
      )}
      {ending && (
        <DetailLine isBrief icon="notes">
          {ending}
        </DetailLine>
      )}
    </ListCard>
  );
}

interface Props {
  title: string;
  filter: Query<'listTasks'>;
  onOpen: (id: string) => void;
}

export function CustomerTasks({ title, filter, onOpen }: Props): ReactElement {
  const tasks = useTasks(filter);
  const { shown, moreButton } = useShown(tasks.items ?? [], {
    first: 4,
    label: `Show more ${title.toLowerCase()}`,
    onNearEnd: tasks.loadMore,
  });
  return (
    <Section title={title}>
      {!tasks.items && <NotLoaded query={tasks} />}
      {tasks.items?.length === 0 && <Text style={fonts.detail}>None.</Text>}
      {shown.map((task) => (
        <JobCard key={task.id} task={task} onPress={() => onOpen(task.id)} />
      ))}
      {moreButton ?? <NextPageState page={tasks.nextPage} />}
    </Section>
  );
}
