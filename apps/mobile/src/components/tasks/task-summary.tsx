import { isOpen, machineOf, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useNow } from '@/queries/session';
import { Badge, StatusBadge } from '../badge';
import { DetailLine } from '../detail-line';
import { formatDay, joinParts, PRIORITY_LABELS, TYPE_LABELS } from '../format';
import { Card, Row } from '../layout';
import { colors, fonts, tones } from '@/theme';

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
  children?: ReactNode;
}

/** What the job is, at the top of both roles' task screens. */
export function TaskSummary({ task, badge, children }: Props): ReactElement {
  const now = useNow();
  const machine = machineOf(task);
  return (
    <Card>
      <TaskBadges task={task}>{badge}</TaskBadges>
      <Text role="heading" aria-level={2} selectable style={fonts.heading}>
        {task.title}
      </Text>
      {task.description && (
        <Text selectable style={fonts.body}>
          {task.description}
        </Text>
      )}
      <DetailLine icon="build">
        {joinParts(TYPE_LABELS[task.type], `${PRIORITY_LABELS[task.priority]} priority`)}
      </DetailLine>
      {machine && <DetailLine icon="precision-manufacturing">{machine}</DetailLine>}
      <DetailLine icon="event">
        {task.scheduledFor ? formatDay(task.scheduledFor, now) : 'No date'}
      </DetailLine>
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
