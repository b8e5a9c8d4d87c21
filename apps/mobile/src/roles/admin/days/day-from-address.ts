import { dayProblem } from '@/components/forms/day-picker';

/** A day from the address, where anything can be typed. */
export function dayFromAddress(param: string | undefined): string | undefined {
  return param && !dayProblem(param) ? param : undefined;
}
