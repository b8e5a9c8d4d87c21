import { expect, test } from 'vitest';
import { MINUTE } from '../../time';
import { timeSpentIn } from '../durations';

/** Each line is "who kind status time". The admin accepts the last refused completion at 15:30. */
function minutesWith(...lines: string[]) {
  const events = ['admin status assigned 08:00', 'a status accepted 08:30', ...lines].map(
    (line) => {
      const [byUserId, kind, toStatus, time] = line.split(' ');
      return { id: line, byUserId, kind, toStatus, at: `2027-03-01T${time}:00.000Z` };
    },
  );
  const at = '2027-03-01T15:30:00.000Z';
  events.push({ kind: 'status', toStatus: 'completed', at, acceptedEventId: lines.at(-1) });
  return ['en_route', 'on_site'].map((status) => timeSpentIn(status, events, 0) / MINUTE);
}

test.each([
  ['a status en_route 09:00', 'a status on_site 09:20', 'admin status cancelled 15:00'],
  ['a status en_route 09:00', 'a status on_site 09:20', 'admin status assigned 09:40'],
  ['a status en_route 09:00', 'admin status assigned 15:00', 'a refused on_site 09:20'],
  [
    'admin status assigned 08:45',
    'b status en_route 11:00',
    'a refused en_route 09:00',
    'a refused on_site 09:20',
  ],
])("accepted work counts its technician's own times: %s, %s, %s", (...lines) => {
  expect(minutesWith(...lines, 'a refused completed 10:00')).toEqual([20, 40]);
});
