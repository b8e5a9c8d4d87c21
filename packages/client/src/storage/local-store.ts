import type { Ping } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inTransaction, type LocalDatabase } from './database';
import { FIRST_DOCUMENTS, type Saved, type Step, type TaskCopy } from './saved';
import { type Tables, tablesOf } from './tables';

const TASK_PREFIX = 'task:';

export interface PingBatch {
  pings: Ping[];
  lastSeq: number;
}

export type Update = Partial<Omit<Saved, 'pingCount'>> & {
  newPings?: Ping[];
  sentPings?: PingBatch;
};

export interface LocalStore {
  /** Never ahead of the disk. */
  saved: StoreApi<Saved>;
  /** Works out an update from the latest state, writes it in one transaction, then shows it. */
  commit(decide: (saved: Saved) => Update | null): Promise<void>;
  /** The oldest pings; null while a step waits, since that step may be their Start travel. */
  nextPings(limit: number): Promise<PingBatch | null>;
  /** A store for what is worth keeping across restarts, but must go on working on a full disk. */
  keep<T>(name: string, store: StoreApi<T>, restore: (stored: T) => T): void;
  /** Waits for the writes under way. Later ones are refused. */
  close(): Promise<void>;
}

async function writeList<T>(
  [before, after]: [readonly T[], readonly T[]],
  idOf: (item: T) => string,
  put: (item: T) => Promise<unknown>,
  remove: (id: string) => Promise<unknown>,
): Promise<void> {
  if (before === after) return;
  const gone = new Map(before.map((item) => [idOf(item), item]));
  for (const item of after) {
    if (gone.get(idOf(item)) !== item) await put(item);
    gone.delete(idOf(item));
  }
  for (const id of gone.keys()) await remove(id);
}

async function writeChanges(tables: Tables, before: Saved, after: Saved): Promise<void> {
  const nameOf = (copy: TaskCopy): string => TASK_PREFIX + copy.task.id;
  await writeList(
    [before.copies, after.copies],
    nameOf,
    (copy) => tables.putDocument(nameOf(copy), copy),
    tables.removeDocument,
  );
  await writeList(
    [before.steps, after.steps],
    (step) => step.id,
    (step) => tables.putInOutbox('status', step),
    tables.removeFromOutbox,
  );
  for (const name of Object.keys(FIRST_DOCUMENTS) as (keyof Saved)[]) {
    if (before[name] !== after[name]) await tables.putDocument(name, after[name]);
  }
}

async function readSaved(tables: Tables, documents: Map<string, unknown>): Promise<Saved> {
  const stored = [...documents];
  return {
    ...FIRST_DOCUMENTS,
    ...Object.fromEntries(stored.filter(([name]) => name in FIRST_DOCUMENTS)),
    copies: stored.flatMap(([name, copy]) =>
      name.startsWith(TASK_PREFIX) ? [copy as TaskCopy] : [],
    ),
    steps: (await tables.readOutbox<Step>('status')).map(({ item }) => item),
    pingCount: await tables.countPings(),
  };
}

export async function openLocalStore(database: LocalDatabase, owner: string): Promise<LocalStore> {
  const { documents, first } = await database.use(async (sql) => {
    const tables = tablesOf(sql, owner);
    const documents = await tables.readDocuments();
    return { documents, first: await readSaved(tables, documents) };
  });
  const saved = createStore(() => first);
  let isClosed = false;

  const whileOpen: LocalDatabase['use'] = (job) =>
    isClosed ? Promise.reject(new Error('The technician has signed out')) : database.use(job);

  return {
    saved,
    commit: (decide) =>
      whileOpen(async (sql) => {
        const before = saved.getState();
        const update = decide(before);
        if (!update) return;
        const { newPings = [], sentPings, ...parts } = update;
        const pingCount = before.pingCount + newPings.length - (sentPings?.pings.length ?? 0);
        const after = { ...before, ...parts, pingCount };
        const tables = tablesOf(sql, owner);
        await inTransaction(sql, async () => {
          await writeChanges(tables, before, after);
          for (const ping of newPings) await tables.putInOutbox('ping', ping);
          if (sentPings) await tables.removePingsThrough(sentPings.lastSeq);
        });
        saved.setState(after, true);
      }),
    nextPings: (limit) =>
      whileOpen(async (sql) => {
        if (saved.getState().steps.length > 0) return null;
        const rows = await tablesOf(sql, owner).readOutbox<Ping>('ping', limit);
        return { pings: rows.map(({ item }) => item), lastSeq: rows.at(-1)?.seq ?? 0 };
      }),
    keep<T>(name: string, store: StoreApi<T>, restore: (stored: T) => T) {
      if (documents.has(name)) store.setState(restore(documents.get(name) as T), true);
      let written = JSON.stringify(documents.get(name));
      const write = (): void =>
        void whileOpen(async (sql) => {
          const value = store.getState();
          if (JSON.stringify(value) === written) return;
          await tablesOf(sql, owner).putDocument(name, value);
          written = JSON.stringify(value);
        }).catch(() => undefined);
      store.subscribe(write);
      write();
    },
    close() {
      isClosed = true;
      return database.use(async () => undefined);
    },
  };
}
