import { setImmediate } from 'node:timers/promises';

interface Timer {
  dueAt: number;
  run: () => unknown;
}

/** The true time of a test. It stands still while anything is running. */
export class FakeTime {
  private current = Date.parse('2030-03-04T08:00:00Z');
  private timers: Timer[] = [];

  now = () => this.current;

  /** If `run` returns a promise, time waits for it. */
  after = (ms: number, run: () => unknown) => {
    const timer = { dueAt: this.current + ms, run };
    this.timers.push(timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  async pass(ms: number) {
    const end = this.current + ms;
    await setImmediate();
    while (await this.runNext(end));
    this.current = end;
  }

  /** Lets as much time pass as the promise needs. */
  async until<T>(promise: Promise<T>) {
    let isSettled = false;
    const settle = () => (isSettled = true);
    promise.then(settle, settle);
    await setImmediate();
    while (!isSettled) {
      if (!(await this.runNext(Infinity))) throw new Error('Waiting for something with no timer');
    }
    return promise;
  }

  private async runNext(end: number) {
    const dueAt = Math.min(...this.timers.map((timer) => timer.dueAt));
    const timer = this.timers.find((candidate) => candidate.dueAt === dueAt);
    if (!timer || dueAt > end) return false;
    this.timers = this.timers.filter((other) => other !== timer);
    this.current = dueAt;
    await timer.run();
    await setImmediate();
    return true;
  }
}
