import {
  fieldsThatAre,
  pick,
  machineOf,
  type NewTask,
  scheduleProblem,
  type Task,
  toInstant,
} from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import type { Sql } from '../database/database';
import { invalidAt } from '../foundation/request-error';
import { findTask } from '../rows/task-rows';
import { assignTask } from './edit-task';
import type { TaskChange } from './notifications';
import {
  findListedMachine,
  requireCustomer,
  requireMachine,
  requireTechnician,
} from './references';
import { insertTask } from './save-task';

export function unassignedTask(
  now: number,
  input: Omit<NewTask, 'customerId'>,
  customer: Task['customer'],
  machine: Task['machine'] = null,
): Omit<Task, 'number'> {
  return {
    id: input.id ?? newId(),
    customerId: customer.id,
    machineId: machine?.id ?? null,
    machineText: input.machineText ?? null,
    type: input.type,
    title: input.title,
    description: input.description ?? null,
    priority: input.priority,
    scheduledFor: input.scheduledFor ?? null,
    scheduledTime: input.scheduledTime ?? null,
    plannedMinutes: input.plannedMinutes ?? null,
    showsEarlierRepairs: input.showsEarlierRepairs ?? false,
    earlierRepairs: [],
    lastVisit: null,
    followsTaskId: input.followsTaskId ?? null,
    status: 'unassigned',
    technicianId: null,
    resolutionNote: null,
    cancelReason: null,
    declineReason: null,
    pauseReason: null,
    createdAt: toInstant(now),
    updatedAt: toInstant(now),
    completedAt: null,
    version: 1,
    assignedVersion: 0,
    assignmentId: newId(),
    editedVersion: 0,
    seenAt: null,
    customer,
    machine,
    technician: null,
  };
}

/** A repeated id gets the existing task. Whatever it refuses, it refuses before writing anything. */
export async function addTask(tx: Transaction, by: Caller, input: NewTask): Promise<TaskChange> {
  const existing = input.id && (await findTask(tx.sql, input.id));
  if (existing) return { task: existing.task, notify: [] };

  const { customerId, machineId = null, followsTaskId = null } = input;
  const problem = scheduleProblem(input);
  if (problem) throw invalidAt('scheduledTime', problem);
  if (followsTaskId && !(await findTask(tx.sql, followsTaskId)))
    throw invalidAt('followsTaskId', 'unknown_task');
  const customer = await requireCustomer(tx.sql, customerId);
  const machine = await requireMachine(tx.sql, customerId, machineId);
  const technician = await requireTechnician(tx.sql, input.technicianId ?? null);

  // Assigning adds one, so that every task starts at version 1.
  const version = technician ? 0 : 1;
  const stored = await insertTask(tx, {
    ...unassignedTask(tx.now, input, customer, machine),
    version,
  });
  return technician
    ? assignTask(tx, by, stored, stored.task, technician)
    : { task: stored.task, notify: [] };
}

/** What a task that is booked again takes from the one that it follows. */
export async function copyOf(sql: Sql, task: Task): Promise<NewTask> {
  const machine = await findListedMachine(sql, task.customerId, task.machineId);
  return {
    ...pick(task, fieldsThatAre('copied')),
    followsTaskId: task.id,
    machineId: machine?.id,
    // A machine that has left the customer's list is still named.
    machineText: machine ? null : machineOf(task),
    // The urgency belonged to the first call-out, and would sit in Needs attention until the next.
    priority: task.priority === 'urgent' ? 'normal' : task.priority,
  };
}
