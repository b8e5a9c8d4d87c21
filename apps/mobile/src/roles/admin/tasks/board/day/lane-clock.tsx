import {
  groupIntoStops,
  isOnVisit,
  isOpen,
  lengthOf,
  minutesOfDay,
  type Span,
  timeAfter,
} from '@dispatch/domain';
import { memo, type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { formatMinutes, formatTime, shopClock } from '@/components/format';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { type Drag, useDropTarget, useEdgeDrag } from '../../../days/pointer';
import type { Destination } from '../../../queries/pending-moves';
import {
  type Clock,
  type PlacedTile,
  placeTiles,
  QUARTER_HOUR,
  quarterAt,
  ROW_HEIGHT,
  TILE_GAP,
  xAt,
} from './clock';
import { useDaySettings } from './day-context';
import type { Lane } from './lanes';
import { DayTile } from './tile';

/** Work that is handed out near the time that it was promised for keeps that time. */
const PROMISE_PULL_MINUTES = 30;
const DAY_MINUTES = 24 * 60;

const formatTimeAfter = (minutes: number): string => formatTime(timeAfter(minutes));

/** Where a new task, a drop or a new length would lie. */
function Outline({
  clock,
  span,
  label,
}: {
  clock: Clock;
  span: Span;
  label: string;
}): ReactElement {
  const left = xAt(clock, span.start);
  return (
    <View style={[styles.outline, { left, width: xAt(clock, span.end) - left }]}>
      <Text style={styles.outlineLabel}>{label}</Text>
    </View>
  );
}

const HourLines = memo(function HourLines({ clock }: { clock: Clock }): ReactElement[] {
  return clock.hours.map((hour, index) => (
    <View
      key={hour}
      style={[
        styles.hour,
        { left: index * clock.hourWidth },
        clock.hours[index - 1] !== hour - 1 && styles.firstHour,
      ]}
    />
  ));
});

function useNowX(clock: Clock): number | null {
  const { date } = useDaySettings();
  const { day, time } = shopClock(useNow());
  return day === date ? xAt(clock, minutesOfDay(time)) : null;
}

function NowLine({ clock }: { clock: Clock }): ReactElement | null {
  const left = useNowX(clock);
  return left === null ? null : <View style={[styles.now, { left }]} />;
}

/** The hours above the lanes. */
export function Ruler({ clock }: { clock: Clock }): ReactElement {
  const left = useNowX(clock);
  return (
    <View style={styles.ruler}>
      {clock.hours.map((hour) => (
        <Text
          key={hour}
          testID={`hour-${hour}`}
          numberOfLines={1}
          style={[styles.hourLabel, { width: clock.hourWidth }]}
        >
          {formatTimeAfter(hour * 60).replace(/:00(?=\s)/, '')}
        </Text>
      ))}
      {left !== null && <View role="img" aria-label="Now" style={[styles.nowDot, { left }]} />}
    </View>
  );
}

/** The clock's empty ground. The keyboard books from the lane's menu instead. */
function FreeSlots({ clock, technicianId }: { clock: Clock; technicianId: string }): ReactElement {
  const { onBook } = useDaySettings();
  const [start, setStart] = useState<number>();
  const slotAt = (x: number): number => quarterAt(clock, x - clock.hourWidth / 8);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPointerMove={({ nativeEvent }) => setStart(slotAt(nativeEvent.offsetX))}
      onHoverOut={() => setStart(undefined)}
      onPress={({ nativeEvent }) => {
        // A browser hands over its own click.
        const x = nativeEvent.locationX ?? (nativeEvent as unknown as MouseEvent).offsetX;
        onBook(technicianId, timeAfter(slotAt(x)));
      }}
    >
      {start !== undefined && (
        <Outline
          clock={clock}
          span={{ start, end: start + lengthOf([]) }}
          label={`+ ${formatTimeAfter(start)}`}
        />
      )}
    </Pressable>
  );
}

function LengthHandle({
  tile,
  left,
  width,
  clock,
  top,
  height,
}: PlacedTile & { clock: Clock; top: number; height: number }): ReactElement {
  const { onDrop } = useDaySettings();
  const handle = useRef<View>(null);
  const [length, setLength] = useState<number>();
  const { start } = tile.span;
  const planned = lengthOf(tile.stop.tasks);
  function lengthAt(distance: number): number {
    const quarters = Math.round((planned + (distance / clock.hourWidth) * 60) / QUARTER_HOUR);
    return Math.max(QUARTER_HOUR, Math.min(quarters * QUARTER_HOUR, DAY_MINUTES - start));
  }
  useEdgeDrag(handle, {
    onMove: (distance) => setLength(lengthAt(distance)),
    onEnd(distance) {
      setLength(undefined);
      if (!distance || lengthAt(distance) === planned) return;
      const tasks = tile.stop.tasks.filter(({ status }) => isOpen(status));
      onDrop({ tasks, to: { plannedMinutes: lengthAt(distance) } });
    },
  });
  return (
    <>
      <View
        ref={handle}
        testID={`edge-${tile.tasks[0]?.id}`}
        style={[styles.edge, { top, height, left: left + width - space.sm }]}
      />
      {length && (
        <Outline
          clock={clock}
          span={{ start, end: start + length }}
          label={formatMinutes(length)}
        />
      )}
    </>
  );
}

/** One technician's timed work. `room` is the height that its tiles share. */
export function LaneClock({
  lane,
  clock,
  room,
}: {
  lane: Lane;
  clock: Clock;
  room: number;
}): ReactElement {
  const { date, onDrop } = useDaySettings();
  const view = useRef<View>(null);
  const { technicianId, person } = lane;

  function destinationOf({ tasks, isFromClock }: Drag, x: number): Destination | null {
    const [stop, ...others] = groupIntoStops(tasks);
    if (!person || !stop) return null;
    // Several stops cannot share one time, and a visit under way has its own.
    if (others.length > 0 || tasks.some(({ status }) => isOnVisit(status))) return { technicianId };
    const [{ scheduledFor, scheduledTime }] = stop.tasks;
    const start = quarterAt(clock, x);
    const promised =
      scheduledFor === date && scheduledTime ? minutesOfDay(scheduledTime) : Infinity;
    const isKept =
      Math.abs(start - promised) <= (isFromClock ? QUARTER_HOUR / 2 : PROMISE_PULL_MINUTES);
    return {
      technicianId,
      scheduledFor: date,
      scheduledTime: timeAfter(isKept ? promised : start),
    };
  }
  const hanging = useDropTarget(view, { destinationOf, onDrop });
  const dropStart = hanging?.to.scheduledTime ? minutesOfDay(hanging.to.scheduledTime) : null;

  const placed = placeTiles(lane.tiles, clock);
  const minHeight = Math.max(room, ...placed.map(({ rowCount }) => rowCount * ROW_HEIGHT));
  return (
    <View
      ref={view}
      style={[styles.clock, { minHeight }, hanging && dropStart === null && styles.target]}
    >
      <HourLines clock={clock} />
      <NowLine clock={clock} />
      {person && <FreeSlots clock={clock} technicianId={person.id} />}
      {placed.flatMap((each) => {
        const { tile, left, width, row, rowCount } = each;
        const share = Math.min(
          Math.floor(minHeight / rowCount),
          Math.max(room, ROW_HEIGHT + space.lg),
        );
        const box = { top: TILE_GAP / 2 + row * share, height: share - TILE_GAP };
        const [from, to] = [xAt(clock, tile.span.start), xAt(clock, tile.span.end)];
        const isWidened = to - from < width - space.xl;
        return [
          <View key={tile.key} style={[styles.tile, { top: box.top, left: left + 1 }]}>
            <DayTile isOnClock tile={tile} width={width - TILE_GAP} height={box.height} />
            {isWidened && (
              <View
                style={[
                  styles.trueTime,
                  {
                    left: Math.min(from - left, width - space.sm),
                    width: Math.max(space.xs, to - from),
                  },
                ]}
              />
            )}
          </View>,
          !tile.isActual && (
            <LengthHandle key={`${tile.key} edge`} {...each} {...box} clock={clock} />
          ),
        ];
      })}
      {hanging && dropStart !== null && (
        <Outline
          clock={clock}
          span={{ start: dropStart, end: dropStart + lengthOf(hanging.tasks) }}
          label={formatTimeAfter(dropStart)}
        />
      )}
    </View>
  );
}

const upright = { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  clock: { flex: 1, overflow: 'hidden' },
  target: { backgroundColor: colors.primaryTint },
  hour: { ...upright, width: 1, backgroundColor: colors.border },
  firstHour: { backgroundColor: colors.borderStrong },
  now: { ...upright, width: 2, marginLeft: -1, backgroundColor: colors.accent },
  ruler: { flexDirection: 'row', paddingVertical: space.xs },
  hourLabel: {
    ...fonts.fixed,
    paddingLeft: space.xs,
    fontWeight: '400',
    color: colors.mutedOnFill,
  },
  nowDot: {
    position: 'absolute',
    bottom: -space.xs,
    width: space.sm,
    height: space.sm,
    marginLeft: -space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  tile: { position: 'absolute' },
  /** A tile that is wider than its time marks the time itself along its foot. */
  trueTime: {
    position: 'absolute',
    bottom: 0,
    height: 2,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
  edge: { position: 'absolute', width: space.sm },
  outline: {
    ...upright,
    marginVertical: TILE_GAP,
    alignItems: 'flex-start',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.small / 2,
  },
  outlineLabel: {
    ...fonts.fixed,
    paddingHorizontal: space.xs,
    color: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
