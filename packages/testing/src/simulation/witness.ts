import type { QueuedStep, WorkState } from '@dispatch/client';
import type { SqlValue } from '@dispatch/client/storage/database';
import { isOnVisit, type Ping, type Status } from '@dispatch/domain';
import type { Phone } from '../phone/phone';

export interface WitnessedStep {
  id: string;
  taskId: string;
  fromStatus: Status | null;
  toStatus: Status | null;
  note: string | null;
  /** The assignment and the customer that were on screen. */
  assignmentId: string;
  customerId: string;
  /** By the device's clock. */
  at: number;
  trueAt: number;
  hadSteadyClock: boolean;
}

export interface WitnessedPing extends Ping {
  /** The id of its visit's Start travel. */
  visitId: string;
  trueAt: number;
}

/** Notes what was tapped and shown on one device, and what the device wrote down. */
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
  /** The visit that a tap here began or went on with, until it leaves the screen. */
  private tappedVisitTaskId: string | null = null;
  private atCommit: (() => void)[] = [];

  constructor(
    private readonly phone: Phone,
    private readonly isOnlyDevice: boolean,
  ) {}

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

  private sawStep({ id, taskId, fromStatus, toStatus, note, at }: QueuedStep) {
    if (this.steps.some((known) => known.id === id)) return;
    const { assignmentId, customerId } = this.phone.shown(taskId)!;
    const step = {
      ...{ id, taskId, fromStatus, toStatus, note, assignmentId, customerId },
      at: Date.parse(at),
      trueAt: this.phone.shop.time.now(),
      hadSteadyClock: this.hasSteadyClock,
    };
    this.atCommit.push(() => {
      this.steps.push(step);
      if (toStatus && isOnVisit(toStatus)) this.tappedVisitTaskId = taskId;
    });
  }

  private sawPing(ping: Ping) {
    const { sharingEnabled, visit } = this.phone.tracking;
    if (!sharingEnabled || this.phone.state.visit?.id !== ping.taskId) {
      this.problems.push(`privacy: ping ${ping.id} was recorded off a visit or with sharing off`);
    }
    if (this.tappedVisitTaskId !== ping.taskId)
      this.problems.push(`unasked: ping ${ping.id} was recorded with no tap that began its visit`);
    const trueAt = this.phone.shop.time.now();
    this.atCommit.push(() => this.pings.push({ ...ping, visitId: visit?.id ?? '', trueAt }));
  }

  /** A restore can reopen an earlier visit, for which the one-visit rule then refuses a later one. */
  private wasHeldBack(taskId: string) {
    return this.phone.network
      .sent(`${taskId}/transition`)
      .some(({ answer }) => String(answer?.data).includes('visit_in_progress'));
  }

  /** Or a later start ends the reopened visit. */
  private hasSetOffSince(assignmentId: string) {
    const last = this.steps.findLast(({ toStatus }) => toStatus && isOnVisit(toStatus));
    const own = this.steps.findLast((step) => step.assignmentId === assignmentId && step.toStatus);
    return last !== own && !!own && isOnVisit(own.toStatus!);
  }

  /** Until someone else steps in, a task shows the status last tapped, also through a restore. */
  private checkProgress({ tasks, steps, visit }: WorkState) {
    if (visit?.id !== this.tappedVisitTaskId) this.tappedVisitTaskId = null;
    for (const { id } of steps) this.shown.add(id);
    const tapped = this.steps.filter(({ id, toStatus }) => toStatus && this.shown.has(id));
    for (const { id, status, assignmentId, events } of tasks) {
      if (new Set(events.map((event) => event.id)).size < events.length) {
        this.problems.push(`screen: task ${id} showed an entry twice`);
      }
      const shouldShow = tapped.findLast((step) => step.assignmentId === assignmentId)?.toStatus;
      const isUntouched = ['assigned', 'cancelled', 'completed'].includes(status);
      if (!this.isOnlyDevice || (shouldShow ? status === shouldShow : isUntouched)) continue;
      if (this.wasHeldBack(id) || (status === 'accepted' && this.hasSetOffSince(assignmentId)))
        continue;
      this.problems.push(`screen: task ${id} showed ${status}, not ${shouldShow ?? 'untouched'}`);
    }
  }
}
