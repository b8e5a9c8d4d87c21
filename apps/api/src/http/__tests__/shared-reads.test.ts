import { openShop } from '@dispatch/testing/engines';
import { expect, test } from 'vitest';
import { createSharedReads } from '../shared-reads';

test('requests that arrive together share a read, but none joins a read that has begun', async () => {
  const share = createSharedReads<number>();
  let reads = 0;
  let late: Promise<number> | undefined;
  const read = async () => {
    late ??= share('/tasks', read);
    return ++reads;
  };
  const together = [share('/tasks', read), share('/tasks', read), share('/tasks?q=hem', read)];
  expect([...(await Promise.all(together)), await late]).toEqual([1, 1, 2, 3]);
});

test("a technician who asks at the same moment never gets an admin's or another's reply", async () => {
  const shop = await openShop();
  const [a, b] = [await shop.hire(), await shop.hire('Technician B')];
  await shop.addTask(a, { title: 'Of A' });
  await shop.addTask(b, { title: 'Of B' });
  const pages = await Promise.all([shop.admin, a, b].map((person) => person.call('listTasks')));
  expect(pages.map(({ tasks }) => tasks.map(({ title }) => title))).toEqual([
    ['Of B', 'Of A'],
    ['Of A'],
    ['Of B'],
  ]);
});
