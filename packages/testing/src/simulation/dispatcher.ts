import assert from 'node:assert/strict';
import { canAcceptWork, isDeletable, isHeld, isOpen, type Task } from '@dispatch/domain';
import type { TimedShop } from '../phone/timed-shop';
import { PIN } from '../shop/shop';
import type { Dice } from './dice';
import { readAssignments } from './records';

type Choice = [weight: number, [name: string, act: () => Promise<unknown>]];

/** An admin who keeps changing their mind, and who may have to restore the server. */
export class Dispatcher {
  readonly taskIds: string[] = [];
  /** For every assignment id there has been, the timeline entry that began the assignment. */
  readonly assignments = new Map<string, string>();
  readonly restoredAt: number[] = [];
  private readonly customerIds: string[] = [];
  isRestoreConfirmed = true;
  private isSomeoneDisabled = false;
  private restoreBackup?: () => Promise<void>;

  constructor(
    private readonly shop: TimedShop,
    private readonly technicianIds: string[],
    private readonly dice: Dice,
    private readonly record: (event: string) => void,
  ) {}

  async begin() {
    // Histories share a server, and an earlier one's confirmation would still hold.
    const { db } = this.shop.server.context;
    await db.write((sql) => sql.updateTable('restoreState').set({ confirmedAt: null }).execute());
    for (let count = 0; count < 2; count++)
      this.customerIds.push((await this.shop.addCustomer()).id);
    for (const id of [this.technicianIds[0]!, ...this.technicianIds]) await this.create(id);
    await this.noteAssignments();
  }

  async act() {
    if (this.isSomeoneDisabled) return this.enableAll();
    const task = await this.find(this.dice.pick(this.taskIds)!);
    const technicianId = this.dice.pick(this.technicianIds)!;
    if (!task || task.status === 'completed') await this.create(technicianId);
    else if (!(await this.acceptWork(task))) {
      const [name, change] = this.dice.weighted(this.choicesFor(task, technicianId));
      this.record(`admin: ${name}`);
      await change();
    }
    await this.noteAssignments();
  }

  async cancelTrip(id: string) {
    const task = await this.find(id);
    if (!task || !isHeld(task.status)) return;
    this.record('admin: cancel a trip after a backup');
    await this.shop.cancel(id);
    await this.noteAssignments();
  }

  async backUp() {
    this.record('backup');
    this.restoreBackup = await this.shop.backUp();
  }

  async restore() {
    this.record('restore');
    await this.restoreBackup!();
    this.restoredAt.push(this.shop.time.now());
    this.isRestoreConfirmed = false;
    await this.enableAll();
  }

  /** Resolves to the names of those whose phones had told the admins. */
  async confirmRestore() {
    this.record('admin: confirm the restore');
    const { notice } = await this.shop.admin.call('getRestoreNotice');
    await this.shop.admin.call('confirmRestore');
    this.isRestoreConfirmed = true;
    return notice?.technicianNames ?? [];
  }

  async enableAll() {
    for (const id of this.technicianIds) await this.shop.setState(id, 'active');
    this.isSomeoneDisabled = false;
  }

  private choicesFor(task: Task, technicianId: string): Choice[] {
    const { dice, shop } = this;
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
    const remove = () => shop.admin.call('deleteTask', { id });
    const disable = () => {
      this.isSomeoneDisabled = true;
      return shop.setState(technicianId, 'disabled');
    };
    const customerId = this.customerIds.find((other) => other !== task.customerId);
    const [ifOpen, ifHeld] = [Number(isOpen(status)), Number(isHeld(status))];

    return [
      [8 * ifOpen, ['edit', () => edit({ title: `Job ${dice.int(0, 1e9)}` })]],
      [3, ['move the pin', movePin]],
      [2, ['note', () => shop.admin.call('addNote', { id, body: { note: 'Ring first' } })]],
      [status === 'unassigned' ? 40 : 3 * ifHeld, ['assign', () => edit({ technicianId })]],
      [2, ['create', () => this.create(technicianId)]],
      [2, ['move several to a technician', () => this.moveSeveral({ technicianId })]],
      [
        2,
        [
          'move several to a day',
          () => this.moveSeveral({ scheduledFor: `2031-01-1${dice.int(0, 9)}` }),
        ],
      ],
      [2 * ifHeld, ['reassign and back', awayAndBack]],
      [2 * ifHeld, ['change the customer', () => edit({ customerId })]],
      [ifHeld, ['clear', () => edit({ technicianId: null })]],
      [4 * ifOpen, ['cancel', () => shop.cancel(id)]],
      [ifOpen, ['cancel and delete', () => shop.cancel(id).then(remove)]],
      [
        status === 'cancelled' ? 12 : 0,
        ['reopen', () => shop.move(shop.admin, id, 'unassigned', 'Customer called')],
      ],
      [isDeletable(status) ? 6 : 0, ['delete', remove]],
      [1, ['disable', disable]],
    ];
  }

  /** Some of the versions are out of date, as on a board that a technician has overtaken. */
  private async moveSeveral(change: { technicianId?: string; scheduledFor?: string }) {
    const tasks = [];
    for (const id of this.taskIds.filter(() => this.dice.percent(70))) {
      const task = await this.find(id);
      if (task) tasks.push({ id, version: task.version - Number(this.dice.percent(15)) });
    }
    if (tasks.length === 0) return;
    const { moved, refused } = await this.shop.admin.call('moveTasks', {
      body: { tasks, ...change },
    });
    assert.equal(moved.length + refused.length, tasks.length);
    for (const task of moved) assert.deepEqual({ ...task, ...change }, task);
  }

  /** Resolves to whether there was a refused completion to accept. */
  private async acceptWork(task: Task) {
    const { id, version } = task;
    const work = (await this.shop.events(id)).find((event) => canAcceptWork(task, event));
    if (!work) return false;
    this.record('admin: accept work');
    const done = await this.shop.admin.call('acceptWork', {
      id,
      body: { version, eventId: work.id },
    });
    assert.deepEqual(
      [done.status, done.technicianId, done.resolutionNote, done.completedAt],
      ['completed', work.byUserId, work.note, work.at],
    );
    return true;
  }

  /** Null while the task is deleted, or lost in a restore. */
  private async find(id: string): Promise<Task | null> {
    const { status, body } = await this.shop.admin.try('getTask', { id });
    return status === 404 ? null : body;
  }

  private async create(technicianId: string) {
    const customerId = this.dice.pick(this.customerIds);
    // The phone lists tasks by age, and by id where they are as old; ids are not seeded.
    await this.shop.time.pass(1);
    // With the same title, it would be taken for a lost task that was entered again.
    const title = `Task ${this.taskIds.length}`;
    this.taskIds.push((await this.shop.addTask(technicianId, { customerId, title })).id);
  }

  private async noteAssignments() {
    for (const { assignmentId, entryId } of await readAssignments(this.shop, this.taskIds)) {
      this.assignments.set(assignmentId, entryId);
    }
  }
}
