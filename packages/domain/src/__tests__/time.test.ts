import { expect, test } from 'vitest';
import { isStale, MINUTE, SECOND, settleTime } from '../time';

const bounds = { notBefore: 10 * MINUTE, now: 20 * MINUTE };

test.each([
  ['a possible time is kept', 15 * MINUTE + 1, 15 * MINUTE + 1, false],
  ['a clock 30 s ahead raises no doubt', 20 * MINUTE + 30 * SECOND, 20 * MINUTE, false],
  ['a clock further ahead does', 20 * MINUTE + 30 * SECOND + 1, 20 * MINUTE, true],
  ['a clock reset to 1970 stays after the step before', 0, 10 * MINUTE, true],
])('%s', (_, claimed, at, timeUncertain) => {
  expect(settleTime(claimed, bounds)).toEqual({ at, timeUncertain });
});

test('a position is stale once it is older than five minutes', () => {
  expect([isStale(0, 5 * MINUTE), isStale(0, 5 * MINUTE + 1)]).toEqual([false, true]);
});
