import { DAY, HOUR, inSentence, lateMinutes, MINUTE, type Task, usesMiles } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { dayOf, formatDay, formatTime, shopClock } from '@/runtime/dates';
import { shopStore, shopZone } from '@/runtime/shop';

// An alert words days and times too, in a background task that loads no screens.
export * from '@/runtime/dates';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function joinParts(...parts: (string | null | false | undefined)[]): string {
  return parts.flatMap((part) => (part ? inSentence(part) : [])).join(' · ');
}

export function formatDuration(ms: number): string {
  if (ms < MINUTE) return t`under 1 min`;
  const days = Math.floor(ms / DAY);
  if (days >= 2) return plural(days, { one: '# day', other: '# days' });
  const hours = i18n.number(Math.floor(ms / HOUR));
  const minutes = i18n.number(Math.floor((ms % HOUR) / MINUTE));
  if (ms < HOUR) return t`${minutes} min`;
  return ms % HOUR < MINUTE ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

export const formatMinutes = (minutes: number): string => formatDuration(minutes * MINUTE);

export function formatAgo(instant: string, nowMs: number): string {
  const age = nowMs - Date.parse(instant);
  if (age < MINUTE) return t`just now`;
  const duration = formatDuration(age < 3 * HOUR ? age : age - (age % HOUR));
  return t`${duration} ago`;
}

/** The time of day of an instant, on the shop's clock. */
export function formatClock(instant: string): string {
  return formatTime(shopClock(Date.parse(instant)).time);
}

export function formatMoment(instant: string, nowMs: number): string {
  return `${formatDay(dayOf(Date.parse(instant)), nowMs)} ${formatClock(instant)}`;
}

/** When a task is booked for, such as "Today 14:30". */
export function formatSchedule(
  { scheduledFor, scheduledTime }: Pick<Task, 'scheduledFor' | 'scheduledTime'>,
  nowMs: number,
): string {
  if (!scheduledFor) return t`No date`;
  const day = formatDay(scheduledFor, nowMs);
  return scheduledTime ? `${day} ${formatTime(scheduledTime)}` : day;
}

/** "Late 25 min" for a stop with these tasks, or null while it is not late. */
export function formatLate(stopTasks: readonly Task[], nowMs: number): string | null {
  const minutes = lateMinutes(stopTasks, nowMs, shopZone());
  if (minutes === null) return null;
  const duration = formatMinutes(minutes);
  return t`Late ${duration}`;
}

export const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

/** In kilometres or miles, as the shop's country has it. */
export function formatDistance(metres: number): string {
  const isMiles = usesMiles(shopStore.getState());
  const small = Math.round(metres / METRES_IN[isMiles ? 'ft' : 'm']);
  const distance =
    small < 1000
      ? i18n.number(small)
      : i18n.number(metres / METRES_IN[isMiles ? 'mi' : 'km'], {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        });
  if (small < 1000) return isMiles ? t`${distance} ft` : t`${distance} m`;
  return isMiles ? t`${distance} mi` : t`${distance} km`;
}
