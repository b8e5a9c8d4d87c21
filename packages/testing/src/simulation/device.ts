import type { StepResult } from '@dispatch/client';
import { FATES } from '../phone/network';
import type { Phone } from '../phone/phone';
import type { Dice } from './dice';
import { type Fault, faultFor, type Weather, WEATHERS, wrongClock } from './faults';
import { Witness } from './witness';

/** A watched phone with a bad network, a failing disk and an app that dies. */
export class UnluckyDevice {
  readonly witness: Witness;
  protected weather: Weather = 'good';
  protected mishap: { kind: 'kill' | 'failed write'; writesLeft: number } | null = null;
  private lastFault: Fault | undefined;
  /** A task whose notes a filter answers with its own page. */
  protected filteredId: string | null = null;
  private onKill?: () => void;

  constructor(
    readonly phone: Phone,
    readonly isOnlyDevice: boolean,
    protected readonly dice: Dice,
    protected readonly record: (event: string) => void,
  ) {
    this.witness = new Witness(phone, isOnlyDevice);
    phone.randomBytes = dice.bytes;
    phone.network.fate = (request) => {
      if (request.path.endsWith(`${this.filteredId}/notes`)) return FATES.filtered;
      const fault = faultFor(this.weather, request, dice);
      this.lastFault = fault?.name;
      if (fault) record(fault.name);
      return fault?.fate ?? FATES.delivered;
    };
    phone.beforeWrite = (sql, params) => {
      if (!this.mishap || this.mishap.writesLeft-- > 0) return this.witness.sawWrite(sql, params);
      const { kind } = this.mishap;
      this.mishap = null;
      record(kind);
      if (kind === 'failed write') throw new Error('database or disk is full');
      phone.kill();
      this.onKill?.();
    };
  }

  get id() {
    return this.phone.account.user.id;
  }

  async begin() {
    if (this.dice.percent(50))
      this.phone.skewMs = wrongClock(this.dice, this.phone.shop.time.now());
    await this.phone.startWithLocationAllowed();
    this.watch();
    this.changeWeather();
  }

  /** The faults end. Nothing tells the app so. */
  async recover() {
    this.weather = 'good';
    this.mishap = null;
    await this.reopenIfNeeded();
  }

  protected async reopenIfNeeded() {
    const { phone } = this;
    if (phone.authLoss) {
      this.record('signed out');
      if (phone.isRunning) await this.unlessKilled(phone.app.close());
      phone.kill();
      // A disabled account cannot sign in.
      await phone.signInAgain().catch(() => undefined);
    }
    if (phone.isRunning || phone.authLoss) return;
    this.record('restart');
    await this.unlessKilled(phone.start());
    if (phone.isRunning) this.watch();
  }

  private watch() {
    this.witness.watchScreen();
    this.phone.app.work.store.subscribe(({ problem }, before) => {
      const hasTimedOut = problem?.reason === 'timeout' && problem !== before.problem;
      if (hasTimedOut && this.lastFault === 'slow link') {
        this.witness.problems.push('slow: a reply was timed out while it was arriving');
      }
    });
  }

  /** Undefined if the app died, or could not save, before it answered. */
  protected unlessKilled<T>(job: Promise<T>) {
    const killed = new Promise<undefined>((resolve) => (this.onKill = () => resolve(undefined)));
    return Promise.race([job.catch(() => undefined), killed]);
  }

  private isRefreshing() {
    const sender = this.phone.app.work.senderState.getState();
    return sender.phase === 'sending' && sender.kind === 'refresh';
  }

  /** What the technician is told must be what is on the disk. */
  protected async queue(name: string, tap: () => Promise<StepResult>) {
    const { steps, problems } = this.witness;
    const before = steps.length;
    const hasLeft = () =>
      this.phone.network.log.some(({ request }) => request.body?.id === steps.at(-1)!.id);
    const wasIdleButForRefresh = this.phone.state.steps.length === 0 && this.isRefreshing();
    const result = await this.unlessKilled(tap());
    if (result?.ok && wasIdleButForRefresh) {
      this.record('tap during a refresh');
      await this.phone.shop.time.pass(0);
      if (this.phone.isRunning && this.isRefreshing() && !hasLeft()) {
        problems.push(`slow: "${name}" waited behind a refresh`);
      }
    }
    if (result?.ok) this.record(name);
    if (result && Number(result.ok) !== steps.length - before) {
      problems.push(`saved: "${name}" answered ${JSON.stringify(result)}, unlike the disk`);
    }
  }

  protected changeWeather() {
    this.weather = this.dice.pick(WEATHERS)!;
    this.record(`network turns ${this.weather}`);
  }
}
