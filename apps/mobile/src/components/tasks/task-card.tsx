import { isOpen, isOverdue, machineOf, type Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '@/queries/session';
import { colors, fonts, statusTones, tones } from '@/theme';
import { Badge, StatusBadge } from '../badge';
import { DetailLine } from '../detail-line';
import { dayOf, formatLate, formatMoment, formatSchedule, joinParts } from '../format';
import { priorityLabel } from '../labels';
import { Row } from '../layout';
import { ListCard } from '../lists/list-card';
import { noteInWords } from '../ready-reasons';
import { Text } from '../text';

interface DateProps {
  task: Task;
  /** All of its stop: nobody is late who has arrived for another machine there. */
  stopTasks: readonly Task[];
}

/** Only this follows the clock, so that its tick does not redraw every card. */
export function TaskDate({ task, stopTasks }: DateProps): ReactElement {
  const now = useNow();
  const moment = task.completedAt && formatMoment(task.completedAt, now);
  const delay = isOverdue(task, dayOf(now))
    ? t`overdue`
    : isOpen(task.status) && formatLate(stopTasks, now);
  return (
    <Text style={[fonts.label, !!delay && styles.delayed]}>
      {moment ? t`Finished ${moment}` : joinParts(formatSchedule(task, now), delay)}
    </Text>
  );
}

export function UrgentBadge({ task }: { task: Task }): ReactElement | null {
  if (task.priority !== 'urgent' || !isOpen(task.status)) return null;
  return <Badge label={priorityLabel('urgent')} icon="priority-high" tone={tones.danger} />;
}

export function TaskBadges({ task, children }: { task: Task; children?: ReactNode }): ReactElement {
  return (
    <Row style={styles.badges}>
      <UrgentBadge task={task} />
      <StatusBadge status={task.status} />
      {children}
    </Row>
  );
}

export function describePause({ pauseReason, status }: Task): string | null {
  const reason = isOpen(status) && pauseReason && noteInWords(pauseReason);
  return reason ? t`Paused: ${reason}` : null;
}

export function PauseLine({ children }: { children: string | null }): ReactElement | null {
  return children ? (
    <DetailLine isBrief icon="pause-circle-outline" color={colors.warning}>
      {children}
    </DetailLine>
  ) : null;
}

interface Props extends DateProps, Omit<ComponentProps<typeof ListCard>, 'title' | 'top'> {
  /** Takes the place of the lines about its machine. */
  machines?: ReactNode;
}

/** Who and where come first, the fault second and the machine last. */
export function TaskCard({ task, stopTasks, machines, children, ...card }: Props): ReactElement {
  const machine = machineOf(task);
  return (
    <ListCard
      testID={`task-${task.id}`}
      {...card}
      title={task.customer.name}
      titleStyle={fonts.name}
      stripe={statusTones[task.status].solid}
      top={
        <Row style={styles.top}>
          <TaskDate task={task} stopTasks={stopTasks} />
          <TaskBadges task={task} />
        </Row>
      }
    >
      <Text numberOfLines={3} style={fonts.place}>
        {task.customer.addressText}
      </Text>
      <Text numberOfLines={3} style={fonts.body}>
        {task.title}
      </Text>
      {machines ?? (
        <>
          {machine && (
            <DetailLine isBrief icon="precision-manufacturing">
              {machine}
            </DetailLine>
          )}
          <PauseLine>{describePause(task)}</PauseLine>
        </>
      )}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  badges: { flexShrink: 1 },
  delayed: { color: colors.danger },
});
