import { OPEN_STATUSES } from '@dispatch/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';

/** The domain's `isOverdue`, for a query. */
export function isOverdueOn(
  eb: ExpressionBuilder<Tables, 'tasks'>,
  today: string,
): Expression<SqlBool> {
  // By status, since SQLite would otherwise read every past day through that column's index.
  return eb('status', 'in', OPEN_STATUSES).and('scheduledFor', '<', today);
}
