import type { Task } from '@dispatch/domain';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowsOfStop } from '@/components/tasks/stops';
import { colors, radii, space } from '@/theme';
import { useDaySettings } from './day-context';
import { TILE_GAP } from './density';
import { useDropTarget } from './pointer';
import { LaneHead } from './lane-head';
import type { Lane } from './lanes';
import { MoreTile, StopTile, TaskTile } from './tile';

interface Props {
  lane: Lane;
  isLast: boolean;
  onDrop: (tasks: Task[], lane: Lane) => void;
}

/** One person's day: beside their name at a desk, and under it on a phone. */
export function LaneRow({ lane, isLast, onDrop }: Props): ReactElement {
  const { isNarrow, unfolded, onUnfold } = useDaySettings();
  const row = useRef<View>(null);
  const isDropTarget = useDropTarget(row, {
    accepts: (tasks) =>
      !lane.isDisabled && tasks.some((task) => task.technicianId !== lane.technicianId),
    onDrop: (tasks) => onDrop(tasks, lane),
  });
  const { stops, shownCount } = lane;
  const hiddenCount = stops.slice(shownCount).flatMap(({ tasks }) => tasks).length;
  const showsAll = unfolded.has(lane.key);

  return (
    <View
      ref={row}
      role="group"
      aria-label={lane.name}
      testID={`lane-${lane.key}`}
      style={[
        styles.lane,
        isNarrow ? styles.card : styles.row,
        !isNarrow && !lane.technicianId && styles.first,
        !isNarrow && isLast && styles.last,
        !!lane.awayUntil && styles.away,
        isDropTarget && styles.dropTarget,
      ]}
    >
      <LaneHead lane={lane} />
      <View style={[styles.tiles, isNarrow ? styles.tilesBelow : styles.tilesBeside]}>
        {stops
          .slice(0, showsAll ? undefined : shownCount)
          .flatMap((stop) => rowsOfStop(stop, unfolded))
          .map((tile) =>
            tile.stop ? (
              <StopTile key={tile.key} stop={tile.stop} isUnfolded={tile.isUnfolded} />
            ) : (
              <TaskTile key={tile.key} task={tile.task} isInStop={tile.isInStop} />
            ),
          )}
        {hiddenCount > 0 && (
          <MoreTile
            label={showsAll ? 'Show fewer' : `Show ${hiddenCount} more`}
            onPress={() => onUnfold(lane.key)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { paddingVertical: TILE_GAP, borderColor: colors.border, backgroundColor: colors.card },
  card: { borderWidth: 1, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'flex-start', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  away: { backgroundColor: colors.page },
  dropTarget: {
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 2px ${colors.accent}`,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tilesBeside: { flex: 1, minWidth: 0, paddingRight: space.xs },
  tilesBelow: { paddingHorizontal: space.xs },
});
