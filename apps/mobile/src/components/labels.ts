import type { Priority, Status, TaskType } from '@dispatch/domain';
import { msg } from '@lingui/core/macro';
import { i18n } from '@/i18n';

const STATUSES = {
  unassigned: msg`Unassigned`,
  assigned: msg`Assigned`,
  accepted: msg`Accepted`,
  en_route: msg`En route`,
  on_site: msg`On site`,
  completed: msg`Completed`,
  cancelled: msg`Cancelled`,
};
const TYPES = { repair: msg`Repair`, maintenance: msg`Maintenance` };
const PRIORITIES = { low: msg`Low`, normal: msg`Normal`, urgent: msg`Urgent` };

const CHOICES: Partial<Record<string, ReturnType<typeof msg>>> = { ...TYPES, ...PRIORITIES };

/** A type or a priority. One that only a newer server knows stays as it came. */
export function choiceLabel(value: string): string {
  const label = CHOICES[value];
  return label ? i18n._(label) : value;
}

export const typeLabel = (type: TaskType): string => i18n._(TYPES[type]);
export const priorityLabel = (priority: Priority): string => i18n._(PRIORITIES[priority]);
export const statusLabel = (status: Status): string => i18n._(STATUSES[status]);
