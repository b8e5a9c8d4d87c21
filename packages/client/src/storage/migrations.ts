import { toFormat2 } from './format-2';
import { toFormat3 } from './format-3';
import type { SqlConnection } from './database';

const FORMAT_1 = `CREATE TABLE outbox (
     seq INTEGER PRIMARY KEY AUTOINCREMENT,
     owner TEXT NOT NULL,
     id TEXT NOT NULL UNIQUE,
     kind TEXT NOT NULL CHECK (kind IN ('status', 'ping')),
     payload TEXT NOT NULL
   );
   CREATE INDEX outbox_in_order ON outbox (owner, kind, seq);
   CREATE TABLE documents (
     owner TEXT NOT NULL,
     name TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (owner, name)
   );`;

/** Entry N takes a phone's database from `user_version` N to N + 1. Append; never reorder. */
export const MIGRATIONS: readonly ((sql: SqlConnection) => Promise<void>)[] = [
  (sql) => sql.execAsync(FORMAT_1),
  toFormat2,
  toFormat3,
];
