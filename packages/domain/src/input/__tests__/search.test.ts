import { expect, test } from 'vitest';
import { foldPhoneForSearch, matchesSearch, taskNumberIn } from '../search';

test.each([
  ['Technician Öztürk', 'ozturk techn'],
  ['O’Brien', "o'brien"],
  ['O´Brien', 'obrien'],
  ['مَكْتَبَة', 'مكتبه'],
  ['إبـــرة', 'ابرة'],
  ['کاری', 'كاري'],
  ['מַחַט', 'מחט'],
  ['北町　2丁目', '北町2丁目'],
  ['北町縫製', '北町 縫製'],
  ['서울 재봉', '서울재봉'],
  ['Anything', ''],
])('%s is found by %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test.each([
  ['Mill Lane', 'milllane'],
  ['Mill Lane', 'mill road'],
  ['Mill Lane', "'"],
])('%s is not found by %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(false);
});

test.each([
  ['+49 89 555 7777', '(089) 555–7777', true],
  ['+49 89 555 7777', '555-77', true],
  ['089 555 7777', '+49 (0)89 555-7777', true],
  ['089 555 7777', '(+49) 89 5557777', true],
  ['099 345 67 89', '+380993456789', true],
  ['+1 202 555 0100', '(202) 555-0100', true],
  ['202 555 0100', '1-202-555-0100', true],
  ['+7 495 555 0100', '8 (495) 555-01-00', true],
  ['+39 02 5550 1000', '02 5550 1000', true],
  ['+49 89 555 7777', '+49 30 555 7777', false],
])('whether the phone %s is found by %s: %s', (phone, query, isFound) => {
  expect(matchesSearch(foldPhoneForSearch(phone), query)).toBe(isFound);
});

test('a task number is read in any digits, with or without "#"', () => {
  expect(['412', '#412', '٤١٢', '412 mill', '9'.repeat(12)].map(taskNumberIn)).toEqual([
    412,
    412,
    412,
    null,
    null,
  ]);
});
