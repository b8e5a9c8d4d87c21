import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '@dispatch/testing/engines';
import { sqliteFile } from '../data-folder';
import { openSqlite } from '../sqlite';

async function openTwice() {
  const file = sqliteFile(tempFolder());
  const [db, observer] = [openSqlite(file), openSqlite(file)];
  onTestFinished(async () => void (await Promise.all([db.close(), observer.close()])));
  await sql`create table numbers (n integer)`.execute(db.sql);
  const committed = async () =>
    (await sql<{ n: number }>`select n from numbers`.execute(observer.sql)).rows.map(({ n }) => n);
  return { db, committed };
}

test('a commit is synced to disk', async () => {
  const { db } = await openTwice();
  expect((await sql`pragma synchronous`.execute(db.sql)).rows).toEqual([{ synchronous: 2 }]);
});

test('a write is answered only once committed, and one that fails takes no other with it', async () => {
  const { db, committed } = await openTwice();
  const numbers = Array.from({ length: 300 }, (_, n) => n);
  const outcomes = await Promise.all(
    numbers.map((n) =>
      db
        .write(async (tx) => {
          await sql`insert into numbers values (${n})`.execute(tx);
          if (n % 3 === 0) throw new Error('Changed its mind');
        })
        .then(
          async () => (await committed()).includes(n),
          () => 'failed',
        ),
    ),
  );
  expect(outcomes).toEqual(numbers.map((n) => n % 3 !== 0 || 'failed'));
  expect(await committed()).toEqual(numbers.filter((n) => n % 3 !== 0));
});
