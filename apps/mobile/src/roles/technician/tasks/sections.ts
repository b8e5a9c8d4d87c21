import type { WorkTask } from '@dispatch/client';
import {
  groupIntoStops,
  inWorkOrder,
  isFolded,
  isOnVisit,
  isOpen,
  machineOf,
  matchesSearch,
  type Stop,
  type WallClock,
} from '@dispatch/domain';
import { isLater } from '@/components/tasks/stops';

const SEARCH_FROM = 6;

type SectionName = 'new' | 'active' | 'history';

/** `whole` is all of the row's stop, whose other tasks may be in other sections. */
export type ListRow = { key: string } & (
  | { type: 'heading'; section: SectionName; toAccept: WorkTask[] }
  | { type: 'day'; day: string; toAccept: WorkTask[] }
  | { type: 'later'; tasks: WorkTask[]; newCount: number; isUnfolded: boolean }
  | {
      type: 'stop';
      foldKey: string;
      stop: Stop<WorkTask>;
      whole: Stop<WorkTask>;
      isUnfolded: boolean;
    }
  | { type: 'search'; foldKey: string; query: string; hasMatches: boolean }
  | { type: 'task' | 'machine'; task: WorkTask; whole: Stop<WorkTask> }
);

const closedAt = (task: WorkTask): number => Date.parse(task.completedAt ?? task.updatedAt);
const isNew = ({ status }: WorkTask): boolean => status === 'assigned';

/** The number on the tab: stops that wait for an answer, but not those of later days. */
export function countNewStops(tasks: readonly WorkTask[], today: string): number {
  return groupIntoStops(tasks.filter((task) => isNew(task) && !isLater(task, today))).length;
}

/** An urgent task is left for a tap of its own, so that it cannot be accepted unread. */
function acceptedTogether(tasks: WorkTask[]): WorkTask[] {
  return tasks.filter((task) => isNew(task) && task.priority !== 'urgent');
}

function matchesMachine(task: WorkTask, query: string): boolean {
  const words = [machineOf(task), task.machine?.notes, task.title, `#${task.number}`];
  return matchesSearch(words.join(' '), query);
}

/**
 * The list's rows. `opened` has the keys of the folds that are open, and `queries` what is typed in
 * their search fields. An empty section is left out.
 */
export function inSections(
  tasks: readonly WorkTask[],
  now: WallClock,
  opened: ReadonlySet<string>,
  queries: Partial<Record<string, string>> = {},
): ListRow[] {
  const wholeStops = new Map(groupIntoStops(tasks).map((stop) => [stop.key, stop]));

  function stopRows(stop: Stop<WorkTask>, key: string): ListRow[] {
    const whole = wholeStops.get(stop.key) ?? stop;
    if (!isFolded(whole) || stop.tasks.length === 1)
      return stop.tasks.map((task) => ({ type: 'task', key: task.id, task, whole }));

    // A stop stays unfolded when accepting moves it from New to Active.
    const foldKey = isOpen(stop.tasks[0].status) ? stop.key : key;
    const isUnfolded = opened.has(foldKey);
    const query = queries[foldKey] ?? '';
    // The machine that is being worked on is never folded away.
    const shown = stop.tasks.filter((task) =>
      isUnfolded ? matchesMachine(task, query) : isOnVisit(task.status),
    );
    const rows: ListRow[] = [{ type: 'stop', key, foldKey, stop, whole, isUnfolded }];
    const hasMatches = shown.length > 0;
    if (isUnfolded && (query !== '' || stop.tasks.length >= SEARCH_FROM))
      rows.push({ type: 'search', key: `${key} search`, foldKey, query, hasMatches });
    return rows.concat(shown.map((task) => ({ type: 'machine', key: task.id, task, whole })));
  }

  const rowsOf = (section: string, part: WorkTask[]): ListRow[] =>
    groupIntoStops(part).flatMap((stop) => stopRows(stop, `${section} ${stop.key}`));

  function sectionRows(section: SectionName, part: WorkTask[]): ListRow[] {
    if (part.length === 0) return [];
    const toAccept = acceptedTogether(part);
    return [{ type: 'heading', key: section, section, toAccept }, ...rowsOf(section, part)];
  }

  function laterRows(later: WorkTask[]): ListRow[] {
    if (later.length === 0) return [];
    const isUnfolded = opened.has('later');
    const days = new Set(isUnfolded ? later.map((task) => task.scheduledFor ?? '') : []);
    const newCount = later.filter(isNew).length;
    return [
      { type: 'later', key: 'later', tasks: later, newCount, isUnfolded },
      ...[...days].flatMap((day): ListRow[] => {
        const onDay = later.filter((task) => task.scheduledFor === day);
        const toAccept = acceptedTogether(onDay);
        return [{ type: 'day', key: day, day, toAccept }, ...rowsOf('later', onDay)];
      }),
    ];
  }

  const held = inWorkOrder(tasks, now);
  const due = held.filter((task) => !isLater(task, now.day));
  const active = due.filter((task) => !isNew(task));
  const closed = tasks.filter(({ status }) => !isOpen(status));
  closed.sort((a, b) => closedAt(b) - closedAt(a));
  return [
    ...sectionRows('new', due.filter(isNew)),
    ...sectionRows('active', active),
    ...laterRows(held.filter((task) => isLater(task, now.day))),
    ...sectionRows('history', closed),
  ];
}
