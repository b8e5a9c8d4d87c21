import { isOpen, isOverdue, machineOf, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/queries/session';
import { Badge, StatusBadge } from '../badge';
import { DetailLine } from '../detail-line';
import { dayOf, formatSchedule, joinParts, PRIORITY_LABELS, TYPE_LABELS } from '../format';
import { Card, Row, surfaces } from '../layout';
import { colors, fonts, space, tones } from '@/theme';
import { Text } from '../text';

export function TaskBadges({ task, children }: { task: Task; children?: ReactNode }): ReactElement {
  return (
    <Row>
      {task.priority === 'urgent' && isOpen(task.status) && (
        <Badge label="Urgent" icon="priority-high" tone={tones.danger} />
      )}
      <StatusBadge status={task.status} />
      {children}
    </Row>
  );
}

interface Props {
  task: Task;
  badge?: ReactNode;
  /** An icon button for the top right corner. */
  corner?: ReactNode;
  children?: ReactNode;
}

/** What the job is, at the top of both roles' task screens. */
export function TaskSummary({ task, badge, corner, children }: Props): ReactElement {
  const now = useNow();
  const machine = machineOf(task);
  const isLate = isOverdue(task, dayOf(now));
  // Normal says nothing, and an open urgent task has its badge.
  const namesPriority =
    task.priority === 'low' || (task.priority === 'urgent' && !isOpen(task.status));
  return (
    <Card>
      <View style={styles.top}>
        {/* A copy that release 1.0 stored has no number until it is refreshed. */}
        {task.number > 0 && (
          <Text selectable style={[fonts.strong, styles.number]}>{`#${task.number}`}</Text>
        )}
        <View style={surfaces.grow}>
          <TaskBadges task={task}>{badge}</TaskBadges>
        </View>
        {corner && <View style={styles.corner}>{corner}</View>}
      </View>
      <Text role="heading" aria-level={2} selectable style={fonts.heading}>
        {task.title}
      </Text>
      {task.description && (
        <Text selectable style={fonts.body}>
          {task.description}
        </Text>
      )}
      <DetailLine icon="build">
        {joinParts(
          TYPE_LABELS[task.type],
          namesPriority && `${PRIORITY_LABELS[task.priority]} priority`,
        )}
      </DetailLine>
      {machine && <DetailLine icon="precision-manufacturing">{machine}</DetailLine>}
      <DetailLine icon="event" color={isLate ? colors.danger : undefined}>
        {joinParts(formatSchedule(task, now), isLate && 'overdue')}
      </DetailLine>
      {task.pauseReason && isOpen(task.status) && (
        <DetailLine
          icon="pause-circle-outline"
          color={colors.warning}
        >{`Paused: ${task.pauseReason}`}</DetailLine>
      )}
      {task.resolutionNote && (
        <DetailLine
          icon="check-circle"
          color={colors.success}
        >{`Resolution: ${task.resolutionNote}`}</DetailLine>
      )}
      {task.cancelReason && (
        <DetailLine
          icon="block"
          color={colors.danger}
        >{`Reason for cancelling: ${task.cancelReason}`}</DetailLine>
      )}
      {task.declineReason && (
        <DetailLine
          icon="undo"
          color={colors.warning}
        >{`Reason for declining: ${task.declineReason}`}</DetailLine>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { color: colors.muted },
  corner: { margin: -space.sm },
});
