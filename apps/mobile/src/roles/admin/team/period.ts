import dayjs from 'dayjs';
import { dayOf } from '@/components/format';
import type { Filters } from '@/navigation/routes';

/** A week from Monday, or a calendar month. Both days are included. */
export interface Period {
  unit: 'week' | 'month';
  from: string;
  to: string;
}

const DAY_FORMAT = 'YYYY-MM-DD';

function periodAround(day: dayjs.Dayjs, unit: Period['unit']): Period {
  const first = unit === 'month' ? day.date(1) : day.subtract((day.day() + 6) % 7, 'day');
  const last = first.add(1, unit).subtract(1, 'day');
  return { unit, from: first.format(DAY_FORMAT), to: last.format(DAY_FORMAT) };
}

/** The period that the address names; this week if it names none. */
export function periodIn({ period, from }: Filters, nowMs: number): Period {
  const day = from && dayjs(from).format(DAY_FORMAT) === from ? dayjs(from) : dayjs(dayOf(nowMs));
  return periodAround(day, period === 'month' ? 'month' : 'week');
}

export function shiftPeriod({ unit, from }: Period, steps: number): Period {
  return periodAround(dayjs(from).add(steps, unit), unit);
}

export function formatPeriod({ unit, from, to }: Period, nowMs: number): string {
  const [first, last] = [dayjs(from), dayjs(to)];
  if (unit === 'month') return first.format('MMM YYYY');
  const start = first.format(first.isSame(last, 'month') ? 'D' : 'D MMM');
  return `${start} – ${last.format(last.isSame(dayOf(nowMs), 'year') ? 'D MMM' : 'D MMM YYYY')}`;
}
