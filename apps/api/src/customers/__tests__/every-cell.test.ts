import { openShop } from '@dispatch/testing/engines';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HEADER_NAMES } from '../import/header-names';
import { planImport } from '../import/plan';
import { readCustomerFile } from '../import/read-file';

const KNOWN = Object.values(HEADER_NAMES).flatMap((names) => names.split(/,\s*/).slice(0, 2));
const header = fc
  .tuple(
    fc.constantFrom('', '', '', 'Billing ', 'Machine ', 'Address 2 - '),
    fc.constantFrom(...KNOWN, 'Stall', 'Fax', 'Location', ''),
    fc.constantFrom('', '', ' 1', ' 2'),
  )
  .map((parts) => parts.join(''));

/** Each kind of cell holds digits that no other cell has, and that no tidying changes. */
const CELLS: ((digits: string) => string)[] = [
  () => '',
  () => '',
  (digits) => `Word${digits}`,
  (digits) => `${digits} Mill Lane`,
  (digits) => `555${digits}`,
  (digits) => `Mobile: 555${digits} / 556${digits} x2`,
  (digits) => `one ::: two${digits}`,
  (digits) => `first line\n"${digits}", second`,
  (digits) => `1.${digits}E+12`,
  (digits) => `${'long '.repeat(70)}${digits}`,
  (digits) => `${'longer '.repeat(500)}${digits}`,
];

const row = fc.record({
  // Few names and houses, so that rows join each other and the stored customer.
  name: fc.constantFrom('Loft', 'Loft', 'Hem', ''),
  address: fc.constantFrom('3 Quay Road', '3 Quay Road', '3 Quay Road, York', ''),
  cells: fc.array(fc.constantFrom(...CELLS), { minLength: 8, maxLength: 8 }),
});

test('every filled cell of a list ends up stored or reported', async () => {
  const shop = await openShop();
  const { id } = await shop.addCustomer({ name: 'Loft', addressText: '3 Quay Road' });
  await shop.admin.call('addMachine', { id, body: { brand: 'Machine' } });

  const list = fc.tuple(fc.array(header, { maxLength: 8 }), fc.array(row, { maxLength: 6 }));
  const property = fc.asyncProperty(list, async ([headers, rows]) => {
    const body = rows.map(({ name, address, cells }, at) => [
      name,
      address,
      ...headers.map((_, column) => cells[column]!(`7${at}${column}37`)),
    ]);
    const csv = [['Company', 'Street', ...headers], ...body]
      .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join())
      .join('\n');
    const file = await readCustomerFile({ bytes: Buffer.from(csv) });
    const plan = await planImport(shop.server.context.db.sql, file.customers, {});

    const kept = JSON.stringify(
      [plan.customers, plan.machines, plan.problems, file.problems],
      (key, value) => (key === 'id' || key === 'customerId' ? undefined : value),
    );
    const wanted = body.flat().flatMap((cell) => cell.match(/\d*7\d\d37/g) ?? []);
    expect(wanted.filter((digits) => !kept.includes(digits))).toEqual([]);
  });
  await fc.assert(property, { seed: 12, numRuns: 600 });
});
