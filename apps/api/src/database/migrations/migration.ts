import { sql as raw } from 'kysely';
import type { Engine, Sql } from '../database';

export type Migration = (sql: Sql, engine: Engine) => Promise<void>;

/** Keys compare byte by byte on both engines, whatever the locale of the PostgreSQL database. */
export function keyType(engine: Engine): string {
  return engine === 'postgres' ? 'text collate "C"' : 'text';
}

/** Runs statements that are separated by semicolons. */
export async function runScript(sql: Sql, script: string): Promise<void> {
  for (const statement of script.split(';'))
    if (statement.trim()) await raw.raw(statement).execute(sql);
}
