import { phonesIn } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { readPhone } from '../phone-numbers';

test.each([
  ['555 0100 555 0101', null, '555 0100', '555 0101'],
  ['555 0100 (12)', null, '555 0100', '(12)'],
  ['(212) 555-0100 x12', 'US', '212 555 0100', 'x12'],
  ['212 555 0100 12', 'US', '212 555 0100', '12'],
  ['0113 496 0000 23', 'GB', '0113 496 0000', '23'],
  ['0113 496 0000 0113 496 0001', 'GB', '0113 496 0000', '0113 496 0001'],
  ['089 5550100 089 5550101', 'DE', '089 5550100', '089 5550101'],
  ['089/555 7777 / 0171 5550100', 'DE', '089 555 7777', '0171 5550100'],
  ['089 5550100-12', 'DE', '089 5550100 12', ''],
  ['+49 (0)89 555 7777', 'US', '+49 89 555 7777', ''],
  ['0049 123 4567 890', 'US', '0049 123 4567 890', ''],
  ['123456789012345', 'US', '123456789012345', ''],
  ['n/a; mob ٠١٢٣٤٥٦٧٨٩', 'ZZ', '0123456789', 'n/a; mob'],
  ['ask at 12', 'DE', null, 'ask at 12'],
])('%j in %s is the number %j and the rest %j', (text, country, phone, rest) => {
  expect(readPhone(text, country)).toEqual({ phone, rest });
});

test('numbers in notes are found where they stand, and dates and serials are not', () => {
  const notes = 'Since 2024-01-15, DDL-8700123. Son (0171 5550100), or +44 20 7946 0000.';
  expect(phonesIn(notes).map(({ start, end }) => notes.slice(start, end))).toEqual([
    '0171 5550100',
    '+44 20 7946 0000',
  ]);
});
