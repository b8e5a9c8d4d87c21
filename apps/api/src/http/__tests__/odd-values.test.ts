import type { RouteName } from '@dispatch/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onBothEngines } from '@dispatch/testing/engines';
import type { Args } from '@dispatch/testing/shop/person';
import { sampleCalls } from '@dispatch/testing/sample-calls';

const cursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

const KNOWN_TROUBLE = [
  ...[undefined, null, true, [], {}, [null], { id: {} }],
  ...[0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u0301', '%_\\', "'; --", '$1 ?', NIL],
  ...['ﷺ'.repeat(80), 'ﷺ'.repeat(200), '🧵'.repeat(40), 'x'.repeat(5001)],
  Array.from({ length: 100 }, (_, i) => String.fromCodePoint(0x4e00 + i)).join(' '),
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59', '0000-01-01'],
  ...[cursor(2 ** 53), cursor(1.5), cursor(['\0', NIL]), cursor(['\ud800', NIL]), cursor(null)],
];
const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.string({ unit: 'binary' }),
  fc.double(),
);

/** Each way to put one value into a well-formed call, so that it gets past the other checks. */
function spoilers(call: Args): ((value: unknown) => Args)[] {
  // A file has no fields, and the import's own tests spoil it.
  const body = Buffer.isBuffer(call.body)
    ? undefined
    : (call.body as Record<string, unknown> | undefined);
  const inBody = (key: string, value: unknown) => ({ ...call, body: { ...body, [key]: value } });
  return [
    ...Object.keys(call.query ?? {}).map((key) => (value: unknown) => ({
      ...call,
      query: {
        ...call.query,
        [key]: typeof value === 'string' ? value : `${JSON.stringify(value)}`,
      },
    })),
    ...(body ? [(value: unknown) => ({ ...call, body: value })] : []),
    ...Object.entries(body ?? {}).flatMap(([key, given]) => [
      (value: unknown) => inBody(key, value),
      ...Object.keys(Array.isArray(given) ? given[0] : {}).map(
        (inner) => (value: unknown) => inBody(key, [{ ...(given as object[])[0], [inner]: value }]),
      ),
    ]),
  ];
}

onBothEngines((open) => {
  test('no odd value in any field of any route is a server error', async () => {
    const shop = await open({ env: { REQUESTS_PER_MINUTE: '0' } });
    await shop.admin.call('confirmRestore');
    const { holder, task, calls } = await sampleCalls(shop, shop.clock.ms);
    const asHolder = [
      'myWork',
      'syncWork',
      'reportRestore',
      'recoverTask',
      'confirmSeen',
      'sendPings',
      'transition',
      'addNote',
    ];
    let seed = 0;
    let accepted = 0;

    for (const [name, call] of Object.entries(calls) as [RouteName, Args][]) {
      for (const spoil of spoilers(call)) {
        for (const value of [
          ...KNOWN_TROUBLE,
          ...fc.sample(odd, { seed: (seed += 1), numRuns: 8 }),
        ]) {
          const { status } = await (asHolder.includes(name) ? holder : shop.admin).try(
            name,
            spoil(value),
          );
          expect(status, `${name} ${JSON.stringify(spoil(value))}`).toBeLessThan(500);
          if (status >= 400) continue;
          accepted += 1;
          // Put things back, so that the next value gets as far as this one did.
          if (name === 'editTask')
            Object.assign(call.body!, { version: (await shop.task(task)).version });
          if (name === 'transition') await holder.move(task, 'en_route');
        }
      }
      if (name === 'editTask') {
        await shop.edit(task, { technicianId: null });
        await holder.move(
          await shop.edit(task, { technicianId: holder.id }),
          'accepted',
          'en_route',
        );
      }
    }
    expect(accepted).toBeGreaterThan(500);
    for (const name of [
      'listTasks',
      'listCustomers',
      'listTeam',
      'listLive',
      'listAttention',
    ] as const)
      await shop.admin.call(name);
    await holder.call('myWork');
  });
});
