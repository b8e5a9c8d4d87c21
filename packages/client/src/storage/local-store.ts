import type { Ping } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inTransaction, type LocalDatabase } from './database';
import {
  FIRST_DOCUMENTS,
  isStartTravel,
  type Saved,
  type SentStep,
  type Step,
  type TaskCopy,
} from './saved';
import { type Tables, tablesOf } from './tables';

const TASK_PREFIX = 'task:';
const ACCOUNT = 'account';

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
  /** The oldest pings; null while a Start travel waits, since it may be theirs. */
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

/** Whether a step that is new to the queue stands before one that was in it. */
function goesInFront(before: readonly Step[], after: readonly Step[]): boolean {
  const queued = new Set(before.map(({ id }) => id));
  const firstNew = after.findIndex(({ id }) => !queued.has(id));
  return firstNew >= 0 && after.slice(firstNew).some(({ id }) => queued.has(id));
}

async function writeChanges(tables: Tables, before: Saved, after: Saved): Promise<void> {
  const nameOf = (copy: TaskCopy): string => TASK_PREFIX + copy.task.id;
  await writeList(
    [before.copies, after.copies],
    nameOf,
    (copy) => tables.putDocument(nameOf(copy), copy),
    tables.removeDocument,
  );
  // A row keeps its place, so the steps that go in front of others need all rows written anew.
  const isReordered = after.steps !== before.steps && goesInFront(before.steps, after.steps);
  if (isReordered) for (const { id } of before.steps) await tables.removeFromOutbox(id);
  await writeList(
    [isReordered ? [] : before.steps, after.steps],
    (step) => step.id,
    (step) => tables.putInOutbox('status', step),
    tables.removeFromOutbox,
  );
  await writeList([before.sent, after.sent], (step) => step.id, tables.putSent, tables.removeSent);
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
    sent: await tables.readSent<SentStep>(),
    pingCount: await tables.countPings(),
  };
}

interface Owner {
  id: string;
  /** The e-mail and the server's address. */
  account: string;
  /** Which of these users the server no longer has. */
  findLost(userIds: string[]): Promise<string[]>;
}

/**
 * A restore can lose an account, whose technician is invited again and gets a new id. An e-mail that
 * has passed to a successor looks the same from here, so only the server can tell whose work it is.
 */
async function adoptLostAccounts(
  database: LocalDatabase,
  { id, account, findLost }: Owner,
): Promise<void> {
  const others = await database.use((sql) => tablesOf(sql, id).findOthersWith(ACCOUNT, account));
  // With no answer, the question is asked again at the next start.
  const lost = others.length > 0 && (await findLost(others).catch(() => null));
  if (!lost) return;
  await database.use(async (sql) => {
    for (const other of others) {
      if (lost.includes(other)) await tablesOf(sql, id).adopt(other);
      else await tablesOf(sql, other).putDocument(ACCOUNT, '');
    }
  });
}

/** A user's id is unique among all shops, so their work follows a server to a new address. */
export async function openLocalStore(database: LocalDatabase, user: Owner): Promise<LocalStore> {
  const { id: owner, account } = user;
  await adoptLostAccounts(database, user);
  const { documents, first } = await database.use(async (sql) => {
    const tables = tablesOf(sql, owner);
    const documents = await tables.readDocuments();
    return { documents, first: await readSaved(tables, documents) };
  });
  const saved = createStore(() => first);
  let isClosed = false;

  const whileOpen: LocalDatabase['use'] = (job) =>
    isClosed ? Promise.reject(new Error('The technician has signed out')) : database.use(job);

  const store: LocalStore = {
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
        if (saved.getState().steps.some(isStartTravel)) return null;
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
  store.keep(
    ACCOUNT,
    createStore(() => account),
    () => account,
  );
  return store;
}
