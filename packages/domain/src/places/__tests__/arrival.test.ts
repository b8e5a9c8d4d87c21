import { expect, test } from 'vitest';
import { arrivalIn, placeOfWork, settledPlace, vouchedPosition } from '../arrival';

const at = (seconds: number) => new Date(seconds * 1000).toISOString();
const DOOR = { lat: 48.1, lon: 11.5 };
const ROAD = { lat: 48.11, lon: 11.5 };
const arrived = { kind: 'status', toStatus: 'on_site', byUserId: 'a', at: at(600), changes: [] };
const fix = (seconds: number, accuracyM: number | null, place = DOOR) => ({
  ...place,
  technicianId: 'a',
  accuracyM,
  at: at(seconds),
});

test.each([
  ['a good fix just before', DOOR, [fix(590, 10)], DOOR],
  ['a stale position on the step', ROAD, [fix(610, 10)], DOOR],
  ['no position on the step', {}, [fix(590, 10, ROAD), fix(620, 10)], DOOR],
  ['a rough or unrated fix', DOOR, [fix(590, 900), fix(610, null)], null],
  ['an old fix', DOOR, [fix(300, 10)], null],
])('the arrival position with %s', (_, tapped, trail, expected) => {
  expect(vouchedPosition({ ...arrived, ...tapped }, trail)).toEqual(expected);
});

const step = (toStatus: string, seconds: number, place = {}) => ({
  ...arrived,
  toStatus,
  at: at(seconds),
  ...place,
});
const visit = [step('en_route', 0), arrived, step('completed', 1200)];

test('an Arrived that was tapped early is not the place of work', () => {
  const early = fix(600, 10, ROAD);
  expect(placeOfWork([arrived], [early])).toEqual(ROAD);
  expect(placeOfWork([arrived], [early, fix(900, 10)])).toBeNull();
  expect(placeOfWork([arrived, step('completed', 1200, DOOR)], [early])).toBeNull();
});

const [away, onSite, done] = [fix(30, 10, ROAD), fix(600, 10), fix(1190, 10)];
test.each([
  ['a whole visit', visit, [away, onSite, done], null, DOOR],
  ['no travel', visit, [fix(30, 10), onSite, done], null, null],
  [
    'a short stay',
    [visit[0], arrived, step('completed', 890)],
    [away, onSite, fix(880, 10)],
    null,
    null,
  ],
  ['a coarse fix at the completion', visit, [away, onSite, fix(1190, 900)], null, null],
  ['a completion elsewhere', visit, [away, onSite, fix(1190, 10, ROAD)], null, null],
  ['no completion', visit.slice(0, 2), [away, onSite, done], null, null],
  ['work at the shop', visit, [away, onSite, done], DOOR, null],
])('where a pin settles after %s', (_, events, trail, shop, expected) => {
  expect(settledPlace(events, trail, shop)).toEqual(expected);
});

test('an arrival no longer counts once the task points at another place', () => {
  const edit = (field: string) => ({ kind: 'edit', changes: [{ field }] });
  expect(arrivalIn([edit('pin'), arrived, edit('title')])).toBe(arrived);
  expect(arrivalIn([arrived, edit('address')])).toBeUndefined();
});
