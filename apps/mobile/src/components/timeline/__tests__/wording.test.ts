import type { FieldChange } from '@dispatch/domain';
import { changeSentence } from '../edit-wording';
import { stepName } from '../wording';

const NOW = new Date(2027, 0, 6, 12).getTime();

test.each<[FieldChange['field'], string | null, string | null, string]>([
  ['priority', 'low', 'urgent', 'changed the priority from Low to Urgent'],
  ['type', 'repair', 'maintenance', 'changed the issue type from Repair to Maintenance'],
  ['scheduledFor', '2027-01-06', '2027-01-11', 'changed the date from Today to Mon 11 Jan'],
  ['scheduledFor', null, '2027-01-07', 'set the date to Tomorrow'],
  ['machine', 'Juki', null, 'removed the machine, which was Juki'],
  ['title', 'Jams', 'Hums', 'changed the title from “Jams” to “Hums”'],
  ['description', 'Long', 'Longer', 'changed the description'],
  ['pin', '1, 2', '3, 4', 'moved the pin'],
  ['other', 'a', 'b', 'changed another detail'],
])('%s from %s to %s reads "%s"', (field, from, to, words) => {
  expect(changeSentence({ field, from, to }, NOW, 'Admin')).toBe(`Admin ${words}`);
});

test('a step to Accepted is named by where it started', () => {
  const starts = ['assigned', 'en_route', 'on_site', null] as const;
  expect(starts.map((from) => stepName('accepted', from))).toEqual([
    'Accept',
    'Pause',
    'Pause',
    'Accept or pause',
  ]);
});
