import {
  dayIn,
  foldForSearch,
  OPEN_STATUSES,
  readingsOf,
  type Status,
  STATUSES,
  taskNumberIn,
} from '@dispatch/domain';
import { type Expression, expressionBuilder, sql as raw, type SqlBool } from 'kysely';
import type { Context } from '../context/context';
import type { Call } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { isOverdueOn } from '../rows/due-tasks';
import { containsWord, containsWords } from '../search/folded-text';

export type TaskFilter = Call<'countTasks'>['query'] & { status?: Status[] };

const eb = expressionBuilder<Tables, 'tasks'>();

const CUSTOMERS_LISTED = 100;
/** A deleted customer's phone numbers find nothing. */
const CUSTOMER_WORDS = raw`(case when "deletedAt" is null then search else "sortName" end)`;

/** A few customers are given by id, so that the database knows how few tasks to expect. */
async function isForCustomerWith(sql: Sql, word: string): Promise<Expression<SqlBool>[]> {
  const matches = sql
    .selectFrom('customers')
    .select('id')
    .where(containsWord(CUSTOMER_WORDS, word));
  const ids = (await matches.limit(CUSTOMERS_LISTED).execute()).map(({ id }) => id);
  if (ids.length === 0) return [];
  return [eb('customerId', 'in', ids.length < CUSTOMERS_LISTED ? ids : matches)];
}

/** A customer's or technician's words are not stored with their tasks, which can be thousands. */
async function matching({ db }: Context, q: string): Promise<Expression<SqlBool>> {
  const users = await db.sql.selectFrom('users').select(['id', 'name']).execute();
  const names = users.map(({ id, name }) => ({ id, name: foldForSearch(name) }));
  const elsewhere = new Map<string, Expression<SqlBool>[]>();
  for (const word of new Set(readingsOf(q).flat())) {
    const ids = names.filter(({ name }) => name.includes(word)).map(({ id }) => id);
    const isHeldBy = ids.length > 0 ? [eb('technicianId', 'in', ids)] : [];
    elsewhere.set(word, [...isHeldBy, ...(await isForCustomerWith(db.sql, word))]);
  }
  const holdsWords = containsWords('search', q, elsewhere);
  const number = taskNumberIn(q);
  return number ? eb.or([eb('seq', '=', number), holdsWords]) : holdsWords;
}

function statusesOf({ status, due, technicianId, q }: TaskFilter): readonly Status[] | undefined {
  // Naming every status steers SQLite onto the indexes that hold the technician and the words.
  const possible = due ? OPEN_STATUSES : status || technicianId || q ? STATUSES : undefined;
  return possible?.filter((one) => status?.includes(one) ?? true);
}

/** The condition on `tasks` for the board's filters and search. */
export async function conditionOf(
  context: Context,
  filter: TaskFilter,
): Promise<Expression<SqlBool>> {
  const { due, from, to, q } = filter;
  const statuses = statusesOf(filter);
  const owners = ['technicianId', 'customerId', 'machineId', 'followsTaskId'] as const;
  const tests = [
    eb('deletedAt', 'is', null),
    ...owners.map((owner) => filter[owner] && eb(owner, '=', filter[owner])),
    statuses && (statuses.length > 0 ? eb('status', 'in', statuses) : eb.lit(false)),
    due === 'undated' && eb('scheduledFor', 'is', null),
    due === 'overdue' && isOverdueOn(eb, dayIn(context.now(), filter.timeZone)),
    due === 'paused' && eb('pauseReason', 'is not', null),
    from && eb('scheduledFor', '>=', from),
    to && eb('scheduledFor', '<=', to),
    q && (await matching(context, q)),
  ];
  return eb.and(tests.flatMap((test) => test || []));
}
