import { countNewStops, inSections } from '../sections';

const TODAY = '2027-03-10';
const NOW = { day: TODAY, time: '08:00' };
let number = 0;
const task = (id, status, fields = {}) => ({
  id,
  status,
  number: (number += 1),
  customerId: id,
  technicianId: 'me',
  priority: 'normal',
  scheduledFor: null,
  scheduledTime: null,
  createdAt: '2027-03-01T08:00:00Z',
  updatedAt: '2027-03-01T08:00:00Z',
  completedAt: null,
  ...fields,
});
const keysOf = (tasks, ...opened) => inSections(tasks, NOW, new Set(opened)).map(({ key }) => key);

test('due work leads each section, the visit leads Active, and the latest closed leads the history', () => {
  expect(
    keysOf([
      task('urgent next month', 'assigned', { priority: 'urgent', scheduledFor: '2027-04-10' }),
      task('undated', 'assigned'),
      task('urgent undated', 'assigned', { priority: 'urgent' }),
      task('any time today', 'assigned', { scheduledFor: TODAY }),
      task('at two', 'assigned', { scheduledFor: TODAY, scheduledTime: '14:00' }),
      task('at nine', 'assigned', { scheduledFor: TODAY, scheduledTime: '09:00' }),
      task('overdue', 'assigned', { priority: 'low', scheduledFor: '2027-03-01' }),
      task('waiting', 'accepted', { priority: 'urgent' }),
      task('visit', 'on_site', { priority: 'low', scheduledFor: '2027-05-01' }),
      task('done', 'completed', { completedAt: '2027-03-02T08:00:00Z' }),
      task('called off', 'cancelled', { updatedAt: '2027-03-03T08:00:00Z' }),
    ]).join(),
  ).toBe(
    'new,urgent undated,overdue,at nine,at two,any time today,undated,active,visit,waiting,later,history,called off,done',
  );
});

test('"Accept all" covers what is due, or one later day', () => {
  const tasks = [null, TODAY, '2027-04-01', '2027-04-01', '2027-04-02'].map((scheduledFor, index) =>
    task(`task ${index}`, 'assigned', { scheduledFor }),
  );
  const offers = inSections(tasks, NOW, new Set(['later'])).flatMap((row) =>
    row.toAccept ? [row.toAccept.map(({ id }) => id)] : [],
  );
  expect(offers).toEqual([['task 1', 'task 0'], ['task 2', 'task 3'], ['task 4']]);
});

test('a stop folds to one row that counts its finished machines, and keeps the visit in sight', () => {
  const atMill = { customerId: 'mill', scheduledFor: TODAY };
  const tasks = ['completed', 'on_site', 'accepted', 'accepted'].map((status, index) =>
    task(`machine ${index}`, status, atMill),
  );
  const [, stop, visit] = inSections(tasks, NOW, new Set());
  expect(stop).toMatchObject({ type: 'stop', whole: { doneCount: 1, tasks: { length: 4 } } });
  expect(visit.key).toBe('machine 1');
  expect(keysOf(tasks)).not.toContain('machine 2');
  expect(keysOf(tasks, stop.foldKey)).toContain('machine 2');
});

test('"Accept all" leaves an urgent task, and the tab counts stops that are due', () => {
  const atMill = { customerId: 'mill', scheduledFor: TODAY };
  const tasks = [
    task('machine 1', 'assigned', atMill),
    task('machine 2', 'assigned', atMill),
    task('breakdown', 'assigned', { priority: 'urgent', scheduledFor: TODAY }),
    task('next month', 'assigned', { scheduledFor: '2027-04-10' }),
  ];
  const [heading] = inSections(tasks, NOW, new Set());
  expect(heading.toAccept.map(({ id }) => id)).toEqual(['machine 1', 'machine 2']);
  expect(countNewStops(tasks, TODAY)).toBe(2);
});
