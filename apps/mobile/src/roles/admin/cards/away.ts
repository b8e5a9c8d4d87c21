import type { Absence } from '@dispatch/domain';
import { dayOf, formatDay } from '@/components/format';

/** A day in the middle of a sentence. */
function dayWord(day: string, nowMs: number): string {
  if (day === dayOf(nowMs)) return 'today';
  return day === dayOf(nowMs, 1) ? 'tomorrow' : formatDay(day, nowMs);
}

/** "Away until tomorrow". It names the first day too while that lies ahead, and is null once over. */
export function formatAbsence(absence: Absence, nowMs: number): string | null {
  const { awayFrom, awayUntil } = absence;
  const today = dayOf(nowMs);
  if (!awayUntil || awayUntil < today) return null;
  const last = dayWord(awayUntil, nowMs);
  if (awayUntil === today || awayUntil === awayFrom) return `Away ${last}`;
  return awayFrom && awayFrom > today
    ? `Away from ${dayWord(awayFrom, nowMs)} to ${last}`
    : `Away until ${last}`;
}
