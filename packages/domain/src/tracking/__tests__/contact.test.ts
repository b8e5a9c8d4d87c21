import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LiveTechnician, LocationState } from '../../records/ping';
import { SECOND, toInstant } from '../../time';
import { contactState, splitTrail } from '../contact';

const NOW = Date.parse('2030-03-04T08:00:00Z');
const ago = (seconds: number | null) =>
  seconds === null ? null : toInstant(NOW - seconds * SECOND);

function stateOf(location: LocationState | null, heardAgo: number | null, seenAgo: number | null) {
  const row = { location, lastContactAt: ago(heardAgo), lastSeenAt: ago(seenAgo) };
  return contactState(row as LiveTechnician, NOW);
}

test.each([
  ['on', 5, 5, 'live'],
  ['on', 60, 85, 'live'],
  ['approximate', 5, 200, 'approximate'],
  ['on', 5, 200, 'no_fix'],
  ['on', 5, null, 'no_fix'],
  [null, 5, null, 'no_fix'],
  ['off', 5, 5, 'location_off'],
  ['denied', 900, null, 'location_off'],
  ['on', 120, 120, 'no_contact'],
  ['approximate', 400, 400, 'no_contact'],
  [null, null, null, 'no_contact'],
] as const)(
  'location %s, heard %s s ago and seen %s s ago is %s',
  (location, heard, seen, state) => {
    expect(stateOf(location, heard, seen)).toBe(state);
  },
);

test('a stale position is never called live', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 300, max: 4000 }), (heard, seen) => {
      expect(stateOf('on', heard, seen)).not.toBe('live');
    }),
    { seed: 1 },
  );
});

function partsOf(...points: [technicianId: string, second: number][]) {
  return splitTrail(
    points.map(([technicianId, second]) => ({
      technicianId,
      lat: second,
      lon: 0,
      accuracyM: null,
      at: toInstant(NOW + second * SECOND),
    })),
  ).map(({ points, isGap }) => `${isGap ? 'gap' : 'line'} ${points.map(({ lat }) => lat)}`);
}

test('a silence in a trail is drawn as a gap', () => {
  expect(partsOf(['a', 0], ['a', 30], ['a', 400], ['a', 425])).toEqual([
    'line 0,30',
    'gap 30,400',
    'line 400,425',
  ]);
  expect(partsOf()).toEqual([]);
});

test("two technicians' trails are not joined, even where their times overlap", () => {
  expect(partsOf(['a', 0], ['b', 10], ['a', 20], ['b', 30])).toEqual(['line 0,20', 'line 10,30']);
});
