import { dayOf } from '@/components/format';
import { killApp } from '../../testing/phone';
import {
  expectNoText,
  expectText,
  launch,
  row,
  screen,
  settle,
  signInAs,
  tap,
  tapRow,
  withRealScreens,
} from '../../testing/screens';
import { shop } from '../../testing/shop';

withRealScreens();

async function fire(event: 'press' | 'longPress', element: unknown) {
  require('@testing-library/react-native/pure').fireEvent(element, event);
  await settle();
}

test('an admin on a phone moves a sick technician’s day, and then one task to tomorrow', async () => {
  const [sick, other] = [await shop.hire('Technician A'), await shop.hire('Technician B')];
  const scheduledFor = dayOf(Date.now());
  const visit = await shop.addTask(sick, { scheduledFor, status: 'en_route' });
  const late = await shop.addTask(sick, { scheduledFor: dayOf(Date.now(), -1) });
  const changed = await shop.addTask(sick, { scheduledFor });
  await signInAs(shop.admin);
  await tap('Day');
  expect(row(`lane-${sick.id}`).getByText('En route · Corner Alterations')).toBeTruthy();
  expect(row(`task-${late.id}`).getByText('Overdue')).toBeTruthy();

  await fire('press', screen().getByRole('checkbox', { name: 'Select the day of Technician A' }));
  expectText('3 selected');
  await shop.edit(changed, { priority: 'low' });
  await tap('Move to a technician');
  expectText('Technician A is already en route');
  await tap('Reassign anyway');
  await tap(/^Technician B/);
  expectText('1 task was not moved', '2 other tasks moved.');
  await tap('Done');
  expect(row(`lane-${other.id}`).getAllByTestId(/^task-/)).toHaveLength(2);
  expect((await shop.task(changed)).technicianId).toBe(sick.id);

  await fire('longPress', row(`task-${visit.id}`).getByRole('button'));
  await tapRow(`task-${late.id}`);
  expectText('2 selected');
  await tapRow(`task-${late.id}`);
  await tap('Move to a day');
  await tap('Tomorrow');
  expectNoText('1 selected');
  expect(screen().queryByTestId(`task-${visit.id}`)).toBeNull();
  await tap('Next day');
  expect(row(`lane-${other.id}`).getByTestId(`task-${visit.id}`)).toBeTruthy();
});

test('the board opens on the view that was last chosen, also after a restart', async () => {
  await signInAs(shop.admin);
  expectText('No tasks yet, create the first one');
  await tap('Day');
  killApp();
  await launch();
  expectText('Nothing to assign', 'No technicians yet');
});
