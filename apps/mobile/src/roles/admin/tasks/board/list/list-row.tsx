import { STATUSES, type Task } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { surfaces } from '@/components/layout';
import type { StopRow } from '@/components/tasks/stops';
import { Touchable } from '@/components/touchable';
import { colors, space, statusTones } from '@/theme';
import { AdminTaskCard } from '../../../cards/admin-task-card';
import { AdminStopCard } from '../../../cards/admin-stop-card';
import { contentOfStop, contentOfTask } from '../parts/task-content';
import { CheckBox } from '../selection/check-box';
import { useChecked, useSelectingPress, useSelection } from '../selection/selection';
import { AssignLink, COLUMN_GAP, CompactCells, TableCells } from './row-cells';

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

/** The rows are made anew whenever any task changes, but keep the tasks that did not. */
function areEqual({ row, ...props }: Props, { row: nextRow, ...nextProps }: Props): boolean {
  return shallow(row, nextRow) && shallow(props, nextProps);
}

/** A task or a stop in the list, with its tick box. */
export const ListRow = memo(function ListRow({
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
        styles[look],
        STRIPES[task.status],
        isInStop && styles.inStop,
        (isChecked || isCurrent) && styles.marked,
      ]}
    >
      {box}
      <Touchable
        {...handlers}
        aria-current={isCurrent}
        aria-expanded={row.stop && row.isUnfolded}
        style={[styles.cells, look === 'table' && styles.columns]}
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
}, areEqual);

const STRIPES = StyleSheet.create(
  Object.fromEntries(
    STATUSES.map((status) => [status, { borderLeftColor: statusTones[status].solid }]),
  ),
);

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
  table: { minHeight: ROW_HEIGHTS.table },
  compact: { minHeight: ROW_HEIGHTS.compact },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    paddingRight: COLUMN_GAP,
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
