import { sql as raw } from 'kysely';
import type { Handler } from '../context/handler';

const RECENT_TASKS = 2000;
const TITLES = 8;

/** Counts customers, not tasks, so that one factory round does not make its title the usual one. */
export const listUsualTitles: Handler<'listUsualTitles'> = async ({ db }) => {
  const recent = db.sql
    .selectFrom('tasks')
    .select(['title', 'type', 'customerId'])
    .where('deletedAt', 'is', null)
    .orderBy('seq', 'desc')
    .limit(RECENT_TASKS);
  const customers = raw<number>`count(distinct "customerId")`;
  const titles = await db.sql
    .selectFrom(recent.as('recent'))
    .select(['title', 'type'])
    .groupBy(['title', 'type'])
    .having(customers, '>', 1)
    .orderBy(customers, 'desc')
    .orderBy('title')
    .limit(TITLES)
    .execute();
  return { titles };
};
