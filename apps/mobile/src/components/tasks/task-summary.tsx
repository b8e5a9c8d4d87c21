import { isOpen, machineOf, type Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, space } from '@/theme';
import { DetailLine } from '../detail-line';
import { FoldedText } from '../folded-text';
import { dayOf, formatDate, joinParts } from '../format';
import { typeLabel } from '../labels';
import { Card, Row, Section } from '../layout';
import { PhoneLinks } from '../phone-links';
import { noteInWords } from '../ready-reasons';
import { Text } from '../text';
import { describePause, TaskBadges, TaskDate } from './task-card';

function describePriority({ priority, status }: Task): string | null {
  if (priority === 'low') return t`Low priority`;
  // An open urgent task has its badge.
  return priority === 'urgent' && !isOpen(status) ? t`Urgent priority` : null;
}

interface Props {
  task: Task;
  stopTasks: readonly Task[];
  badge: ReactNode;
  /** Who and where, above the fault. */
  customer: ReactNode;
}

/** What the task is, at the top of its screen. */
export function TaskSummary({ task, stopTasks, badge, customer }: Props): ReactElement {
  const { resolutionNote, cancelReason } = task;
  const declineReason = task.declineReason && noteInWords(task.declineReason);
  const machine = machineOf(task);
  const pause = describePause(task);
  return (
    <Card>
      <TaskBadges task={task}>{badge}</TaskBadges>
      <Row style={styles.top}>
        <TaskDate task={task} stopTasks={stopTasks} />
        {/* A copy that release 1.0 stored has no number until it is refreshed. */}
        {task.number > 0 && (
          <Text selectable style={[fonts.label, styles.number]}>{`#${task.number}`}</Text>
        )}
      </Row>
      <View style={styles.customer}>{customer}</View>
      <Text role="heading" aria-level={2} selectable style={fonts.title}>
        {task.title}
      </Text>
      {task.description && <FoldedText lines={8}>{task.description}</FoldedText>}
      {machine && <DetailLine icon="precision-manufacturing">{machine}</DetailLine>}
      {task.machine?.notes && (
        <DetailLine icon="sticky-note-2">
          <PhoneLinks text={task.machine.notes} />
        </DetailLine>
      )}
      <DetailLine icon="build">
        {joinParts(typeLabel(task.type), describePriority(task))}
      </DetailLine>
      {pause && (
        <DetailLine icon="pause-circle-outline" color={colors.warning}>
          {pause}
        </DetailLine>
      )}
      {resolutionNote && (
        <DetailLine icon="check-circle" color={colors.success}>
          {t`Resolution: ${resolutionNote}`}
        </DetailLine>
      )}
      {cancelReason && (
        <DetailLine icon="block" color={colors.danger}>
          {t`Reason for cancelling: ${cancelReason}`}
        </DetailLine>
      )}
      {declineReason && (
        <DetailLine icon="undo" color={colors.warning}>
          {t`Reason for declining: ${declineReason}`}
        </DetailLine>
      )}
    </Card>
  );
}

export function EarlierRepairs({ task }: { task: Task }): ReactElement | null {
  if (task.earlierRepairs.length === 0) return null;
  return (
    <Section title={t`Earlier repairs`}>
      <Card>
        {task.earlierRepairs.map(({ completedAt, title, resolutionNote }, index) => (
          <View key={index}>
            <Text style={fonts.strong}>
              {joinParts(formatDate(dayOf(Date.parse(completedAt))), title)}
            </Text>
            <FoldedText lines={3}>{resolutionNote}</FoldedText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  number: { color: colors.muted },
  customer: {
    gap: space.md,
    marginTop: -space.sm,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
