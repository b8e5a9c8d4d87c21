import {
  DAY,
  HOUR,
  inSentence,
  MINUTE,
  type Priority,
  type Role,
  type Task,
  type TaskType,
} from '@dispatch/domain';
import dayjs from 'dayjs';
import { uses24HourClock } from '@/platform/clock-format';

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
  if (ms < MINUTE) return 'under 1 min';
  if (ms >= 2 * DAY) return `${Math.floor(ms / DAY)} days`;
  const hours = Math.floor(ms / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatAgo(instant: string, nowMs: number): string {
  const age = nowMs - Date.parse(instant);
  if (age < MINUTE) return 'just now';
  return `${formatDuration(age < 3 * HOUR ? age : age - (age % HOUR))} ago`;
}

/** The viewer's calendar day, as `scheduledFor` holds it. */
export function dayOf(nowMs: number, daysLater = 0): string {
  return dayjs(nowMs).add(daysLater, 'day').format('YYYY-MM-DD');
}

export function formatDay(day: string, nowMs: number): string {
  if (day === dayOf(nowMs)) return 'Today';
  if (day === dayOf(nowMs, 1)) return 'Tomorrow';
  if (day === dayOf(nowMs, -1)) return 'Yesterday';
  // dayjs reads a bare day as local midnight, where Date would read UTC and shift it.
  return dayjs(day).format(dayjs(day).isSame(nowMs, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

/** A wall-clock `HH:MM` in the device's 12- or 24-hour habit. */
export function formatTime(time: string): string {
  if (uses24HourClock()) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** The time of day of an instant, on the viewer's clock. */
export function formatClock(instant: string): string {
  return formatTime(dayjs(instant).format('HH:mm'));
}

export function formatMoment(instant: string, nowMs: number): string {
  return `${formatDay(dayOf(Date.parse(instant)), nowMs)} ${formatClock(instant)}`;
}

/** When a task is booked for, such as "Today 14:30". */
export function formatSchedule(
  { scheduledFor, scheduledTime }: Pick<Task, 'scheduledFor' | 'scheduledTime'>,
  nowMs: number,
): string {
  if (!scheduledFor) return 'No date';
  const day = formatDay(scheduledFor, nowMs);
  return scheduledTime ? `${day} ${formatTime(scheduledTime)}` : day;
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}
