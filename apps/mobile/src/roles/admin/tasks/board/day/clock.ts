import type { Span } from '@dispatch/domain';
import { sizes } from '@/theme';
import type { Lane, Tile } from './lanes';

// Where things lie on the lanes' shared clock, in points.

export const QUARTER_HOUR = 15;
export const TILE_GAP = 2;
export const HEAD_WIDTH = 176;
export const UNTIMED_TILE_WIDTH = 120;
/** The least that a tile takes, with the gap around it. */
export const ROW_HEIGHT = sizes.touch + TILE_GAP;
/** The rule below a lane. */
export const LANE_FRAME = 1;

const WORKING_HOURS = { from: 8, to: 18 };
/** The place for work with no time, while it is only somewhere to drop. */
const EMPTY_UNTIMED_WIDTH = 64;
/** A shop that gives no times gets the clock's room for its tiles. */
const LEAST_CLOCK_WIDTH = { withTimes: 720, without: 460 };
const NARROWEST_TILE = { least: 72, most: 112 };
/** A day that never fits scrolls, with the usual height. */
const TILE_ROOM = { most: 106, usual: 76 };

export interface Clock {
  /** The working hours, and any others in which something happens. */
  hours: number[];
  hourWidth: number;
  untimedWidth: number;
}

export function clockFor(lanes: Lane[], width: number, nowMinutes: number | null): Clock {
  const tiles = lanes.flatMap((lane) => lane.tiles);
  // Setting off a few minutes early is not worth an hour of every lane.
  const spans = tiles.flatMap(({ span, isActual }) =>
    span
      ? { ...span, start: isActual ? Math.min(span.end, span.start + QUARTER_HOUR) : span.start }
      : [],
  );
  if (nowMinutes !== null) spans.push({ start: nowMinutes, end: nowMinutes });
  spans.push({ start: WORKING_HOURS.from * 60, end: WORKING_HOURS.to * 60 });
  const isUsed = (hour: number): boolean =>
    spans.some(({ start, end }) => start < (hour + 1) * 60 && Math.max(end, start + 1) > hour * 60);
  const hours = [...Array(24).keys()].filter(
    (hour) => isUsed(hour) || (isUsed(hour - 1) && isUsed(hour + 1)),
  );

  const untimed = Math.max(
    0,
    ...lanes.map((lane) => lane.tiles.filter(({ span }) => !span).length),
  );
  const hasTimes = tiles.some(({ span, isActual }) => span && !isActual);
  const spare = width - HEAD_WIDTH - LEAST_CLOCK_WIDTH[hasTimes ? 'withTimes' : 'without'];
  const columns = Math.min(
    Math.ceil(untimed / 2),
    Math.max(1, Math.floor(spare / UNTIMED_TILE_WIDTH)),
  );
  const untimedWidth = columns > 0 ? columns * UNTIMED_TILE_WIDTH + TILE_GAP : EMPTY_UNTIMED_WIDTH;
  return { hours, untimedWidth, hourWidth: (width - HEAD_WIDTH - untimedWidth) / hours.length };
}

export function xAt({ hours, hourWidth }: Clock, minutes: number): number {
  return hours.reduce(
    (x, hour) => x + hourWidth * Math.min(1, Math.max(0, minutes / 60 - hour)),
    0,
  );
}

/** The quarter hour that is nearest to a point. */
export function quarterAt({ hours, hourWidth }: Clock, x: number): number {
  const perHour = 60 / QUARTER_HOUR;
  const quarter = Math.min(
    hours.length * perHour - 1,
    Math.max(0, Math.round((x / hourWidth) * perHour)),
  );
  return (hours[Math.floor(quarter / perHour)] ?? 0) * 60 + (quarter % perHour) * QUARTER_HOUR;
}

export interface PlacedTile {
  tile: Tile & { span: Span };
  left: number;
  width: number;
  /** Tiles that run into each other share the lane's height. */
  row: number;
  rowCount: number;
}

const hasSpan = (tile: Tile): tile is PlacedTile['tile'] => !!tile.span;

/** A tile is as wide as its time, or as its words need. Finished work takes that room on its left. */
export function placeTiles(tiles: Tile[], clock: Clock): PlacedTile[] {
  const narrowest = Math.min(NARROWEST_TILE.most, Math.max(NARROWEST_TILE.least, clock.hourWidth));
  const clockWidth = clock.hours.length * clock.hourWidth;
  const placed = tiles
    .filter(hasSpan)
    .sort((a, b) => a.span.start - b.span.start || a.span.end - b.span.end)
    .map((tile) => {
      const left = xAt(clock, tile.span.start);
      const width = Math.max(narrowest, xAt(clock, tile.span.end) - left);
      return { tile, left: Math.min(left, clockWidth - width), width, row: 0, rowCount: 1 };
    });

  let next: PlacedTile | undefined;
  for (const each of placed.filter(({ tile }) => tile.isActual).reverse()) {
    const excess = next ? each.left + each.width - next.left : 0;
    const isOver = each.tile.tasks.every(({ completedAt }) => completedAt);
    if (isOver && excess > 0) each.left = Math.max(0, each.left - Math.min(excess, narrowest));
    next = each;
  }

  let group: PlacedTile[] = [];
  let rowEnds: number[] = [];
  for (const each of placed.sort((a, b) => a.left - b.left)) {
    const isFree = (end: number): boolean => end <= each.left + TILE_GAP;
    if (rowEnds.every(isFree)) [group, rowEnds] = [[], []];
    const row = rowEnds.findIndex(isFree);
    each.row = row < 0 ? rowEnds.length : row;
    rowEnds[each.row] = each.left + each.width;
    group.push(each);
    for (const member of group) member.rowCount = rowEnds.length;
  }
  return placed;
}

/** The least height for a lane's tiles. */
function roomNeeded({ tiles }: Lane, clock: Clock): number {
  const columns = Math.max(1, Math.floor(clock.untimedWidth / UNTIMED_TILE_WIDTH));
  const untimedRows = Math.ceil(tiles.filter(({ span }) => !span).length / columns);
  return (
    ROW_HEIGHT * Math.max(untimedRows, ...placeTiles(tiles, clock).map(({ rowCount }) => rowCount))
  );
}

/** The most height that every lane's tiles can have while the whole day fits. */
export function tileRoomFor(lanes: Lane[], clock: Clock, height: number): number {
  const needs = lanes.map((lane) => roomNeeded(lane, clock));
  const fits = (room: number): boolean =>
    needs.reduce((sum, need) => sum + Math.max(need, room) + LANE_FRAME, 0) <= height;
  for (let room = TILE_ROOM.most; room >= ROW_HEIGHT; room -= 1) if (fits(room)) return room;
  return TILE_ROOM.usual;
}
