import type { WallClock } from '../calendar';
import { isOnVisit, type Status } from '../records/status';
import type { Task } from '../records/task';
import { HOUR } from '../time';
import { dueOf } from './due';
import { inWorkOrder, isUrgentNow } from './order';
import { isSameStop } from './stops';

/** After a longer break, the technician may well have left the site. */
const STILL_ON_SITE_MS = HOUR;

const WAY_TO_SITE: readonly Status[] = ['assigned', 'accepted', 'en_route', 'on_site'];

/** The task that a technician has just completed, unless they have set off again. */
export function justCompleted<T extends Task>(
  tasks: readonly T[],
  nowMs: number,
  lastTripTaskId?: string,
): T | undefined {
  if (tasks.some(({ status }) => isOnVisit(status))) return undefined;
  const finishedAt = ({ completedAt }: T): number => (completedAt ? Date.parse(completedAt) : 0);
  const [latest] = [...tasks].sort((a, b) => finishedAt(b) - finishedAt(a));
  if (!latest || nowMs - finishedAt(latest) > STILL_ON_SITE_MS) return undefined;
  const trip = lastTripTaskId ? tasks.find(({ id }) => id === lastTripTaskId) : latest;
  return trip && (trip === latest || isSameStop(trip, latest)) ? latest : undefined;
}

/** What follows a completed task: urgent work, the stop's next machine, or the next that is due. */
export function nextJob<T extends Task>(
  completed: T,
  tasks: readonly T[],
  now: WallClock,
): T | undefined {
  const waiting = inWorkOrder(tasks, now);
  const urgent = waiting.filter((task) => isUrgentNow(task, now));
  const choices = urgent.length > 0 ? urgent : waiting;
  const here = choices.filter((task) => isSameStop(task, completed));
  // A machine that was paused for a reason waits until the others are done.
  return (
    here.find(({ pauseReason }) => !pauseReason) ??
    here[0] ??
    choices.find((task) => dueOf(task, now.day) !== 'later')
  );
}

/** The status changes that start work on a task at which the technician already stands. */
export function stepsToStartOnSite(status: Status): { from: Status; toStatus: Status }[] {
  const way = WAY_TO_SITE.slice(WAY_TO_SITE.indexOf(status));
  return way.slice(1).map((toStatus, index) => ({ from: way[index] ?? status, toStatus }));
}
