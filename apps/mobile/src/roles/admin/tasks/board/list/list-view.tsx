import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chips } from '@/components/chip';
import { useIsDesk } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { keyOfRow, type StopRow, stopRows, useUnfolded } from '@/components/tasks/stops';
import { space, widths } from '@/theme';
import { partialSummary } from '../../../cards/admin-stop-card';
import { useTasks } from '../../../queries/tasks';
import { type BoardViewProps, Toolbar } from '../parts/toolbar';
import { SelectionBarSpace } from '../selection/selection-bar';
import { FilterChips } from './filter-chips';
import { filterIn } from './filters';
import { ListRow, ROW_HEIGHTS, type RowLook } from './list-row';
import { StatusChips } from './status-chips';
import { TableHead } from './row-cells';

const NO_TASKS = {
  icon: 'assignment',
  title: 'No tasks yet, create the first one',
  hint: 'Tap + to add a repair and assign it.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No tasks match',
  hint: 'Try other words, or another filter.',
} as const;

const typeOfRow = (row: StopRow): string => (row.stop ? 'stop' : 'task');

/** All tasks, newest first: cards on a phone, and a table at a desk. */
export function ListView({
  params,
  setParams,
  isNarrow,
  selectedId,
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

  const isDesk = useIsDesk();
  const isTable = useWindowDimensions().width >= widths.page && !isNarrow;
  const deskLook: RowLook = isTable ? 'table' : 'compact';
  const look = isDesk ? deskLook : 'card';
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

  const filterChips = <FilterChips filter={filter} setParams={setParams} />;
  const controls = (
    <>
      <View>
        {!isTable && <Chips scrolls={isNarrow}>{filterChips}</Chips>}
        <StatusChips {...filter} scrolls={isNarrow} onChange={(status) => setParams({ status })} />
      </View>
      {attention}
    </>
  );

  return (
    <>
      <Toolbar {...toolbar} hasTickBoxes={isTable}>
        {isTable && <Chips>{filterChips}</Chips>}
      </Toolbar>
      {isTable && <View style={styles.controls}>{controls}</View>}
      <CardList
        items={rows}
        query={tasks}
        keyOf={keyOfRow}
        typeOf={typeOfRow}
        renderItem={renderRow}
        currentKey={selectedId}
        topKey={JSON.stringify(filter)}
        rowHeight={ROW_HEIGHTS[look]}
        gap={isDesk ? 0 : undefined}
        onEndReached={tasks.loadMore}
        empty={Object.values(filter).some(Boolean) ? NO_MATCH : NO_TASKS}
        header={isTable ? !!items?.length && <TableHead tasks={items} /> : controls}
        footer={<SelectionBarSpace isNarrow={isNarrow} />}
        contentStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.lg },
  content: { paddingBottom: space.sm },
});
