import { formatPeriod, periodIn, shiftPeriod } from '../period';

const SUNDAY = new Date(2027, 0, 3, 23, 30).getTime();

test.each([
  [{}, '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  [{ from: '2026-03-31' }, '2026-03-30', '2026-04-05', '30 Mar – 5 Apr 2026'],
  [{ period: 'month', from: '2024-02-29' }, '2024-02-01', '2024-02-29', 'Feb 2024'],
  [{ period: 'year', from: '2027-02-31' }, '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('the address %j is the days %s to %s', (params, from, to, label) => {
  const period = periodIn(params, SUNDAY);
  expect(period).toMatchObject({ from, to });
  expect(formatPeriod(period, SUNDAY)).toBe(label);
});

test('months step whole, whatever their length', () => {
  expect(shiftPeriod(periodIn({ period: 'month', from: '2027-03-31' }, SUNDAY), -1)).toEqual({
    unit: 'month',
    from: '2027-02-01',
    to: '2027-02-28',
  });
});
