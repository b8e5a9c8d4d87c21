import { randomUUID } from 'node:crypto';
import type { Role, SignedIn, Task } from '@dispatch/domain';
import { Person, type Target } from './person';

export const PASSWORD = 'a test password';
export const PIN = { lat: 48.2, lon: 11.6 };

export function tokenOf(link: string) {
  return new URL(link).searchParams.get('token')!;
}

function signedIn(target: Target, { token, user }: SignedIn) {
  return new Person(target, token, user.id, user.email);
}

/** Sets the scene for a test, through the API alone. */
export class Shop {
  readonly nobody: Person;

  constructor(readonly admin: Person) {
    this.nobody = new Person(admin.target);
  }

  static async setUp(target: Target, token: string) {
    const body = { token, name: 'Admin', email: 'admin@example.com', password: PASSWORD };
    return signedIn(target, await new Person(target).call('setUp', { body }));
  }

  async hire(name = 'Technician A', role: Role = 'technician') {
    const email = `${name.toLowerCase().replace(/\W/g, '-')}@example.com`;
    const { link } = await this.admin.call('invite', { body: { name, email, role } });
    const body = { token: tokenOf(link), password: PASSWORD };
    return signedIn(this.admin.target, await this.nobody.call('acceptInvite', { body }));
  }

  setState(member: { id: string }, state: 'active' | 'disabled') {
    return this.admin.call('setMemberState', { id: member.id, body: { state } });
  }

  addCustomer(fields: object = {}) {
    const body = { name: 'Corner Alterations', addressText: '12 Mill Lane', ...PIN, ...fields };
    return this.admin.call('createCustomer', { body });
  }

  async addTask(technician?: Person, fields: Partial<Task> = {}) {
    const customerId = fields.customerId ?? (await this.addCustomer()).id;
    const body = { customerId, type: 'repair', title: 'Skipped stitches', ...fields };
    return this.admin.call('createTask', { body: { technicianId: technician?.id, ...body } });
  }

  async addVisit(technician: Person) {
    return technician.move(await this.addTask(technician), 'accepted', 'en_route');
  }

  reload(task: { id: string }) {
    return this.admin.call('getTask', { id: task.id });
  }

  /** Edits the task as it now stands. */
  async edit(task: { id: string }, fields: object) {
    const { version } = await this.reload(task);
    return this.admin.call('editTask', { id: task.id, body: { version, ...fields } });
  }
}

export function pingOf(task: { id: string }, atMs: number, fields: object = {}) {
  const at = new Date(atMs).toISOString();
  return { id: randomUUID(), taskId: task.id, lat: 48.1, lon: 11.5, accuracyM: 8, at, ...fields };
}
