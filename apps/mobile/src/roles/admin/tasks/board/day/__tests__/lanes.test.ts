import { addDays, HOUR, instantAt, toInstant } from '@dispatch/domain';
import { clockFor, placeTiles, quarterAt } from '../clock';
import { lanesOf } from '../lanes';

const TODAY = '2027-03-10';
const TOMORROW = addDays(TODAY, 1);
const at = (time: string) => toInstant(instantAt(TODAY, time));
const NOON = Date.parse(at('12:00'));
const ANN = { id: 'a', name: 'Technician A', isAway: false };

let number = 0;
const task = (title: string, fields = {}) => ({
  id: title,
  title,
  number: (number += 1),
  status: 'accepted',
  priority: 'normal',
  customerId: title,
  customer: { name: title, addressText: '1 High Street' },
  technicianId: 'a',
  technician: ANN,
  scheduledFor: TODAY,
  scheduledTime: null,
  plannedMinutes: null,
  completedAt: null,
  lastVisit: null,
  ...fields,
});
const open = (title: string, fields = {}) =>
  task(title, { status: 'unassigned', technicianId: null, technician: null, ...fields });
const done = (title: string, from: string, to: string) =>
  task(title, { status: 'completed', completedAt: at(to), lastVisit: { startedAt: at(from) } });
const lanesOn = (date: string, tasks, technicians = [ANN]) =>
  lanesOf({ date, today: TODAY, tasks, technicians }, NOON);
const keys = (tiles) => tiles.map(({ key }) => key);

test('a lane follows the order of the day, and other days’ work stays out of it', () => {
  const tasks = [
    task('undated', { scheduledFor: null }),
    task('five', { scheduledTime: '17:00' }),
    task('overdue', { scheduledFor: '2027-03-01' }),
    task('urgent', { priority: 'urgent' }),
    task('visit', { status: 'on_site', scheduledFor: TOMORROW }),
  ];
  const [, today] = lanesOn(TODAY, tasks, []);
  expect(keys(today.tiles)).toEqual(['visit', 'urgent', 'overdue', 'five', 'undated']);
  // A disabled technician is not among the day's people, and their work keeps its lane.
  expect(today).toMatchObject({ person: undefined, stops: { length: 4 } });
  expect(lanesOn(TOMORROW, tasks)[1].tiles).toMatchObject([{ key: 'visit', isActual: false }]);
});

test('unassigned work is counted in stops, lies by district, and folds other days away', () => {
  const inDistrict = (addressText) => ({ customer: { addressText } });
  const [lane] = lanesOn(TODAY, [
    open('west', inDistrict('1 Ash Road, Westfield')),
    open('east', inDistrict('9 Yew Road, Eastfield')),
    open('west too', inDistrict('5 Elm Road, Westfield')),
    open('tomorrow', { scheduledFor: TOMORROW }),
    ...[1, 2, 3].map((id) => open('round', { id, priority: 'low' })),
  ]);
  expect(lane.tiles.map(({ tasks }) => tasks[0].title)).toEqual([
    'east',
    'west',
    'west too',
    'round',
  ]);
  expect(lane.stops).toHaveLength(4);
  expect(keys(lane.later)).toEqual(['tomorrow']);
});

test('begun work lies at its true time, and booked work says when it is late or clashes', () => {
  const tasks = [
    { ...done('done', '08:40', '10:05'), scheduledTime: '08:00' },
    task('visit', {
      status: 'on_site',
      lastVisit: { startedAt: at('11:10'), arrivedAt: at('11:30') },
    }),
    task('late', { scheduledTime: '11:35', plannedMinutes: 120 }),
    task('clash', { scheduledTime: '13:30' }),
  ];
  expect(lanesOn(TODAY, tasks)[1].tiles).toMatchObject([
    { span: { start: 520, end: 605 }, late: null, clash: null },
    { span: { start: 670, end: 750 }, late: null, clash: null },
    { span: { start: 695, end: 815 }, late: 'Late 25 min', clash: 'Overlaps' },
    { span: { start: 810, end: 870 }, late: null, clash: 'Overlaps' },
  ]);
  const [, away] = lanesOn(TODAY, tasks, [{ ...ANN, isAway: true }]);
  expect(away.tiles.map(({ clash }) => clash)).toEqual([null, 'Away', 'Away', 'Away']);
});

test('a visit that was left open overnight does not stretch the clock', () => {
  const yesterday = toInstant(NOON - 20 * HOUR);
  const visit = task('visit', {
    status: 'on_site',
    lastVisit: { startedAt: yesterday, arrivedAt: yesterday },
  });
  expect(lanesOn(TODAY, [visit])[1].tiles[0].span).toEqual({ start: 720, end: 780 });
});

test('the clock adds only the hours in use, and tiles that would cover each other share the height', () => {
  const [, lane] = lanesOn(TODAY, [
    done('short', '08:50', '09:00'),
    done('next', '09:00', '10:00'),
    task('one', { scheduledTime: '13:00' }),
    task('half past', { scheduledTime: '13:30' }),
    task('three', { scheduledTime: '15:00', plannedMinutes: 90 }),
    task('night', { scheduledTime: '22:00' }),
  ]);
  const clock = { ...clockFor([lane], 1200, null), hourWidth: 100 };
  expect(clock.hours).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 22]);
  expect([-40, 135, 1020, 5000].map((x) => quarterAt(clock, x) / 60)).toEqual([
    8, 9.25, 22.25, 22.75,
  ]);
  expect(
    placeTiles(lane.tiles, clock).map(({ left, width, row, rowCount }) => [
      Math.round(left),
      width,
      row,
      rowCount,
    ]),
  ).toEqual([
    [0, 100, 0, 1],
    [100, 100, 0, 1],
    [500, 100, 0, 2],
    [550, 100, 1, 2],
    [700, 150, 0, 1],
    [1000, 100, 0, 1],
  ]);
});
