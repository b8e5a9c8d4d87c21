import { randomUUID } from 'node:crypto';
import type { Role, Status, Task } from '@dispatch/domain';
import { Person, type Target } from './person';

export const PASSWORD = 'a test password';
export const PIN = { lat: 48.137, lon: 11.575 };

const WAY_TO_COMPLETED: Status[] = ['accepted', 'en_route', 'on_site', 'completed'];

/** A record, or its id. */
type Ref = string | { id: string };
const idOf = (ref: Ref) => (typeof ref === 'string' ? ref : ref.id);

export function tokenOf(link: string) {
  return new URLSearchParams(new URL(link).hash.slice(1)).get('token')!;
}

/** The one way to arrange a shop for a test or a benchmark. It uses the API alone. */
export class Shop {
  readonly nobody: Person;

  constructor(readonly admin: Person) {
    this.nobody = new Person(admin.target);
  }

  /** Creates the first admin. */
  static async setUp(target: Target, token: string) {
    const body = { token, name: 'Admin', email: 'admin@example.com', password: PASSWORD };
    return new Person(target, await new Person(target).call('setUp', { body }));
  }

  async invite(
    name = 'Technician A',
    fields: { role?: Role; email?: string; phone?: string } = {},
  ) {
    const email = `${name.toLowerCase().replace(/\W/g, '-').slice(0, 40)}@example.com`;
    const { user, link } = await this.admin.call('invite', { body: { name, email, ...fields } });
    return { ...user, inviteToken: tokenOf(link) };
  }

  async hire(...invitation: Parameters<Shop['invite']>) {
    const body = { token: (await this.invite(...invitation)).inviteToken, password: PASSWORD };
    return new Person(this.admin.target, await this.nobody.call('acceptInvite', { body }));
  }

  setState(member: Ref, state: 'active' | 'disabled') {
    return this.admin.call('setMemberState', { id: idOf(member), body: { state } });
  }

  addCustomer(fields: object = {}) {
    const body = { name: 'Corner Alterations', addressText: '12 Mill Lane', ...PIN, ...fields };
    return this.admin.call('createCustomer', { body });
  }

  /** With a `status`, the technician takes the task that far. */
  async addTask(technician?: Person | string | null, { status, ...fields }: Partial<Task> = {}) {
    const customerId = fields.customerId ?? (await this.addCustomer()).id;
    const technicianId = technician && idOf(technician);
    const task = await this.admin.call('createTask', {
      body: { technicianId, type: 'repair', title: 'Skipped stitches', ...fields, customerId },
    });
    const way = WAY_TO_COMPLETED.slice(0, WAY_TO_COMPLETED.indexOf(status!) + 1);
    return way.length > 0 ? (technician as Person).move(task, ...way) : task;
  }

  addVisit(technician: Person) {
    return this.addTask(technician, { status: 'en_route' });
  }

  task(task: Ref) {
    return this.admin.call('getTask', { id: idOf(task) });
  }

  /** Edits the task as it now stands. */
  async edit(task: Ref, fields: object) {
    const { id, version } = await this.task(task);
    return this.admin.call('editTask', { id, body: { version, ...fields } });
  }

  async move(who: Person, task: Ref, toStatus: Status, note?: string) {
    return (await who.call('transition', { id: idOf(task), body: { toStatus, note } })).task;
  }

  cancel(task: Ref) {
    return this.move(this.admin, task, 'cancelled', 'Customer called');
  }

  events(task: Ref) {
    return this.admin.timeline({ id: idOf(task) });
  }

  async trail(task: Ref) {
    return (await this.admin.call('getTrail', { id: idOf(task) })).points;
  }

  async liveRow(technician?: Ref) {
    const { technicians } = await this.admin.call('listLive');
    return technicians.find((row) => !technician || row.technicianId === idOf(technician));
  }
}

export function pingOf(task: { id: string }, atMs: number, fields: object = {}) {
  const at = new Date(atMs).toISOString();
  return { id: randomUUID(), taskId: task.id, lat: 48.1, lon: 11.5, accuracyM: 8, at, ...fields };
}
