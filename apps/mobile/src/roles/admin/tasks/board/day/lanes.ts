import {
  byWorkOrder,
  type Day,
  groupIntoStops,
  isOnVisit,
  isOpen,
  isWorkOn,
  type Stop,
  type Task,
} from '@dispatch/domain';

const UNASSIGNED = 'unassigned';
/** On a day with more tasks, a long lane is cut so that it does not push the others off the screen. */
const CROWDED_FROM = 40;
const MOST_STOPS = { waiting: 10, inAll: 30 };

export interface Lane {
  /** The technician's id, or `UNASSIGNED`. */
  key: string;
  technicianId: string | null;
  name: string;
  awayUntil: string | null;
  /** A disabled technician keeps a lane for as long as they hold tasks, but takes no more. */
  isDisabled: boolean;
  /** The visit that they are on now, whichever date is shown. */
  visit: Task | undefined;
  /** The date's work. Today's includes what is overdue or under way. */
  due: Task[];
  /** `due`, followed by the other work that is waiting. */
  stops: Stop<Task>[];
  /** How many of the stops show before "Show more" is tapped. */
  shownCount: number;
}

function emptyLane(technician?: { id: string; name: string }): Lane {
  return {
    key: technician?.id ?? UNASSIGNED,
    technicianId: technician?.id ?? null,
    name: technician?.name ?? 'Unassigned',
    awayUntil: null,
    isDisabled: false,
    visit: undefined,
    due: [],
    stops: [],
    shownCount: 0,
  };
}

function isDueOn({ date, today }: Day, task: Task): boolean {
  return !isOpen(task.status) || isWorkOn(date, task, today);
}

function countToShow(stops: Stop<Task>[], due: Task[]): number {
  const dueCount = groupIntoStops(due).length;
  const places = Math.min(dueCount + MOST_STOPS.waiting, MOST_STOPS.inAll);
  // "Show more" takes the last place.
  return stops.length > places ? places - 1 : stops.length;
}

/** The unassigned lane, then the technicians by name, so that a lane keeps its place all day. */
export function lanesOf(day: Day): Lane[] {
  const lanes = new Map<string | null, Lane>([[null, emptyLane()]]);
  for (const person of day.technicians) {
    lanes.set(person.id, {
      ...emptyLane(person),
      awayUntil: person.isAway ? person.awayUntil : null,
    });
  }

  const waiting = new Map<Lane, Task[]>();
  for (const task of [...day.tasks].sort(byWorkOrder({ day: day.today, time: '00:00' }))) {
    const { technician, technicianId } = task;
    const lane = lanes.get(technicianId) ?? {
      ...emptyLane(technician ?? undefined),
      isDisabled: true,
    };
    lanes.set(technicianId, lane);
    if (!waiting.has(lane)) waiting.set(lane, []);
    if (isOnVisit(task.status)) lane.visit = task;
    if (isDueOn(day, task)) lane.due.push(task);
    // Another day's visit is in the lane's head already.
    else if (task !== lane.visit) waiting.get(lane)?.push(task);
  }

  return [...lanes.values()]
    .map((lane) => {
      const stops = groupIntoStops([...lane.due, ...(waiting.get(lane) ?? [])]);
      const isCrowded = day.tasks.length > CROWDED_FROM;
      return {
        ...lane,
        stops,
        shownCount: isCrowded ? countToShow(stops, lane.due) : stops.length,
      };
    })
    .sort(
      (a, b) => Number(!!a.technicianId) - Number(!!b.technicianId) || a.name.localeCompare(b.name),
    );
}
