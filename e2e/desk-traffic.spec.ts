import { SECOND } from '@dispatch/domain';
import { button, expect, row, test, text } from './support/fixtures';
import { dayAfter } from './support/full-day';

test('a step costs the desk under 5 kB, and an idle task page asks little', async ({
  shop,
  open,
}) => {
  const [a, b] = [await shop.hire('Technician A'), await shop.hire('Technician B')];
  const scheduledFor = dayAfter(shop, 0);
  const { id: customerId } = await shop.addCustomer({ name: 'Factory' });
  const service = {
    customerId,
    scheduledFor,
    technicianId: b.id,
    type: 'repair',
    title: 'Service',
  };
  await shop.admin.call('createTasks', { body: { tasks: Array(400).fill(service) } });
  const waiting = await shop.addTask(a, { scheduledFor });
  const task = await shop.addTask(a, { scheduledFor, status: 'en_route' });

  const desk = await open(shop.admin, { path: '/app/tasks?view=day', hasFakeClock: true });
  const pending = new Set();
  let replies: { path: string; bytes: Promise<number> }[] = [];
  desk.on('request', (request) => request.url().includes('/changes') || pending.add(request));
  desk.on('requestfailed', (request) => pending.delete(request));
  desk.on('requestfinished', (request) => {
    pending.delete(request);
    const bytes = request.sizes().then((size) => size.responseBodySize + size.responseHeadersSize);
    replies.push({ path: new URL(request.url()).pathname, bytes });
  });
  /** With the page's clock paused, so that no poll falls in between. */
  async function repliesTo(action: () => Promise<unknown>) {
    await desk.clock.pauseAt((await desk.evaluate(() => Date.now())) + 5 * SECOND);
    await settle();
    replies = [];
    await action();
    await settle();
    await desk.clock.resume();
    return replies;
  }
  const settle = () => expect.poll(() => desk.clock.runFor(20).then(() => pending.size)).toBe(0);

  for (const [view, path, status] of [
    ['Day', '/tasks/day', 'on_site'],
    ['List', '/tasks', 'accepted'],
  ] as const) {
    await button(desk, view).click();
    await expect(row(desk, task)).toBeVisible();
    const step = await repliesTo(async () => {
      const delta = desk.waitForResponse((reply) => new URL(reply.url()).pathname === path);
      await a.move(task, status);
      expect((await delta).status()).toBe(226);
    });
    const sizes = await Promise.all(step.map(({ bytes }) => bytes));
    expect(sizes.reduce((sum, bytes) => sum + bytes)).toBeLessThan(5000);
  }

  await a.move(task, 'en_route');
  await button(desk, 'Day').click();
  await desk.goto(`/app/tasks/${waiting.id}`);
  await expect(text(desk, '1 job before it')).toBeVisible();
  const idle = await repliesTo(async () => {
    for (let polls = 0; polls < 2; polls++) await desk.clock.runFor(5 * SECOND).then(settle);
  });
  // Two polls each of the task, its timeline, and the day and Needs attention beside it. The inbox is the rest.
  expect(idle.length).toBeLessThanOrEqual(9);
});
