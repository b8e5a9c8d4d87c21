import type { Task } from './task';

/**
 * - shown: its technician may read it. Any other needs a blank value in `taskFor`.
 * - edited: an admin sets it.
 * - announced: its change goes on the timeline, and its technician is told.
 * - copied: a task that is booked again starts with it.
 * - recovered: a phone hands it in when a restore has lost the task.
 * - searched: the task is found by it.
 */
type Use = 'shown' | 'edited' | 'announced' | 'copied' | 'recovered' | 'searched';

/** A new field of a task must be entered here. The compiler then asks for what its uses need. */
const TASK_FIELDS = {
  id: ['shown', 'recovered'],
  number: ['shown'],
  title: ['shown', 'edited', 'announced', 'copied', 'recovered', 'searched'],
  description: ['shown', 'edited', 'announced', 'copied', 'recovered', 'searched'],
  type: ['shown', 'edited', 'announced', 'copied', 'recovered'],
  priority: ['shown', 'edited', 'announced', 'copied', 'recovered'],
  scheduledFor: ['shown', 'edited', 'announced', 'recovered'],
  scheduledTime: ['shown', 'edited', 'announced', 'copied', 'recovered'],
  plannedMinutes: ['shown', 'edited', 'copied', 'recovered'],
  showsEarlierRepairs: ['shown', 'edited', 'copied'],
  earlierRepairs: ['shown'],
  machineId: ['shown', 'edited', 'copied'],
  machineText: ['shown', 'edited', 'copied', 'recovered', 'searched'],
  machine: ['shown', 'announced', 'searched'],
  customerId: ['shown', 'edited', 'copied'],
  customer: ['shown', 'announced', 'recovered', 'searched'],
  technicianId: ['shown', 'edited'],
  technician: ['shown'],
  lastVisit: ['shown'],
  followsTaskId: ['shown'],
  status: ['shown'],
  resolutionNote: ['shown', 'searched'],
  pauseReason: ['shown', 'searched'],
  cancelReason: ['shown'],
  declineReason: [],
  createdAt: ['shown', 'recovered'],
  updatedAt: ['shown'],
  completedAt: ['shown'],
  seenAt: ['shown'],
  version: ['shown'],
  assignedVersion: ['shown'],
  assignmentId: ['shown'],
  editedVersion: ['shown'],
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
