import {
  describeMachine,
  distanceM,
  formatPosition,
  type ImportProblem,
  type ImportProblemCode,
  LIMITS,
  type NewCustomer,
  newCustomerInput,
  type NewMachine,
  positionOf,
  truncate,
} from '@dispatch/domain';
import { isSamePhone } from '../../foundation/phone-numbers';
import { compact, customerKey, machineKey, SAME_PLACE_M } from './matching';
import type { RowMachine } from './read-machines';
import type { RowValues } from './read-row';
import { type Row, textOfRow } from './table';

export interface FileCustomer {
  /** The first row that names this customer. */
  row: number;
  key: string;
  /** The id that the file gives, or ''. */
  fileId: string;
  fields: NewCustomer;
  machines: { key: string; fields: NewMachine }[];
}

interface Group extends Omit<FileCustomer, 'machines'> {
  notes: Set<string>;
  unknown: RowValues['unknown'];
  machines: RowMachine[];
  bySerial: Map<string, RowMachine>;
}

const { shape } = newCustomerInput;
const TOTAL = /\b(sub)?total|\bsum(me)?\b|gesamt/i;
const UNSTORABLE = /[\0\p{Cs}]/gu;
/** Of a file with more namesakes than this at one address, only the latest are compared. */
const NAMESAKES = 50;

function whyUnusable({ name, addressText }: RowValues): ImportProblemCode | null {
  if (!name) return 'no_name';
  // A row of totals adds up even the house numbers.
  if (!addressText || (TOTAL.test(name) && !/\p{L}/u.test(addressText))) return 'no_address';
  if (!shape.name.safeParse(name).success)
    return name.length > LIMITS.name ? 'name_too_long' : 'unstorable';
  if (shape.addressText.safeParse(addressText).success) return null;
  return addressText.length > LIMITS.address ? 'address_too_long' : 'unstorable';
}

/** Whether anything says that a row with this group's name is another customer. */
function differs(group: Group, { customerId, pin, unknown }: RowValues): boolean {
  if (customerId && group.fileId) return customerId !== group.fileId;
  const groupPin = positionOf(group.fields);
  if (pin && groupPin && distanceM(pin, groupPin) > SAME_PLACE_M) return true;
  return [...unknown].some(([column, text]) => (group.unknown.get(column) ?? text) !== text);
}

/** Collects rows into customers: several rows for one customer are several machines. */
export class CustomerGroups {
  readonly problems: ImportProblem[] = [];
  private readonly groups: Group[] = [];
  private readonly byKey = new Map<string, Group[]>();
  /** Null where several customers have the name. */
  private readonly byName = new Map<string, Group | null>();
  private above: Group | undefined;

  constructor(private readonly isVerbatim: boolean) {}

  report(row: number, code: ImportProblemCode, text: string): void {
    this.problems.push({ row, code, values: { text } });
  }

  leaveOut(row: Row, code: ImportProblemCode): void {
    this.report(row.number, code, textOfRow(row));
    this.above = undefined;
  }

  add(row: Row, values: RowValues): void {
    const owner = values.addressText ? undefined : this.ownerOf(values);
    if (owner && !values.name) this.report(row.number, 'continued', owner.fields.name);
    const cause = !owner && whyUnusable(values);
    if (cause) return this.leaveOut(row, cause);
    this.above = owner ?? this.groupFor(row.number, values);
    this.merge(this.above, row.number, values);
  }

  finish(): FileCustomer[] {
    return this.groups.map(({ row, key, fileId, fields, notes, machines }) => ({
      row,
      key,
      fileId,
      fields: { ...fields, notes: this.joinNotes(row, notes) },
      machines: machines.map((machine) => {
        const own = { ...machine, notes: this.joinNotes(row, new Set(machine.notes)) };
        return { key: machineKey(own), fields: own };
      }),
    }));
  }

  /** A list may give a customer's address, or also their name, only in the first of their rows. */
  private ownerOf(values: RowValues): Group | undefined {
    const { name, phones, machines } = values;
    const isAbove = name
      ? compact(name) === compact(this.above?.fields.name)
      : phones.length === 0 && machines.length > 0;
    const owner = isAbove ? this.above : name && this.byName.get(compact(name));
    return owner && !differs(owner, values) ? owner : undefined;
  }

  private groupFor(row: number, values: RowValues): Group {
    const { name, addressText, customerId } = values;
    const key = customerKey(values);
    const namesakes = this.byKey.get(key) ?? [];
    const known = namesakes.slice(-NAMESAKES).findLast((group) => !differs(group, values));
    if (known) return known;

    if (namesakes.length > 0 && !customerId) this.report(row, 'kept_apart', name);
    const group: Group = {
      row,
      key,
      fileId: customerId,
      fields: { name, addressText },
      notes: new Set(),
      unknown: new Map(),
      machines: [],
      bySerial: new Map(),
    };
    this.groups.push(group);
    namesakes.push(group);
    this.byKey.set(key, namesakes);
    const nameKey = compact(name);
    this.byName.set(nameKey, this.byName.has(nameKey) ? null : group);
    return group;
  }

  private merge(group: Group, row: number, values: RowValues): void {
    const { fields, notes } = group;
    this.problems.push(...values.problems);
    group.fileId ||= values.customerId;
    for (const [column, text] of values.unknown) group.unknown.set(column, text);
    for (const note of values.notes) notes.add(note);
    for (const { phone, note } of values.phones) {
      fields.phone ??= phone;
      if (phone !== fields.phone && !isSamePhone(phone, fields.phone)) notes.add(note);
    }
    const [{ pin }, first] = [values, positionOf(fields)];
    if (pin && !first) Object.assign(fields, pin);
    if (pin && first && distanceM(pin, first) > SAME_PLACE_M) notes.add(formatPosition(pin));

    for (const machine of values.machines) {
      const key = machineKey(machine);
      const earlier = group.bySerial.get(key);
      if (earlier) {
        earlier.notes.push(...machine.notes);
        this.report(
          row,
          'repeated_machine',
          describeMachine({ model: null, serial: null, ...machine }),
        );
        continue;
      }
      if (machine.serial && !this.isVerbatim) group.bySerial.set(key, machine);
      group.machines.push(machine);
    }
  }

  private joinNotes(row: number, lines: Set<string>): string | null {
    const whole = [...lines].join('\n').replace(UNSTORABLE, '');
    const kept = truncate(whole, LIMITS.freeText);
    // From the start of the line that is cut, so that the report holds each value whole.
    if (kept !== whole) this.report(row, 'notes_cut', whole.slice(kept.lastIndexOf('\n') + 1));
    return kept || null;
  }
}
