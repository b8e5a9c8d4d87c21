import { inTransaction, type SqlConnection } from './database';

/** One owner's rows. No other code holds SQL, so no query can forget whose work it touches. */
export interface Tables {
  readDocuments(): Promise<Map<string, unknown>>;
  putDocument(name: string, value: unknown): Promise<unknown>;
  removeDocument(name: string): Promise<unknown>;
  /** Oldest first. */
  readOutbox<Item>(kind: OutboxKind, limit?: number): Promise<{ seq: number; item: Item }[]>;
  /** An item that is already queued keeps its place. */
  putInOutbox(kind: OutboxKind, item: { id: string }): Promise<unknown>;
  removeFromOutbox(id: string): Promise<unknown>;
  removePingsThrough(seq: number): Promise<unknown>;
  countPings(): Promise<number>;
  /** Oldest first. */
  readSent<Item>(): Promise<Item[]>;
  putSent(item: { id: string }): Promise<unknown>;
  removeSent(id: string): Promise<unknown>;
  /** The other owners whose document has this value. */
  findOthersWith(name: string, value: unknown): Promise<string[]>;
  /** Takes over all rows of another owner. */
  adopt(former: string): Promise<void>;
}

type OutboxKind = 'status' | 'ping';
const NO_LIMIT = -1;

export function tablesOf(sql: SqlConnection, owner: string): Tables {
  return {
    async readDocuments() {
      const rows = await sql.getAllAsync<{ name: string; value: string }>(
        'SELECT name, value FROM documents WHERE owner = ?',
        [owner],
      );
      return new Map(rows.map(({ name, value }) => [name, JSON.parse(value)]));
    },
    putDocument: (name, value) =>
      sql.runAsync('INSERT OR REPLACE INTO documents (owner, name, value) VALUES (?, ?, ?)', [
        owner,
        name,
        JSON.stringify(value),
      ]),
    removeDocument: (name) =>
      sql.runAsync('DELETE FROM documents WHERE owner = ? AND name = ?', [owner, name]),
    async readOutbox(kind, limit = NO_LIMIT) {
      const rows = await sql.getAllAsync<{ seq: number; payload: string }>(
        'SELECT seq, payload FROM outbox WHERE owner = ? AND kind = ? ORDER BY seq LIMIT ?',
        [owner, kind, limit],
      );
      return rows.map(({ seq, payload }) => ({ seq, item: JSON.parse(payload) }));
    },
    putInOutbox: (kind, item) =>
      sql.runAsync(
        `INSERT INTO outbox (owner, id, kind, payload) VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET payload = excluded.payload`,
        [owner, item.id, kind, JSON.stringify(item)],
      ),
    removeFromOutbox: (id) =>
      sql.runAsync('DELETE FROM outbox WHERE owner = ? AND id = ?', [owner, id]),
    removePingsThrough: (seq) =>
      sql.runAsync("DELETE FROM outbox WHERE owner = ? AND kind = 'ping' AND seq <= ?", [
        owner,
        seq,
      ]),
    async countPings() {
      const [row] = await sql.getAllAsync<{ count: number }>(
        "SELECT count(*) AS count FROM outbox WHERE owner = ? AND kind = 'ping'",
        [owner],
      );
      return row?.count ?? 0;
    },
    async readSent() {
      const rows = await sql.getAllAsync<{ payload: string }>(
        'SELECT payload FROM sent_steps WHERE owner = ? ORDER BY seq',
        [owner],
      );
      return rows.map(({ payload }) => JSON.parse(payload));
    },
    putSent: (item) =>
      sql.runAsync(
        `INSERT INTO sent_steps (owner, id, payload) VALUES (?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET payload = excluded.payload`,
        [owner, item.id, JSON.stringify(item)],
      ),
    removeSent: (id) =>
      sql.runAsync('DELETE FROM sent_steps WHERE owner = ? AND id = ?', [owner, id]),
    async findOthersWith(name, value) {
      const rows = await sql.getAllAsync<{ owner: string }>(
        'SELECT owner FROM documents WHERE name = ? AND value = ? AND owner != ?',
        [name, JSON.stringify(value), owner],
      );
      return rows.map((row) => row.owner);
    },
    adopt: (former) =>
      inTransaction(sql, async () => {
        // Lists hold work that was set aside, and both owners may have some.
        const own = await tablesOf(sql, owner).readDocuments();
        for (const [name, older] of await tablesOf(sql, former).readDocuments()) {
          const newer = own.get(name);
          if (Array.isArray(older) && Array.isArray(newer))
            await tablesOf(sql, former).putDocument(name, [...older, ...newer]);
        }
        for (const table of ['outbox', 'sent_steps', 'documents'])
          await sql.runAsync(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, [
            owner,
            former,
          ]);
      }),
  };
}
