import type { MigrationProvider } from 'kysely';
import type { Engine, Sql } from '../database';
import { firstRelease } from './001-first-release';
import { accounts } from './002-accounts';
import { customers } from './003-customers';
import { scheduling } from './004-scheduling';
import { steps } from './005-steps';
import { tracking } from './006-tracking';
import { search } from './007-search';
import { notifications } from './008-notifications';
import { shop } from './009-shop';
import { pins } from './010-pins';
import { signIns } from './011-sign-ins';
import { visits } from './012-visits';
import { taskFacts } from './013-task-facts';
import { unreadNotes } from './014-unread-notes';

/** Run in the order of their names, which the database remembers. Never edit a released one. */
const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-accounts': accounts,
  '003-customers': customers,
  '004-scheduling': scheduling,
  '005-steps': steps,
  '006-tracking': tracking,
  '007-search': search,
  '008-notifications': notifications,
  '009-shop': shop,
  '010-pins': pins,
  '011-sign-ins': signIns,
  '012-visits': visits,
  '013-task-facts': taskFacts,
  '014-unread-notes': unreadNotes,
};

export function migrationsFor(engine: Engine): MigrationProvider {
  const entries = Object.entries(MIGRATIONS).map(([name, migration]) => [
    name,
    { up: (sql: Sql) => migration(sql, engine) },
  ]);
  return { getMigrations: async () => Object.fromEntries(entries) };
}
