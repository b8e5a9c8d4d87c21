import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { Phone } from '../phone/phone';
import { TimedShop } from '../phone/timed-shop';
import { checkAgreement, checkDrained, checkPings } from './check-phone';
import { checkSteps } from './check-steps';
import { checkVisits } from './check-visits';
import { Dice } from './dice';
import { Dispatcher } from './dispatcher';
import { FieldWorker } from './field-worker';
import { readRecords } from './records';

const ACTIONS = 50;
const RESTORE_PERCENT = 40;
const CONFIRM_PERCENT = 8;
const SECOND_DEVICE_PERCENT = 50;
/** A timeout, the longest backoff, and some time to send. */
const TIME_TO_DRAIN_MS = MINUTE;
/** A history begins just before a full hour, which is midnight in the zone of its totals. */
const UNTIL_MIDNIGHT_MS = 2 * MINUTE;

export interface Report {
  violations: { seed: number; problem: string }[];
  /** How often each action, fault and outcome occurred. */
  tally: Record<string, number>;
}

export interface Hooks {
  /** Changes a phone before its history begins, to see the checks catch it. */
  sabotage?(phone: Phone): void;
  onEvent?(line: string): void;
  /** Ends the run early, after a history with such a problem. */
  stopAt?(problem: string): boolean;
}

interface Cast {
  dispatcher: Dispatcher;
  workers: FieldWorker[];
}

/** The actions before which the server is backed up, and restored from its latest backup. */
function drawRestores(dice: Dice) {
  const backups: number[] = [];
  const restores: number[] = [];
  for (
    let from = 0, chance = RESTORE_PERCENT;
    from < ACTIONS && dice.percent(chance);
    chance = 25
  ) {
    const restore = dice.int(Math.min(from + 10, ACTIONS), ACTIONS);
    if (from === 0 || dice.percent(50)) backups.push(dice.int(from, restore));
    restores.push(restore);
    from = restore + 1;
  }
  return { backups, restores };
}

async function confirmRestore({ dispatcher, workers }: Cast) {
  const told = await dispatcher.confirmRestore();
  if (dispatcher.restoredAt.length > 1) return;
  for (const { phone, witness } of workers) {
    if (phone.state.restore && !told.includes(phone.account.user.name))
      witness.problems.push('restore: the admins were not told');
  }
}

async function playActions({ time }: TimedShop, { dispatcher, workers }: Cast, dice: Dice) {
  const { backups, restores } = drawRestores(dice);
  const actors: [number, { act(): Promise<void> }][] = [
    [5, dispatcher],
    ...workers.map((worker, index): [number, FieldWorker] => [[12, 4, 8][index]!, worker]),
  ];
  const [phone, , tablet] = workers;
  if (phone && tablet) {
    actors.push([1, { act: async () => tablet.setOffAfter(await phone.doWholeJob()) }]);
    const leaveTripOpen = async () => {
      await tablet.setOffAfter('');
      await phone.doWholeJob();
      await phone.catchUp();
    };
    actors.push([1, { act: leaveTripOpen }]);
  }
  for (let action = 0; action <= ACTIONS; action++) {
    if (backups.includes(action)) {
      // A trip that is cancelled after the backup comes back with the restore.
      if (dice.percent(50)) await phone!.catchUp().then(() => phone!.setOffAfter(''));
      await dispatcher.backUp();
      const trip = phone!.phone.state.visit;
      if (trip && dice.percent(70)) {
        await dispatcher.cancelTrip(trip.id);
        await phone!.catchUp();
      }
    }
    if (restores.includes(action)) {
      await dispatcher.restore();
      if (dice.percent(50)) await phone!.catchUp();
    }
    if (!dispatcher.isRestoreConfirmed && dice.percent(CONFIRM_PERCENT))
      await confirmRestore({ dispatcher, workers });
    await dice.weighted(actors).act();
    const longestPause = dice.weighted([
      [10, 60],
      [9, 3 * SECOND],
      [2, 40 * SECOND],
      [1, 3 * MINUTE],
    ]);
    await time.pass(dice.int(0, longestPause));
  }
}

/** The faults end, and each outbox must empty by itself. */
async function* settle({ time }: TimedShop, { dispatcher, workers }: Cast) {
  await dispatcher.enableAll();
  for (const worker of workers) await worker.recover();
  await time.pass(TIME_TO_DRAIN_MS);
  if (!dispatcher.isRestoreConfirmed) await confirmRestore({ dispatcher, workers });
  for (const worker of workers) {
    // Lost tasks are offered with each refresh, which the app makes whenever it is open.
    for (let round = 0; round < 2 && worker.phone.state.handIns.length > 0; round++) {
      await worker.recover().then(() => worker.phone.refresh());
      await time.pass(TIME_TO_DRAIN_MS);
    }
    // A dead token is found only by using it, and then its owner has to sign in again.
    if (worker.phone.authLoss) await worker.recover().then(() => time.pass(TIME_TO_DRAIN_MS));
    yield* checkDrained(worker);
  }
  // A phone with nothing to send learns of a restore from its next refresh.
  for (let round = 0; round < 3; round++) {
    for (const worker of workers) await worker.recover().then(() => worker.phone.refresh());
  }
  await time.pass(TIME_TO_DRAIN_MS);
  for (const worker of workers) yield* [...checkDrained(worker), ...(await checkAgreement(worker))];
}

async function playHistory(
  shop: TimedShop,
  phones: Phone[],
  dice: Dice,
  record: (event: string) => void,
) {
  const midnight = shop.time.now() + UNTIL_MIDNIGHT_MS;
  const idOf = (phone: Phone) => phone.account.user.id;
  const workers = phones.map((phone) => {
    const isOnlyDevice = phones.filter((other) => idOf(other) === idOf(phone)).length === 1;
    return new FieldWorker(phone, isOnlyDevice, dice, record);
  });
  const dispatcher = new Dispatcher(shop, [...new Set(phones.map(idOf))], dice, record);
  await dispatcher.begin();
  for (const worker of workers) await worker.begin();
  await playActions(shop, { dispatcher, workers }, dice);

  const problems = [];
  for await (const problem of settle(shop, { dispatcher, workers })) problems.push(problem);
  for (const phone of phones) phone.kill();

  const { taskIds, assignments, restoredAt } = dispatcher;
  const ending = { ...(await readRecords(shop, taskIds)), workers, assignments, restoredAt };
  for await (const problem of checkVisits(shop, ending, { midnight, record }))
    problems.push(problem);
  for (const worker of workers) {
    problems.push(
      ...worker.witness.problems,
      ...checkSteps(worker, ending),
      ...checkPings(worker, ending, record),
    );
    for (const { answer } of worker.phone.network.log) {
      if (answer && answer.status >= 500) problems.push(`server: answered ${answer.data}`);
      if (String(answer?.data).includes('"resumable":true')) record('resumable conflict');
    }
    for (const { id } of worker.witness.steps) if (ending.repeats.has(id)) record('own repeat');
    if (worker.phone.state.restore?.resentCount) record('steps sent again after a restore');
  }
  for (const { kind, refusalCode, isLate, isAutomatic } of [...ending.timelines.values()].flat()) {
    const status = isLate ? 'late' : isAutomatic ? 'automatic' : kind;
    record(`timeline: ${refusalCode ? `refused, ${refusalCode}` : status}`);
  }
  return problems;
}

/** Plays one history for each seed: two technicians and an admin, all against the real server. */
export async function simulate(seeds: number[], hooks: Hooks = {}): Promise<Report> {
  const report: Report = { violations: [], tally: {} };
  const shop = await TimedShop.open();
  const record = (event: string) => {
    report.tally[event] = (report.tally[event] ?? 0) + 1;
    hooks.onEvent?.(`${new Date(shop.time.now()).toISOString()} ${event}`);
  };

  for (const seed of seeds) {
    // Date headers have whole seconds, so a replay needs the same start within the second.
    await shop.time.pass(2 * HOUR - (shop.time.now() % HOUR) - UNTIL_MIDNIGHT_MS);
    const phones = [
      new Phone(shop, await shop.hire(`A${seed}`)),
      new Phone(shop, await shop.hire(`B${seed}`)),
    ];
    const dice = new Dice(seed);
    if (dice.percent(SECOND_DEVICE_PERCENT)) {
      record('second device');
      phones.push(new Phone(shop, phones[0]!.account));
      await phones[2]!.signInAgain();
    }
    for (const phone of phones) hooks.sabotage?.(phone);
    const problems = await playHistory(shop, phones, dice, record).catch((error) => [
      `crash: ${error.stack}`,
    ]);
    report.violations.push(...[...new Set(problems)].map((problem) => ({ seed, problem })));
    for (const phone of phones) {
      phone.kill();
      phone.disk.raw.close();
    }
    if (hooks.stopAt && problems.some(hooks.stopAt)) break;
  }
  await shop.server.close();
  return report;
}
