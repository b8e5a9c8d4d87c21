import { copyFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { HOUR } from '@dispatch/domain';
import { onPostgres, startForTest, tempFolder } from '@dispatch/testing/engines';
import type { TestServerOptions } from '@dispatch/testing/server/test-server';
import { Person } from '@dispatch/testing/shop/person';
import { PASSWORD } from '@dispatch/testing/shop/shop';
import BetterSqlite from 'better-sqlite3';
import { Migrator } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sqliteFile } from '../data-folder';
import { migrationsFor } from '../migrations';
import { openPostgres } from '../postgres';
import { TABLE_ORDER } from '../tables';

// A shop as version 1.0.0 wrote it. Each task's title says what happened to it. Never regenerate it.
const FIXTURE = fileURLToPath(new URL('fixtures/first-release-edits.sqlite', import.meta.url));
const NOW = Date.parse('2026-03-02T08:05:00Z');

async function copyToPostgres(url: string) {
  const db = openPostgres(url);
  const migrator = new Migrator({ db: db.sql, provider: migrationsFor('postgres') });
  await migrator.migrateTo('001-first-release');
  const source = new BetterSqlite(FIXTURE, { readonly: true });
  const tables = source.prepare('select name from sqlite_master').pluck().all();
  for (const table of TABLE_ORDER.filter((name) => tables.includes(name))) {
    const rows = source.prepare(`select * from "${table}"`).all() as never[];
    if (rows.length > 0) await db.sql.insertInto(table).values(rows).execute();
  }
  source.close();
  await db.close();
}

function suite(storage: () => Promise<TestServerOptions>) {
  async function upgrade(now = NOW) {
    const { app } = await startForTest({ ...(await storage()), now: () => now });
    const signIn = async (email: string) =>
      new Person(
        app,
        await new Person(app).call('signIn', { body: { email, password: PASSWORD } }),
      );
    const admin = await signIn('admin@example.com');
    const { tasks } = await admin.call('listTasks');
    const task = (title: string) => tasks.find((each) => each.title === title)!;
    return { admin, technician: await signIn('technician-a@example.com'), tasks, task };
  }

  test('old entries show a technician a move, but no former customer and no empty edit', async () => {
    const { admin, technician, task } = await upgrade();
    for (const title of ['Switched while unassigned', 'Switched while held']) {
      expect(JSON.stringify(await admin.timeline(task(title)))).toContain('Private Lane');
      expect(JSON.stringify(await technician.timeline(task(title)))).not.toMatch(/Private|48\.91/);
    }
    expect((await technician.timeline(task('Renamed and moved'))).at(-1)?.changes).toContainEqual({
      field: 'address',
      from: '1 Old Street',
      to: '2 New Street',
    });
    expect(await admin.timeline(task('Nothing visible changed'))).toMatchObject([
      { kind: 'status' },
      { kind: 'edit', changes: [{ to: 'Lockstitch' }] },
    ]);
  });

  test('tasks get numbers, and closed ones get back the place that they had', async () => {
    const { tasks, task } = await upgrade();
    expect(tasks.map(({ number }) => number)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect(new Set(tasks.map(({ assignmentId }) => assignmentId)).size).toBe(11);
    const titles = ['Closed before the moves', 'Closed between the moves', 'Still open'];
    expect(titles.map((title) => task(title).customer)).toMatchObject([
      { addressText: '1 First Street', lat: 48.1, lon: 11.5 },
      { addressText: '2 Second Street', lat: 48.4 },
      { addressText: '3 Third Street', lat: 48.5 },
    ]);
    expect(task('Paused').pauseReason).toBe('Needs a new hook');
  });

  test('old records are found by the new search rules', async () => {
    const { admin } = await upgrade();
    for (const q of ['tailors loft', '089 555-7777']) {
      expect((await admin.call('listCustomers', { query: { q } })).customers, q).toHaveLength(1);
      expect((await admin.call('listTasks', { query: { q } })).tasks, q).toHaveLength(4);
    }
  });

  test('old refused work can be accepted for the same customer, and an open visit is watched', async () => {
    const { admin, task } = await upgrade(NOW + 8 * HOUR);
    const { items } = await admin.call('listAttention');
    const entry = (title: string) => items.find((item) => item.task.title === title)!;
    expect(entry('Forgotten visit').kind).toBe('long_visit');
    expect(entry('Done for the former customer').acceptableEventId).toBeNull();

    const { id, version } = task('Done while reassigned');
    const body = { version, eventId: entry('Done while reassigned').acceptableEventId };
    expect(await admin.call('acceptWork', { id, body })).toMatchObject({
      resolutionNote: 'Replaced the hook',
      technician: { name: 'Technician A' },
    });
  });
}

describe('on SQLite', () =>
  suite(async () => {
    const dataDir = tempFolder();
    copyFileSync(FIXTURE, sqliteFile(dataDir));
    return { dataDir };
  }));

onPostgres((postgres) =>
  suite(async () => {
    const DATABASE_URL = await postgres().createDatabase();
    await copyToPostgres(DATABASE_URL);
    return { env: { DATABASE_URL } };
  }),
);
