import Database from 'better-sqlite3';
import type { SqlConnection } from './src/storage/database';

export interface NodeSqlite extends SqlConnection {
  raw: Database.Database;
}

/** A phone's SQLite under Node, for tests, the demo and the benchmark. */
export function openSqlite(file: string | Buffer = ':memory:'): NodeSqlite {
  const raw = new Database(file);
  const prepared = new Map<string, Database.Statement>();

  function statement(sql: string): Database.Statement {
    const ready = prepared.get(sql) ?? raw.prepare(sql);
    prepared.set(sql, ready);
    return ready;
  }

  return {
    raw,
    execAsync: async (sql) => void raw.exec(sql),
    runAsync: async (sql, params) => statement(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: unknown[]) => statement(sql).all(params) as Row[],
  };
}
