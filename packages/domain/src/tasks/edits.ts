import { describeMachine } from '../records/customer';
import type { FieldChange } from '../records/event';
import type { Task } from '../records/task';
import { fieldsThatAre, type FieldThatIs, pick } from '../records/task-fields';
import { formatPosition, positionOf } from '../geometry';

type Field = Exclude<FieldChange['field'], 'other'>;
export type TaskDetails = Pick<Task, FieldThatIs<'announced'> | 'machineText'>;

export function machineOf(task: Pick<Task, 'machine' | 'machineText'>): string | null {
  return task.machine ? describeMachine(task.machine) : task.machineText;
}

function readable(task: TaskDetails): Record<Field, string | null> {
  const pin = positionOf(task.customer);
  return {
    ...pick(task, fieldsThatAre('announced')),
    machine: machineOf(task),
    customer: task.customer.name,
    address: task.customer.addressText,
    pin: pin && formatPosition(pin),
  };
}

/** The details that differ between two copies of a task, as a person would read them. */
export function describeEdits(before: TaskDetails, after: TaskDetails): FieldChange[] {
  const from = readable(before);
  const to = readable(after);
  // Two customers can share a name, and one customer can be renamed.
  const differs = (field: Field): boolean =>
    field === 'customer' ? before.customer.id !== after.customer.id : from[field] !== to[field];
  return (Object.keys(from) as Field[])
    .filter(differs)
    .map((field) => ({ field, from: from[field], to: to[field] }));
}
