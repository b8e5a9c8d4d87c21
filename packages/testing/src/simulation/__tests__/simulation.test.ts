import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Phone } from '../../phone/phone';
import { simulate } from '../history';

const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('no work is lost, doubled or misplaced in 50 histories full of faults', async () => {
  const { violations, tally } = await simulate(seeds(50));

  expect(violations).toEqual([]);
  const mustOccur = [
    ...['lost request', 'lost reply', 'late request', 'late reply', 'portal', '5xx', 'signed out'],
    ...['kill', 'failed write', 'clock jump', 'admin: reassign and back', 'admin: delete'],
    ...['tap complete', 'resumable conflict', 'timeline: refused', 'ping from an accepted visit'],
  ];
  expect(mustOccur.filter((event) => !tally[event])).toEqual([]);
});

test('a seed replays the same history, whatever ran before it', async () => {
  const [alone, first, both] = [await simulate([2]), await simulate([1]), await simulate([1, 2])];
  for (const [event, count] of Object.entries(both.tally)) {
    expect(count, event).toBe((alone.tally[event] ?? 0) + (first.tally[event] ?? 0));
  }
});

/** A bug between the outbox and the wire. */
const rewriting = (pathEnd: string, change: () => object) => (phone: Phone) => {
  const { adapter } = phone.network;
  phone.network.adapter = (config) => {
    if (!config.url!.endsWith(pathEnd)) return adapter(config);
    return adapter({
      ...config,
      data: JSON.stringify({ ...JSON.parse(config.data), ...change() }),
    });
  };
};

test.each([
  ['a new id for each attempt', rewriting('/notes', () => ({ id: randomUUID() })), 'once'],
  ['steps sent with no version', rewriting('/transition', () => ({ version: null })), 'unseen'],
  ['steps timed on arrival', rewriting('/transition', () => ({ at: null })), 'time'],
  ['pings left out of their batch', rewriting('/pings', () => ({ pings: [] })), 'ping'],
])('the simulation catches %s', async (_, sabotage, check) => {
  const { violations } = await simulate(seeds(5), { sabotage });
  expect(violations.map(({ problem }) => problem.split(':')[0])).toContain(check);
});
