import { isOpen, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useNow } from '@/queries/session';
import { DetailLine } from '../detail-line';
import { dayOf, formatAgo, formatDay } from '../format';
import { Row } from '../layout';
import { ListCard } from '../lists/list-card';
import { colors, fonts, statusTones } from '../theme';
import { TaskBadges } from './task-summary';

interface Props {
  task: Task;
  onPress: () => void;
  isSelected?: boolean;
  /** The lines that differ by role. */
  children?: ReactNode;
  action?: ReactNode;
}

export function TaskCard({ task, children, ...card }: Props): ReactElement {
  const now = useNow();
  const { scheduledFor } = task;
  const isOverdue = scheduledFor !== null && isOpen(task.status) && scheduledFor < dayOf(now);
  return (
    <ListCard
      {...card}
      testID={`task-${task.id}`}
      title={task.title}
      stripe={statusTones[task.status].solid}
      top={
        <Row style={styles.top}>
          <Text style={[fonts.label, isOverdue && styles.overdue]}>
            {scheduledFor ? formatDay(scheduledFor, now) : 'No date'}
            {isOverdue && ' · overdue'}
          </Text>
          <TaskBadges task={task} />
        </Row>
      }
    >
      <DetailLine isBrief icon="storefront">
        {task.customer.name}
      </DetailLine>
      {children}
      <DetailLine isBrief icon="schedule">{`Created ${formatAgo(task.createdAt, now)}`}</DetailLine>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  overdue: { color: colors.danger },
});
