import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardList } from '@/components/lists/card-list';
import { TABLE_ROW_HEIGHT, TableHead } from '@/components/lists/table';
import { keyOfRow, type StopRow, stopRows, useUnfolded } from '@/components/tasks/stops';
import { space, widths } from '@/theme';
import { partialSummary } from '../../../cards/task-content';
import { useTasks } from '../../../queries/tasks';
import { TechnicianFilter } from '../../../search/technician-filter';
import { type BoardViewProps, Toolbar } from '../parts/toolbar';
import { CheckBox } from '../selection/check-box';
import { useSelectionOrder } from '../selection/selection';
import { SelectionBarSpace } from '../selection/selection-bar';
import { COLUMNS } from './columns';
import { DueMenu } from './due-menu';
import { filterIn } from './filters';
import { ListRow, type RowLook } from './list-row';
import { StatusChips } from './status-chips';

const NO_TASKS = {
  icon: 'assignment',
  title: 'No tasks yet, create the first one',
  hint: 'Book a repair, and give it to a technician.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No tasks match',
  hint: 'Try other words, or another filter.',
} as const;

const CARD_HEIGHT = 150;

const typeOfRow = (row: StopRow): string => (row.stop ? 'stop' : 'task');

/** All tasks, newest first: cards on a phone, and a table at a desk. */
export function ListView({
  params,
  setParams,
  isNarrow,
  selectedId,
  open,
  onOpen,
  onAssign,
  toolbar,
  attention,
}: BoardViewProps): ReactElement {
  const filter = useMemo(() => filterIn(params), [params]);
  const tasks = useTasks(filter);
  const [unfolded, onUnfold] = useUnfolded();
  const { items, hasMore } = tasks;
  const rows = useMemo(() => items && stopRows(items, unfolded), [items, unfolded]);

  useSelectionOrder(items);

  const { width } = useWindowDimensions();
  const tableLook = width >= widths.roomy ? 'roomy' : width >= widths.page ? 'usual' : 'tight';
  const isTable = !isNarrow;
  const look: RowLook = isTable ? tableLook : 'card';
  const lastLoaded = hasMore ? items?.at(-1) : undefined;
  const renderRow = useCallback(
    (row: StopRow) => (
      <ListRow
        row={row}
        {...{ look, onOpen, onAssign, onUnfold }}
        isCurrent={row.key === selectedId}
        summary={row.stop && partialSummary(row.stop, filter, lastLoaded)}
      />
    ),
    [look, onOpen, onAssign, onUnfold, selectedId, filter, lastLoaded],
  );

  const dueMenu = <DueMenu filter={filter} setParams={setParams} />;
  const statusChips = (
    <StatusChips {...filter} scrolls={isNarrow} onChange={(status) => setParams({ status })}>
      {isNarrow && dueMenu}
    </StatusChips>
  );
  const controls = (
    <>
      {look !== 'roomy' && statusChips}
      {attention}
    </>
  );

  return (
    <>
      <Toolbar {...toolbar} hasTickBoxes={isTable}>
        <TechnicianFilter
          technicianId={filter.technicianId}
          onChange={(technicianId) => setParams({ technicianId })}
        />
        {isTable && dueMenu}
        {look === 'roomy' && statusChips}
      </Toolbar>
      {isTable && <View style={styles.controls}>{controls}</View>}
      <CardList
        items={rows}
        query={tasks}
        keyOf={keyOfRow}
        typeOf={typeOfRow}
        renderItem={renderRow}
        topKey={JSON.stringify(filter)}
        rowHeight={isTable ? TABLE_ROW_HEIGHT : CARD_HEIGHT}
        gap={isTable ? 0 : undefined}
        onEndReached={tasks.loadMore}
        empty={
          Object.values(filter).some(Boolean)
            ? NO_MATCH
            : { ...NO_TASKS, action: { label: 'Book a task', onPress: () => open('NewTask') } }
        }
        header={isTable ? null : controls}
        stickyHead={
          isTable && items?.length ? (
            <TableHead columns={COLUMNS[tableLook]}>
              <CheckBox label="Select all listed tasks" tasks={items} />
            </TableHead>
          ) : null
        }
        footer={<SelectionBarSpace isNarrow={isNarrow} />}
        contentStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: space.sm },
});
