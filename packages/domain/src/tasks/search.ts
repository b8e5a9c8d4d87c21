import { foldForSearch, foldPhoneForSearch, matchesSearch, taskNumberIn } from '../input/search';
import type { Task } from '../records/task';
import { fieldsThatAre, pick } from '../records/task-fields';

/** The folded words that a task is found by, but for its technician's name. */
export function searchTextOf(task: Omit<Task, 'number'>): string {
  const { customer, machine } = task;
  const { name, addressText, phone } = customer;
  const words: Record<string, string | null> = {
    ...pick(task, fieldsThatAre('searched')),
    machine: machine && [machine.brand, machine.model, machine.serial].join(' '),
    customer: `${name} ${addressText} ${phone ? foldPhoneForSearch(phone) : ''}`,
  };
  return Object.values(words)
    .flatMap((text) => (text ? foldForSearch(text) : []))
    .join(' ');
}

/** The server's search, for tasks that are already on the device. */
export function matchesTask(task: Task, query: string): boolean {
  const text = `${searchTextOf(task)} ${task.technician?.name ?? ''}`;
  return task.number === taskNumberIn(query) || matchesSearch(text, query);
}
