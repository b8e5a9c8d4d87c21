import {
  bookedSpan,
  byWorkOrder,
  type Day,
  dueOf,
  groupIntoStops,
  isFolded,
  isOnVisit,
  isOpen,
  isWorkOn,
  lengthOf,
  matchesTask,
  minutesOfDay,
  overlappingStops,
  type Span,
  type Stop,
  type Task,
  type WallClock,
  type Workload,
} from '@dispatch/domain';
import { shallow } from 'zustand/shallow';
import { formatLate, shopClock } from '@/components/format';

const DAY_MINUTES = 24 * 60;

/** A task, or a stop whose machines are folded into one. */
export interface Tile {
  key: string;
  stop: Stop<Task>;
  isFolded: boolean;
  tasks: Task[];
  /** Where it lies on the day's clock, if it has a time. */
  span: Span | null;
  /** The span is when it was really done, or is being done. */
  isActual: boolean;
  late: string | null;
  clash: 'Overlaps' | 'Away' | null;
}

export interface Lane {
  key: string;
  name: string;
  /** Null for the unassigned work. */
  technicianId: string | null;
  /** Missing for a disabled technician, who keeps a lane while they hold tasks but takes no more. */
  person: Workload | undefined;
  /** The date's stops, done ones first and then in the order of the day. */
  stops: Stop<Task>[];
  /** The date's work, and work with no date that could join it. */
  tiles: Tile[];
  /** Unassigned work that is booked for other days. */
  later: Tile[];
}

export const isUnfinished = ({ tasks }: Pick<Tile, 'tasks'>): boolean =>
  tasks.some(({ status }) => isOpen(status));

/** From setting off until the work was done, or until it can be expected to be. */
function actualSpan(tasks: Task[], { date, today }: Day, now: WallClock): Span | null {
  const begun = tasks.filter(
    ({ status }) => status === 'completed' || (isOnVisit(status) && date === today),
  );
  if (begun.length === 0) return null;
  // A visit that began on an earlier day would stretch the clock over the whole night.
  const minutesOf = (instants: (string | null | undefined)[]): number[] =>
    instants.flatMap((instant) => {
      const clock = instant ? shopClock(Date.parse(instant)) : null;
      return clock?.day === date ? minutesOfDay(clock.time) : [];
    });
  const isUnderWay = begun.some(({ status }) => isOnVisit(status));
  const nowMinutes = minutesOfDay(now.time);
  const known = [
    ...minutesOf(
      begun.flatMap(({ lastVisit, completedAt }) => [lastVisit?.startedAt, completedAt]),
    ),
    ...(isUnderWay ? [nowMinutes] : []),
  ];
  if (known.length === 0) return null;
  const [start, last] = [Math.min(...known), Math.max(...known)];
  if (!isUnfinished({ tasks })) return { start, end: last };
  const arrival = Math.min(last, ...minutesOf(begun.map(({ lastVisit }) => lastVisit?.arrivedAt)));
  return { start, end: Math.max(last, arrival + lengthOf(tasks)) };
}

/** An address ends with its district or town, so read backwards it puts neighbours side by side. */
const areaOf = ({ customer }: Task): string => customer.addressText.split(',').reverse().join();

/** The unassigned lane, then the technicians by name, so that a lane keeps its place all day. */
export function lanesOf(day: Day, nowMs: number, search = ''): [Lane, ...Lane[]] {
  const { date, today } = day;
  const now = shopClock(nowMs);
  const inOrder = byWorkOrder(now);
  const byArea = (a: Task, b: Task): number =>
    inOrder({ ...a, number: 0 }, { ...b, number: 0 }) || areaOf(a).localeCompare(areaOf(b));
  const isOfDay = (task: Task): boolean =>
    task.status === 'completed' || isWorkOn(date, task, today);

  function tilesOf(stops: Stop<Task>[], isAway = false): Tile[] {
    const overlapping = overlappingStops(
      stops.filter(({ tasks: [first] }) => first.technicianId && first.scheduledFor === date),
    );
    return stops.flatMap((stop) => {
      const folds = isFolded(stop);
      const booked = stop.tasks[0].scheduledFor === date ? bookedSpan(stop) : null;
      const late = date === today ? formatLate(stop.tasks, nowMs) : null;
      const clash =
        isAway && stop.tasks.some(isOfDay) ? 'Away' : overlapping.has(stop.key) ? 'Overlaps' : null;
      return (folds ? [stop.tasks] : stop.tasks.map((task) => [task]))
        .filter((tasks) => !search || tasks.some((task) => matchesTask(task, search)))
        .map((tasks): Tile => {
          const actual = actualSpan(tasks, day, now);
          const span = actual ?? booked;
          return {
            key: folds ? stop.key : (tasks[0]?.id ?? ''),
            stop,
            isFolded: folds,
            tasks,
            span: span && { start: span.start, end: Math.min(span.end, DAY_MINUTES) },
            isActual: !!actual,
            late,
            clash: isUnfinished({ tasks }) ? clash : null,
          };
        });
    });
  }

  function laneOf(technicianId: string | null, name: string, all: Task[]): Lane {
    const person = day.technicians.find(({ id }) => id === technicianId);
    const open = all.filter(({ status }) => isOpen(status)).sort(technicianId ? inOrder : byArea);
    const done = all
      .filter(({ status }) => status === 'completed')
      .sort((a, b) => Date.parse(a.completedAt ?? '') - Date.parse(b.completedAt ?? ''));
    const couldJoin = (task: Task): boolean =>
      technicianId
        ? date === today && !task.scheduledFor
        : date >= today && ['undated', 'overdue'].includes(dueOf(task, today));
    const isShown = (task: Task): boolean => isOfDay(task) || couldJoin(task);
    const shown = open.filter(isShown);
    // On a later day, what could join it follows what is booked for it.
    if (date > today) shown.sort((a, b) => Number(isOfDay(b)) - Number(isOfDay(a)));
    const stops = groupIntoStops([...done, ...shown]);
    return {
      key: technicianId ?? 'unassigned',
      name,
      technicianId,
      person,
      stops: stops.filter(({ tasks }) => tasks.some(isOfDay)),
      tiles: tilesOf(stops, person?.isAway),
      later: technicianId ? [] : tilesOf(groupIntoStops(open.filter((task) => !isShown(task)))),
    };
  }

  const names = new Map(day.technicians.map(({ id, name }) => [id, name]));
  const held = new Map<string | null, Task[]>();
  for (const task of day.tasks) {
    const { technician, technicianId } = task;
    if (technician && !names.has(technician.id)) names.set(technician.id, technician.name);
    if (!held.get(technicianId)?.push(task)) held.set(technicianId, [task]);
  }
  return [
    laneOf(null, 'Unassigned', held.get(null) ?? []),
    ...[...names]
      .map(([id, name]) => laneOf(id, name, held.get(id) ?? []))
      .filter(({ person, tiles }) => person || tiles.length > 0)
      .sort((a, b) => a.name.localeCompare(b.name)),
  ];
}

// The lanes are worked out anew on every change, so they are compared by what they show.

export function isSameTile(a: Tile, b: Tile): boolean {
  const isSameWork = shallow(a.tasks, b.tasks) && shallow(a.stop.tasks, b.stop.tasks);
  return isSameWork && shallow(a.span, b.span) && a.late === b.late && a.clash === b.clash;
}

export function isSameLane(a: Lane, b: Lane): boolean {
  const tasksOf = ({ stops }: Lane): Task[] => stops.flatMap(({ tasks }) => tasks);
  return (
    a.person === b.person &&
    shallow(tasksOf(a), tasksOf(b)) &&
    a.tiles.length === b.tiles.length &&
    a.tiles.every((tile, index) => isSameTile(tile, b.tiles[index] as Tile))
  );
}
