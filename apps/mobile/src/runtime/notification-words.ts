import {
  type FieldChange,
  inSentence,
  type Notification,
  type NotificationKind,
} from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import { formatDay, formatTime } from './dates';

export function notificationHeadline(notification: Notification): string {
  const { kind, taskCount: count, isUrgent } = notification;
  const name = inSentence(notification.byName);
  const headlines: Record<NotificationKind, () => string> = {
    assigned: () =>
      isUrgent
        ? plural(count, { one: 'Urgent task for you', other: '# urgent tasks for you' })
        : plural(count, { one: 'New task for you', other: '# new tasks for you' }),
    reassigned_away: () =>
      plural(count, {
        one: 'A task was taken off your list',
        other: '# tasks were taken off your list',
      }),
    cancelled: () => t`Task cancelled`,
    edited: () =>
      isUrgent
        ? plural(count, { one: 'An urgent task was changed', other: '# urgent tasks were changed' })
        : plural(count, { one: 'A task was changed', other: '# tasks were changed' }),
    work_accepted: () => t`${name} accepted your work`,
    note: () => t`${name} added a note`,
    /* eslint-disable lingui/no-unlocalized-strings -- Only admins get these. */
    accepted: () => `${name} accepted ${count > 1 ? `${count} tasks` : 'a task'}`,
    declined: () => `${name} declined ${isUrgent ? 'an urgent task' : 'a task'}`,
    completed: () => `${name} completed a task`,
    paused: () => `${name} paused a visit`,
    refused: () => `Work by ${name} needs your attention`,
    /* eslint-enable lingui/no-unlocalized-strings */
  };
  return Object.hasOwn(headlines, kind)
    ? headlines[kind as NotificationKind]()
    : t`News from ${name} about a task`;
}

/** Whose task it is about. A notification from an earlier release names only the task. */
export function notificationSubject({
  customerName,
  hasOtherCustomers,
  taskTitle,
}: Notification): string {
  const customer = inSentence(customerName ?? '');
  if (hasOtherCustomers) return t`${customer} and others`;
  return customer ? `${customer} · ${inSentence(taskTitle)}` : taskTitle;
}

function changeWords({ field, to }: FieldChange, nowMs: number): string | null {
  const value = inSentence(to ?? '');
  switch (field) {
    case 'scheduledFor': {
      const day = to && formatDay(to, nowMs);
      return day ? t`New day: ${day}` : t`The date was removed`;
    }
    case 'scheduledTime': {
      const time = to && formatTime(to);
      return time ? t`New time: ${time}` : t`The time was removed`;
    }
    case 'address':
      return t`New address: ${value}`;
    case 'machine':
      return to ? t`Machine: ${value}` : t`The machine was removed`;
    case 'priority':
      return to === 'urgent' ? t`Now urgent` : t`New priority`;
    case 'pin':
      return t`The pin was moved`;
    case 'title':
      return t`New title`;
    case 'description':
      return t`New description`;
    default:
      return t`Other details changed`;
  }
}

/** The reason, the note or the change. It is empty when there is none. */
export function notificationDetail({ text, changes }: Notification, nowMs: number): string {
  return text ?? [...new Set(changes.map((change) => changeWords(change, nowMs)))].join(' · ');
}
