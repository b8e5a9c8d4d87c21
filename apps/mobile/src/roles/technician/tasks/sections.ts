import type { WorkTask } from '@dispatch/client';
import { isOnVisit, isOpen, type Priority } from '@dispatch/domain';

const URGENCY: Record<Priority, number> = { urgent: 0, normal: 1, low: 2 };
const NO_DAY = '9999';

type Order = (a: WorkTask, b: WorkTask) => number;

const byUrgency: Order = (a, b) => URGENCY[a.priority] - URGENCY[b.priority];
const byDay: Order = (a, b) => (a.scheduledFor ?? NO_DAY).localeCompare(b.scheduledFor ?? NO_DAY);
const byAge: Order = (a, b) => a.createdAt.localeCompare(b.createdAt);
const visitFirst: Order = (a, b) => Number(isOnVisit(b.status)) - Number(isOnVisit(a.status));
const lastClosedFirst: Order = (a, b) =>
  (b.completedAt ?? b.updatedAt).localeCompare(a.completedAt ?? a.updatedAt);
const nextUp: Order = (a, b) => visitFirst(a, b) || byUrgency(a, b) || byDay(a, b) || byAge(a, b);

/** The list's rows: each section's heading, then its tasks. An empty section is left out. */
export function inSections(tasks: readonly WorkTask[]): (string | WorkTask)[] {
  const sections = {
    New: tasks.filter(({ status }) => status === 'assigned').sort(nextUp),
    Active: tasks.filter(({ status }) => status !== 'assigned' && isOpen(status)).sort(nextUp),
    'Completed history': tasks.filter(({ status }) => !isOpen(status)).sort(lastClosedFirst),
  };
  return Object.entries(sections).flatMap(([heading, rows]) =>
    rows.length > 0 ? [heading, ...rows] : [],
  );
}
