import {
  type Customer,
  describeMachine,
  distanceM,
  formatPosition,
  type ImportedCustomer,
  type ImportProblem,
  type NewCustomer,
  type NewMachine,
  positionOf,
  shorten,
  type SimilarRow,
} from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Sql } from '../../database/database';
import { inBatches } from '../../foundation/batches';
import { isSamePhone } from '../../foundation/phone-numbers';
import { addressKey } from '../address';
import type { FileCustomer } from './group-rows';
import { compact, SAME_PLACE_M } from './matching';
import { type Stored, StoredCustomers } from './stored-customers';

/** What a file would add. Customers who are already there are never changed, but gain machines. */
export interface ImportPlan {
  customers: NewCustomer[];
  machines: { customerId: string; isCustomerNew: boolean; fields: NewMachine }[];
  added: ImportedCustomer[];
  matched: ImportedCustomer[];
  similar: SimilarRow[];
  problems: ImportProblem[];
}

/** The rows that the admin has said are, and are not, the stored customer that they resemble. */
export interface Decisions {
  sameRows?: number[];
  newRows?: number[];
}

const LISTED_MACHINES = 3;
const LISTED_NOTES = 300;

function contactOf({ name, addressText, phone }: NewCustomer | Customer): SimilarRow['stored'] {
  return { name, addressText, phone: phone ?? null };
}

const linesMissing = (notes: string | null | undefined, stored: string | null): string[] =>
  notes?.split(/\r?\n/).filter((line) => !(stored ?? '').includes(line)) ?? [];

/** What the file says of a stored customer that their record does not. */
function newsOf(file: NewCustomer, stored: Customer): string[] {
  const [pin, storedPin] = [positionOf(file), positionOf(stored)];
  return [
    compact(file.name) !== compact(stored.name) && file.name,
    addressKey(file.addressText) !== addressKey(stored.addressText) && file.addressText,
    file.phone && !isSamePhone(file.phone, stored.phone) && file.phone,
    pin && (!storedPin || distanceM(pin, storedPin) > SAME_PLACE_M) && formatPosition(pin),
    ...linesMissing(file.notes, stored.notes),
  ].filter((text) => typeof text === 'string' && text !== '') as string[];
}

function addToPlan(
  plan: ImportPlan,
  { row, fields, machines }: FileCustomer,
  stored?: Stored,
): void {
  const customerId = stored?.customer.id ?? newId();
  if (!stored) plan.customers.push({ ...fields, id: customerId });

  const news = stored ? newsOf(fields, stored.customer) : [];
  const added = machines.flatMap(({ key, fields: machine }) => {
    const same = stored?.unmatchedMachines.get(key)?.shift();
    if (same) news.push(...linesMissing(machine.notes, same.notes));
    else plan.machines.push({ customerId, isCustomerNew: !stored, fields: machine });
    return same ? [] : { model: null, serial: null, ...machine };
  });
  if (news.length > 0)
    plan.problems.push({ row, code: 'not_changed', values: { text: news.join(' | ') } });

  const customer = stored?.customer ?? fields;
  (stored ? plan.matched : plan.added).push({
    row,
    ...contactOf(customer),
    notes: customer.notes ? shorten(customer.notes, LISTED_NOTES) : null,
    hasPin: positionOf(customer) !== null,
    machines: added
      .slice(0, LISTED_MACHINES)
      .map((machine) =>
        [describeMachine(machine), shorten(machine.notes ?? '', LISTED_NOTES)]
          .filter(Boolean)
          .join(' · '),
      ),
    machinesAdded: added.length,
  });
}

export async function planImport(
  sql: Sql,
  customers: FileCustomer[],
  decisions: Decisions,
): Promise<ImportPlan> {
  const storedCustomers = await StoredCustomers.read(sql);
  const [sameRows, newRows] = [new Set(decisions.sameRows), new Set(decisions.newRows)];
  const plan: ImportPlan = {
    customers: [],
    machines: [],
    added: [],
    matched: [],
    similar: [],
    problems: [],
  };
  for await (const batch of inBatches(customers)) {
    for (const customer of batch) {
      const { row, fields } = customer;
      let stored = storedCustomers.takeMatch(customer);
      const near = stored ? undefined : storedCustomers.findSimilar(customer);
      if (near) {
        const isSame = sameRows.has(row) || (near.isLikely && !newRows.has(row));
        plan.similar.push({
          row,
          ...contactOf(fields),
          stored: contactOf(near.stored.customer),
          isSame,
        });
        if (isSame) stored = near.stored;
      }
      addToPlan(plan, customer, stored);
    }
  }
  return plan;
}
