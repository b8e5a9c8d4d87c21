import { expect, test } from 'vitest';
import { simulate } from '../history';
import { PLANTED_FAULTS } from '../planted-faults';

const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('no work is lost, doubled or misplaced in 50 histories full of faults', async () => {
  const { violations, tally } = await simulate(seeds(50));

  expect(violations).toEqual([]);
  const mustOccur = [
    ...['lost request', 'lost reply', 'late request', 'late reply', 'portal', '5xx', 'signed out'],
    ...['kill', 'failed write', 'clock jump', 'admin: reassign and back', 'admin: delete'],
    ...['tap complete', 'resumable conflict', 'ping from an accepted visit'],
    ...['timeline: refused, version_conflict', 'timeline: refused, task_lost', 'own repeat'],
    ...['steps sent again after a restore', 'redirect', 'gateway error', 'slow link', 'filter'],
    ...['admin: move several to a technician', 'admin: accept work', 'tap during a refresh'],
    ...['work compared with the record, on 2 devices', 'timeline: late', 'timeline: automatic'],
  ];
  expect(mustOccur.filter((event) => !tally[event])).toEqual([]);
});

test('a visit lasts to the end of its own assignment, whatever a stale device adds to it', async () => {
  expect((await simulate([2158])).violations).toEqual([]);
});

test('a visit that a late or resent Arrived opens again is not shared without a tap', async () => {
  expect((await simulate([3147, 9868])).violations).toEqual([]);
});

test('a seed replays the same history, whatever ran before it', async () => {
  const [alone, first, both] = [await simulate([2]), await simulate([1]), await simulate([1, 2])];
  for (const [event, count] of Object.entries(both.tally)) {
    expect(count, event).toBe((alone.tally[event] ?? 0) + (first.tally[event] ?? 0));
  }
});

test.each(PLANTED_FAULTS)('the simulation catches %s', async (_, check, sabotage) => {
  const isCaught = (problem: string) => problem.startsWith(`${check}:`);
  const { violations } = await simulate(seeds(100), { sabotage, stopAt: isCaught });
  expect(violations.map(({ problem }) => problem).filter(isCaught)).not.toEqual([]);
});
