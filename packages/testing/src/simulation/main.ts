import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { type Report, simulate } from './history';

/** Each share gets a fresh server, which keeps its tables small. */
const SEEDS_PER_SHARE = 25;
const SHOWN_VIOLATIONS = 20;

function readOptions() {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '10000' },
      from: { type: 'string', default: '1' },
      workers: { type: 'string', default: String(availableParallelism()) },
      replay: { type: 'string' },
    },
  });
  const numbers = Object.entries(values).map(([name, text]) => {
    if (!/^[1-9]\d{0,7}$/.test(text)) throw new Error(`--${name} takes a whole number from 1 up`);
    return [name, Number(text)];
  });
  return Object.fromEntries(numbers) as { [Name in keyof typeof values]: number };
}

async function runShares(shares: number[][], onReport: (report: Report) => void) {
  const worker = fork(fileURLToPath(import.meta.url));
  const died = (code: number | null) => {
    throw new Error(`A worker ended early, with code ${code}`);
  };
  worker.on('exit', died);
  for (let share = shares.shift(); share; share = shares.shift()) {
    worker.send(share);
    onReport((await once(worker, 'message'))[0]);
  }
  worker.off('exit', died).disconnect();
}

async function runAll({ histories, from, workers }: ReturnType<typeof readOptions>) {
  const seeds = Array.from({ length: histories }, (_, index) => from + index);
  const shares: number[][] = [];
  while (seeds.length > 0) shares.push(seeds.splice(0, SEEDS_PER_SHARE));

  const total: Report = { violations: [], tally: {} };
  let left = shares.length;
  const add = ({ violations, tally }: Report) => {
    total.violations.push(...violations);
    for (const [event, count] of Object.entries(tally)) {
      total.tally[event] = (total.tally[event] ?? 0) + count;
    }
    if (--left % 40 === 0)
      console.error(`${left} shares left, ${total.violations.length} violations`);
  };
  await Promise.all(Array.from({ length: Math.min(workers, left) }, () => runShares(shares, add)));
  return total;
}

async function main() {
  const options = readOptions();
  const { violations, tally } = await (options.replay
    ? simulate([options.replay], { onEvent: console.log })
    : runAll(options));

  console.table(Object.fromEntries(Object.entries(tally).sort()));
  for (const { seed, problem } of violations.slice(0, SHOWN_VIOLATIONS)) {
    console.log(`seed ${seed}: ${problem}`);
  }
  const failed = new Set(violations.map(({ seed }) => seed)).size;
  const played = options.replay ? 1 : options.histories;
  console.log(
    `${failed} of ${played} histories broke a promise (${Math.round(process.uptime())} s).`,
  );
  if (failed > 0) console.log('See one happen with --replay SEED.');
  process.exitCode = failed > 0 ? 1 : 0;
}

if (process.send) {
  process.on('message', async (seeds: number[]) => process.send!(await simulate(seeds)));
} else {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
