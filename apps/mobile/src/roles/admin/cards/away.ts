import { formatDay } from '@/components/format';

/** "Away until tomorrow", or "Away until Fri 8 Jan". */
export function formatAway(awayUntil: string, nowMs: number): string {
  return `Away until ${formatDay(awayUntil, nowMs).replace(/^To/, 'to')}`;
}
