import type { Status } from '@dispatch/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';

/** All of the board's filters but its search. */
export interface TaskFilter {
  statuses?: readonly Status[];
  technicianId?: string;
  customerId?: string;
  machineId?: string;
  followsTaskId?: string;
  isUndated?: boolean;
  /** Scheduled days. `from` and `to` are inclusive. */
  from?: string;
  to?: string;
  before?: string;
}

export function filteredTasks(
  sql: Sql,
  filter: TaskFilter,
): SelectQueryBuilder<Tables, 'tasks', object> {
  let select = sql.selectFrom('tasks').where('deletedAt', 'is', null);
  for (const key of ['technicianId', 'customerId', 'machineId', 'followsTaskId'] as const)
    if (filter[key]) select = select.where(key, '=', filter[key]);
  const statuses = filter.statuses && [...new Set(filter.statuses)];
  if (statuses)
    select = select.where((eb) =>
      statuses.length > 0 ? eb('status', 'in', statuses) : eb.lit(false),
    );
  if (filter.isUndated) select = select.where('scheduledFor', 'is', null);
  if (filter.from) select = select.where('scheduledFor', '>=', filter.from);
  if (filter.to) select = select.where('scheduledFor', '<=', filter.to);
  if (filter.before) select = select.where('scheduledFor', '<', filter.before);
  return select;
}
