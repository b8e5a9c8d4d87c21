import type { Absence } from '@dispatch/domain';
import { dayOf, formatDay } from '@/components/format';

/** A day in the middle of a sentence. */
function dayWord(day: string, nowMs: number): string {
  if (day === dayOf(nowMs)) return 'today';
  return day === dayOf(nowMs, 1) ? 'tomorrow' : formatDay(day, nowMs);
}

/** "Away until tomorrow", or "Away until Fri 8 Jan". */
export function formatAway(awayUntil: string, nowMs: number): string {
  return awayUntil === dayOf(nowMs) ? 'Away today' : `Away until ${dayWord(awayUntil, nowMs)}`;
}

/** Names the first day too while that lies ahead. Null with no absence to tell of. */
export function formatAbsence(absence: Absence, nowMs: number): string | null {
  const { awayFrom, awayUntil } = absence;
  const today = dayOf(nowMs);
  if (!awayUntil || awayUntil < today) return null;
  if (!awayFrom || awayFrom <= today) return formatAway(awayUntil, nowMs);
  const first = dayWord(awayFrom, nowMs);
  return awayFrom === awayUntil
    ? `Away ${first}`
    : `Away from ${first} to ${dayWord(awayUntil, nowMs)}`;
}
