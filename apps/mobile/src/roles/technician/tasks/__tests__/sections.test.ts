import { inSections } from '../sections';

const task = (id, status, fields) => ({
  id,
  status,
  priority: 'normal',
  scheduledFor: null,
  createdAt: '1',
  updatedAt: '1',
  completedAt: null,
  ...fields,
});

test('urgent tasks lead New, the visit leads Active, and the latest closed leads the history', () => {
  const rows = inSections([
    task('undated', 'assigned'),
    task('dated', 'assigned', { scheduledFor: '2027-03-01' }),
    task('urgent', 'assigned', { priority: 'urgent' }),
    task('waiting', 'accepted', { priority: 'urgent' }),
    task('visit', 'on_site', { priority: 'low' }),
    task('done', 'completed', { completedAt: '2' }),
    task('called off', 'cancelled', { updatedAt: '3' }),
  ]);
  expect(rows.map((row) => row.id ?? row).join()).toBe(
    'New,urgent,dated,undated,Active,visit,waiting,Completed history,called off,done',
  );
});
