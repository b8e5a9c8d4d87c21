import { describe, expect, test } from 'vitest';
import { MINUTE, toInstant } from '../../time';
import { estimateArrival, type Journey } from '../arrival';
import { jobsBefore } from '../jobs-before';

const NOW = Date.parse('2030-03-04T10:00:00Z');
const DEGREE_KM = 111.195;

function journey(km: number, fields: Partial<Journey> = {}): Journey {
  return {
    status: 'en_route',
    location: 'on',
    lat: 48,
    lon: 11,
    accuracyM: 10,
    lastSeenAt: toInstant(NOW),
    destination: { lat: 48 + km / DEGREE_KM, lon: 11 },
    progress: null,
    ...fields,
  };
}

const after = (minutes: number, kmPerHour: number) => ({
  progress: {
    lat: 47.9,
    lon: 11,
    at: toInstant(NOW - minutes * MINUTE),
    travelledM: (kmPerHour * 1000 * minutes) / 60,
  },
});

describe('the arrival range', () => {
  test.each([
    ['just set off, across town', journey(5), 12],
    ['on a fast road', journey(5, after(5, 70)), 6],
    ['in a jam', journey(2, after(5, 8)), 15],
    ['on foot', journey(1, after(5, 4.5)), 15],
    ['one red light into the drive', journey(5, after(1, 0)), 13],
    ['far away, while still in town', journey(60, after(5, 20)), 75],
    ['at the door', journey(0.02, after(5, 30)), 0.5],
  ])('holds a likely time: %s', (_name, trip, minutes) => {
    const { fromMin, toMin } = estimateArrival(trip, NOW)!;
    expect(fromMin).toBeLessThanOrEqual(minutes);
    expect(toMin).toBeGreaterThanOrEqual(minutes);
    expect(toMin).toBeLessThanOrEqual(2 * minutes + 2);
  });

  test('is given in fives when it is long', () => {
    const { fromMin, toMin } = estimateArrival(journey(70), NOW)!;
    expect([fromMin % 5, toMin % 5]).toEqual([0, 0]);
  });

  test('widens as the position ages', () => {
    const [fresh, aged] = [NOW, NOW + 4 * MINUTE].map((now) => estimateArrival(journey(5), now)!);
    expect(aged).toEqual({ fromMin: fresh!.fromMin - 4, toMin: fresh!.toMin });
  });

  test.each<[string, Partial<Journey>]>([
    ['a stale position', { lastSeenAt: toInstant(NOW - 5 * MINUTE - 1) }],
    ['no position', { lat: null, lon: null, lastSeenAt: null }],
    ['a coarse position', { accuracyM: 3000 }],
    ['sharing switched off', { location: 'off' }],
    ['standing still for minutes', after(4, 0.2)],
    ['someone on site', { status: 'on_site' }],
  ])('is not given for %s', (_name, fields) => {
    expect(estimateArrival(journey(5, fields), NOW)).toBeNull();
  });
});

test('the jobs before one are the visit under way, overdue work and earlier times', () => {
  const today = '2030-03-04';
  const job = (id: string, scheduledFor: string | null, fields: object = {}) => ({
    id,
    technicianId: 'a',
    status: 'accepted' as const,
    priority: 'normal' as const,
    number: 1,
    scheduledFor,
    scheduledTime: null,
    ...fields,
  });
  const tasks = [
    job('afternoon', today, { scheduledTime: '15:00' }),
    job('noon', today, { scheduledTime: '12:00' }),
    job('under way', today, { scheduledTime: '16:00', status: 'en_route' }),
    job('overdue', '2030-03-01'),
    job('undated', null),
    job('done', today, { scheduledTime: '08:00', status: 'completed' }),
    job('of another', today, { technicianId: 'b' }),
    job('tomorrow first', '2030-03-05', { scheduledTime: '08:00' }),
    job('tomorrow second', '2030-03-05'),
  ];
  expect(
    Object.fromEntries(
      tasks.map((task) => [task.id, jobsBefore(task, tasks, { day: today, time: '10:00' })]),
    ),
  ).toEqual({
    'under way': null,
    overdue: 1,
    noon: 2,
    afternoon: 3,
    undated: 4,
    done: null,
    'of another': 0,
    'tomorrow first': 0,
    'tomorrow second': 1,
  });
});
