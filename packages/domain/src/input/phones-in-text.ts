import { LIMITS } from '../limits';
import { withPlainDigits } from './digits';
import { optionalPhone } from './phone';

export interface FoundPhone {
  /** As it would be stored. */
  phone: string;
  start: number;
  end: number;
}

type IsOneNumber = (phone: string) => boolean;

/** Digits with what people put between them. Those that end a word, as in a serial, are left. */
const RUN = /(?<![\p{L}\p{Nd}]-?)\(?\+?\p{Nd}(?:[ \u00a0.()/\p{Pd}]{0,4}\p{Nd})*\)?/gu;
const GAP = /[ \u00a0/\p{Pd}]*[ \u00a0/][ \u00a0/\p{Pd}]*|(?=\()/gu;
const DATE = /^\(?(?:\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./]\d{4})\)?$/;

function readOne(text: string, isOneNumber: IsOneNumber): string | null {
  const phone = DATE.test(text) ? null : optionalPhone.safeParse(text).data;
  return phone && isOneNumber(phone) ? phone : null;
}

/** From 0 to 1. A second number begins near the middle, often with a 0. An extension is short. */
function likelihood(rest: string, position: number): number {
  if (rest.replace(/\D/g, '').length < LIMITS.phoneDigits.min) return position / 4;
  return (rest.startsWith('0') ? 1 : 0.8) - Math.abs(position - 0.5);
}

/** Parts a run at its likeliest gap. One that is more than a space comes first. */
function phonesInRun(run: string, start: number, isOneNumber: IsOneNumber): FoundPhone[] {
  const whole = readOne(run, isOneNumber);
  if (whole) return [{ phone: whole, start, end: start + run.length }];
  const [best] = [...run.slice(0, LIMITS.name).matchAll(GAP)]
    .flatMap(({ 0: gap, index }) => {
      const phone = readOne(run.slice(0, index), isOneNumber);
      const next = index + gap.length;
      const rest = withPlainDigits(run.slice(next));
      const isWide = gap !== ' ' || rest.startsWith('(');
      const score = Number(isWide) + likelihood(rest, index / run.length);
      return phone ? { phone, index, next, score } : [];
    })
    .sort((a, b) => b.score - a.score);
  if (!best) return [];
  return [
    { phone: best.phone, start, end: start + best.index },
    ...phonesInRun(run.slice(best.next), start + best.next, isOneNumber),
  ];
}

/** The phone numbers in a text, without their extensions. The server adds its country's rules. */
export function phonesIn(text: string, isOneNumber: IsOneNumber = () => true): FoundPhone[] {
  return [...text.matchAll(RUN)].flatMap(({ 0: run, index }) => {
    const opens = run.startsWith('(') && !/\)./.test(run) ? 1 : 0;
    const closes = run.endsWith(')') && !run.slice(opens).includes('(') ? 1 : 0;
    return phonesInRun(run.slice(opens, run.length - closes), index + opens, isOneNumber);
  });
}
