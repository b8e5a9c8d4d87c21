import type { ImportedCustomer, NewCustomer, NewMachine } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Sql } from '../../database/database';
import { inBatches } from '../../foundation/batches';
import { allCustomers } from '../all-customers';
import type { FileCustomer } from './group-rows';
import { customerKey, machineKey } from './matching';

/** What a file would add. Customers who are already there are never changed, but gain machines. */
export interface ImportPlan {
  customers: NewCustomer[];
  machines: { customerId: string; isCustomerNew: boolean; fields: NewMachine }[];
  added: ImportedCustomer[];
  matched: ImportedCustomer[];
}

interface Stored {
  id: string;
  hasPin: boolean;
  /** How many machines with each key no row has matched yet. */
  machines: Map<string, number>;
  isMatched: boolean;
}

async function readStored(sql: Sql): Promise<Record<'byId' | 'byKey', Map<string, Stored[]>>> {
  const [byId, byKey] = [new Map<string, Stored[]>(), new Map<string, Stored[]>()];
  for await (const [customer, machines] of allCustomers(sql)) {
    const { id, lat } = customer;
    const stored: Stored = { id, hasPin: lat !== null, machines: new Map(), isMatched: false };
    for (const key of machines.map(machineKey))
      stored.machines.set(key, (stored.machines.get(key) ?? 0) + 1);
    const key = customerKey(customer);
    byId.set(id, [stored]);
    if (!byKey.get(key)?.push(stored)) byKey.set(key, [stored]);
  }
  return { byId, byKey };
}

function isNewMachine(stored: Stored | undefined, key: string): boolean {
  const unmatched = stored?.machines.get(key) ?? 0;
  if (unmatched > 0) stored?.machines.set(key, unmatched - 1);
  return unmatched === 0;
}

export async function planImport(sql: Sql, customers: FileCustomer[]): Promise<ImportPlan> {
  const { byId, byKey } = await readStored(sql);
  const plan: ImportPlan = { customers: [], machines: [], added: [], matched: [] };
  for await (const batch of inBatches(customers)) {
    for (const { row, key, fileId, fields, machines } of batch) {
      // Each stored customer matches once, so that two of one name and address stay two.
      const stored = [byId.get(fileId), byKey.get(key)]
        .map((candidates) => candidates?.find(({ isMatched }) => !isMatched))
        .find(Boolean);
      const customerId = stored?.id ?? newId();
      if (stored) stored.isMatched = true;
      else plan.customers.push({ ...fields, id: customerId });

      const newMachines = machines.filter((machine) => isNewMachine(stored, machine.key));
      for (const machine of newMachines)
        plan.machines.push({ customerId, isCustomerNew: !stored, fields: machine.fields });
      (stored ? plan.matched : plan.added).push({
        row,
        name: fields.name,
        addressText: fields.addressText,
        phone: fields.phone ?? null,
        hasPin: stored?.hasPin ?? fields.lat !== undefined,
        machinesAdded: newMachines.length,
      });
    }
  }
  return plan;
}
