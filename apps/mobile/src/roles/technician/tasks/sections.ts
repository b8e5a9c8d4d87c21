import type { WorkTask } from '@dispatch/client';
import {
  describeProgress,
  dueOf,
  groupIntoStops,
  inWorkOrder,
  isFolded,
  isOnVisit,
  isOpen,
  type Stop,
  type WallClock,
} from '@dispatch/domain';

export type ListRow = { key: string } & (
  | { type: 'heading'; title: string; toAccept: WorkTask[] }
  | { type: 'day'; day: string; toAccept: WorkTask[] }
  | { type: 'later'; count: number; isUnfolded: boolean }
  /** `stop` holds the tasks in this section, and `progress` counts those in the others too. */
  | { type: 'stop'; stop: Stop<WorkTask>; progress: string; isUnfolded: boolean }
  | { type: 'task'; task: WorkTask; isInStop: boolean }
);

const closedAt = (task: WorkTask): number => Date.parse(task.completedAt ?? task.updatedAt);
const isNew = ({ status }: WorkTask): boolean => status === 'assigned';

/** The list's rows. `opened` has the keys of the folds that are open. An empty section is left out. */
export function inSections(
  tasks: readonly WorkTask[],
  now: WallClock,
  opened: ReadonlySet<string>,
): ListRow[] {
  const wholeStops = new Map(groupIntoStops(tasks).map((stop) => [stop.key, stop]));
  const taskRows = (part: WorkTask[], isInStop: boolean): ListRow[] =>
    part.map((task) => ({ type: 'task', key: task.id, task, isInStop }));

  function rowsOf(section: string, part: WorkTask[]): ListRow[] {
    return groupIntoStops(part).flatMap((stop): ListRow[] => {
      const whole = wholeStops.get(stop.key) ?? stop;
      if (!isFolded(whole) || stop.tasks.length === 1) return taskRows(stop.tasks, false);
      const key = `${section} ${stop.key}`;
      const isUnfolded = opened.has(key);
      // The machine that is being worked on is never folded away.
      const shown = stop.tasks.filter(({ status }) => isUnfolded || isOnVisit(status));
      return [
        { type: 'stop', key, stop, progress: describeProgress(whole), isUnfolded },
        ...taskRows(shown, true),
      ];
    });
  }

  function laterRows(section: string, later: WorkTask[]): ListRow[] {
    if (later.length === 0) return [];
    const key = `${section} later`;
    const days = opened.has(key) ? new Set(later.map((task) => task.scheduledFor ?? '')) : [];
    return [
      { type: 'later', key, count: later.length, isUnfolded: opened.has(key) },
      ...[...days].flatMap((day): ListRow[] => {
        const onDay = later.filter((task) => task.scheduledFor === day);
        return [
          { type: 'day', key: `${section} ${day}`, day, toAccept: onDay.filter(isNew) },
          ...rowsOf(section, onDay),
        ];
      }),
    ];
  }

  function section(title: string, all: WorkTask[]): ListRow[] {
    if (all.length === 0) return [];
    const due = all.filter((task) => !isLater(task));
    return [
      { type: 'heading', key: title, title, toAccept: due.filter(isNew) },
      ...rowsOf(title, due),
      ...laterRows(title, all.filter(isLater)),
    ];
  }

  function isLater(task: WorkTask): boolean {
    return isOpen(task.status) && !isOnVisit(task.status) && dueOf(task, now.day) === 'later';
  }

  const held = inWorkOrder(tasks, now);
  const closed = tasks.filter(({ status }) => !isOpen(status));
  return [
    ...section('New', held.filter(isNew)),
    ...section(
      'Active',
      held.filter((task) => !isNew(task)),
    ),
    ...section(
      'Completed history',
      closed.sort((a, b) => closedAt(b) - closedAt(a)),
    ),
  ];
}
