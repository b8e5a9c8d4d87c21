import { isOpen, isOverdue, machineOf, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '@/queries/session';
import { colors, fonts, statusTones } from '@/theme';
import { DetailLine } from '../detail-line';
import { dayOf, formatMoment, formatSchedule } from '../format';
import { Row } from '../layout';
import { ListCard } from '../lists/list-card';
import { Text } from '../text';
import { TaskBadges } from './task-summary';

interface Props {
  task: Task;
  onPress: () => void;
  onLongPress?: () => void;
  isSelected?: boolean;
  /** The lines that differ by role. */
  children?: ReactNode;
  action?: ReactNode;
}

/** Only this follows the clock, so that its tick does not redraw every card. */
export function TaskDate({ task }: { task: Task }): ReactElement {
  const now = useNow();
  const isLate = isOverdue(task, dayOf(now));
  return (
    <Text style={[fonts.label, isLate && styles.overdue]}>
      {task.completedAt
        ? `Finished ${formatMoment(task.completedAt, now)}`
        : formatSchedule(task, now)}
      {isLate && ' · overdue'}
    </Text>
  );
}

export function TaskCard({ task, children, ...card }: Props): ReactElement {
  const machine = machineOf(task);
  return (
    <ListCard
      {...card}
      testID={`task-${task.id}`}
      title={task.title}
      stripe={statusTones[task.status].solid}
      top={
        <Row style={styles.top}>
          <TaskDate task={task} />
          <TaskBadges task={task} />
        </Row>
      }
    >
      <DetailLine isBrief icon="storefront">
        {task.customer.name}
      </DetailLine>
      {machine && (
        <DetailLine isBrief icon="precision-manufacturing">
          {machine}
        </DetailLine>
      )}
      {task.pauseReason && isOpen(task.status) && (
        <DetailLine
          isBrief
          icon="pause-circle-outline"
          color={colors.warning}
        >{`Paused: ${task.pauseReason}`}</DetailLine>
      )}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  overdue: { color: colors.danger },
});
