import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  groupIntoStops,
  inWorkOrder,
  isFolded,
  isWorkOn,
  justCompleted,
  lateMinutes,
  nextJob,
  overlappingStops,
  stepsToStartOnSite,
} from '..';
import { jobsBefore } from '../../travel';
import { HOUR, MINUTE } from '../../time';

const TODAY = '2027-03-10';
const NOON = Date.parse('2027-03-10T12:00:00Z');
const NOW = { day: TODAY, time: '12:00' };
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

test('a stop is one customer, day, time and technician', () => {
  const others = [
    { customerId: 'loft' },
    { technicianId: 'you' },
    { scheduledFor: '2027-03-11' },
    { scheduledTime: '16:30' },
    { status: 'cancelled' },
  ];
  expect(sizes([task(), ...others.map(task), done()])).toEqual([2, 1, 1, 1, 1, 1]);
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
  expect(nextJob(completed, [overdue, machine, later], NOW)).toBe(machine);
  expect(nextJob(completed, [later, overdue], NOW)).toBe(overdue);
  expect(nextJob(completed, [later], NOW)).toBeUndefined();
  const paused = { ...machine, number: 0, pauseReason: 'Fetching parts' };
  expect(nextJob(completed, [paused, machine], NOW)).toBe(machine);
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

/** One of each kind of task, in the order that the day promises at noon. */
const IN_ORDER = [
  { status: 'en_route', priority: 'low', scheduledFor: '2027-03-12' },
  { priority: 'urgent', scheduledFor: '2027-03-09', scheduledTime: '17:00' },
  { priority: 'urgent' },
  { priority: 'urgent', scheduledTime: '12:00' },
  { priority: 'urgent', scheduledFor: null },
  { priority: 'low', scheduledFor: '2027-03-01' },
  { scheduledFor: '2027-03-09', scheduledTime: '08:00' },
  { scheduledTime: '09:00', priority: 'low' },
  { scheduledTime: '14:00' },
  { scheduledTime: '15:00', priority: 'urgent' },
  { scheduledTime: '15:00' },
  { scheduledTime: '17:00' },
  {},
  { priority: 'low' },
  { scheduledFor: null },
  { scheduledFor: '2027-03-11', priority: 'urgent' },
  { scheduledFor: '2027-03-11', scheduledTime: '08:00' },
  { scheduledFor: '2027-03-11' },
];

test('the list, the next job and the jobs before it agree on the order of any day', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...IN_ORDER.keys()]), (places) => {
      const tasks = places.map((place) => task({ ...IN_ORDER[place], customerId: place, place }));
      const expected = tasks.toSorted((a, b) => a.place - b.place);
      expect(inWorkOrder(tasks, NOW)).toEqual(expected);

      const waiting = expected.filter(({ place }) => place > 0 && place < 15);
      const notStarted = tasks.filter(({ status }) => status === 'accepted');
      expect(nextJob(done(), notStarted, NOW)).toBe(waiting[0]);
      for (const each of waiting) expect(jobsBefore(each, tasks, NOW)).toBe(expected.indexOf(each));
    }),
    { seed: 25 },
  );
});

test('urgent work comes before the next machine, and a later appointment there is not one', () => {
  const completed = done({ scheduledTime: '09:00' });
  const machine = task({ scheduledTime: '09:00' });
  const urgent = task({ customerId: 'loft', priority: 'urgent' });
  const between = task({ customerId: 'loft', scheduledTime: '10:30' });
  expect(nextJob(completed, [machine, urgent], NOW)).toBe(urgent);
  expect(nextJob(completed, [task({ scheduledTime: '16:30' }), between], NOW)).toBe(between);
});

test('a factory round counts as one job before the next', () => {
  const round = [1, 2, 3].map(() => task({ scheduledTime: '09:00' }));
  expect(jobsBefore(task({ customerId: 'loft' }), round, NOW)).toBe(1);
});

test('a stop is late from 15 minutes after its time at the shop, until somebody arrives', () => {
  const atNoon = (fields = {}) => task({ scheduledTime: '12:00', ...fields });
  const late = (tasks, minutes = 25) => lateMinutes(tasks, NOON + minutes * MINUTE, 'UTC');
  const leftAt = (endedAt) => ({ lastVisit: { arrivedAt: '2027-03-09T08:00:00Z', endedAt } });
  expect([14, 15, 120, 720].map((minutes) => late([atNoon()], minutes))).toEqual([
    null,
    15,
    120,
    null,
  ]);
  expect(lateMinutes([atNoon()], NOON, 'Europe/Berlin')).toBe(60);
  expect(late([atNoon({ status: 'en_route' })])).toBe(25);
  expect(late([atNoon(leftAt('2027-03-09T09:00:00Z'))])).toBe(25);
  expect(late([atNoon(leftAt('2027-03-10T12:10:00Z'))])).toBeNull();
  expect(late([atNoon(), atNoon({ status: 'completed' })])).toBeNull();
  expect(late([atNoon({ status: 'on_site' })])).toBeNull();
  expect(late([task()])).toBeNull();
});

test('only today takes in overdue work and the visit under way', () => {
  const tasks = [
    {},
    { scheduledFor: '2027-03-01' },
    { scheduledFor: null, status: 'on_site' },
    { scheduledFor: null },
    { scheduledFor: '2027-03-11' },
  ].map(task);
  const workOn = (date) => tasks.map((each) => isWorkOn(date, each, TODAY));
  expect(workOn(TODAY)).toEqual([true, true, true, false, false]);
  expect(workOn('2027-03-11')).toEqual([false, false, false, false, true]);
});

test('appointments overlap when one starts before another is planned to end', () => {
  const stops = groupIntoStops([
    task({ scheduledTime: '09:00' }),
    task({ scheduledTime: '10:00', plannedMinutes: 90 }),
    task({ scheduledTime: '10:00' }),
    task({ scheduledTime: '11:15', plannedMinutes: 15 }),
    done({ scheduledTime: '09:30' }),
    task({ scheduledTime: '09:00', scheduledFor: '2027-03-11' }),
  ]);
  expect([...overlappingStops(stops)]).toEqual([stops[1].key, stops[2].key]);
});
