import {
  addDays,
  DAY,
  dayIn,
  HOUR,
  inSentence,
  lateMinutes,
  MINUTE,
  type Priority,
  type Role,
  type Task,
  type TaskType,
  usesMiles,
  type WallClock,
  wallClockAt,
} from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { uses24HourClock } from '@/platform/clock-format';
import { shopStore, shopZone } from '@/runtime/shop';

export const TYPE_LABELS: Record<TaskType, string> = {
  repair: 'Repair',
  maintenance: 'Maintenance',
};
export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  urgent: 'Urgent',
};
export const ROLE_LABELS: Record<Role, string> = { technician: 'Technician', admin: 'Admin' };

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

export function formatAgo(instant: string, nowMs: number): string {
  const age = nowMs - Date.parse(instant);
  if (age < MINUTE) return t`just now`;
  const duration = formatDuration(age < 3 * HOUR ? age : age - (age % HOUR));
  return t`${duration} ago`;
}

/** The day and the time of day at the shop, wherever the reader is. */
export function shopClock(ms: number): WallClock {
  return wallClockAt(ms, shopZone());
}

/** The shop's calendar day, as `scheduledFor` holds it. */
export function dayOf(nowMs: number, daysLater = 0): string {
  return addDays(dayIn(nowMs, shopZone()), daysLater);
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatUtc(instant: string, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([locale, options]);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(Date.parse(instant));
}

const FULL_DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** A calendar day in the reader's language. In English the day comes before the month. */
export function formatDate(day: string, parts: Intl.DateTimeFormatOptions = FULL_DATE): string {
  return formatUtc(day, i18n.locale === 'en' ? 'en-GB' : i18n.locale, parts);
}

export function formatDay(day: string, nowMs: number): string {
  const today = dayOf(nowMs);
  if (day === today) return t`Today`;
  if (day === addDays(today, 1)) return t`Tomorrow`;
  if (day === addDays(today, -1)) return t`Yesterday`;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDate(
    day,
    isThisYear ? { weekday: 'short', day: 'numeric', month: 'short' } : FULL_DATE,
  );
}

/** A wall-clock `HH:MM` in the device's 12- or 24-hour habit, kept on one line. */
export function formatTime(time: string): string {
  const habit: Intl.DateTimeFormatOptions = uses24HourClock()
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const text = formatUtc(`2001-01-15T${time}Z`, i18n.locale, { ...habit, minute: '2-digit' });
  return text.replace(/\s/g, '\u00a0');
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
  const duration = formatDuration(minutes * MINUTE);
  return t`Late ${duration}`;
}

const METRES_IN = { foot: 0.3048, mile: 1609.344 };

/** In kilometres or miles, as the shop's country has it. */
export function formatDistance(metres: number): string {
  const isMiles = usesMiles(shopStore.getState());
  const small = Math.round(isMiles ? metres / METRES_IN.foot : metres);
  const distance =
    small < 1000
      ? i18n.number(small)
      : i18n.number(metres / (isMiles ? METRES_IN.mile : 1000), {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        });
  if (small < 1000) return isMiles ? t`${distance} ft` : t`${distance} m`;
  return isMiles ? t`${distance} mi` : t`${distance} km`;
}
