import {
  type AttentionItem,
  type AttentionReason,
  canAcceptWork,
  LIMITS,
  shorten,
  type Task,
  toInstant,
  weightiestFirst,
  weightOf,
} from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { inBatches } from '../foundation/batches';
import { found } from '../foundation/request-error';
import { findTasks } from '../rows/task-rows';
import { attentionGroups, type Cause, type Group } from './groups';

/** An entry is a summary. The task's own page has the rest. */
const MOST = { reasons: 6, steps: 5, noteLength: 500 };

type RefusedEvent = Tables['events'] & { byName: string };

const shortNote = (note: string | null): string | null => note && shorten(note, MOST.noteLength);

/** Every refused step of the technicians whose refused work awaits an admin. */
function refusedEvents(sql: Sql): Promise<RefusedEvent[]> {
  const awaiting = sql.selectFrom('attention').where('kind', '=', 'refused');
  return sql
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.byUserId')
    .selectAll('events')
    .select('users.name as byName')
    .where('kind', '=', 'refused')
    .where('taskId', 'in', awaiting.select('taskId'))
    .where((eb) =>
      eb.exists(
        awaiting
          .select('id')
          .where('taskId', '=', eb.ref('events.taskId'))
          .where('technicianId', '=', eb.ref('events.byUserId')),
      ),
    )
    .orderBy('events.seq')
    .execute();
}

/** Weightiest first. What several tasks of a stop have in common is said once. */
function distinctCauses(group: Group): Cause[] {
  const causes = new Map<string, Cause>();
  for (const cause of group.toSorted((a, b) => weightOf(a) - weightOf(b))) {
    const key = `${cause.kind} ${cause.technicianId} ${cause.note}`;
    if (!causes.has(key)) causes.set(key, cause);
  }
  return [...causes.values()].slice(0, MOST.reasons);
}

function toItem(
  group: Group,
  task: Task,
  reasons: AttentionReason[],
  steps: RefusedEvent[],
): AttentionItem {
  return {
    ...found(reasons[0]),
    id: group[0].rowId ?? group[0].taskId,
    task,
    taskCount: new Set(group.map(({ taskId }) => taskId)).size,
    reasons,
    refusedSteps: steps
      .slice(-MOST.steps)
      .map(({ id, fromStatus, toStatus, note, at, byUserId, byName }) => ({
        id,
        fromStatus,
        toStatus,
        note: shortNote(note),
        at: toInstant(at),
        byUserId,
        byName,
      })),
    acceptableEventId: steps.findLast((step) => canAcceptWork(task, step))?.id ?? null,
  };
}

export const listAttention: Handler<'listAttention'> = ({ db, now }, { query }) =>
  db.snapshot(async (sql) => {
    const groups = await attentionGroups(sql, now(), query.timeZone);
    if (groups.length === 0) return { items: [], total: 0 };

    const kept = new Set(weightiestFirst(groups, (group) => group).slice(0, LIMITS.page.max));
    const shown = groups
      .filter((group) => kept.has(group))
      .map((group) => {
        const causes = distinctCauses(group);
        return { group, causes, taskId: found(causes[0]).taskId };
      });
    const tasks = await findTasks(
      sql,
      shown.map(({ taskId }) => taskId),
    );
    const steps = await refusedEvents(sql);
    const users = await sql.selectFrom('users').select(['id', 'name', 'phone', 'state']).execute();
    const people = new Map<string | null, Task['technician']>(users.map((user) => [user.id, user]));
    const items = shown.map(({ group, causes, taskId }) => {
      const reasons = causes.map(({ kind, technicianId, note, refusedStatus, since }) => {
        const technician = people.get(technicianId) ?? null;
        return { kind, technician, note: shortNote(note), refusedStatus, since };
      });
      const ownSteps = steps.filter((step) => step.taskId === taskId);
      return toItem(group, found(tasks.get(taskId)).task, reasons, ownSteps);
    });
    return { items, total: groups.length };
  });

/**
 * Dismisses the reasons that the entry showed, and none that came after it was read. An entry that
 * another admin has just dismissed is no error.
 */
export const dismissAttention: Handler<'dismissAttention'> = (context, { id, query }) =>
  commit(context, async ({ sql, now, announce }) => {
    const isNewestShown = ({ rowId, taskId }: Cause): boolean => (rowId ?? taskId) === id;
    const groups = await attentionGroups(sql, now, query.timeZone);
    const group = groups.find((causes) => causes.some(isNewestShown)) ?? [];
    const newest = group.findIndex(isNewestShown);
    const shown = group.filter(({ rowId }, index) => !rowId || index >= newest);

    for await (const ids of inBatches(shown.flatMap(({ rowId }) => rowId ?? [])))
      await sql.deleteFrom('attention').where('id', 'in', ids).execute();
    for await (const ids of inBatches(shown.flatMap(({ rowId, taskId }) => (rowId ? [] : taskId))))
      await sql
        .updateTable('tasks')
        .set((eb) => ({ dismissedDay: eb.ref('scheduledFor') }))
        .where('id', 'in', ids)
        .execute();
    announce(ADMINS, 'tasks');
    return undefined;
  });
