import { toInstant } from '@dispatch/domain';
import { type NotNull, sql as raw } from 'kysely';
import type { Handler } from '../context/handler';
import { found } from '../foundation/request-error';
import { findCustomer } from '../rows/customer-rows';

const RANK = raw<number>`row_number() over (
  partition by "machineId" order by "completedAt" desc, seq desc)`;

export const listRepairs: Handler<'listRepairs'> = async ({ db }, { id, query }) => {
  found(await findCustomer(db.sql, id));
  const ranked = db.sql
    .selectFrom('tasks')
    .select(['seq', RANK.as('rank')])
    .where('customerId', '=', id)
    .where('completedAt', 'is not', null)
    .where('machineId', query.machineId ? '=' : 'is not', query.machineId ?? null);
  const rows = await db.sql
    .selectFrom(ranked.as('ranked'))
    .innerJoin('tasks', 'tasks.seq', 'ranked.seq')
    .innerJoin('users', 'users.id', 'tasks.technicianId')
    .select(['tasks.id as taskId', 'tasks.seq as number', 'machineId', 'type', 'title'])
    .select(['completedAt', 'resolutionNote', 'users.name as technicianName'])
    .where('rank', '<=', query.limit)
    .orderBy('completedAt', 'desc')
    .orderBy('tasks.seq', 'desc')
    .$narrowType<{ machineId: NotNull; completedAt: NotNull; resolutionNote: NotNull }>()
    .execute();
  return { repairs: rows.map((row) => ({ ...row, completedAt: toInstant(row.completedAt) })) };
};
