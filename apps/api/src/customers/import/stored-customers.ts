import type { Customer, Machine } from '@dispatch/domain';
import type { Sql } from '../../database/database';
import { isSamePhone, phoneKey } from '../../foundation/phone-numbers';
import { type Address, isSameHouse, readAddress } from '../address';
import { allCustomers } from '../all-customers';
import type { FileCustomer } from './group-rows';
import { compact, customerKey, machineKey } from './matching';

export interface Stored {
  customer: Customer;
  key: string;
  /** By their key: those that no row has matched yet. */
  unmatchedMachines: Map<string, Machine[]>;
  isMatched: boolean;
  address?: Address;
}

/** A chain may have thousands of branches with one name or number. */
const COMPARED = 50;

function append<Item>(map: Map<string, Item[]>, key: string, item: Item): void {
  if (!map.get(key)?.push(item)) map.set(key, [item]);
}

/** The shop's customers, by each thing that a row of a file can share with one. */
export class StoredCustomers {
  private readonly byId = new Map<string, Stored[]>();
  private readonly byKey = new Map<string, Stored[]>();
  private readonly byName = new Map<string, Stored[]>();
  private readonly byPhone = new Map<string, Stored[]>();

  static async read(sql: Sql): Promise<StoredCustomers> {
    const all = new StoredCustomers();
    for await (const [customer, machines] of allCustomers(sql)) {
      const key = customerKey(customer);
      const stored: Stored = { customer, key, unmatchedMachines: new Map(), isMatched: false };
      for (const machine of machines)
        append(stored.unmatchedMachines, machineKey(machine), machine);
      append(all.byId, customer.id, stored);
      append(all.byKey, key, stored);
      append(all.byName, compact(customer.name), stored);
      if (phoneKey(customer.phone)) append(all.byPhone, phoneKey(customer.phone), stored);
    }
    return all;
  }

  /** Each stored customer matches once, so that two of one name and address stay two. */
  takeMatch({ fileId, key }: FileCustomer): Stored | undefined {
    const stored = [this.byId.get(fileId), this.byKey.get(key)]
      .map((candidates) => candidates?.find(({ isMatched }) => !isMatched))
      .find(Boolean);
    if (stored) stored.isMatched = true;
    return stored;
  }

  /** One who shares two of name, house and phone. Only name and house make it likely. */
  findSimilar({ fields, key }: FileCustomer): { stored: Stored; isLikely: boolean } | undefined {
    const name = compact(fields.name);
    const candidates = [this.byName.get(name), this.byPhone.get(phoneKey(fields.phone))].flatMap(
      (list) => list?.slice(0, COMPARED) ?? [],
    );
    if (candidates.length === 0) return undefined;
    const address = readAddress(fields.addressText);
    const similar = candidates.flatMap((stored) => {
      const { customer } = stored;
      const sameName = compact(customer.name) === name;
      const sameHouse = isSameHouse(
        address,
        (stored.address ??= readAddress(customer.addressText)),
      );
      const shared = [sameName, sameHouse, isSamePhone(fields.phone, customer.phone)];
      // One with the same key was taken by an earlier row, which the file tells from this one.
      const isLikely = sameName && sameHouse && !stored.isMatched && stored.key !== key;
      return shared.filter(Boolean).length > 1 ? { stored, isLikely } : [];
    });
    return similar.find(({ isLikely }) => isLikely) ?? similar[0];
  }
}
