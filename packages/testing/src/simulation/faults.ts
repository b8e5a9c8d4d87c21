import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { errorAnswer, type Fate, FATES } from '../phone/network';
import type { Dice } from './dice';

const page = (status: number): Fate => ({ answer: { status, data: '<html>Not the API</html>' } });

const FAULTS: Record<string, (dice: Dice) => Fate> = {
  'no network': () => FATES.offline,
  'lost request': () => FATES.lostRequest,
  'lost reply': () => FATES.lostReply,
  'late request': (dice) => ({ upMs: dice.int(10 * SECOND, 90 * SECOND) }),
  'late reply': (dice) => ({ downMs: dice.int(10 * SECOND, 90 * SECOND) }),
  'slow trip': (dice) => ({ upMs: dice.int(1, 4 * SECOND), downMs: dice.int(1, 5 * SECOND) }),
  portal: (dice) => dice.pick([FATES.portal, page(302), page(401), page(403), page(404)])!,
  '5xx': (dice) => dice.pick([FATES.unavailable, errorAnswer(500, 'internal'), page(502)])!,
  '429': () => errorAnswer(429, 'rate_limited', { 'retry-after': '20' }),
};

export const WEATHERS = ['good', 'flaky', 'bad', 'offline', 'reads only'] as const;
export type Weather = (typeof WEATHERS)[number];

/** "Reads only" lets refreshes overtake queued steps, which is where bases go wrong. */
export function faultFor(weather: Weather, isRead: boolean, dice: Dice) {
  if (weather === 'offline') return { name: 'no network', fate: FATES.offline };
  const chance = { good: 0, flaky: 30, bad: 75, 'reads only': isRead ? 0 : 100 }[weather];
  if (!dice.percent(chance)) return null;
  const [name, fateOf] = dice.pick(Object.entries(FAULTS))!;
  return { name, fate: fateOf(dice) };
}

export function wrongClock(dice: Dice, now: number) {
  return dice.pick([0, 20 * SECOND, -2 * MINUTE, 7 * MINUTE, 3 * HOUR, -3 * HOUR, -now])!;
}
