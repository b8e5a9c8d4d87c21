import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { Phone } from '../phone/phone';
import { TimedShop } from '../phone/timed-shop';
import { checkAgreement, checkDrained, checkPings, checkSteps, type Outcomes } from './checks';
import { Dice } from './dice';
import { Dispatcher } from './dispatcher';
import { FieldWorker } from './field-worker';

const ACTIONS = 60;
/** A timeout, the longest backoff, and some time to send. */
const TIME_TO_DRAIN_MS = MINUTE;

export interface Report {
  violations: { seed: number; problem: string }[];
  /** How often each action, fault and outcome occurred. */
  tally: Record<string, number>;
}

export interface Hooks {
  /** Changes a phone before its history begins, to see the checks catch it. */
  sabotage?(phone: Phone): void;
  onEvent?(line: string): void;
}

async function readOutcomes(shop: TimedShop, dispatcher: Dispatcher) {
  const outcomes: Outcomes = new Map();
  for (const id of dispatcher.taskIds) {
    const deletions = dispatcher.deleted.get(id) ?? [];
    const deletedBefore = deletions.map(({ length }) => length);
    outcomes.set(
      id,
      (await dispatcher.find(id))
        ? { events: await shop.events(id), trail: await shop.trail(id), deletedBefore }
        : { events: deletions.at(-1)!, trail: null, deletedBefore },
    );
  }
  return outcomes;
}

async function playHistory(
  shop: TimedShop,
  phones: Phone[],
  dice: Dice,
  record: (event: string) => void,
) {
  const { time } = shop;
  const workers = phones.map((phone) => new FieldWorker(phone, dice, record));
  const dispatcher = new Dispatcher(
    shop,
    workers.map(({ id }) => id),
    dice,
    record,
  );
  await dispatcher.begin();
  for (const worker of workers) await worker.begin();

  for (let action = 0; action < ACTIONS; action++) {
    await dice
      .weighted<{ act(): Promise<void> }>([
        [12, workers[0]!],
        [4, workers[1]!],
        [4, dispatcher],
      ])
      .act();
    await time.pass(
      dice.int(
        0,
        dice.weighted([
          [10, 60],
          [9, 3 * SECOND],
          [2, 40 * SECOND],
        ]),
      ),
    );
  }

  await dispatcher.enableAll();
  for (const worker of workers) await worker.recover();
  await time.pass(TIME_TO_DRAIN_MS);
  const problems = [];
  for (const worker of workers) {
    // A dead token is found only by using it, and then its owner has to sign in again.
    if (worker.phone.authLoss) await worker.recover().then(() => time.pass(TIME_TO_DRAIN_MS));
    problems.push(...checkDrained(worker));
    await worker.phone.refresh();
    await worker.recover();
    problems.push(...(await checkAgreement(worker)));
  }

  // Requests that are still wandering must arrive before the last look.
  for (const phone of phones) phone.kill();
  await time.pass(2 * MINUTE);
  const outcomes = await readOutcomes(shop, dispatcher);
  for (const worker of workers) {
    problems.push(
      ...worker.witness.problems,
      ...checkSteps(worker, outcomes),
      ...checkPings(worker, outcomes, record),
    );
    for (const { answer } of worker.phone.network.log) {
      if (answer && answer.status >= 500) problems.push(`server: answered ${answer.data}`);
      if (String(answer?.data).includes('"resumable":true')) record('resumable conflict');
    }
  }
  for (const { kind } of [...outcomes.values()].flatMap(({ events }) => events)) {
    record(`timeline: ${kind}`);
  }
  return problems;
}

/** Plays one history for each seed: two phones and an admin, all against the real server. */
export async function simulate(seeds: number[], hooks: Hooks = {}): Promise<Report> {
  const report: Report = { violations: [], tally: {} };
  const shop = await TimedShop.open();
  const record = (event: string) => {
    report.tally[event] = (report.tally[event] ?? 0) + 1;
    hooks.onEvent?.(`${new Date(shop.time.now()).toISOString()} ${event}`);
  };

  for (const seed of seeds) {
    // Date headers have whole seconds, so a replay needs the same start within the second.
    await shop.time.pass(HOUR - (shop.time.now() % HOUR));
    const phones = [
      new Phone(shop, await shop.hire(`A${seed}`)),
      new Phone(shop, await shop.hire(`B${seed}`)),
    ];
    for (const phone of phones) hooks.sabotage?.(phone);
    const problems = await playHistory(shop, phones, new Dice(seed), record).catch((error) => [
      `crash: ${error.stack}`,
    ]);
    report.violations.push(...[...new Set(problems)].map((problem) => ({ seed, problem })));
    for (const phone of phones) {
      phone.kill();
      phone.disk.raw.close();
    }
  }
  await shop.server.close();
  return report;
}
