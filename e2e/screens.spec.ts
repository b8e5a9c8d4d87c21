import { HOUR, MINUTE } from '@dispatch/domain';
import { PIN } from '@dispatch/testing/shop/shop';
import {
  button,
  choose,
  DESK,
  field,
  PHONE,
  pin,
  row,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';
import { inspector } from './support/inspector';

const LONG_WORD = 'Industrienähmaschinenreparaturwerkstatt';
const longText = (length) => `${LONG_WORD}${LONG_WORD} und Söhne `.repeat(10).slice(0, length);

async function arrangeBusyDay(shop) {
  shop.passTime(-HOUR);
  const [first, second] = [
    await shop.hire('Technician A'),
    await shop.hire(`Technician B ${longText(60)}`),
  ];
  const customer = await shop.addCustomer({
    phone: '+49 89 5550123',
    notes: 'Basement, ring twice',
  });
  const machine = await shop.admin.call('addMachine', {
    id: customer.id,
    body: { brand: 'Juki', model: 'DDL-8700', serial: '4D0A17' },
  });
  const wordy = await shop.addCustomer({
    name: longText(80),
    addressText: longText(300),
    lat: 48.15,
    lon: 11.54,
  });
  const usual = {
    customerId: customer.id,
    machineId: machine.id,
    scheduledFor: new Date().toISOString().slice(0, 10),
  };

  await shop.addTask(first, {
    ...usual,
    status: 'completed',
    title: 'Yearly service',
    type: 'maintenance',
  });
  await shop.move(
    first,
    await shop.addTask(first, { ...usual, title: 'Motor hums, needle still' }),
    'unassigned',
    'Out of area',
  );
  const long = await shop.addTask(second, {
    customerId: wordy.id,
    status: 'on_site',
    title: longText(100),
    description: longText(600),
    priority: 'urgent',
  });
  await shop.ping(second, long, { lat: 48.149, lon: 11.543 });
  const visit = await shop.addTask(first, {
    ...usual,
    status: 'en_route',
    description: 'On heavy denim only. Needle already changed.',
  });
  for (let step = 0; step < 12; step += 1) {
    shop.passTime(step === 6 ? 54.5 * MINUTE : MINUTE / 2);
    await shop.ping(first, visit, {
      lat: 48.105 + step * 0.0013,
      lon: PIN.lon - 0.012 + Math.sin(step / 2) * 0.002 + step * 0.001,
    });
  }
  await shop.admin.call('addNote', { id: visit.id, body: { note: 'They close at five today.' } });
  const offer = await shop.addTask(first, {
    ...usual,
    title: 'Overlocker jams',
    priority: 'urgent',
  });
  return { first, second, customer, long, visit, offer };
}

for (const [width, viewport] of Object.entries({ phone: PHONE, desk: DESK })) {
  test.describe(`at ${width} width, these are accessible and fit`, () => {
    test.slow();

    test('the ways to sign in, and an empty shop', async ({ server, device }) => {
      const page = await device({ viewport });
      const check = inspector(page, `${width}-start`);
      await page.goto(server.setupLink);
      await button(page, 'Create account').click();
      await check('set-up', text(page, 'Enter a name'));
      const shop = await server.setUp();
      const { admin } = shop;
      const { inviteToken } = await shop.invite();
      await button(page, 'I already have a password').click();
      await button(page, 'I have an invite link').click();
      await check('paste-link', field(page, 'Invite link'));
      await field(page, 'Invite link').fill(`${server.url}/app/invite?token=${inviteToken}`);
      await button(page, 'Continue').click();
      await check('invite', text(page, 'Choose a password'));
      await button(page, 'I already have a password').click();
      await signIn(page, admin.email, 'not the password');
      await check('sign-in', text(page, 'Wrong e-mail or password'));
      await page.route(/\/customers\?/, (route) => route.abort());
      await signIn(page, admin.email);
      await check('board', text(page, 'No tasks yet, create the first one'));
      await tab(page, 'Map').click();
      await check('map', text(page, 'No technicians on a visit'));
      await tab(page, 'Customers').click();
      await check('failing', text(page, 'Could not load this'));
      await button(page, 'New customer').click();
      await button(page, 'Save').click();
      await check('new-customer', text(page, 'Enter an address'));
    });

    test('the admin’s tasks and map', async ({ shop, open }) => {
      const { first, long, visit } = await arrangeBusyDay(shop);
      const page = await open(shop.admin, { viewport });
      const check = inspector(page, `${width}-admin`);
      await check('board', text(page, 'Declined by'));
      await page.getByRole('button', { name: /^Needs attention/ }).click();
      await button(page, 'Assign').first().click();
      await check('picker', text(page, /Nothing booked|at any time/));
      await button(page, 'Close').click();
      await page.goto(`/app/tasks/${visit.id}`);
      await check('task', text(page, 'They close at five'));
      await choose(page, 'Cancel task');
      await check('cancel', text(page, 'from the customer'));
      await button(page, 'Close').click();
      await button(page, 'Edit').click();
      await check('editor', field(page, 'Title'));
      await page.goto(`/app/tasks/${long.id}`);
      await check('task-long', button(page, 'More'));
      await page.goto('/app/tasks/new');
      await field(page, 'Title').fill('Oil');
      await check('new-task', field(page, 'Find a customer'));
      await button(page, 'Back').click();
      await check('leave', button(page, 'Keep editing'));
      await button(page, 'Discard').click();
      await tab(page, 'Map').click();
      await check('map', pin(page, first));
    });

    test('the admin’s customers, team and profile', async ({ shop, open }) => {
      const { second } = await arrangeBusyDay(shop);
      const page = await open(shop.admin, { viewport, path: '/app/customers' });
      const check = inspector(page, `${width}-admin`);
      await check('customers', text(page, '12 Mill Lane'));
      await text(page, '12 Mill Lane').click();
      await check('customer', button(page, 'Add machine'));
      await page.getByRole('button', { name: /^Edit Juki/ }).click();
      await check('machine', field(sheet(page), 'Brand'));
      await button(page, 'Close').click();
      await tab(page, 'Team').click();
      await check('team', text(page, 'open task'));
      await page.getByTestId(`member-${second.id}`).click();
      await button(page, 'Reset password').click();
      await check('member', button(page, 'Copy link'));
      await page.goto('/app/team/invite');
      await check('invite', button(page, 'Send invite'));
      await page.goto('/app/team/profile');
      await check('profile', button(page, 'Sign out'));
      await button(page, 'Change password').click();
      await check('password', field(page, 'New password'));
    });

    test('the technician’s screens', async ({ shop, open }) => {
      const { first, visit, offer } = await arrangeBusyDay(shop);
      const page = await open(first, { viewport });
      const check = inspector(page, `${width}-technician`);
      await check('tasks', row(page, offer));
      await row(page, offer).click();
      await check('offer', button(page, 'Accept'));
      await button(page, 'Decline').click();
      await check('decline', button(page, 'Out of area'));
      await button(page, 'Close').click();
      await tab(page, 'Map').click();
      await check('map', page.getByTestId('own-position'));
      await tab(page, 'Profile').click();
      await check('profile', button(page, 'Sign out'));
      await page.getByTestId('visit-bar').filter({ visible: true }).last().click();
      await page.context().setOffline(true);
      await button(page, 'Arrived').click();
      await check('offline', text(page, 'You are offline'));
      await button(page, 'Mark complete').click();
      await button(page, 'Save').click();
      await check('complete', text(page, 'at least 5 characters'));
      await button(page, 'Close').click();
      await tab(page, 'My tasks').click();
      await button(page, 'Sync status').click();
      await check('sync', text(page, 'Waiting, oldest first'));
      await shop.move(shop.admin, visit, 'cancelled', 'Customer cancelled');
      await page.context().setOffline(false);
      await tab(page, 'My tasks').click();
      await check('conflict', text(page, 'This task was changed by the admin'));
    });
  });
}
