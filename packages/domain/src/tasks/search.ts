import { phonesIn } from '../input/phones-in-text';
import { foldForSearch, foldPhoneForSearch, matchesSearch, taskNumberIn } from '../input/search';
import type { Task } from '../records/task';
import { fieldsThatAre, pick } from '../records/task-fields';

type Text = string | null | undefined;

/** The folded words that a customer and their tasks are found by, with any number in the notes. */
export function customerSearchText(customer: {
  name: string;
  addressText: string;
  phone?: Text;
  notes?: Text;
}): string {
  const phones = [customer, ...phonesIn(customer.notes ?? '')].flatMap(({ phone }) =>
    phone ? foldPhoneForSearch(phone) : [],
  );
  return [foldForSearch(customer.name), foldForSearch(customer.addressText), ...phones].join(' ');
}

/** A task's own folded words. The address is one, since a closed task keeps the one that it had. */
export function searchTextOf(task: Omit<Task, 'number'>): string {
  const { customer, machine } = task;
  const words: Record<string, string | null> = {
    ...pick(task, fieldsThatAre('searched')),
    machine: machine && [machine.brand, machine.model, machine.serial].join(' '),
    customer: customer.addressText,
  };
  return Object.values(words)
    .flatMap((text) => (text ? foldForSearch(text) : []))
    .join(' ');
}

/** The server's search, for tasks that are already on the device. */
export function matchesTask(task: Task, query: string): boolean {
  const text = [searchTextOf(task), customerSearchText(task.customer), task.technician?.name].join(
    ' ',
  );
  return task.number === taskNumberIn(query) || matchesSearch(text, query);
}
