import type { Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { surfaces } from '@/components/layout';
import type { StopRow } from '@/components/tasks/stops';
import { Touchable } from '@/components/touchable';
import { colors, space, statusTones } from '@/theme';
import { AdminTaskCard } from '../../../cards/admin-task-card';
import { AdminStopCard } from '../../../cards/admin-stop-card';
import { contentOfStop, contentOfTask } from '../parts/task-content';
import { CheckBox } from '../selection/check-box';
import { useChecked, useSelectingPress, useSelection } from '../selection/selection';
import { AssignLink, CompactCells, TableCells } from './row-cells';

export const ROW_HEIGHTS = { table: 48, compact: 72, card: 170 } as const;
export type RowLook = keyof typeof ROW_HEIGHTS;

interface Props {
  row: StopRow;
  look: RowLook;
  /** Whether this task is open beside the list. */
  isCurrent: boolean;
  summary: string | undefined;
  onOpen: (taskId: string) => void;
  onAssign: (task: Task) => void;
  onUnfold: (stopKey: string) => void;
}

/** A task or a stop in the list, with its tick box. */
export function ListRow({
  row,
  look,
  isCurrent,
  summary,
  onOpen,
  onAssign,
  onUnfold,
}: Props): ReactElement {
  const tasks = row.stop ? row.stop.tasks : [row.task];
  const press = useSelectingPress(tasks, () => (row.stop ? onUnfold : onOpen)(row.key));
  const isChecked = useChecked(tasks) === true;
  const hasBox = useSelection(({ isSelecting }) => isSelecting || look === 'table');
  const content = row.stop ? contentOfStop(row.stop, summary) : contentOfTask(row.task);
  const { task } = content;
  const isInStop = !!row.task && row.isInStop;
  const box = hasBox && (
    <CheckBox
      tasks={tasks}
      label={row.stop ? `Select the stop at ${task.customer.name}` : `Select #${task.number}`}
    />
  );
  // A stop unfolds even while selecting, or its tasks could not be ticked one by one.
  const handlers = row.stop ? { ...press, onPress: () => onUnfold(row.key) } : press;

  if (look === 'card') {
    return (
      <View style={[styles.line, isInStop && styles.indented]}>
        {box}
        <View style={surfaces.grow}>
          {row.stop ? (
            <AdminStopCard
              stop={row.stop}
              isUnfolded={row.isUnfolded}
              summary={summary}
              {...handlers}
            />
          ) : (
            <AdminTaskCard
              task={task}
              isSelected={isChecked}
              onAssign={() => onAssign(task)}
              {...handlers}
            />
          )}
        </View>
      </View>
    );
  }

  const Cells = look === 'table' ? TableCells : CompactCells;
  const canAssign = !row.stop && task.status === 'unassigned';
  return (
    <View
      testID={content.testID}
      style={[
        styles.line,
        styles.row,
        { minHeight: ROW_HEIGHTS[look], borderLeftColor: statusTones[task.status].solid },
        isInStop && styles.inStop,
        (isChecked || isCurrent) && styles.marked,
      ]}
    >
      {box}
      <Touchable
        {...handlers}
        aria-current={isCurrent}
        aria-expanded={row.stop && row.isUnfolded}
        style={styles.cells}
      >
        <Cells
          content={content}
          isUnfolded={row.stop && row.isUnfolded}
          isInStop={isInStop}
          canAssign={canAssign}
        />
      </Touchable>
      {canAssign && <AssignLink isInTable={look === 'table'} onPress={() => onAssign(task)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  indented: { paddingLeft: space.lg },
  row: {
    borderLeftWidth: 4,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inStop: { backgroundColor: colors.page },
  marked: { backgroundColor: colors.primaryTint },
  cells: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    justifyContent: 'center',
    outlineOffset: -2,
  },
});
