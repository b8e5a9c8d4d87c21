import { randomUUID } from 'node:crypto';
import { startTestServer } from '@dispatch/api/testing';
import type { SignedIn, Status } from '@dispatch/domain';
import { type Api, type Body, createApi } from '../api/api';
import { createServerClock } from '../time/server-clock';
import { FakeTime } from './fake-time';
import { directAdapter, type TestServer } from './network';

export const PASSWORD = 'a test password';
export const PIN = { lat: 48.2, lon: 11.6 };

/** The real server on fake time, and an admin with a perfect connection to it. */
export class Shop {
  readonly admin: Api;

  private constructor(
    readonly server: TestServer,
    readonly time: FakeTime,
    adminToken: string,
  ) {
    this.admin = this.apiFor(adminToken);
  }

  static async open(options: { listen?: boolean; dataDir?: string } = {}) {
    const time = new FakeTime();
    const env = { REQUESTS_PER_MINUTE: '0' };
    const server = await startTestServer({ now: time.now, env, ...options });
    const { token } = await new Shop(server, time, '').admin.call('setUp', {
      body: {
        token: server.setupToken!,
        name: 'Admin',
        email: 'admin@example.com',
        password: PASSWORD,
      },
    });
    return new Shop(server, time, token);
  }

  apiFor(token: string) {
    return createApi({
      serverUrl: '',
      clock: createServerClock(this.time),
      getToken: () => token,
      adapter: directAdapter(this.server),
    });
  }

  async hire(name = 'Technician A'): Promise<SignedIn> {
    const email = `${randomUUID()}@example.com`;
    const { link } = await this.admin.call('invite', { body: { name, email } });
    const token = new URL(link).searchParams.get('token')!;
    return this.admin.call('acceptInvite', { body: { token, password: PASSWORD } });
  }

  addCustomer() {
    const body = { name: 'Corner Alterations', addressText: '1 Mill Lane', ...PIN };
    return this.admin.call('createCustomer', { body });
  }

  async addTask(technicianId: string, fields: Partial<Body<'createTask'>> = {}) {
    const customerId = fields.customerId ?? (await this.addCustomer()).id;
    const task = await this.admin.call('createTask', {
      body: { customerId, technicianId, type: 'repair', title: 'Skipped stitches', ...fields },
    });
    return task.id;
  }

  task(id: string) {
    return this.admin.call('getTask', { id });
  }

  async edit(id: string, fields: Omit<Body<'editTask'>, 'version'>) {
    const { version } = await this.task(id);
    return this.admin.call('editTask', { id, body: { ...fields, version } });
  }

  move(id: string, toStatus: Status) {
    return this.admin.call('transition', { id, body: { toStatus, note: 'The customer called' } });
  }

  async events(id: string) {
    return (await this.admin.call('listEvents', { id })).events;
  }

  async trail(id: string) {
    return (await this.admin.call('getTrail', { id })).points;
  }

  async liveRow(technicianId: string) {
    const { technicians } = await this.admin.call('listLive');
    return technicians.find((row) => row.technicianId === technicianId);
  }
}
