import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LiveTechnician, LocationState } from '../../records/ping';
import { SECOND, toInstant } from '../../time';
import { contactState } from '../contact';
import { mergeTrail, splitTrail } from '../trail';

const NOW = Date.parse('2030-03-04T08:00:00Z');
const ago = (seconds: number | null) =>
  seconds === null ? null : toInstant(NOW - seconds * SECOND);

function stateOf(
  location: LocationState | null,
  heardAgo: number | null,
  seenAgo: number | null,
  more: Partial<LiveTechnician> = {},
) {
  const row = {
    ...{ location, startedAt: ago(5000), accuracyM: 8, hasFix: null },
    ...{ lastContactAt: ago(heardAgo), reportedAt: ago(heardAgo), lastSeenAt: ago(seenAgo) },
  };
  return contactState({ ...row, ...more } as LiveTechnician, NOW);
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

test.each<[string, number, number | null, Partial<LiveTechnician>, string]>([
  ['a fix accurate to 3 km', 5, 5, { accuracyM: 3000 }, 'approximate'],
  ['a fix accurate to 60 m', 5, 5, { accuracyM: 60 }, 'live'],
  ['requests, but no uploads', 5, 200, { reportedAt: ago(200) }, 'uploads_failing'],
  ['no upload since Start travel', 5, null, { reportedAt: null }, 'uploads_failing'],
  ['a visit that has just begun', 5, null, { reportedAt: null, startedAt: ago(5)! }, 'no_fix'],
  ['a backlog that is still going up', 5, 600, { hasFix: true }, 'uploads_failing'],
  ['a phone that says it has no fix', 20, 100, { hasFix: false }, 'no_fix'],
  ['a phone that went silent just after its last ping', 80, 100, { hasFix: true }, 'no_contact'],
  ['a visit of over 12 hours', 5, 5, { startedAt: ago(12 * 3600 + 1)! }, 'past_limit'],
])('%s', (_, heard, seen, more, state) => {
  expect(stateOf('on', heard, seen, more)).toBe(state);
});

test('a position over 90 s old is never called live', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 91, max: 4000 }), (heard, seen) => {
      expect(stateOf('on', heard, seen)).not.toBe('live');
    }),
    { seed: 1 },
  );
});

function pointAt(technicianId: string, second: number, timeUncertain = false) {
  const at = toInstant(NOW + second * SECOND);
  return { technicianId, lat: second, lon: 0, accuracyM: null, at, timeUncertain };
}

function partsOf(...points: Parameters<typeof pointAt>[]) {
  return splitTrail(points.map((point) => pointAt(...point))).map(
    ({ points, isGap, isUncertain }) =>
      `${isUncertain ? 'uncertain ' : ''}${isGap ? 'gap' : 'line'} ${points.map(({ lat }) => lat)}`,
  );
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

test('the part of a trail whose times are uncertain is drawn apart, with no break', () => {
  expect(partsOf(['a', 0], ['a', 5], ['a', 10, true], ['a', 15, true], ['a', 20])).toEqual([
    'line 0,5',
    'uncertain line 5,10,15',
    'line 15,20',
  ]);
});

test('late points take their place in a trail, and a whole reply replaces it', () => {
  const known = [pointAt('a', 0), pointAt('a', 20)];
  const reply = { points: [pointAt('a', 10), pointAt('a', 30)], cursor: 'c', isWhole: false };
  expect(mergeTrail(known, reply).map(({ lat }) => lat)).toEqual([0, 10, 20, 30]);
  expect(mergeTrail(known, { ...reply, isWhole: true })).toEqual(reply.points);
});

test('a hidden browser is named as the reason, unless its positions keep coming', () => {
  const states = [600, 5].map((ago) => stateOf('on', ago, ago, { isPageHidden: true }));
  expect(states).toEqual(['page_hidden', 'live']);
});
