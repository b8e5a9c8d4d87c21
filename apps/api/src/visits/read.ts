import {
  checkReasonsOf,
  instantOrNull,
  minutesOf,
  type Time,
  toInstant,
  type Visit,
} from '@dispatch/domain';
import type { InferResult } from 'kysely';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { loadVisibleTask } from '../rows/task-rows';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
export function selectVisits(sql: Sql) {
  return sql
    .selectFrom('visits')
    .innerJoin('users', 'users.id', 'visits.technicianId')
    .innerJoin('tasks', 'tasks.id', 'visits.taskId')
    .select([
      'visits.seq',
      'taskId',
      'visits.technicianId',
      'users.name as technicianName',
      'visits.customerId',
      'tasks.customerId as presentCustomerId',
      'startedAt',
      'arrivedAt',
      'endedAt',
      'endedBy',
      'timeUncertain',
    ])
    .orderBy('startedAt')
    .orderBy('visits.seq');
}

export function toVisit(
  row: InferResult<ReturnType<typeof selectVisits>>[number],
  now: Time,
): Visit {
  return {
    technicianId: row.technicianId,
    technicianName: row.technicianName,
    startedAt: toInstant(row.startedAt),
    arrivedAt: instantOrNull(row.arrivedAt),
    endedAt: instantOrNull(row.endedAt),
    endedBy: row.endedBy,
    ...minutesOf(row, now),
    checkReasons: checkReasonsOf({ ...row, timeUncertain: row.timeUncertain === 1 }, now),
    isForFormerCustomer: row.customerId !== row.presentCustomerId,
  };
}

export const listVisits: Handler<'listVisits'> = ({ db, now }, { caller, id }) =>
  db.snapshot(async (sql) => {
    await loadVisibleTask(sql, caller, id);
    const rows = await selectVisits(sql).where('taskId', '=', id).execute();
    return { visits: rows.map((row) => toVisit(row, now())) };
  });
