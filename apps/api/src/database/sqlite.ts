import BetterSqlite from 'better-sqlite3';
import {
  type DialectAdapter,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './database';
import { groupCommit } from './group-commit';
import type { Tables } from './tables';

const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

/** Kysely assumes that SQLite cannot roll back a migration. It can, and a killed start needs it. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}

/** The driver takes twice as long to hand over a row as an object than as an array. */
function withQuickRows(statement: BetterSqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown): object {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, column) => (row[name] = (values as unknown[])[column]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export function openSqlite(filename: string): Database {
  const file = new BetterSqlite(filename);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => withQuickRows(file.prepare(text)),
  });
  const sql = new Kysely<Tables>({
    dialect: new Dialect({
      database: { prepare: (text) => statements.memo(text), close: () => file.close() },
    }),
  });
  const write = groupCommit(file, sql);

  return {
    engine: 'sqlite',
    sql,
    snapshot: (work) => sql.transaction().execute(work),
    write,
    writeUnordered: write,
    // One process serves a SQLite file, so there is nobody else to tell or hear from.
    broadcast: async () => {},
    listen: async () => {},
    isOutage: (error) => error instanceof BetterSqlite.SqliteError && OUTAGE.test(error.code),
    async close() {
      await sql.destroy();
      file.close();
    },
  };
}
