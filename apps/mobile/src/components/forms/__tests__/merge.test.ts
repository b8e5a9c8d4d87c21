import { newTaskInput } from '@dispatch/domain';
import { type DraftField, Merger } from '../merge';

const BASE = {
  title: 'Skips stitches',
  priority: 'low',
  machineId: null as string | null,
  machineText: '',
};
type Values = typeof BASE;
const MACHINE_ID = '00000000-0000-4000-8000-000000000001';

const FIELDS: DraftField<Values>[] = [
  { label: 'Title', names: ['title'] },
  { label: 'Priority', names: ['priority'] },
  { label: 'Machine', names: ['machineId', 'machineText'] },
];
const merger = new Merger(newTaskInput, FIELDS);
const labels = (fields: DraftField<Values>[]) => fields.map(({ label }) => label);

interface Case {
  typed?: Partial<Values>;
  unanswered?: Partial<Values>[];
  saved?: Partial<Values>;
  shows: Partial<Values>;
  sends?: string[];
  clashes?: string[];
}

test.each<[string, Case]>([
  [
    'changes to different fields both stay',
    {
      typed: { title: 'Skips on denim' },
      saved: { priority: 'urgent' },
      shows: { title: 'Skips on denim', priority: 'urgent' },
      sends: ['Title'],
    },
  ],
  [
    'a trailing space is no edit, and does not put the old text back',
    { typed: { title: 'Skips stitches ' }, saved: { title: 'Jams' }, shows: { title: 'Jams' } },
  ],
  [
    'the same change on both sides is no clash',
    { typed: { title: 'Jams ' }, saved: { title: 'Jams' }, shows: { title: 'Jams ' } },
  ],
  [
    'different changes to one field clash, and the typed value stays',
    {
      typed: { title: 'Jams' },
      saved: { title: 'Hums' },
      shows: { title: 'Jams' },
      sends: ['Title'],
      clashes: ['Title'],
    },
  ],
  [
    'a typed machine clashes with one that someone else picked',
    {
      typed: { machineText: 'Old Pfaff' },
      saved: { machineId: MACHINE_ID },
      shows: { machineText: 'Old Pfaff' },
      sends: ['Machine'],
      clashes: ['Machine'],
    },
  ],
  [
    'a value put back after a lost reply is sent, before any refresh',
    { unanswered: [{ priority: 'urgent' }], shows: {}, sends: ['Priority'] },
  ],
  [
    'a value put back after a lost reply is sent, also once the lost save shows up',
    {
      unanswered: [{ priority: 'urgent' }],
      saved: { priority: 'urgent' },
      shows: {},
      sends: ['Priority'],
    },
  ],
  [
    'a lost save that shows up is not sent again',
    {
      typed: { priority: 'urgent' },
      unanswered: [{ priority: 'urgent' }],
      saved: { priority: 'urgent' },
      shows: { priority: 'urgent' },
    },
  ],
  [
    'a third value after a lost reply is a clash',
    {
      unanswered: [{ priority: 'urgent' }],
      saved: { priority: 'normal' },
      shows: {},
      sends: ['Priority'],
      clashes: ['Priority'],
    },
  ],
])('%s', (_name, { typed, unanswered = [], saved, shows, sends = [], clashes = [] }) => {
  const theirs = { ...BASE, ...saved };
  const merged = merger.merge({ base: BASE, unanswered }, { ...BASE, ...typed }, theirs);
  expect(merged.values).toEqual({ ...BASE, ...shows });
  expect(labels(merger.changed(merged, merged.values))).toEqual(sends);
  expect(labels(merger.differing(merged.base, theirs))).toEqual(clashes);
  expect(merger.merge(merged, merged.values, theirs)).toEqual(merged);
});
