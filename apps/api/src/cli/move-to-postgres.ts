import { writeFileSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { sql as raw } from 'kysely';
import type { Database, Sql } from '../database/database';
import { existingSqliteFile, lockDataFolder, movedMarker } from '../database/data-folder';
import { openDatabase } from '../database/open';
import { TABLE_ORDER, type Tables } from '../database/tables';
import type { Settings } from '../foundation/settings';
import { StartupError } from '../foundation/startup-error';

/** Times the widest table's columns, this stays under PostgreSQL's 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

/** Takes the file for itself, so that no other program can write what the copy would miss. */
function openAlone(file: string): BetterSqlite.Database {
  const source = new BetterSqlite(file, { timeout: 1000 });
  try {
    source.pragma('locking_mode = EXCLUSIVE');
    source.exec('begin exclusive');
    return source;
  } catch {
    source.close();
    throw new StartupError('The SQLite database is in use: stop the server first');
  }
}

async function copyTable(
  source: BetterSqlite.Database,
  sql: Sql,
  table: keyof Tables,
): Promise<number> {
  type Row = Tables[keyof Tables];
  let rows: Row[] = [];
  let count = 0;
  const flush = async (): Promise<void> => {
    if (rows.length > 0) await sql.insertInto(table).values(rows).execute();
    count += rows.length;
    rows = [];
  };
  for (const row of source.prepare<[], Row>(`select * from "${table}"`).iterate())
    if (rows.push(row) === ROWS_PER_INSERT) await flush();
  await flush();
  return count;
}

async function requireNoShop(sql: Sql): Promise<void> {
  if (await sql.selectFrom('users').select('id').limit(1).executeTakeFirst())
    throw new StartupError('The PostgreSQL database already holds a shop: use an empty one');
}

async function copyShop(dataDir: string, target: Database): Promise<number> {
  const file = existingSqliteFile(dataDir);
  const unlock = lockDataFolder(dataDir);
  let source: BetterSqlite.Database | undefined;
  try {
    // Opening migrates, so both sides have the same tables.
    await (await openDatabase({ dataDir, databaseUrl: null })).close();
    const alone = (source = openAlone(file));
    return await target.write(async (sql) => {
      await requireNoShop(sql);
      let rows = 0;
      for (const table of TABLE_ORDER) {
        // A server that was tried on the empty database has left its set-up link there.
        await sql.deleteFrom(table).execute();
        rows += await copyTable(alone, sql, table);
        await raw`analyze ${raw.table(table)}`.execute(sql);
      }
      // Written before the commit: a crash in between leaves a refusal to start, never two shops.
      writeFileSync(movedMarker(dataDir), 'This shop is in PostgreSQL now.\n', { flush: true });
      return rows;
    });
  } finally {
    source?.close();
    unlock();
  }
}

/** All or nothing, into a database with no shop in it. The SQLite file stays, marked as moved. */
export async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.databaseUrl)
    throw new StartupError('Set DATABASE_URL to the PostgreSQL database to move to');
  const target = await openDatabase(settings);
  try {
    await requireNoShop(target.sql);
    const total = await copyShop(settings.dataDir, target);
    return `Copied ${total} rows to PostgreSQL. Start the server with the same DATABASE_URL, and back it up with pg_dump from now on`;
  } finally {
    await target.close();
  }
}
