import { randomBytes } from 'node:crypto';
import { type Api, type Body, createApi, createServerClock } from '@dispatch/client';
import type { Position, SignedIn } from '@dispatch/domain';
import { movedBy } from './drives';
import {
  type CustomerKey,
  CUSTOMERS,
  FACTORY_ROUND,
  FAULTS,
  type Letter,
  LETTERS,
  SHOP_NAME,
} from './sample-day';

export interface Account extends SignedIn {
  password: string;
  api: Api;
}

export interface SampleShop {
  admin: Account;
  technicians: Record<Letter, Account>;
  /** The next fault in turn, on one of the customer's machines. */
  jobFor(customer: CustomerKey, machine?: number): Body<'createTask'>;
}

const newPassword = (): string => randomBytes(6).toString('hex');

async function inTurn<Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key, index: number) => Promise<Value>,
): Promise<Record<Key, Value>> {
  const made = {} as Record<Key, Value>;
  for (const [index, key] of keys.entries()) made[key] = await make(key, index);
  return made;
}

/** Gives an empty server its people, customers and machines through its API, as an owner would. */
export async function openSampleShop(
  serverUrl: string,
  setupToken: string,
  centre: Position,
): Promise<SampleShop> {
  const apiWith = (token?: string): Api =>
    createApi({ serverUrl, clock: createServerClock(), getToken: () => token ?? null });
  // These sign-ins are not the visitor's, who may sign out.
  async function join(signUp: (api: Api, password: string) => Promise<SignedIn>): Promise<Account> {
    const password = newPassword();
    const signedIn = await signUp(apiWith(), password);
    return { ...signedIn, password, api: apiWith(signedIn.token) };
  }

  const admin = await join((api, password) =>
    api.call('setUp', {
      body: { token: setupToken, name: 'Admin', email: 'admin@example.com', password },
    }),
  );

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await admin.api.call('editShop', {
    body: {
      name: SHOP_NAME,
      phone: '+1 202 555 0100',
      lat: centre.lat,
      lon: centre.lon,
      timeZone,
      country: 'GB',
    },
  });

  const technicians = await inTurn(LETTERS, async (letter, index) => {
    const { link } = await admin.api.call('invite', {
      body: {
        name: `Technician ${letter}`,
        email: `technician-${letter.toLowerCase()}@example.com`,
        phone: `+1 202 555 015${index}`,
      },
    });
    const token = new URLSearchParams(new URL(link).hash.slice(1)).get('token') ?? '';
    return join((api, password) => api.call('acceptInvite', { body: { token, password } }));
  });

  const customers = await inTurn(Object.keys(CUSTOMERS) as CustomerKey[], async (key, index) => {
    const [name, addressText, brand, model, northM, eastM] = CUSTOMERS[key];
    const phone = `+1 202 555 01${10 + index}`;
    const { id } = await admin.api.call('createCustomer', {
      body: { name, addressText, phone, ...movedBy(centre, northM, eastM) },
    });
    const isFactory = key === FACTORY_ROUND.customer;
    const machineIds: string[] = [];
    while (machineIds.length < (isFactory ? FACTORY_ROUND.machines : 1)) {
      const serial = isFactory ? `L${101 + machineIds.length}` : null;
      machineIds.push(
        (await admin.api.call('addMachine', { id, body: { brand, model, serial } })).id,
      );
    }
    return { id, machineIds };
  });

  let jobCount = 0;
  return {
    admin,
    technicians,
    jobFor(customer, machine = 0) {
      const { id, machineIds } = customers[customer];
      const turn = customer === FACTORY_ROUND.customer ? 1 : jobCount++ % FAULTS.length;
      const [type, title, description] = FAULTS[turn] ?? FAULTS[0];
      return { customerId: id, machineId: machineIds[machine], type, title, description };
    },
  };
}

export function resolutionFor(title: string): string {
  return FAULTS.find((fault) => fault[1] === title)?.[3] ?? 'Adjusted and tested on scrap fabric';
}
