import {
  foldPhoneForSearch,
  readingsOf,
  type Status,
  STATUSES,
  taskNumberIn,
} from '@dispatch/domain';
import type { TaskFilter } from './task-filter';
import type { ChangedTask } from './changed-tasks';
import { EMPTY_SLOT, type Slot, WordIndex } from './word-index';

const OWNERS = ['customerId', 'machineId', 'technicianId'] as const;
type Owner = (typeof OWNERS)[number];
type Test = (number: number) => boolean;

/** In place of a status. */
const DELETED = -1;

/**
 * Every task's words and the fields that the board filters by, in memory. A task refers to its
 * customer's, machine's and technician's words, so a rename changes one slot.
 */
export class TaskIndex {
  private readonly words = new WordIndex();
  private readonly slotsById: Record<Owner, Map<string, Slot>> = {
    customerId: new Map(),
    machineId: new Map(),
    technicianId: new Map(),
  };
  private readonly technicianNames = new Map<string, string>();
  /** One array for each field, by task number: these are scanned far faster than objects. */
  private readonly slots: Record<Owner | 'own', Slot[]> = {
    own: [],
    customerId: [],
    machineId: [],
    technicianId: [],
  };
  /** Places in `STATUSES`. */
  private readonly statuses: number[] = [];
  private readonly days: (string | null)[] = [];
  private readonly followedIds: (string | null)[] = [];
  /** A list and its counts are asked for together. */
  private lastSearch: { q: string; matches: Uint8Array } | null = null;

  setTechnician(id: string, name: string): void {
    if (this.technicianNames.get(id) === name) return;
    this.technicianNames.set(id, name);
    this.setOwner('technicianId', id, [name]);
  }

  setTask(row: ChangedTask): void {
    const { seq: number, customerId, machineId, technicianId, phone } = row;
    const { slots } = this;
    while (this.statuses.length <= number) {
      for (const column of Object.values(slots)) column.push(EMPTY_SLOT);
      this.statuses.push(DELETED);
      this.days.push(null);
      this.followedIds.push(null);
    }
    const own = [
      row.title,
      row.description,
      row.machineText,
      row.resolutionNote,
      row.closedAddress,
    ];
    const digits = phone && row.customerDeletedAt === null ? foldPhoneForSearch(phone) : null;
    slots.own[number] = this.words.set(slots.own[number] ?? EMPTY_SLOT, own);
    slots.customerId[number] = this.setOwner('customerId', customerId, [
      row.name,
      row.addressText,
      digits,
    ]);
    slots.machineId[number] = this.setOwner('machineId', machineId, [
      row.brand,
      row.model,
      row.serial,
    ]);
    slots.technicianId[number] =
      this.slotOf('technicianId', technicianId) ?? this.setOwner('technicianId', technicianId, []);
    this.statuses[number] = row.deletedAt === null ? STATUSES.indexOf(row.status) : DELETED;
    this.days[number] = row.scheduledFor;
    this.followedIds[number] = row.followsTaskId;
  }

  /** The task whose number the query is, if the filter lets it through. */
  numbered(q: string, filter: TaskFilter): number | null {
    const number = taskNumberIn(q) ?? 0;
    const exists = (this.statuses[number] ?? DELETED) !== DELETED;
    return exists && this.testOf(filter)?.(number) !== false ? number : null;
  }

  /** The numbers of the other matching tasks below `before`, newest first. */
  page(q: string, filter: TaskFilter, limit: number, before = Infinity): number[] {
    const [matches, passes] = [this.search(q), this.testOf(filter)];
    const numbers: number[] = [];
    for (let n = Math.min(before, matches.length) - 1; n > 0 && numbers.length < limit; n--)
      if (matches[n] && (!passes || passes(n))) numbers.push(n);
    return numbers;
  }

  count(q: string, filter: TaskFilter): { status: Status; count: number }[] {
    const [matches, passes, { statuses }] = [this.search(q), this.testOf(filter), this];
    const numbered = this.numbered(q, filter);
    const counts = new Uint32Array(STATUSES.length);
    for (let n = 1; n < matches.length; n++) {
      if (n !== numbered && (!matches[n] || passes?.(n) === false)) continue;
      const place = statuses[n] ?? DELETED;
      counts[place] = (counts[place] ?? 0) + 1;
    }
    return STATUSES.map((status, place) => ({ status, count: counts[place] ?? 0 }));
  }

  private slotOf(owner: Owner, id: string | null): Slot | undefined {
    return id ? this.slotsById[owner].get(id) : EMPTY_SLOT;
  }

  private setOwner(owner: Owner, id: string | null, parts: (string | null)[]): Slot {
    this.lastSearch = null;
    if (!id) return EMPTY_SLOT;
    const slot = this.words.set(this.slotOf(owner, id) ?? EMPTY_SLOT, parts);
    this.slotsById[owner].set(id, slot);
    return slot;
  }

  /** By task number: 1 where the task holds the query's words, and is not the one that it numbers. */
  private search(q: string): Uint8Array {
    if (this.lastSearch?.q === q) return this.lastSearch.matches;
    const matches = new Uint8Array(this.statuses.length);
    for (const words of readingsOf(q)) this.markHolders(words, matches);
    matches[taskNumberIn(q) ?? 0] = 0;
    this.lastSearch = { q, matches };
    return matches;
  }

  private markHolders(words: string[], matches: Uint8Array): void {
    const marksOfWords: Uint8Array[] = [];
    // The longest word rules out the most tasks.
    for (const word of words.toSorted((a, b) => b.length - a.length)) {
      const marks = this.words.holding(word);
      if (!marks) return;
      marksOfWords.push(marks);
    }
    const { statuses } = this;
    const { own, customerId, machineId, technicianId } = this.slots;
    const holds = (marks: Uint8Array | undefined, n: number): unknown =>
      marks &&
      (marks[own[n] as Slot] ||
        marks[customerId[n] as Slot] ||
        marks[machineId[n] as Slot] ||
        marks[technicianId[n] as Slot]);
    for (let n = 1; n < matches.length; n++) {
      let held = 0;
      while (held < marksOfWords.length && holds(marksOfWords[held], n)) held++;
      if (held === marksOfWords.length && statuses[n] !== DELETED) matches[n] = 1;
    }
  }

  /** The same conditions as `filteredTasks` puts in SQL, or null when there are none. */
  private testOf(filter: TaskFilter): Test | null {
    const { statuses, followsTaskId, from, to, before } = filter;
    const tests: Test[] = [];
    const testDay = (test: (day: string) => boolean): unknown =>
      tests.push((n) => typeof this.days[n] === 'string' && test(this.days[n]));
    for (const owner of OWNERS.filter((name) => filter[name])) {
      const slot = this.slotOf(owner, filter[owner] ?? null);
      tests.push((n) => this.slots[owner][n] === slot);
    }
    const places = statuses?.map((status) => STATUSES.indexOf(status));
    if (places) tests.push((n) => places.includes(this.statuses[n] ?? DELETED));
    if (followsTaskId) tests.push((n) => this.followedIds[n] === followsTaskId);
    if (filter.isUndated) tests.push((n) => this.days[n] === null);
    if (from) testDay((day) => day >= from);
    if (to) testDay((day) => day <= to);
    if (before) testDay((day) => day < before);
    return tests.length > 0 ? (n) => tests.every((test) => test(n)) : null;
  }
}
