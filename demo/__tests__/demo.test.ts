import { startTestServer } from '@dispatch/testing/server/test-server';
import { createApi, createServerClock } from '@dispatch/client';
import { MINUTE } from '@dispatch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { FakeTime } from '@dispatch/testing/phone/fake-time';
import { startDemo } from '../demo';
import type { Drive } from '../drives';

test("simulated technicians keep working, one along the recording, and leave the visitor's tasks", async () => {
  const time = new FakeTime();
  const server = await startTestServer({
    listen: true,
    now: time.now,
    env: { REQUESTS_PER_MINUTE: '0' },
  });
  const drive: Drive = [
    { lat: 10, lon: 20, afterMs: 0 },
    { lat: 10.005, lon: 20, afterMs: MINUTE },
  ];
  const { url: serverUrl, setupToken } = server;
  const demo = await startDemo({ serverUrl, setupToken, device: time, drive });
  onTestFinished(() => demo.stop().then(server.close));

  await time.pass(3 * MINUTE);

  const clock = createServerClock();
  const { token } = await createApi({ serverUrl, clock }).call('signIn', {
    body: { email: demo.admin.user.email, password: demo.admin.password },
  });
  const api = createApi({ serverUrl, clock, getToken: () => token });
  const { tasks } = await api.call('listTasks');
  const tasksOf = (name: string) => tasks.filter(({ technician }) => technician?.name === name);
  expect(tasksOf('Technician A')).toMatchObject([{ status: 'assigned' }, { status: 'assigned' }]);
  expect(tasksOf('Technician B')).toMatchObject([{}, { status: 'completed' }]);

  const { points } = await api.call('getTrail', { id: tasksOf('Technician B')[1]!.id });
  expect(new Set(points.map(({ lon }) => lon))).toEqual(new Set([20]));
  expect(points.at(-1)!.lat).toBeCloseTo(10.005, 3);
  const ofC = await api.call('getTrail', { id: tasksOf('Technician C').at(-1)!.id });
  expect(ofC.points.length).toBeGreaterThan(5);
});
