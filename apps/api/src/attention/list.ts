import {
  ATTENTION_KINDS,
  type AttentionItem,
  type AttentionReason,
  canAcceptWork,
  DAY,
  dayIn,
  isOnVisit,
  LIMITS,
  OPEN_STATUSES,
  type Task,
  toInstant,
} from '@dispatch/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { ADMINS } from '../context/change-feed';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { found } from '../foundation/request-error';
import { findTasks } from '../rows/task-rows';

type RefusedStep = Tables['events'] & { byName: string };

/** Late work that someone is already at needs no admin. */
const WAITING_STATUSES = OPEN_STATUSES.filter((status) => !isOnVisit(status));

/** Overdue work is not stored as an entry, since it depends on the reader's day. */
function needsNewDay(eb: ExpressionBuilder<Tables, 'tasks'>, today: string): Expression<SqlBool> {
  return eb.and([
    eb('scheduledFor', '<', today),
    eb('deletedAt', 'is', null),
    eb('status', 'in', WAITING_STATUSES),
    eb('dismissedDay', 'is distinct from', eb.ref('scheduledFor')),
  ]);
}

function overdueReason({ technician, scheduledFor }: Task): AttentionReason {
  const since = toInstant(Date.parse(scheduledFor ?? '') + DAY);
  return { kind: 'overdue', technician, note: null, refusedStatus: null, since };
}

/** By task, newest first. An entry has the id of its task's newest reason. */
async function storedEntries(
  sql: Sql,
  now: number,
): Promise<Map<string, { id: string; reasons: AttentionReason[] }>> {
  const rows = await sql
    .selectFrom('attention')
    .leftJoin('users', 'users.id', 'attention.technicianId')
    .selectAll('attention')
    .select(['name', 'phone', 'state'])
    .where('showAt', '<=', now)
    .orderBy('showAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const entries = new Map<string, { id: string; reasons: AttentionReason[] }>();
  for (const { technicianId: id, name, phone, state, ...row } of rows) {
    const entry = entries.get(row.taskId) ?? { id: row.id, reasons: [] };
    entries.set(row.taskId, entry);
    entry.reasons.push({
      kind: row.kind,
      technician: id && name && state ? { id, name, phone, state } : null,
      note: row.note,
      refusedStatus: row.refusedStatus,
      since: toInstant(row.since),
    });
  }
  return entries;
}

/** Every refused step of the technicians whose refused work awaits an admin. */
function refusedSteps(sql: Sql): Promise<RefusedStep[]> {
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

function weightOf({ kind, refusedStatus }: AttentionReason): number {
  return refusedStatus === 'completed' ? -1 : ATTENTION_KINDS.indexOf(kind);
}

function toItem(
  id: string,
  task: Task,
  unsorted: AttentionReason[],
  steps: RefusedStep[],
): AttentionItem {
  const reasons = unsorted.toSorted((a, b) => weightOf(a) - weightOf(b));
  return {
    ...found(reasons[0]),
    id,
    task,
    reasons,
    refusedSteps: steps.map(({ id, fromStatus, toStatus, note, at, byUserId, byName }) => ({
      id,
      fromStatus,
      toStatus,
      note,
      at: toInstant(at),
      byUserId,
      byName,
    })),
    acceptableEventId: steps.findLast((step) => canAcceptWork(task, step))?.id ?? null,
  };
}

export const listAttention: Handler<'listAttention'> = ({ db, now }, { query }) =>
  db.snapshot(async (sql) => {
    const entries = await storedEntries(sql, now());
    const overdueRows = await sql
      .selectFrom('tasks')
      .select('id')
      .where((eb) => needsNewDay(eb, dayIn(now(), query.timeZone)))
      // Sorting by the bare column would lead SQLite to read every past day through its index.
      .orderBy((eb) => eb.fn.coalesce('scheduledFor', eb.val('')), 'desc')
      .orderBy('seq', 'desc')
      .execute();
    const overdue = new Set(overdueRows.map(({ id }) => id));
    // Tasks that are only overdue come last, so that a backlog pushes nothing else off the list.
    const taskIds = [...new Set([...entries.keys(), ...overdue])];

    const shown = taskIds.slice(0, LIMITS.page.max);
    const tasks = await findTasks(sql, shown);
    const steps = entries.size > 0 ? await refusedSteps(sql) : [];
    const items = shown.map((taskId) => {
      const { task } = found(tasks.get(taskId));
      const { id, reasons } = entries.get(taskId) ?? { id: taskId, reasons: [] };
      if (overdue.has(taskId)) reasons.push(overdueReason(task));
      const ownSteps = steps.filter((step) => step.taskId === taskId);
      return toItem(id, task, reasons, ownSteps);
    });
    return { items, total: taskIds.length };
  });

/**
 * Dismisses the reasons that the entry showed, and none that came after it was read. An entry that
 * another admin has just dismissed is no error.
 */
export const dismissAttention: Handler<'dismissAttention'> = (context, { id, query }) =>
  commit(context, async ({ sql, now, announce }) => {
    const newest = await sql
      .selectFrom('attention')
      .select(['taskId', 'showAt', 'seq'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (newest) {
      await sql
        .deleteFrom('attention')
        .where('taskId', '=', newest.taskId)
        .where((eb) => eb(eb.refTuple('showAt', 'seq'), '<=', eb.tuple(newest.showAt, newest.seq)))
        .execute();
    }
    await sql
      .updateTable('tasks')
      .set((eb) => ({ dismissedDay: eb.ref('scheduledFor') }))
      .where('id', '=', newest?.taskId ?? id)
      .where((eb) => needsNewDay(eb, dayIn(now, query.timeZone)))
      .execute();
    announce(ADMINS, 'tasks');
    return undefined;
  });
