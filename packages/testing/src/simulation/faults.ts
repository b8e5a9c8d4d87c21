import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { errorAnswer, type Fate, FATES, type Request } from '../phone/network';
import type { Dice } from './dice';

const page = (status: number): Fate => ({ answer: { status, data: '<html>Not the API</html>' } });

const GATEWAY_ERRORS = [
  errorAnswer(400, 'invalid_request'),
  errorAnswer(401, 'no_api_key'),
  errorAnswer(403, 'forbidden'),
  errorAnswer(404, 'not_found'),
  errorAnswer(409, 'version_conflict'),
];

const FAULTS = {
  'no network': () => FATES.offline,
  'lost request': () => FATES.lostRequest,
  'lost reply': () => FATES.lostReply,
  'late request': (dice) => ({ upMs: dice.int(10 * SECOND, 90 * SECOND) }),
  'late reply': (dice) => ({ downMs: dice.int(10 * SECOND, 90 * SECOND) }),
  'slow trip': (dice) => ({ upMs: dice.int(1, 4 * SECOND), downMs: dice.int(1, 5 * SECOND) }),
  'slow link': (dice) => ({ upMs: 200, downMs: 200, transferMs: dice.int(SECOND, 20 * SECOND) }),
  portal: (dice) => dice.pick([FATES.portal, page(302), page(401), page(403), page(404)])!,
  redirect: (dice) => dice.pick([FATES.redirected, page(301)])!,
  'gateway error': (dice) => dice.pick(GATEWAY_ERRORS)!,
  '5xx': (dice) => dice.pick([FATES.unavailable, errorAnswer(500, 'internal'), page(502)])!,
  '429': () => errorAnswer(429, 'rate_limited', { 'retry-after': '20' }),
} satisfies Record<string, (dice: Dice) => Fate>;
export type Fault = keyof typeof FAULTS;

export const WEATHERS = ['good', 'flaky', 'bad', 'offline', 'reads only', 'slow'] as const;
export type Weather = (typeof WEATHERS)[number];

export const isRefresh = ({ path }: Request) => path === '/me/work';

/** "Reads only" lets refreshes overtake queued steps, which is where bases go wrong. */
export function faultFor(weather: Weather, request: Request, dice: Dice) {
  const fault = (name: Fault) => ({ name, fate: FAULTS[name](dice) });
  if (weather === 'offline') return fault('no network');
  if (weather === 'slow') return isRefresh(request) ? fault('slow link') : null;
  const chance = { good: 0, flaky: 30, bad: 75, 'reads only': isRefresh(request) ? 0 : 100 };
  return dice.percent(chance[weather]) ? fault(dice.pick(Object.keys(FAULTS) as Fault[])!) : null;
}

export function wrongClock(dice: Dice, now: number) {
  return dice.pick([0, 20 * SECOND, -2 * MINUTE, 7 * MINUTE, 3 * HOUR, -3 * HOUR, -now])!;
}
