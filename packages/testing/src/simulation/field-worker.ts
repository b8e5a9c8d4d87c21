import type { WorkTask } from '@dispatch/client';
import { isHeld, type Rule, rulesFrom, SECOND } from '@dispatch/domain';
import { PIN } from '../shop/shop';
import { UnluckyDevice } from './device';
import { wrongClock } from './faults';

/** What a technician does with one device. */
export class FieldWorker extends UnluckyDevice {
  private fixCount = 0;

  async act() {
    await this.reopenIfNeeded();
    if (!this.phone.isRunning) return;
    const { phone, dice } = this;
    const { work } = phone.app;
    await dice.weighted<() => unknown>([
      [30, () => this.tap()],
      [5, () => this.doWholeJob()],
      [2, () => this.meetFilter()],
      [5, () => this.writeNote()],
      [phone.state.visit ? 16 : 2, () => this.drive()],
      [12, () => void work.refresh()],
      [4, () => void work.retryNow()],
      [8, () => this.changeWeather()],
      [5, () => (this.mishap = { kind: 'kill', writesLeft: dice.int(0, 12) })],
      [2, () => (this.mishap = { kind: 'failed write', writesLeft: dice.int(0, 12) })],
      [2, () => phone.kill()],
      [1, () => this.jumpClock()],
      [1, () => this.loseSignIn()],
      [1, () => this.toggleSharing()],
      [2, () => this.dismissNotice()],
    ])();
  }

  private async tap() {
    const { phone, dice } = this;
    const choices = phone.state.tasks.flatMap((task) =>
      rulesFrom(task.status, 'technician').map((rule) => {
        const isDetour = rule.action === 'decline' || rule.action === 'pause';
        return [isDetour ? 1 : 3, { task, rule }] as const;
      }),
    );
    if (choices.length === 0) return void phone.app.work.refresh();
    await this.take(dice.weighted(choices));
  }

  private async take({ task, rule }: { task: WorkTask; rule: Rule }) {
    const { phone, dice } = this;
    const note = rule.note && `Reason ${dice.int(0, 1e9)}`;
    const tap = { taskId: task.id, from: task.status, toStatus: rule.to, note };
    for (let taps = dice.percent(10) ? 2 : 1; taps > 0 && phone.isRunning; taps--) {
      await this.queue(`tap ${rule.action}`, () => phone.app.work.takeStep(tap));
    }
    if (rule.action === 'start_travel') await this.drive();
  }

  /** In a basement: from where the task stands to its completion, with no signal. */
  async doWholeJob() {
    await this.reopenIfNeeded();
    const { visit, tasks } = this.phone.state;
    const id = (visit ?? this.dice.pick(tasks.filter(({ status }) => isHeld(status))))?.id ?? '';
    this.weather = 'offline';
    await this.takeInTurn(id, ['accept', 'start_travel', 'arrive', 'complete']);
    await this.phone.shop.time.pass(15 * SECOND);
    return id;
  }

  /** Back in the van, with this device: sets off to a task other than the one just done. */
  async setOffAfter(doneId: string) {
    await this.reopenIfNeeded();
    const next = this.phone.state.tasks.find(({ id, status }) => id !== doneId && isHeld(status));
    this.weather = 'good';
    if (next) await this.takeInTurn(next.id, ['accept', 'start_travel']);
  }

  /** Finds a good signal, learns what is new, and drives on. */
  async catchUp() {
    await this.reopenIfNeeded();
    this.weather = 'good';
    if (this.phone.isRunning) void this.phone.app.work.retryNow();
    await this.drive();
    await this.drive();
  }

  private async takeInTurn(id: string, actions: Rule['action'][]) {
    const { phone } = this;
    for (const action of actions) {
      const task = phone.isRunning ? phone.shown(id) : undefined;
      const rule =
        task && rulesFrom(task.status, 'technician').find((each) => each.action === action);
      if (task && rule) await this.take({ task, rule });
    }
  }

  /** One task's note is blocked on a network that is otherwise good. Another's must get through. */
  private async meetFilter() {
    const { phone } = this;
    const [first, second] = phone.state.tasks;
    if (!first || !second || this.mishap || phone.state.steps.length > 0) return;
    this.record('filter');
    this.weather = 'good';
    this.filteredId = first.id;
    await this.writeNote(first);
    await this.writeNote(second);
    await phone.shop.time.pass(45 * SECOND);
    const { steps, restore } = phone.state;
    if (!phone.authLoss && !restore && steps.some(({ taskId }) => taskId === second.id)) {
      this.witness.problems.push("blocked: one task's note held up another's");
    }
    this.filteredId = null;
  }

  private async writeNote(task = this.dice.pick(this.phone.state.tasks)) {
    const note = `Note ${this.dice.int(0, 1e9)}`;
    if (task) await this.queue('note', () => this.phone.app.work.addNote(task.id, note));
  }

  private async drive() {
    const { phone } = this;
    for (let left = this.dice.int(1, 5); left > 0; left--) {
      await phone.shop.time.pass(2 * SECOND);
      if (!phone.isRunning) return;
      const fix = phone.fixAt({ lat: PIN.lat + ++this.fixCount * 0.0005, lon: PIN.lon }, null);
      await this.unlessKilled(phone.app.tracker.record([fix]));
    }
  }

  private jumpClock() {
    this.record('clock jump');
    this.witness.hasSteadyClock = false;
    this.phone.skewMs = wrongClock(this.dice, this.phone.shop.time.now());
  }

  private async loseSignIn() {
    this.record('401');
    await this.phone.expireToken().catch(() => undefined);
  }

  private async toggleSharing() {
    await this.unlessKilled(this.phone.app.tracker.setSharing(!this.phone.tracking.sharingEnabled));
  }

  private async dismissNotice() {
    const notice = this.dice.pick(this.phone.state.notices);
    if (!notice) return;
    for (const { id } of notice.steps) this.witness.dismissed.add(id);
    await this.unlessKilled(this.phone.app.work.dismissNotices([notice.id]));
  }
}
