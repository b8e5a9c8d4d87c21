import type { Priority, Status, TaskType } from '@dispatch/domain';
import { msg, t } from '@lingui/core/macro';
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

export function typeLabels(): Record<TaskType, string> {
  return { repair: t`Repair`, maintenance: t`Maintenance` };
}

export function priorityLabels(): Record<Priority, string> {
  return { low: t`Low`, normal: t`Normal`, urgent: t`Urgent` };
}

export const statusLabel = (status: Status): string => i18n._(STATUSES[status]);
export const typeLabel = (type: TaskType): string => typeLabels()[type];
export const priorityLabel = (priority: Priority): string => priorityLabels()[priority];
