import { combineTexts, diffWords, foldParts } from '../word-diff';

test.each([
  ['Jams.', 'Jams. Ring the bell.', 'Jams. Bring the oil.', 'Jams. Ring the bell. Bring the oil.'],
  ['Jams on denim', 'Jams on silk', 'Often Jams on denim', 'Often Jams on silk'],
  ['Jams on denim', 'Jams on silk', 'Jams on wool', 'Jams on silk wool'],
  ['Jams on thick denim', 'Jams on denim', 'Hums on thick denim', 'Hums on denim'],
  ['', 'Ring twice', 'Door code 47', 'Ring twice Door code 47'],
  ['One\nTwo', 'One\nTwo\nThree', 'Zero One\nTwo', 'Zero One\nTwo\nThree'],
  ['針が折れる。', '針が折れる。至急。', '針が折れる。午後。', '針が折れる。至急。午後。'],
])('combining changes to %j keeps the words of both', (base, theirs, mine, combined) => {
  expect(combineTexts(base, theirs, mine)).toBe(combined);
});

const words = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, index) => `w${from + index}`).join(' ');

function folded(before: string, after: string) {
  const { parts, isFolded } = foldParts(diffWords(before, after));
  const marks = { same: '', removed: '-', added: '+' };
  return [parts.map(({ kind, text }) => marks[kind] + text.trim()).join('|'), isFolded];
}

test('one changed word shows with five words on each side', () => {
  expect(folded(words(0, 900), words(0, 900).replace('w450', 'belt'))).toEqual([
    `… ${words(445, 450)}|-w450|+belt|${words(451, 456)} …`,
    true,
  ]);
});

test('a short text is not folded, and a long new one is', () => {
  expect(folded('Jams on denim', 'Jams on silk')).toEqual(['Jams on|-denim|+silk', false]);
  expect(folded('', words(0, 100))).toEqual([`+${words(0, 24)} …`, true]);
});

test('a rewritten text is one removal and one addition', () => {
  expect(diffWords(words(0, 700), words(700, 1400)).map(({ kind }) => kind)).toEqual([
    'removed',
    'added',
  ]);
});
