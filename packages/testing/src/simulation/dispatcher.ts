import assert from 'node:assert/strict';
import { isDeletable, isHeld, isOpen, type Task, type TaskEvent } from '@dispatch/domain';
import { PIN } from '../shop/shop';
import type { TimedShop } from '../phone/timed-shop';
import type { Dice } from './dice';

/** An admin who keeps changing their mind. */
export class Dispatcher {
  readonly taskIds: string[] = [];
  /** A task's timeline at each of its deletions, since the API then no longer shows it. */
  readonly deleted = new Map<string, TaskEvent[][]>();
  private readonly customerIds: string[] = [];
  private disabledId: string | null = null;

  constructor(
    private readonly shop: TimedShop,
    private readonly technicianIds: string[],
    private readonly dice: Dice,
    private readonly record: (event: string) => void,
  ) {}

  async begin() {
    for (let count = 0; count < 2; count++)
      this.customerIds.push((await this.shop.addCustomer()).id);
    for (const id of [this.technicianIds[0]!, ...this.technicianIds]) await this.create(id);
  }

  async act() {
    const { dice, shop } = this;
    if (this.disabledId) return this.enableAll();
    const task = await this.find(dice.pick(this.taskIds)!);
    const technicianId = dice.pick(this.technicianIds)!;
    if (!task || task.status === 'completed') return this.create(technicianId);

    const { id, status } = task;
    let { version } = task;
    const edit = async (fields: object) => {
      ({ version } = await shop.admin.call('editTask', { id, body: { ...fields, version } }));
    };
    const awayAndBack = async () => {
      await edit({ technicianId: this.technicianIds.find((other) => other !== task.technicianId) });
      await edit({ technicianId: task.technicianId });
    };
    const movePin = () =>
      shop.admin.call('editCustomer', {
        id: task.customerId,
        body: { ...PIN, lat: PIN.lat + dice.int(1, 999) / 1e4 },
      });
    const customerId = this.customerIds.find((other) => other !== task.customerId);
    const [ifOpen, ifHeld] = [Number(isOpen(status)), Number(isHeld(status))];

    const [name, change] = dice.weighted<[string, () => Promise<unknown>]>([
      [8 * ifOpen, ['edit', () => edit({ title: `Job ${dice.int(100, 999)}` })]],
      [3, ['move the pin', movePin]],
      [2, ['note', () => shop.admin.call('addNote', { id, body: { note: 'Ring first' } })]],
      [status === 'unassigned' ? 40 : 3 * ifHeld, ['assign', () => edit({ technicianId })]],
      [2 * ifHeld, ['reassign and back', awayAndBack]],
      [ifHeld, ['change the customer', () => edit({ customerId })]],
      [ifHeld, ['clear', () => edit({ technicianId: null })]],
      [4 * ifOpen, ['cancel', () => shop.cancel(id)]],
      [ifOpen, ['cancel and delete', () => shop.cancel(id).then(() => this.delete(id))]],
      [
        status === 'cancelled' ? 12 : 0,
        ['reopen', () => shop.move(shop.admin, id, 'unassigned', 'Customer called')],
      ],
      [isDeletable(status) ? 6 : 0, ['delete', () => this.delete(id)]],
      [1, ['disable', () => this.shop.setState((this.disabledId = technicianId), 'disabled')]],
    ]);
    this.record(`admin: ${name}`);
    await change();
  }

  async enableAll() {
    if (this.disabledId) await this.shop.setState(this.disabledId, 'active');
    this.disabledId = null;
  }

  /** Null while the task is deleted. */
  async find(id: string): Promise<Task | null> {
    const { status, body } = await this.shop.admin.try('getTask', { id });
    if (status === 404 && this.deleted.has(id)) return null;
    assert.equal(status, 200);
    return body;
  }

  private async create(technicianId: string) {
    const customerId = this.dice.pick(this.customerIds);
    // The phone lists tasks by age, and by id where they are as old; ids are not seeded.
    await this.shop.time.pass(1);
    this.taskIds.push((await this.shop.addTask(technicianId, { customerId })).id);
  }

  private async delete(id: string) {
    this.deleted.set(id, [...(this.deleted.get(id) ?? []), await this.shop.events(id)]);
    await this.shop.admin.call('deleteTask', { id });
  }
}
