import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/button';
import { colors, radii, sizes, space } from '@/theme';
import { useDropTarget } from '../../../days/pointer';
import type { Destination } from '../../../queries/pending-moves';
import { type Clock, HEAD_WIDTH, ROW_HEIGHT, TILE_GAP, UNTIMED_TILE_WIDTH } from './clock';
import { useDaySettings } from './day-context';
import { LaneClock } from './lane-clock';
import { LaneHead } from './lane-head';
import { isSameLane, type Lane, type Tile } from './lanes';
import { Machines, TileGrid } from './tile-grid';

const UNASSIGNED = { tileWidth: 160, mostColumns: 7, mostRows: 5 };

/** From this height, a lane's head has room for five lines. */
const TALL_ROOM = 84;

const groupProps = ({ key, name }: Lane) =>
  ({ role: 'group', 'aria-label': name, testID: `lane-${key}` }) as const;

function DropZone({
  to,
  style,
  children,
}: {
  to: Destination | null;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const { onDrop } = useDaySettings();
  const view = useRef<View>(null);
  const hanging = useDropTarget(view, { destinationOf: () => to, onDrop });
  return (
    <View ref={view} style={[style, hanging && styles.target]}>
      {children}
    </View>
  );
}

/** The lane's own tiles, then a fold with the unassigned work of other days. */
function AllTiles({ lane, width }: { lane: Lane; width?: number }): ReactElement {
  const { date, today, unfolded, onUnfold } = useDaySettings();
  const isUnfolded = unfolded.has(lane.key);
  const tiles = isUnfolded ? [...lane.tiles, ...lane.later] : lane.tiles;
  const count = `${new Set(lane.later.map(({ stop }) => stop.key)).size} ${date === today ? 'later' : 'on other days'}`;
  return (
    <>
      <TileGrid tiles={tiles} width={width}>
        {lane.later.length > 0 && (
          <Button
            isSmall
            look="quiet"
            icon={isUnfolded ? 'expand-less' : 'expand-more'}
            label={count}
            onPress={() => onUnfold(lane.key)}
            style={styles.fold}
          />
        )}
      </TileGrid>
      {width && <UnfoldedStops tiles={tiles} />}
    </>
  );
}

function UnfoldedStops({ tiles }: { tiles: Tile[] }): ReactElement[] {
  return tiles
    .filter(({ isFolded }) => isFolded)
    .map((tile) => <Machines key={tile.key} isDesk tile={tile} />);
}

/** On a phone, a lane is a list under its name. */
export function LaneList({ lane }: { lane: Lane }): ReactElement {
  return (
    <View {...groupProps(lane)} style={{ gap: space.xs }}>
      <LaneHead lane={lane} isTall />
      <AllTiles lane={lane} />
    </View>
  );
}

/** At a desk, the unassigned work stays in reach above the clock. */
export function UnassignedLane({ lane, width }: { lane: Lane; width: number }): ReactElement {
  const room = width - HEAD_WIDTH;
  const columns = Math.min(UNASSIGNED.mostColumns, Math.floor(room / UNASSIGNED.tileWidth));
  const tileWidth = Math.floor(room / columns) - TILE_GAP;
  return (
    <View {...groupProps(lane)}>
      <DropZone to={{ technicianId: null }} style={[styles.line, styles.unassigned]}>
        <View style={styles.head}>
          <LaneHead lane={lane} />
        </View>
        <ScrollView style={styles.unassignedTiles} contentContainerStyle={styles.tiles}>
          <AllTiles lane={lane} width={tileWidth} />
        </ScrollView>
      </DropZone>
    </View>
  );
}

/** What moves with the clock, while the names beside it stay. */
export function Sliding({ children }: { children: ReactNode }): ReactElement {
  const { slide } = useDaySettings();
  return (
    <View style={styles.window}>
      <View style={[styles.line, { flexGrow: 1, left: -slide }]}>{children}</View>
    </View>
  );
}

/** One technician at a desk. A drop on the name keeps the time, and one beside it clears the time. */
function TechnicianLane({
  lane,
  clock,
  room,
}: {
  lane: Lane;
  clock: Clock;
  room: number;
}): ReactElement {
  const { date } = useDaySettings();
  const { person, technicianId } = lane;
  const untimed = lane.tiles.filter(({ span }) => !span);
  const isOneRow = untimed.length * UNTIMED_TILE_WIDTH <= clock.untimedWidth;
  return (
    <View {...groupProps(lane)} style={[styles.lane, person?.isAway && styles.away]}>
      <View style={styles.line}>
        <DropZone to={person ? { technicianId } : null} style={styles.head}>
          <LaneHead lane={lane} isTall={room >= TALL_ROOM} />
        </DropZone>
        <Sliding>
          <DropZone
            to={person ? { technicianId, scheduledFor: date, scheduledTime: null } : null}
            style={[styles.untimed, { width: clock.untimedWidth }]}
          >
            <TileGrid
              tiles={untimed}
              width={UNTIMED_TILE_WIDTH - TILE_GAP}
              height={isOneRow ? room - TILE_GAP : sizes.touch}
            />
          </DropZone>
          <LaneClock {...{ lane, clock, room }} />
        </Sliding>
      </View>
      <View style={styles.machines}>
        <UnfoldedStops tiles={lane.tiles} />
      </View>
    </View>
  );
}

export const LaneRow = memo(
  TechnicianLane,
  (a, b) => a.clock === b.clock && a.room === b.room && isSameLane(a.lane, b.lane),
);

const styles = StyleSheet.create({
  lane: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  away: { backgroundColor: colors.fill },
  line: { flexDirection: 'row' },
  window: { flex: 1, overflow: 'hidden' },
  head: { width: HEAD_WIDTH, justifyContent: 'center' },
  tiles: { paddingVertical: TILE_GAP },
  untimed: { paddingLeft: TILE_GAP, paddingVertical: TILE_GAP / 2, backgroundColor: colors.page },
  machines: { paddingLeft: HEAD_WIDTH },
  unassigned: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  unassignedTiles: { flex: 1, maxHeight: UNASSIGNED.mostRows * ROW_HEIGHT + space.xs },
  fold: { borderRadius: radii.small },
  target: { backgroundColor: colors.primaryTint, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
});
