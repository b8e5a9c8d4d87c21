import {
  byDue,
  type Day,
  groupIntoStops,
  isOnVisit,
  isOpen,
  isOverdue,
  type Stop,
  type Task,
} from '@dispatch/domain';

export const UNASSIGNED = 'unassigned';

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
  };
}

function isDueOn({ date, today }: Day, task: Task): boolean {
  if (task.scheduledFor === date || !isOpen(task.status)) return true;
  return date === today && (isOverdue(task, today) || isOnVisit(task.status));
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
  for (const task of [...day.tasks].sort(byDue(day.today))) {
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
    .map((lane) => ({
      ...lane,
      stops: groupIntoStops([...lane.due, ...(waiting.get(lane) ?? [])]),
    }))
    .sort(
      (a, b) => Number(!!a.technicianId) - Number(!!b.technicianId) || a.name.localeCompare(b.name),
    );
}

/** Beyond this, a backlog is folded so that it does not push the day off the screen. */
const MOST_WAITING = 10;

/** The stops that a lane shows before "N more" is tapped, and how many tasks that hides. */
export function visibleStops({ stops, due }: Lane): { stops: Stop<Task>[]; hiddenCount: number } {
  const dueIds = new Set(due.map(({ id }) => id));
  const end = stops.filter(({ tasks }) => dueIds.has(tasks[0].id)).length + MOST_WAITING;
  if (stops.length <= end) return { stops, hiddenCount: 0 };
  // The "N more" tile takes the last place.
  const hidden = stops.slice(end - 1);
  return {
    stops: stops.slice(0, end - 1),
    hiddenCount: hidden.flatMap(({ tasks }) => tasks).length,
  };
}
