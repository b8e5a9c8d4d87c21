import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayIn, dayRange, HOUR, instantAt, toInstant, wallClockAt } from '..';

const ZONES = ['UTC', 'Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

test('a day’s range holds exactly the instants of that day', () => {
  const days = fc.nat(730).map((count) => addDays('2026-01-01', count));
  fc.assert(
    fc.property(days, fc.constantFrom(...ZONES), (day, zone) => {
      const { start, end } = dayRange(day, day, zone);
      expect([start - 1, start, end - 1, end].map((ms) => dayIn(ms, zone))).toEqual([
        addDays(day, -1),
        day,
        day,
        addDays(day, 1),
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the days on which the clocks change are an hour shorter and longer', () => {
  const hoursOf = (day, zone) => {
    const { start, end } = dayRange(day, day, zone);
    return (end - start) / HOUR;
  };
  expect(hoursOf('2027-03-28', 'Europe/Berlin')).toBe(23);
  expect(hoursOf('2027-10-31', 'Europe/Berlin')).toBe(25);
  // Chile skips midnight itself.
  expect(hoursOf('2026-09-06', 'America/Santiago')).toBe(23);
});

test('an appointment is on the shop’s clock', () => {
  const at = instantAt('2027-07-01', '00:15', 'Asia/Kolkata');
  expect(toInstant(at)).toBe('2027-06-30T18:45:00.000Z');
  expect(wallClockAt(at, 'Asia/Kolkata')).toEqual({ day: '2027-07-01', time: '00:15' });
});
