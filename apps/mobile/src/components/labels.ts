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

export const statusLabel = (status: Status): string => i18n._(STATUSES[status]);
export const typeLabel = (type: TaskType): string => i18n._(TYPES[type]);
export const priorityLabel = (priority: Priority): string => i18n._(PRIORITIES[priority]);
