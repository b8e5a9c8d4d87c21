import { chai, JestAsymmetricMatchers, JestChaiExpect, JestExtend } from '@vitest/expect';

// The part of Vitest that the pure tests use, with Vitest's own matchers.

declare function print(line: string): void;

type Body = (...row: unknown[]) => unknown;
type Declare = (name: string, body: Body) => void;

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);
export const { expect } = chai;

const tests: { name: string; body: Body }[] = [];

function withEach(declare: Declare) {
  const each = (rows: unknown[]) => (name: string, body: Body) => {
    for (const row of rows)
      declare(`${name} ${JSON.stringify(row)}`, () => body(...(Array.isArray(row) ? row : [row])));
  };
  return Object.assign(declare, { each });
}

export const describe = withEach((_, body) => body());
export const test = withEach((name, body) => tests.push({ name, body }));

export async function run() {
  let failed = 0;
  for (const { name, body } of tests) {
    try {
      await body();
    } catch (error) {
      failed += 1;
      print(`FAILED ${name}\n  ${String(error)}`);
    }
  }
  print(`${tests.length - failed} passed, ${failed} failed`);
}
