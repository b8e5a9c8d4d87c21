import type { Task } from './task';

/**
 * - edited: an admin sets it.
 * - announced: its change goes on the timeline, and its technician is told.
 * - copied: a task that is booked again starts with it.
 * - recovered: a phone hands it in when a restore has lost the task.
 * - searched: the task is found by it.
 */
type Use = 'edited' | 'announced' | 'copied' | 'recovered' | 'searched';

/** A new field of a task must be entered here. The compiler then asks for what its uses need. */
const TASK_FIELDS = {
  id: ['recovered'],
  number: [],
  title: ['edited', 'announced', 'copied', 'recovered', 'searched'],
  description: ['edited', 'announced', 'copied', 'recovered', 'searched'],
  type: ['edited', 'announced', 'copied', 'recovered'],
  priority: ['edited', 'announced', 'copied', 'recovered'],
  scheduledFor: ['edited', 'announced', 'recovered'],
  scheduledTime: ['edited', 'announced', 'copied', 'recovered'],
  plannedMinutes: ['edited', 'copied', 'recovered'],
  showsEarlierRepairs: ['edited', 'copied'],
  earlierRepairs: [],
  machineId: ['edited', 'copied'],
  machineText: ['edited', 'copied', 'recovered', 'searched'],
  machine: ['announced', 'searched'],
  customerId: ['edited', 'copied'],
  customer: ['announced', 'recovered', 'searched'],
  technicianId: ['edited'],
  technician: [],
  lastVisit: [],
  followsTaskId: [],
  status: [],
  resolutionNote: ['searched'],
  pauseReason: ['searched'],
  cancelReason: [],
  declineReason: [],
  createdAt: ['recovered'],
  updatedAt: [],
  completedAt: [],
  seenAt: [],
  version: [],
  assignedVersion: [],
  assignmentId: [],
  editedVersion: [],
} as const satisfies Record<keyof Task, readonly Use[]>;

export type FieldThatIs<U extends Use> = {
  [F in keyof Task]: U extends (typeof TASK_FIELDS)[F][number] ? F : never;
}[keyof Task];

export function fieldsThatAre<U extends Use>(use: U): FieldThatIs<U>[] {
  const fields = Object.entries<readonly Use[]>(TASK_FIELDS);
  return fields.flatMap(([field, uses]) => (uses.includes(use) ? (field as FieldThatIs<U>) : []));
}

export function pick<T, Field extends keyof T>(from: T, fields: readonly Field[]): Pick<T, Field> {
  return Object.fromEntries(fields.map((field) => [field, from[field]])) as Pick<T, Field>;
}
