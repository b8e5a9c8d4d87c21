import { expect, test } from 'vitest';
import { inSentence } from '../direction';
import { calendarDay, email, personName } from '../fields';
import { looksLikePhone, optionalPhone } from '../phone';
import { foldForSearch } from '../search';

test.each([
  ['(089) 123-45.67', '089 123 45 67'],
  ['+49 (0)89 1234567', '+49 89 1234567'],
  ['\u202a+1 555‑010‑0199\u202c', '+1 555 010 0199'],
  ['(+44) 20 7946 0000', '+44 20 7946 0000'],
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['＋９１ ९८७६५ ४३२१०', '+91 98765 43210'],
  ['Tel. 089/5550123', '089 5550123'],
  ['(+49) (0)89 1234567', '+49 89 1234567'],
  ['0049 (0)89 1234567', '0049 89 1234567'],
  ['089/555 7777', '089 555 7777'],
  ['+49 33203 / 12345', '+49 33203 12345'],
  ['+1 (555) 010-0199', '+1 555 010 0199'],
  ['\u3164555\ufe0f\u034f 0100\u2800\u0003', '555 0100'],
  ['  ', null],
])('the phone number %s is tidied', (typed, tidy) => {
  expect(optionalPhone.parse(typed)).toBe(tidy);
});

test.each(['123456', '1234567890123456', '089 CALL ME', '089+1234567', '+'])(
  'the phone number %s is refused',
  (typed) => expect(optionalPhone.safeParse(typed).success).toBe(false),
);

test.each([
  ['555-0100 / 555-0101', /two phone numbers/],
  ['555-0100/01', /two phone numbers/],
  ['555-0100 555-0101', /two phone numbers/],
  ['555 0100 - 555 0101', /two phone numbers/],
  ['555 0100 (555 0101)', /two phone numbers/],
  ['555 0100\n555 0101', /two phone numbers/],
  ['+49 89 5550100, +49 89 5550101', /two phone numbers/],
  ['555-0100 ext. 12', /extension/],
])('the phone number %j is refused with its cause', (typed, cause) => {
  expect(optionalPhone.safeParse(typed).error!.issues).toMatchObject([
    { message: expect.stringMatching(cause) },
  ]);
});

test('a phone number is told from a name', () => {
  expect(['+49 (0)89 555', '555-0100', '٠١٢٣'].every(looksLikePhone)).toBe(true);
  expect(['3M', '24/7 Repairs', '7', ''].some(looksLikePhone)).toBe(false);
});

test('an e-mail address works in any case and with stray spaces', () => {
  expect(email.parse('\u00a0Desk@Example.COM \u200b')).toBe('desk@example.com');
});

test.each(['desk', 'desk@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  '%j is not an e-mail address',
  (typed) => expect(email.safeParse(typed).success).toBe(false),
);

test('names in any script are kept, and what cannot be stored is refused', () => {
  for (const name of ['縫製工房', 'خیاطی\u200cها', 'Ателье №１', '🧵'.repeat(80)]) {
    expect(personName.parse(name)).toBe(name);
  }
  for (const name of ['a\0b', 'half \ud83e', 'x'.repeat(81), ' ', '\u200b']) {
    expect(personName.safeParse(name).success).toBe(false);
  }
});

test.each([
  ['STRASSE', 'Straße'],
  ['АТЕЛЬЕ', 'ателье'],
  ['ΟΔΟΣ', 'οδός'],
  ['İPLİK', 'iplik'],
  ['cafe', 'Café'],
  ["lodz o'clock", 'Łódź O’Clock'],
])('a search for %s finds %s', (typed, stored) => {
  expect(foldForSearch(typed)).toBe(foldForSearch(stored));
});

test('only a right-to-left name is fenced in within a sentence', () => {
  expect([inSentence('ورشة'), inSentence('Ателье')]).toEqual(['\u2068ورشة\u2069', 'Ателье']);
});

test('a scheduled day is a real day, with no time', () => {
  expect(calendarDay.parse('2028-02-29')).toBe('2028-02-29');
  expect(calendarDay.safeParse('2027-02-29').success).toBe(false);
  expect(calendarDay.safeParse('2027-11-01T00:00:00Z').success).toBe(false);
});
