import type { Task } from '../records/task';
import { pick } from '../records/task-fields';
import type { Visit } from '../records/visit';
import { machineOf } from './edits';

// The description, the notes and the timeline are the shop's own, and may name another customer.
const TASK = [
  'number',
  'title',
  'type',
  'status',
  'scheduledFor',
  'scheduledTime',
  'completedAt',
  'resolutionNote',
] as const;
const CUSTOMER = ['name', 'addressText', 'phone'] as const;
const VISIT = [
  'technicianName',
  'startedAt',
  'arrivedAt',
  'endedAt',
  'travelMinutes',
  'onSiteMinutes',
] as const;

export interface PaperView extends Pick<Task, (typeof TASK)[number]> {
  customer: Pick<Task['customer'], (typeof CUSTOMER)[number]>;
  machine: string | null;
  technicianName: string | null;
  visits: Pick<Visit, (typeof VISIT)[number]>[];
}

/** All that a task's customer may read of it. */
export function paperView(task: Task, visits: readonly Visit[]): PaperView {
  return {
    ...pick(task, TASK),
    customer: pick(task.customer, CUSTOMER),
    machine: machineOf(task),
    technicianName: task.technician?.name ?? null,
    visits: visits.filter((visit) => !visit.isForFormerCustomer).map((visit) => pick(visit, VISIT)),
  };
}
