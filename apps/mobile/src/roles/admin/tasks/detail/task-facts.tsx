import { isOpen, isUrgent, machineOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { Fact } from '@/components/fact';
import { FoldedText } from '@/components/folded-text';
import { formatMoment, formatSchedule, joinParts } from '@/components/format';
import { priorityLabel, typeLabel } from '@/components/labels';
import { Card, Row } from '@/components/layout';
import { UrgentBadge } from '@/components/tasks/task-card';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space, tones } from '@/theme';
import { TimeControl } from '../../assign/time-control';
import { When } from '../../cards/task-marks';
import { LinkedTasks } from './linked-tasks';
import { TechnicianLines } from './technician-lines';

function Resolution({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.resolution}>
      <Text style={[fonts.label, { color: tones.good.text }]}>Resolution</Text>
      <FoldedText lines={8} style={styles.value}>
        {text}
      </FoldedText>
    </View>
  );
}

/** All that is known of a task, each fact with its word. */
export function TaskFacts({
  task,
  onOpen,
}: {
  task: Task;
  onOpen: (taskId: string) => void;
}): ReactElement {
  const now = useNow();
  const { customer, machine, priority } = task;
  const isLive = isOpen(task.status);

  return (
    <Card>
      <Row>
        <Text selectable style={styles.number}>{`#${task.number}`}</Text>
        <StatusBadge status={task.status} />
        <UrgentBadge task={task} />
        <Text style={fonts.detail}>
          {joinParts(
            typeLabel(task.type),
            priority !== 'normal' && !isUrgent(task) && `${priorityLabel(priority)} priority`,
          )}
        </Text>
      </Row>
      <Text role="heading" aria-level={2} selectable style={fonts.heading}>
        {task.title}
      </Text>
      {task.resolutionNote && <Resolution text={task.resolutionNote} />}
      <View style={styles.facts}>
        <Fact isTyped label="Paused" color={colors.warning}>
          {isLive && task.pauseReason}
        </Fact>
        <Fact isTyped label="Declined" color={colors.warning}>
          {task.declineReason}
        </Fact>
        <Fact isTyped label="Reason" color={colors.danger}>
          {task.cancelReason}
        </Fact>
        <Fact label="Address">{customer.addressText}</Fact>
        <Fact isTyped label="Phone">
          {customer.phone}
        </Fact>
        <Fact label="Scheduled">
          <Text style={styles.value}>
            {isLive ? <When task={task} /> : formatSchedule(task, now)}
          </Text>
          {isLive && <TimeControl tasks={[task]} />}
        </Fact>
        <Fact label="Finished">{task.completedAt && formatMoment(task.completedAt, now)}</Fact>
        <Fact label="Technician">
          <TechnicianLines task={task} />
        </Fact>
        <Fact label="Machine">{machineOf(task)}</Fact>
        <Fact isTyped label="Its notes">
          {machine?.notes}
        </Fact>
        <Fact isTyped label="Details">
          {task.description}
        </Fact>
        <Fact isTyped label="Customer’s notes">
          {customer.notes}
        </Fact>
      </View>
      <LinkedTasks task={task} onOpen={onOpen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { ...fonts.strong, color: colors.muted },
  facts: { gap: space.sm },
  value: { ...fonts.body, color: colors.ink },
  resolution: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.small,
    backgroundColor: tones.good.tint,
  },
});
