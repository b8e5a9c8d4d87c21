import { isOpen, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useNow } from '@/queries/session';
import { DetailLine } from '../detail-line';
import { dayOf, formatAgo, formatDay } from '../format';
import { Row } from '../layout';
import { ListCard } from '../lists/list-card';
import { colors, fonts, statusTones } from '@/theme';
import { TaskBadges } from './task-summary';

interface Props {
  task: Task;
  onPress: () => void;
  isSelected?: boolean;
  /** The lines that differ by role. */
  children?: ReactNode;
  action?: ReactNode;
}

// Only these two follow the clock, so that its tick does not redraw every card.

function ScheduledDay({ task: { scheduledFor, status } }: { task: Task }): ReactElement {
  const now = useNow();
  const isOverdue = scheduledFor !== null && isOpen(status) && scheduledFor < dayOf(now);
  return (
    <Text style={[fonts.label, isOverdue && styles.overdue]}>
      {scheduledFor ? formatDay(scheduledFor, now) : 'No date'}
      {isOverdue && ' · overdue'}
    </Text>
  );
}

function Age({ task }: { task: Task }): ReactElement {
  return (
    <DetailLine
      isBrief
      icon="schedule"
    >{`Created ${formatAgo(task.createdAt, useNow())}`}</DetailLine>
  );
}

export function TaskCard({ task, children, ...card }: Props): ReactElement {
  return (
    <ListCard
      {...card}
      testID={`task-${task.id}`}
      title={task.title}
      stripe={statusTones[task.status].solid}
      top={
        <Row style={styles.top}>
          <ScheduledDay task={task} />
          <TaskBadges task={task} />
        </Row>
      }
    >
      <DetailLine isBrief icon="storefront">
        {task.customer.name}
      </DetailLine>
      {children}
      <Age task={task} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  overdue: { color: colors.danger },
});
