import { isOnVisit, type Ping, type Status } from '@dispatch/domain';
import type { SqlValue } from '@dispatch/client/storage/database';
import type { QueuedStep, WorkState } from '@dispatch/client';
import type { Phone } from '../phone/phone';

export interface WitnessedStep {
  id: string;
  taskId: string;
  toStatus: Status | null;
  note: string | null;
  /** The assignment that was on screen. */
  assignedVersion: number;
  trueAt: number;
  hadSteadyClock: boolean;
}

export interface WitnessedPing extends Ping {
  /** The id of its visit's Start travel. */
  visitId: string;
  trueAt: number;
}

/** Notes what one technician tapped and was shown, and what their phone wrote down. */
export class Witness {
  readonly steps: WitnessedStep[] = [];
  readonly pings: WitnessedPing[] = [];
  /** Steps whose refusal the technician read and dismissed. */
  readonly dismissed = new Set<string>();
  readonly problems: string[] = [];
  /** The clock may be wrong, but it has not jumped. */
  hasSteadyClock = true;
  /** A step is on the disk a moment before it is on the screen. */
  private readonly shown = new Set<string>();
  private atCommit: (() => void)[] = [];

  constructor(private readonly phone: Phone) {}

  /** Call after each start of the app. */
  watchScreen() {
    this.checkProgress(this.phone.state);
    this.phone.app.work.store.subscribe((state) => this.checkProgress(state));
  }

  /** Call with each statement that is about to reach the disk. */
  sawWrite(sql: string, [, , kind, payload]: SqlValue[]) {
    if (sql.startsWith('BEGIN')) this.atCommit = [];
    if (sql === 'COMMIT') for (const note of this.atCommit) note();
    if (kind === 'status') this.sawStep(JSON.parse(String(payload)));
    if (kind === 'ping') this.sawPing(JSON.parse(String(payload)));
  }

  private sawStep({ id, taskId, toStatus, note }: QueuedStep) {
    if (this.steps.some((known) => known.id === id)) return;
    const step = {
      id,
      taskId,
      toStatus,
      note,
      assignedVersion: this.phone.shown(taskId)!.assignedVersion,
      trueAt: this.phone.shop.time.now(),
      hadSteadyClock: this.hasSteadyClock,
    };
    this.atCommit.push(() => this.steps.push(step));
  }

  private sawPing(ping: Ping) {
    const last = this.steps.findLast((step) => step.taskId === ping.taskId && step.toStatus);
    if (!this.phone.tracking.sharingEnabled || !last || !isOnVisit(last.toStatus!)) {
      this.problems.push(`privacy: ping ${ping.id} was recorded off a visit or with sharing off`);
    }
    const start = this.steps.findLast(({ toStatus }) => toStatus === 'en_route');
    const trueAt = this.phone.shop.time.now();
    this.atCommit.push(() => this.pings.push({ ...ping, visitId: start?.id ?? '', trueAt }));
  }

  /** Until the admin steps in, a task shows the status that its technician last tapped. */
  private checkProgress({ tasks, steps }: WorkState) {
    for (const { id } of steps) this.shown.add(id);
    const tapped = this.steps.filter(({ id }) => this.shown.has(id));
    for (const { id, status, assignedVersion, events } of tasks) {
      if (new Set(events.map((event) => event.id)).size < events.length) {
        this.problems.push(`screen: task ${id} showed an entry twice`);
      }
      const last = tapped.findLast((step) => step.taskId === id && step.toStatus);
      const shouldShow = last?.assignedVersion === assignedVersion ? last.toStatus : null;
      const isUntouched = status === 'assigned' || status === 'cancelled';
      if (shouldShow ? status === shouldShow : isUntouched) continue;
      this.problems.push(`screen: task ${id} showed ${status}, not ${shouldShow ?? 'untouched'}`);
    }
  }
}
