import {
  addDays,
  type AttentionReason,
  dayIn,
  instantAt,
  stopKeyOf,
  toInstant,
  VISIT_STATUSES,
} from '@dispatch/domain';
import type { Sql } from '../database/database';
import { isOverdueOn } from '../rows/due-tasks';

/** One reason of one task. Overdue work has no stored row, since it depends on the day. */
export interface Cause extends Omit<AttentionReason, 'technician'> {
  taskId: string;
  technicianId: string | null;
  rowId?: string;
}

/** What one entry stands for, newest first. */
export type Group = [Cause, ...Cause[]];

const STOP_COLUMNS = [
  'tasks.id',
  'tasks.technicianId',
  'customerId',
  'status',
  'scheduledFor',
  'scheduledTime',
  'createdAt',
] as const;

/** What a technician wrote about one machine must not be dismissed unread with its stop. */
function isAboutOneTask({ kind, note }: Pick<Cause, 'kind' | 'note'>): boolean {
  return note !== null && kind !== 'declined';
}

/** All that needs an admin now, one group for each entry, newest first and overdue last. */
export async function attentionGroups(sql: Sql, now: number, timeZone?: string): Promise<Group[]> {
  const stored = await sql
    .selectFrom('attention')
    .innerJoin('tasks', 'tasks.id', 'attention.taskId')
    .select(STOP_COLUMNS)
    .select(['kind', 'note', 'refusedStatus', 'since'])
    .select(['attention.id as rowId', 'attention.technicianId as aboutId'])
    .where('showAt', '<=', now)
    .orderBy('showAt', 'desc')
    .orderBy('attention.seq', 'desc')
    .execute();
  const overdue = await sql
    .selectFrom('tasks')
    .select(STOP_COLUMNS)
    .where((eb) => isOverdueOn(eb, dayIn(now, timeZone)))
    .where('deletedAt', 'is', null)
    // Late work that someone is already at needs no admin.
    .where('status', 'not in', VISIT_STATUSES)
    .whereRef('dismissedDay', 'is distinct from', 'scheduledFor')
    // Sorting by the bare column would lead SQLite to its index after all.
    .orderBy((eb) => eb.fn.coalesce('scheduledFor', eb.val('')), 'desc')
    .orderBy('seq', 'desc')
    .execute();

  const alone = new Set(stored.filter(isAboutOneTask).map(({ id }) => id));
  const groups = new Map<string, Group>();
  function add(task: (typeof overdue)[number], cause: Omit<Cause, 'taskId'>): void {
    const { id: taskId, createdAt } = task;
    const key = alone.has(taskId)
      ? taskId
      : stopKeyOf({ ...task, createdAt: toInstant(createdAt) });
    const group = groups.get(key);
    if (group) group.push({ ...cause, taskId });
    else groups.set(key, [{ ...cause, taskId }]);
  }

  for (const { rowId, aboutId, kind, note, refusedStatus, since, ...task } of stored) {
    add(task, { kind, note, refusedStatus, since: toInstant(since), technicianId: aboutId, rowId });
  }
  const missedAt = new Map<string | null, string>();
  for (const task of overdue) {
    const { scheduledFor: day, technicianId } = task;
    const since =
      missedAt.get(day) ?? toInstant(instantAt(addDays(day ?? '', 1), '00:00', timeZone));
    missedAt.set(day, since);
    add(task, { kind: 'overdue', note: null, refusedStatus: null, since, technicianId });
  }
  return [...groups.values()];
}
