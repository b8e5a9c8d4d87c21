import { randomBytes } from 'node:crypto';
import type { Position, SignedIn, Status } from '@dispatch/domain';
import { createApi } from '@dispatch/client/api/api';
import type { AuthLoss } from '@dispatch/client/api/errors';
import {
  openLocalDatabase,
  type SqlConnection,
  type SqlValue,
} from '@dispatch/client/storage/database';
import { openTechnician, type Technician } from '@dispatch/client/technician';
import { createServerClock, type ServerClock } from '@dispatch/client/time/server-clock';
import { Network } from './network';
import { PASSWORD } from '../shop/shop';
import type { TimedShop } from './timed-shop';
import { openSqlite } from '@dispatch/client/node-sqlite';

const never = new Promise<never>(() => undefined);

/** A technician's phone: a disk that lasts, and an app that can be killed at any moment. */
export class Phone {
  readonly network: Network;
  serverUrl = 'https://dispatch.example.com';
  /** How far the phone's own clock is ahead. */
  skewMs = 0;
  isLocked = false;
  authLoss: AuthLoss | null = null;
  inboxChecks = 0;
  randomBytes: (count: number) => Uint8Array = randomBytes;
  /** Runs before each statement that changes the disk. It may throw, or kill the app. */
  beforeWrite: (sql: string, params: SqlValue[]) => void = () => undefined;
  app!: Technician;
  clock!: ServerClock;
  private run = { isAlive: false };

  constructor(
    readonly shop: TimedShop,
    public account: SignedIn,
    readonly disk = openSqlite(),
  ) {
    this.network = new Network(shop.server, shop.time);
  }

  get isRunning() {
    return this.run.isAlive;
  }

  get state() {
    return this.app.work.store.getState();
  }

  get tracking() {
    return this.app.tracker.store.getState();
  }

  shown(taskId: string) {
    return this.state.tasks.find(({ id }) => id === taskId);
  }

  /** Nothing of the app runs again, and what it had not committed is gone. */
  kill() {
    this.run.isAlive = false;
    if (this.disk.raw.inTransaction) this.disk.raw.exec('ROLLBACK');
  }

  /** A cold start. */
  async start() {
    this.kill();
    const run = (this.run = { isAlive: true });
    const { time } = this.shop;
    const ifAlive = async <T>(job: () => Promise<T>) => (run.isAlive ? job() : never);
    const write = <T>(sql: string, params: SqlValue[], job: () => Promise<T>) =>
      ifAlive(() => {
        if (sql !== 'ROLLBACK' && !sql.startsWith('PRAGMA')) this.beforeWrite(sql, params);
        return ifAlive(job);
      });
    const connection: SqlConnection = {
      execAsync: (sql) => write(sql, [], () => this.disk.execAsync(sql)),
      runAsync: (sql, params) => write(sql, params, () => this.disk.runAsync(sql, params)),
      getAllAsync: (sql, params) => ifAlive(() => this.disk.getAllAsync(sql, params)),
    };
    this.clock = createServerClock({
      now: () => time.now() + this.skewMs,
      after: (ms, callback) => time.after(ms, () => void (run.isAlive && callback())),
    });
    const api = createApi({
      serverUrl: this.serverUrl,
      clock: this.clock,
      adapter: async (config) => {
        const response = await ifAlive(() => this.network.adapter(config));
        return ifAlive(async () => response);
      },
      getToken: () => {
        if (this.isLocked) throw new Error('User interaction is not allowed');
        return this.account.token;
      },
      onAuthLost: (reason) => (this.authLoss = reason),
    });
    this.app = await openTechnician({
      database: await openLocalDatabase(connection),
      serverUrl: this.serverUrl,
      user: this.account.user,
      api,
      clock: this.clock,
      randomBytes: this.randomBytes,
      onInboxChanged: async () => void (this.inboxChecks += 1),
    });
  }

  async startWithLocationAllowed() {
    await this.start();
    await this.app.tracker.setDeviceLocation({ permission: 'granted', servicesEnabled: true });
    await this.refresh();
  }

  async signInAgain() {
    const body = { email: this.account.user.email, password: PASSWORD };
    this.account = await this.shop.admin.call('signIn', { body });
    this.authLoss = null;
  }

  /** Ends the phone's token on the server, without the phone knowing. */
  async expireToken() {
    await this.shop.apiFor(this.account.token).call('signOut');
  }

  refresh() {
    return this.shop.time.until(this.app.work.refresh());
  }

  reconnect() {
    this.network.set({});
    return this.shop.time.until(this.app.work.retryNow());
  }

  tap(taskId: string, toStatus: Status, note?: string) {
    return this.app.work.takeStep({ taskId, from: this.shown(taskId)!.status, toStatus, note });
  }

  /** Taps through the statuses, a second apart. */
  async tapThrough(taskId: string, ...statuses: Status[]) {
    for (const status of statuses) {
      const note = status === 'completed' ? 'Retimed the hook' : undefined;
      const result = await this.tap(taskId, status, note);
      if (!result.ok) throw new Error(result.message);
      await this.shop.time.pass(1000);
    }
  }

  /** A fix taken now, timed by the phone's own clock. */
  fixAt(position: Position, accuracyM: number | null = 8) {
    return { ...position, accuracyM, timestamp: this.shop.time.now() + this.skewMs };
  }
}
