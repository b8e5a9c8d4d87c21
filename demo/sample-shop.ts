import { randomBytes, randomInt } from 'node:crypto';
import { type Api, type Body, createApi, createServerClock } from '@dispatch/client';
import type { Position, SignedIn, Task } from '@dispatch/domain';
import { movedBy } from './drives';

/** Name, address, machine brand and model, and metres north and east of the shop. */
const CUSTOMERS = [
  ['Corner Alterations', '12 Mill Lane', 'Juki', 'DDL-8700', 900, -600],
  ['Harbour Sailmakers', '3 Quay Road', 'Pfaff', '1245', -1100, 800],
  ['Northgate School of Fashion', '88 College Street', 'Bernina', '335', 1400, 500],
  ['Oak Street Upholstery', '41 Oak Street', 'Consew', '206RB', -500, -1300],
  ['Patchwork Studio', '7 Market Square', 'Janome', 'MC6700P', 300, 1200],
  ['Riverside Bridal', '150 River Walk', 'Brother', 'PQ1500SL', -1300, -200],
] as const;

const JOBS = [
  ['repair', 'Skipped stitches on heavy fabric', 'Worst on seams with four layers.'],
  ['maintenance', 'Yearly service', 'Clean, oil and check the timing.'],
  ['repair', 'Upper thread keeps breaking', 'Began after a needle broke.'],
  ['repair', 'Motor hums but does not turn', 'The handwheel moves freely.'],
  ['maintenance', 'Replace the drive belt', 'The belt is on the shelf in the workshop.'],
] as const;

export interface Account extends SignedIn {
  password: string;
}

export interface SampleShop {
  admin: Account;
  api: Api;
  hire(letter: string): Promise<Account>;
  /** A task for the given customer, or else for the next one in turn. */
  addJob(fields?: Partial<Body<'createTask'>>): Promise<Task>;
}

const newPassword = (): string => randomBytes(6).toString('hex');

/** Fills an empty server through its API, as an owner would on the first day. */
export async function openSampleShop(
  serverUrl: string,
  setupToken: string,
  centre: Position,
): Promise<SampleShop> {
  const password = newPassword();
  const clock = createServerClock();
  const admin = await createApi({ serverUrl, clock }).call('setUp', {
    body: { token: setupToken, name: 'Admin', email: 'admin@example.com', password },
  });
  // The sign-in that makes new jobs is not the visitor's, who may sign out.
  const api = createApi({ serverUrl, clock, getToken: () => admin.token });

  const machines: { customerId: string; machineId: string }[] = [];
  for (const [index, [name, addressText, brand, model, northM, eastM]] of CUSTOMERS.entries()) {
    const { id } = await api.call('createCustomer', {
      body: {
        name,
        addressText,
        phone: `+1 202 555 010${index}`,
        ...movedBy(centre, northM, eastM),
      },
    });
    const machine = await api.call('addMachine', { id, body: { brand, model } });
    machines.push({ customerId: id, machineId: machine.id });
  }

  let jobCount = 0;
  return {
    admin: { ...admin, password },
    api,
    async hire(letter) {
      const { link } = await api.call('invite', {
        body: {
          name: `Technician ${letter}`,
          email: `technician-${letter.toLowerCase()}@example.com`,
          phone: `+1 202 555 01${randomInt(10, 100)}`,
        },
      });
      const body = {
        token: new URL(link).searchParams.get('token') ?? '',
        password: newPassword(),
      };
      return { ...(await api.call('acceptInvite', { body })), password: body.password };
    },
    addJob(fields = {}) {
      const [type, title, description] = JOBS[jobCount % JOBS.length] ?? JOBS[0];
      const target = fields.customerId ? null : machines[jobCount % machines.length];
      jobCount += 1;
      // Sweden writes its days as the API does.
      const scheduledFor = new Date(clock.now()).toLocaleDateString('sv');
      return api.call('createTask', {
        body: { customerId: '', type, title, description, scheduledFor, ...target, ...fields },
      });
    },
  };
}
