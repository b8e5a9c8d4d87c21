import { dayOf } from '@/components/format';
import { killApp, pass, phone, setOnline } from '../../testing/phone';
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
import { CUSTOMER, shop } from '../../testing/shop';

withRealScreens();

async function fire(event: 'press' | 'longPress', element: unknown) {
  require('@testing-library/react-native/pure').fireEvent(element, event);
  await settle();
}

/** The board under a sheet may have the same words on it. */
function tapInSheet(name: string | RegExp) {
  const { within } = require('@testing-library/react-native/pure');
  return fire(
    'press',
    within(screen().UNSAFE_getByProps({ role: 'dialog' })).getByRole('button', { name }),
  );
}

async function later(ms: number) {
  await pass(ms);
  await settle();
}

test('a sick day on a phone: the work moves after Undo has passed, and what was refused stays', async () => {
  const [sick, other] = [await shop.hire('Technician A'), await shop.hire('Technician B')];
  const { customerId } = shop;
  const scheduledFor = dayOf(Date.now());
  const visit = await shop.addTask(sick, { customerId, scheduledFor, status: 'en_route' });
  const overdue = await shop.addTask(sick, { scheduledFor: dayOf(Date.now(), -1) });
  const changed = await shop.addTask(sick, { scheduledFor });
  await signInAs(shop.admin);
  await tap('Day');
  expect(row(`lane-${sick.id}`).getByText('En route · Corner Alterations')).toBeTruthy();
  expect(row(`task-${overdue.id}`).getByText('Overdue')).toBeTruthy();

  await tap(/^More for Technician A/);
  await tap('Mark away');
  await tapInSheet('Today');
  expectText('They still hold 3 tasks for that time.', CUSTOMER.phone);
  await tapInSheet('Done');
  expect(row(`task-${changed.id}`).getByText('Away')).toBeTruthy();

  await fire('press', screen().getByRole('checkbox', { name: 'Select the day of Technician A' }));
  await shop.edit(changed, { priority: 'low' });
  await tap('Move to a technician');
  expectText('Technician A is already en route');
  await tap('Reassign anyway');
  await tapInSheet(/^Technician B/);
  expect(row(`lane-${other.id}`).getAllByTestId(/^task-/)).toHaveLength(3);
  expect((await shop.task(visit)).status).toBe('en_route');

  await later(6000);
  expect(phone.process.toasts).toContainEqual(
    expect.objectContaining({ title: '1 task could not be moved' }),
  );
  expect(await shop.task(visit)).toMatchObject({ technicianId: other.id, status: 'assigned' });
  expect(row(`lane-${sick.id}`).getAllByTestId(/^task-/)).toHaveLength(1);
  expectText('1 selected');

  await tap('Move to a day');
  await tapInSheet('Tomorrow');
  expectNoText('1 selected');
  expect(screen().queryByTestId(`task-${changed.id}`)).toBeNull();
  await tap('Tomorrow · 1 stop');
  await tapRow(`task-${changed.id}`);
  await tap('Any time · 1 h');
  await tap(/^(0?9:30)/);
  expect(await shop.task(changed)).toMatchObject({
    scheduledFor: dayOf(Date.now(), 1),
    scheduledTime: '09:30',
  });
});

test('Undo keeps an acceptance, and a move that waits survives no signal and a restart', async () => {
  const [first, second] = [await shop.hire('Technician A'), await shop.hire('Technician B')];
  const task = await shop.addTask(first, { scheduledFor: dayOf(Date.now()), status: 'accepted' });
  await signInAs(shop.admin);
  await tap('Day');
  async function reassign() {
    await fire('longPress', row(`task-${task.id}`).getByRole('button'));
    await tap('Move to a technician');
    await tapInSheet(/^Technician B/);
  }

  await reassign();
  phone.process.toasts.at(-1)!.action!.onClick();
  await later(7000);
  expect(await shop.task(task)).toMatchObject({ status: 'accepted', version: task.version });

  await reassign();
  await setOnline(false);
  await later(7000);
  expect(phone.process.toasts.at(-1)).toMatchObject({ title: '1 task not moved yet' });
  killApp();
  await setOnline(true);
  await launch();
  await later(1000);
  expect(await shop.task(task)).toMatchObject({ technicianId: second.id, status: 'assigned' });
});

test('the board opens on the view that was last chosen, also after a restart', async () => {
  await signInAs(shop.admin);
  expectText('No tasks yet, create the first one');
  await tap('List');
  killApp();
  await launch();
  expect(screen().getByRole('button', { name: 'List', selected: true })).toBeTruthy();
});
