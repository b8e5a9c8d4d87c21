import {
  distanceM,
  formatPosition,
  type ImportProblem,
  LIMITS,
  type NewCustomer,
  newCustomerInput,
  type NewMachine,
  positionOf,
} from '@dispatch/domain';
import { customerKey, machineKey } from './matching';
import type { RowValues } from './read-row';
import { quote, truncate } from './table';

export interface FileCustomer {
  /** The first row that names this customer. */
  row: number;
  key: string;
  /** The id that the file gives, or ''. */
  fileId: string;
  fields: NewCustomer;
  machines: { key: string; fields: NewMachine }[];
}

interface Group {
  customer: FileCustomer;
  notes: Set<string>;
  numberedMachines: Set<string>;
}

const { shape } = newCustomerInput;
const SAME_PLACE_M = 100;
const UNSTORABLE = /[\0\p{Cs}]/gu;

function whyUnusable({ name, addressText }: RowValues): string | null {
  if (!name) return 'This row has no name';
  if (!addressText) return `${quote(name)} has no address`;
  const nameError = shape.name.safeParse(name).error?.issues[0]?.message;
  if (nameError) return `The name ${quote(name)} cannot be saved. ${nameError}`;
  const addressError = shape.addressText.safeParse(addressText).error?.issues[0]?.message;
  return addressError ? `The address of ${quote(name)} cannot be saved. ${addressError}` : null;
}

/** Collects rows into customers: several rows for one customer are several machines. */
export class CustomerGroups {
  readonly problems: ImportProblem[] = [];
  private readonly groups = new Map<string, Group>();
  private above: Group | undefined;

  constructor(private readonly isVerbatim: boolean) {}

  leaveOut(row: number, cause: string): void {
    this.problems.push({ row, message: `Left out: ${cause}` });
    this.above = undefined;
  }

  add(row: number, values: RowValues): void {
    const { name, addressText, phones, machine } = values;
    if (!addressText && name === this.above?.customer.fields.name)
      return this.merge(this.above, row, values);
    // A list with merged cells names each customer once, above their further machines.
    const continued = !name && !addressText && phones.length === 0 && machine && this.above;
    if (continued) {
      const owner = quote(continued.customer.fields.name);
      this.problems.push({ row, message: `This row has no name, so its machine goes to ${owner}` });
      return this.merge(continued, row, values);
    }
    const cause = whyUnusable(values);
    if (cause) return this.leaveOut(row, cause);

    const key = customerKey(values);
    const groupKey = `${key}\n${values.customerId}`;
    this.above = this.groups.get(groupKey) ?? {
      customer: {
        row,
        key,
        fileId: values.customerId,
        fields: { name, addressText },
        machines: [],
      },
      notes: new Set(),
      numberedMachines: new Set(),
    };
    this.groups.set(groupKey, this.above);
    this.merge(this.above, row, values);
  }

  finish(): FileCustomer[] {
    return [...this.groups.values()].map(({ customer, notes }) => {
      const whole = [...notes].join('\n').replace(UNSTORABLE, '');
      const kept = truncate(whole, LIMITS.freeText);
      if (kept !== whole) {
        const message = `Only the first ${LIMITS.freeText} characters of the notes are kept`;
        this.problems.push({ row: customer.row, message });
      }
      return { ...customer, fields: { ...customer.fields, notes: kept || null } };
    });
  }

  private merge(
    { customer, notes, numberedMachines }: Group,
    row: number,
    values: RowValues,
  ): void {
    const { fields, machines } = customer;
    const report = (message: string): void => void this.problems.push({ row, message });
    for (const message of values.problems) report(message);
    for (const note of values.notes) notes.add(note);

    for (const phone of values.phones) {
      fields.phone ??= phone;
      if (phone.replaceAll(' ', '') !== fields.phone.replaceAll(' ', ''))
        notes.add(`Other phone: ${phone}`);
    }

    const { pin, isPinApproximate, machine } = values;
    const firstPin = positionOf(fields);
    if (pin && !firstPin) Object.assign(fields, pin, { isPinApproximate });
    if (pin && firstPin && distanceM(pin, firstPin) > SAME_PLACE_M) {
      notes.add(`Other position: ${formatPosition(pin)}`);
      report(
        `${quote(fields.name)} has another position in an earlier row. This one goes to the notes`,
      );
    }

    if (!machine) return;
    const key = machineKey(machine);
    if (numberedMachines.has(key))
      return report('An earlier row has this machine with this serial number. It is added once');
    if (machine.serial && !this.isVerbatim) numberedMachines.add(key);
    machines.push({ key, fields: machine });
  }
}
