import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';

/** The domain's `isOverdue`, for a query. */
export function isOverdueOn(
  eb: ExpressionBuilder<Tables, 'tasks'>,
  today: string,
): Expression<SqlBool> {
  return eb('scheduledFor', '<', today).and('closedAt', 'is', null);
}
