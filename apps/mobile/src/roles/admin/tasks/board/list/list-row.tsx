import type { Task } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { surfaces } from '@/components/layout';
import { Cells, tableStyles } from '@/components/lists/table';
import type { StopRow } from '@/components/tasks/stops';
import { Touchable } from '@/components/touchable';
import { colors, space } from '@/theme';
import { AdminTaskCard } from '../../../cards/admin-task-card';
import { contentOfRow } from '../../../cards/task-content';
import { CheckBox } from '../selection/check-box';
import { useChecked, useSelectingPress, useSelection } from '../selection/selection';
import { AssignLink, COLUMNS } from './columns';

export type RowLook = 'card' | keyof typeof COLUMNS;

interface Props {
  row: StopRow;
  look: RowLook;
  /** Whether this task is open in the pane. */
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
  const content = contentOfRow(row, summary);
  const { task, tasks } = content;
  const press = useSelectingPress(tasks, () => onOpen(row.key));
  const isChecked = useChecked(tasks) === true;
  const hasBox = useSelection(({ isSelecting }) => isSelecting || look !== 'card');
  const isInStop = !!row.task && row.isInStop;
  const isUnfolded = row.stop && row.isUnfolded;
  const box = hasBox && (
    <CheckBox
      tasks={tasks}
      label={row.stop ? `Select the stop at ${task.customer.name}` : `Select #${task.number}`}
    />
  );
  // A stop unfolds even while selecting, or its tasks could not be ticked one by one.
  const handlers = row.stop ? { ...press, onPress: () => onUnfold(row.key) } : press;
  const assign = !row.stop && task.status === 'unassigned' ? () => onAssign(task) : undefined;

  if (look === 'card') {
    return (
      <View style={[styles.line, isInStop && styles.indented]}>
        {box}
        <View style={surfaces.grow}>
          <AdminTaskCard
            {...handlers}
            content={content}
            isSelected={isChecked || isCurrent}
            isExpanded={isUnfolded}
            onAssign={assign}
          />
        </View>
      </View>
    );
  }

  return (
    <View
      testID={content.testID}
      style={[
        tableStyles.row,
        isInStop && styles.inStop,
        (isChecked || isCurrent) && tableStyles.marked,
      ]}
    >
      {box}
      <Touchable
        {...handlers}
        aria-current={isCurrent}
        aria-expanded={isUnfolded}
        style={tableStyles.cells}
      >
        <Cells columns={COLUMNS[look]} item={{ content, isUnfolded, isInStop }} />
      </Touchable>
      {assign && <AssignLink look={look} onPress={assign} />}
    </View>
  );
}, areEqual);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  indented: { paddingLeft: space.lg },
  inStop: { backgroundColor: colors.page },
});
