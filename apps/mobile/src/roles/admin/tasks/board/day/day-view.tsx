import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { dayOf } from '@/components/format';
import { CardList } from '@/components/lists/card-list';
import { keyOfRow, rowsOfStop, useUnfolded } from '@/components/tasks/stops';
import { useNow } from '@/queries/session';
import { space, widths } from '@/theme';
import { useDay } from '../../../queries/tasks';
import { dayFromAddress } from '../parts/day-sheet';
import { type BoardViewProps, Toolbar } from '../parts/toolbar';
import { SelectionBarSpace } from '../selection/selection-bar';
import { DateRow, Overview } from './date-row';
import { DayContext, type DaySettings } from './day-context';
import { densityFor, heightOf, NARROW } from './density';
import { LaneRow } from './lane-row';
import { type Lane, lanesOf } from './lanes';
import { useDrop } from './use-drop';

const NO_TECHNICIANS = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Invite one under Team, and they get a lane here.',
} as const;
const STACKED_LANE_HEIGHT = 280;

function tileCount({ stops, shownCount }: Lane): number {
  const tiles = stops.slice(0, shownCount).flatMap((stop) => rowsOfStop(stop, new Set()));
  return tiles.length + Number(shownCount < stops.length);
}

/** One date, with a lane for the unassigned work and one for each technician. */
export function DayView({
  params,
  setParams,
  isNarrow,
  selectedId,
  onOpen,
  toolbar,
  attention,
}: BoardViewProps): ReactElement {
  const today = dayOf(useNow());
  const date = dayFromAddress(params.date) ?? today;
  const query = useDay(date);
  const day = query.data;
  const lanes = useMemo(() => day && lanesOf(day), [day]);
  const [unfolded, onUnfold] = useUnfolded();
  const { onDrop, movingIds, sheet } = useDrop();

  const window = useWindowDimensions();
  const tileCounts = useMemo(() => lanes?.map(tileCount) ?? [0], [lanes]);
  const { size, columns } = isNarrow ? NARROW : densityFor(tileCounts, window);
  const settings = useMemo<DaySettings>(
    () => ({
      date,
      today,
      isNarrow,
      size,
      columns,
      currentId: selectedId,
      movingIds,
      unfolded,
      onUnfold,
      onOpen,
    }),
    [date, today, isNarrow, size, columns, selectedId, movingIds, unfolded, onUnfold, onOpen],
  );
  const lastKey = lanes?.at(-1)?.key;
  const renderLane = useCallback(
    (lane: Lane) => <LaneRow lane={lane} isLast={lane.key === lastKey} onDrop={onDrop} />,
    [lastKey, onDrop],
  );
  const currentLane = lanes?.find(({ stops }) =>
    stops.some(({ tasks }) => tasks.some(({ id }) => id === selectedId)),
  );

  const hasOverviewInLine = !isNarrow && window.width >= widths.twoColumns;
  const overview = day && lanes && <Overview day={day} lanes={lanes} isCard={!hasOverviewInLine} />;
  const notices = (
    <>
      {!hasOverviewInLine && overview}
      {attention}
      {day?.isTruncated && (
        <Banner
          title="Not every task fits here"
          lines={['List shows them all. Try its Open and Overdue filters.']}
        />
      )}
    </>
  );

  return (
    <DayContext value={settings}>
      <Toolbar {...toolbar}>
        <DateRow
          {...{ date, today, isNarrow }}
          // With no date in the address, a tab left open moves on to the next morning.
          onChange={(next) => setParams({ date: next === today ? undefined : next })}
        />
        {hasOverviewInLine && overview}
      </Toolbar>
      {!isNarrow && <View style={styles.notices}>{notices}</View>}
      <CardList
        items={lanes}
        query={query}
        keyOf={keyOfRow}
        renderItem={renderLane}
        currentKey={currentLane?.key}
        rowHeight={
          isNarrow
            ? STACKED_LANE_HEIGHT
            : heightOf(tileCounts, { size, columns }) / tileCounts.length
        }
        gap={isNarrow ? space.sm : 0}
        empty={NO_TECHNICIANS}
        header={isNarrow ? notices : null}
        footer={
          <>
            {lanes?.length === 1 && <EmptyState {...NO_TECHNICIANS} />}
            <SelectionBarSpace isNarrow={isNarrow} />
          </>
        }
        contentStyle={styles.content}
      />
      {sheet}
    </DayContext>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: space.sm },
});
