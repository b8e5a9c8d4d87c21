import { type Kysely, type RawBuilder, sql } from 'kysely';
import type { Tables } from './tables';

export type Sql = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
export type DatabaseJob<T> = (sql: Sql) => Promise<T>;

/** All that differs between the two engines while the server runs. */
export interface Database {
  engine: Engine;
  /** For single reads. Inside the functions below, use the handle that they give instead. */
  sql: Sql;
  /** Several reads that see the same moment. */
  snapshot<T>(work: DatabaseJob<T>): Promise<T>;
  /** A transaction that holds the shop's one write lock. Resolves once it is on disk. */
  write<T>(work: DatabaseJob<T>): Promise<T>;
  /** As durable, but without the lock: for pings and other rows that no rule depends on. */
  writeUnordered<T>(work: DatabaseJob<T>): Promise<T>;
  /** Sends a message to every process on this database, if and when `tx` commits. */
  broadcast(tx: Sql, messages: string[]): Promise<void>;
  /** `onMessage(null)` means that messages may have been missed. */
  listen(onMessage: (message: string | null) => void): Promise<void>;
  /** Whether an error means "not now" (full disk, lost connection) rather than a bug. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}

type Sequenced = {
  [T in keyof Tables]: Tables[T] extends { seq: number } ? T : never;
}[keyof Tables];

/** Taken under the write lock, so rows commit in the order of their numbers on both engines. */
export function nextSeq(table: Sequenced): RawBuilder<number> {
  return sql`(select coalesce(max(seq), 0) + 1 from ${sql.table(table)})`;
}
