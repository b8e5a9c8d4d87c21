import { groupIntoStops, isFolded, isOverdue, MINUTE } from '@dispatch/domain';
import { FakeTime } from '@dispatch/testing/phone/fake-time';
import { startTestServer } from '@dispatch/testing/server/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../demo';
import type { Drive } from '../drives';
import { createShopClock } from '../shop-clock';

test("the demo opens on a full day, and the simulated technicians work on but leave the visitor's tasks", async () => {
  const time = new FakeTime();
  const clock = createShopClock(time);
  const server = await startTestServer({
    listen: true,
    now: clock.now,
    env: { REQUESTS_PER_MINUTE: '0' },
  });
  const drive: Drive = [
    { lat: 10, lon: 20, afterMs: 0 },
    { lat: 10.005, lon: 20, afterMs: MINUTE },
  ];
  const { url: serverUrl, setupToken } = server;
  const demo = await startDemo({ serverUrl, setupToken, clock, device: time, drive });
  onTestFinished(() => demo.stop().then(server.close));
  const { api } = demo.admin;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const readDay = () => api.call('getDay', { query: { timeZone } });

  const { tasks: all, technicians, today } = await readDay();
  const tasks = all.filter(({ scheduledFor }) => !scheduledFor || scheduledFor <= today);
  expect((await api.call('getWeek')).days[1]).toMatchObject({ stops: 17, unassigned: 12 });
  const stops = groupIntoStops(tasks);
  expect(technicians).toHaveLength(6);
  expect(stops.length).toBe(30);
  expect(stops.filter(isFolded)).toMatchObject([{ doneCount: 5 }]);
  expect(tasks.filter((task) => isOverdue(task, today))).toHaveLength(2);
  expect(tasks.filter(({ status }) => status === 'unassigned')).toHaveLength(3);
  expect(tasks.filter(({ pauseReason }) => pauseReason)).toHaveLength(1);
  const driving = tasks.filter(({ status }) => status === 'en_route');
  const [ofB, ofD] = ['Technician B', 'Technician D'].map((name) =>
    driving.find(({ technician }) => technician?.name === name)!,
  );
  const trailOf = async ({ id }: { id: string }) => (await api.call('getTrail', { id })).points;
  const drivenBefore = (await trailOf(ofD!)).length;
  expect(drivenBefore).toBeGreaterThan(5);

  await time.pass(4.5 * MINUTE);

  const later = (await readDay()).tasks;
  const ofVisitor = (all: typeof tasks) =>
    all.filter(({ technician }) => technician?.name === 'Technician A').map(({ status }) => status);
  expect(ofVisitor(later)).toEqual(ofVisitor(tasks));
  expect(later.find(({ id }) => id === ofB!.id)!.status).toBe('completed');
  expect(later.filter(({ pauseReason }) => pauseReason)).toHaveLength(1);
  const points = await trailOf(ofB!);
  expect(new Set(points.map(({ lon }) => lon))).toEqual(new Set([20]));
  expect(points.at(-1)!.lat).toBeCloseTo(10.005, 3);
  expect((await trailOf(ofD!)).length).toBeGreaterThan(drivenBefore + 5);
});
