import { expect, test } from 'vitest';
import { groupIntoStops, isFolded, justCompleted, nextJob, stepsToStartOnSite } from '..';
import { HOUR } from '../../time';

const TODAY = '2027-03-10';
const NOON = Date.parse('2027-03-10T12:00:00Z');
let number = 0;
const task = (fields = {}) => ({
  id: `task ${(number += 1)}`,
  number,
  title: 'Yearly service',
  status: 'accepted',
  priority: 'normal',
  customerId: 'mill',
  technicianId: 'me',
  scheduledFor: TODAY,
  scheduledTime: null,
  createdAt: '2027-03-01T08:00:00Z',
  completedAt: null,
  ...fields,
});
const done = (fields = {}) =>
  task({ status: 'completed', completedAt: '2027-03-10T12:00:00Z', ...fields });
const sizes = (tasks) => groupIntoStops(tasks).map((stop) => stop.tasks.length);

test('a stop is one customer, day and technician', () => {
  const others = [
    { customerId: 'loft' },
    { technicianId: 'you' },
    { scheduledFor: '2027-03-11' },
    { status: 'cancelled' },
  ];
  expect(sizes([task(), ...others.map(task), done()])).toEqual([2, 1, 1, 1, 1]);
});

test('undated tasks share a stop only if they were booked together', () => {
  const undated = { scheduledFor: null };
  expect(
    sizes([task(undated), task(undated), done({ ...undated, createdAt: '2025-01-01T08:00:00Z' })]),
  ).toEqual([2, 1]);
});

test.each([
  [['a', 'a'], false],
  [['a', 'a', 'a'], true],
  [['a', 'b', 'c', 'd', 'e'], false],
  [['a', 'b', 'c', 'd', 'e', 'f'], true],
])('a stop with the titles %j folds: %s', (titles, folds) => {
  expect(isFolded(groupIntoStops(titles.map((title) => task({ title })))[0])).toBe(folds);
});

test("the stop's next machine comes before overdue work, and later days are not offered", () => {
  const [completed, machine] = [done(), task()];
  const overdue = task({ customerId: 'loft', scheduledFor: '2027-03-01' });
  const later = task({ customerId: 'loft', scheduledFor: '2027-03-11' });
  expect(nextJob(completed, [overdue, machine, later], TODAY)).toBe(machine);
  expect(nextJob(completed, [later, overdue], TODAY)).toBe(overdue);
  expect(nextJob(completed, [later], TODAY)).toBeUndefined();
});

test('a technician counts as still at the stop for an hour, unless they have set off', () => {
  const completed = done();
  expect(justCompleted([task(), completed], NOON + HOUR)).toBe(completed);
  expect(justCompleted([task(), completed], NOON + HOUR + 1)).toBeUndefined();
  expect(justCompleted([task({ status: 'en_route' }), completed], NOON)).toBeUndefined();
});

test('starting on site takes every step that the task still lacks', () => {
  const stepsFrom = (status) =>
    stepsToStartOnSite(status).map(({ from, toStatus }) => `${from} ${toStatus}`);
  expect(stepsFrom('assigned')).toEqual([
    'assigned accepted',
    'accepted en_route',
    'en_route on_site',
  ]);
  expect(stepsFrom('accepted')).toEqual(['accepted en_route', 'en_route on_site']);
});
