import type { WorkTask } from '@dispatch/client';
import { isOpen, type Stop } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '@/components/format';
import { Row, surfaces } from '@/components/layout';
import { leadingTask, machineTag } from '@/components/tasks/stops';
import { describePause, PauseLine, TaskBadges } from '@/components/tasks/task-card';
import { NoteBadge, useUnreadNotes } from '@/components/tasks/unread-note';
import { Text, useTextScale } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, fonts, space, statusTones } from '@/theme';

interface Props {
  task: WorkTask;
  whole: Stop<WorkTask>;
  isSelected: boolean;
  onPress: () => void;
}

/** One machine of a stop. It says only what the stop's card does not. */
export function MachineLine({ task, whole, isSelected, onPress }: Props): ReactElement {
  const { machine, status, priority } = task;
  const { notes } = useUnreadNotes([task]);
  const isPlain = status === 'accepted' || status === 'completed';
  const isAllNew = whole.tasks.every((each) => each.status === 'assigned');
  const hasBadges = !(isPlain || isAllNew) || (priority === 'urgent' && isOpen(status));
  const lines = Math.round(useTextScale());
  const tag = machineTag(task);
  const rest = joinParts(
    task.title !== leadingTask(whole).title && task.title !== tag && task.title,
    lines === 1 &&
      (machine?.serial || machine?.notes) &&
      [machine.brand, machine.model].join(' ').trim(),
  );
  return (
    <View testID={`task-${task.id}`} style={styles.indented}>
      <Touchable
        aria-current={isSelected}
        onPress={onPress}
        style={[
          surfaces.card,
          styles.line,
          { borderLeftColor: statusTones[status].solid },
          isSelected && styles.selected,
        ]}
      >
        <Text numberOfLines={lines} style={fonts.strong}>
          {tag}
          {rest && <Text style={styles.rest}>{` · ${rest}`}</Text>}
        </Text>
        <PauseLine>{describePause(task)}</PauseLine>
        {(hasBadges || notes.length > 0) && (
          <Row>
            {hasBadges && <TaskBadges task={task} />}
            <NoteBadge count={notes.length} />
          </Row>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: space.lg, marginTop: -space.sm },
  line: {
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderLeftWidth: 4,
  },
  selected: { backgroundColor: colors.primaryTint },
  rest: { fontWeight: '400', color: colors.mutedOnFill },
});
