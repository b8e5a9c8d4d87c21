import { expect, test } from 'vitest';
import { arrivalIn, arrivalPosition } from '../arrival';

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
  expect(arrivalPosition({ ...arrived, ...tapped }, trail)).toEqual(expected);
});

test('an arrival no longer counts once the task points at another place', () => {
  const edit = (field: string) => ({ kind: 'edit', changes: [{ field }] });
  expect(arrivalIn([edit('pin'), arrived, edit('title')])).toBe(arrived);
  expect(arrivalIn([arrived, edit('address')])).toBeUndefined();
});
