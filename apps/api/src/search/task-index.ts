import {
  foldPhoneForSearch,
  readingsOf,
  type Status,
  STATUSES,
  taskNumberIn,
} from '@dispatch/domain';
import type { TaskFilter } from '../database/task-filter';
import type { ChangedTask } from './changed-tasks';
import { EMPTY_SLOT, type Slot, WordIndex } from './word-index';

/** A task refers to its customer's, machine's and technician's words, so a rename changes one slot. */
interface IndexedTask {
  own: Slot;
  customer: Slot;
  machine: Slot;
  technician: Slot;
  /** Its place in `STATUSES`. */
  status: number;
  scheduledFor: string | null;
  followsTaskId: string | null;
}

type Test = (task: IndexedTask) => boolean;

/** Every task's words and the fields that the board filters by, in memory. */
export class TaskIndex {
  private readonly words = new WordIndex();
  /** By task number. A deleted task has no entry. */
  private readonly tasks: (IndexedTask | undefined)[] = [undefined];

  setTechnician(id: string, name: string): Slot {
    return this.words.set(id, [name]);
  }

  setTask(row: ChangedTask): void {
    const { words } = this;
    const { seq, customerId, machineId, technicianId, phone, scheduledFor, followsTaskId } = row;
    const digits = phone && row.customerDeletedAt === null ? foldPhoneForSearch(phone) : null;
    const { title, description, machineText, resolutionNote, closedAddress } = row;
    const task: IndexedTask = {
      own: words.set(seq, [title, description, machineText, resolutionNote, closedAddress]),
      customer: words.set(`customer ${customerId}`, [row.name, row.addressText, digits]),
      machine: machineId
        ? words.set(`machine ${machineId}`, [row.brand, row.model, row.serial])
        : EMPTY_SLOT,
      technician: technicianId
        ? (words.slotOf(technicianId) ?? this.setTechnician(technicianId, ''))
        : EMPTY_SLOT,
      status: STATUSES.indexOf(row.status),
      scheduledFor,
      followsTaskId,
    };
    while (this.tasks.length < seq) this.tasks.push(undefined);
    this.tasks[seq] = row.deletedAt === null ? task : undefined;
  }

  /** Numbers of matching tasks below `before`, newest first. The one that `q` numbers is not among them. */
  page(q: string, filter: TaskFilter, limit: number, before = Infinity): number[] {
    const numbers: number[] = [];
    this.scan(q, filter, before, (number) => numbers.push(number) < limit);
    return numbers;
  }

  /** The task whose number the query is, if the filter lets it through. */
  numbered(q: string, filter: TaskFilter): number | null {
    const number = taskNumberIn(q) ?? 0;
    const task = this.tasks[number];
    return task && this.testsOf(filter).every((test) => test(task)) ? number : null;
  }

  count(q: string, filter: TaskFilter): { status: Status; count: number }[] {
    const counts = STATUSES.map((status) => ({ status, count: 0 }));
    const add = (number: number): boolean => {
      const row = counts[this.tasks[number]?.status ?? -1];
      if (row) row.count += 1;
      return true;
    };
    this.scan(q, filter, Infinity, add);
    const numbered = this.numbered(q, filter);
    if (numbered) add(numbered);
    return counts;
  }

  /** Calls `visit` for each match, newest first, for as long as it returns true. */
  private scan(
    q: string,
    filter: TaskFilter,
    before: number,
    visit: (number: number) => boolean,
  ): void {
    const readings = readingsOf(q).map((words) => words.map((word) => this.words.holding(word)));
    const tests = this.testsOf(filter);
    const numbered = taskNumberIn(q);
    for (let number = Math.min(before, this.tasks.length) - 1; number > 0; number--) {
      const task = this.tasks[number];
      if (!task || number === numbered || !holdsAny(task, readings)) continue;
      if (tests.every((test) => test(task)) && !visit(number)) return;
    }
  }

  /** The same conditions as `filteredTasks` puts in SQL. */
  private testsOf(filter: TaskFilter): Test[] {
    const { statuses, followsTaskId, from, to, before } = filter;
    const tests: Test[] = [];
    for (const [field, key] of [
      ['technician', filter.technicianId],
      ['customer', filter.customerId && `customer ${filter.customerId}`],
      ['machine', filter.machineId && `machine ${filter.machineId}`],
    ] as const) {
      const slot = key && this.words.slotOf(key);
      if (key) tests.push((task) => task[field] === slot);
    }
    const isAllowed = STATUSES.map((status) => statuses?.includes(status));
    if (statuses) tests.push((task) => isAllowed[task.status] === true);
    if (followsTaskId) tests.push((task) => task.followsTaskId === followsTaskId);
    if (filter.isUndated) tests.push((task) => task.scheduledFor === null);
    if (from) tests.push(({ scheduledFor: day }) => day !== null && day >= from);
    if (to) tests.push(({ scheduledFor: day }) => day !== null && day <= to);
    if (before) tests.push(({ scheduledFor: day }) => day !== null && day < before);
    return tests;
  }
}

function holdsAny(task: IndexedTask, readings: Uint8Array[][]): boolean {
  const { own, customer, machine, technician } = task;
  return readings.some((words) =>
    words.every((marks) => marks[own] || marks[customer] || marks[machine] || marks[technician]),
  );
}
