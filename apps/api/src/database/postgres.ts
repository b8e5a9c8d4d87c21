import { SECOND } from '@dispatch/domain';
import { Kysely, PostgresDialect, sql as raw } from 'kysely';
import pg from 'pg';
import { limitConcurrency } from '../foundation/concurrency-limit';
import type { Database } from './database';
import type { Tables } from './tables';

const CHANNEL = 'dispatch_changes';
const WRITE_LOCK = 0x64697370;
const RECONNECT_MS = 500;
/** Connection trouble, no resources, read-only standby, shutdown or timeout, and I/O errors. */
const OUTAGE_CODE = /^(08|53|57|58|25006|25P03|E[A-Z_]+$)/;
const OUTAGE_MESSAGE = /connection (terminated|error)|timeout|not queryable/i;

/** A lost connection also fails its query, which is where it is reported. */
const ignore = (): void => {};

function keepListening(
  config: pg.ClientConfig,
  onMessage: (message: string | null) => void,
): { ready: Promise<void>; stop(): Promise<void> } {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', ignore);
    client.on('notification', ({ payload }) => onMessage(payload ?? null));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onMessage(null);
    } catch {
      await client.end();
    }
  }

  return {
    ready: connect(),
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  // Times and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 60 * SECOND,
    // A frozen process must not keep the write lock from the others.
    idle_in_transaction_session_timeout: 15 * SECOND,
  };
  const pool = new pg.Pool(config);
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  // Writers that wait for the lock here leave the pool's connections to the readers.
  const writers = limitConcurrency(2);
  let listener: ReturnType<typeof keepListening> | undefined;

  return {
    engine: 'postgres',
    sql,
    snapshot: (work) => sql.transaction().setIsolationLevel('repeatable read').execute(work),
    write: (work) =>
      writers.run(() =>
        sql.transaction().execute(async (tx) => {
          await raw`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(tx);
          return work(tx);
        }),
      ),
    writeUnordered: (work) => sql.transaction().execute(work),
    async broadcast(tx, messages) {
      await raw`select pg_notify(${CHANNEL}, m) from unnest(${messages}::text[]) m`.execute(tx);
    },
    listen(onMessage) {
      listener = keepListening(config, onMessage);
      return listener.ready;
    },
    isOutage(error) {
      const { code, message } = error as NodeJS.ErrnoException;
      return code
        ? !code.startsWith('ERR_') && OUTAGE_CODE.test(code)
        : OUTAGE_MESSAGE.test(message);
    },
    async close() {
      await listener?.stop();
      await sql.destroy();
    },
  };
}
