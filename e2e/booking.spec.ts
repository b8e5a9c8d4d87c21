import { PIN } from '@dispatch/testing/shop/shop';
import { button, DEPOT, expect, field, PHONE, signIn, test, text } from './support/fixtures';
import { arrangeFullDay, dayAfter, LAPTOP } from './support/full-day';
import { inspector } from './support/inspector';

const CUSTOMER_LIST = [
  'Name,Address,Phone,Notes,Brand,Model',
  'Meadow Kites,"3 Quay Road, Leeds",113 496 0100,Ring the son: 07700 900123,Juki,DDL-8700',
].join('\n');

test('an imported caller with no pin is booked and assigned in five clicks', async ({
  shop,
  open,
}) => {
  await arrangeFullDay(shop, [3, 2, 3]);
  await shop.addCustomer({ addressText: '8 Canal Street, Leeds', lat: 48.2, lon: 11.6 });
  await shop.admin.call('importCustomers', { body: Buffer.from(CUSTOMER_LIST) });
  const tomorrow = dayAfter(shop, 1);
  const desk = await open(shop.admin, { ...LAPTOP, path: `/app/tasks?view=day&date=${tomorrow}` });
  await desk.evaluate(() =>
    addEventListener('click', () => (window.clicks = (window.clicks ?? 0) + 1), true),
  );
  const check = inspector(desk, 'booking');

  await button(desk, 'New task').click();
  await check('search', field(desk, 'Find a customer'));
  await expect(button(desk, /^Bridal Studio 12 Mill/)).toHaveCount(0);
  await desk.keyboard.type('07700900123');
  await button(desk, 'Meadow Kites 3 Quay Road, Leeds').click();
  await expect(field(desk, 'Title')).toBeFocused();
  await expect(desk.getByRole('link', { name: '07700 900123' })).toBeVisible();
  await button(desk, 'Motor hums, needle still').click();
  await button(desk, 'Technician A').click();
  await check('caller', text(desk, 'a rough one near 8 Canal Street, Leeds'));
  for (const control of [field(desk, 'Scheduled date'), button(desk, 'Technician A')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await button(desk, 'Save').click();

  const booked = async () => (await shop.admin.call('listTasks', { query: { q: 'kites' } })).tasks;
  await expect.poll(booked).toMatchObject([
    {
      status: 'assigned',
      title: 'Motor hums, needle still',
      scheduledFor: tomorrow,
      showsEarlierRepairs: true,
      machine: { brand: 'Juki' },
      customer: { lat: 48.2, lon: 11.6, pinPrecision: 'area' },
    },
  ]);
  expect(await desk.evaluate(() => window.clicks)).toBe(5);

  // They ring again about the same machine, and now it cannot wait.
  const [{ customerId, number }] = await booked();
  await desk.goto(
    `/app/tasks/new?customerId=${customerId}&scheduledFor=${tomorrow}&scheduledTime=09:00`,
  );
  await expect(field(desk, 'Time')).toHaveValue('09:00');
  await expect(text(desk, `Already booked as #${number}`)).toBeAttached();
  await check('again', text(desk, `Open: #${number} Tomorrow`));
  await button(desk, 'Urgent').click();
  await expect(field(desk, 'Scheduled date')).toHaveValue(dayAfter(shop));
  await button(desk, 'Takes 1 h').click();
  await button(desk, '30 min').click();
  await desk.setViewportSize(PHONE);
  await check('phone', button(desk, 'Takes 30 min'));

  await field(desk, 'Title').fill('Smoke from the motor');
  await field(desk, 'Scheduled date').fill('1999-01-01');
  await field(desk, 'Description').fill('Unplugged for now');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Give a year from 2000')).toBeInViewport();
  await field(desk, 'Scheduled date').fill('2001-01-01');
  await button(desk, 'Save').click();
  await check('past', text(desk, '1 Jan 2001 is in the past'));
  await button(desk, 'Save anyway').click();
  await expect(desk).toHaveURL(/tasks\/[\da-f-]{36}$/);
  expect((await booked())[0]).toMatchObject({
    priority: 'urgent',
    plannedMinutes: 30,
    scheduledTime: null,
  });
});

test('a first pin starts at the shop, a coarse fix stays rough, and a quick Save keeps a tap', async ({
  shop,
  open,
}) => {
  await shop.admin.call('editShop', { body: PIN });
  const desk = await open(shop.admin, {
    ...LAPTOP,
    path: '/app/customers/new',
    permissions: ['geolocation'],
    geolocation: { ...DEPOT, accuracy: 3000 },
  });
  const saved = async () => (await shop.admin.call('listCustomers')).customers[0];
  await field(desk, 'Name').fill('Hilltop Bags');
  await field(desk, 'Address').fill('1 Hill Road');
  await desk.getByRole('group', { name: 'Customer’s pin' }).click({ position: { x: 200, y: 150 } });
  await button(desk, 'Save').dispatchEvent('click');
  await expect
    .poll(saved)
    .toMatchObject({ lat: expect.closeTo(PIN.lat, 1), pinPrecision: 'exact' });

  await button(desk, 'Edit').click();
  await button(desk, 'Use my location').click();
  await desk.getByTestId('rough-pin').scrollIntoViewIfNeeded();
  await inspector(desk, 'booking')('rough-pin', desk.getByTestId('rough-pin'));
  await button(desk, 'Save').click();
  await expect.poll(saved).toMatchObject({ lat: DEPOT.latitude, pinPrecision: 'area' });

  for (let count = 1; count <= 20; count += 1) {
    const pin = count % 3 === 0 ? { lat: null, lon: null } : {};
    await shop.addCustomer({
      name: `Atelier ${count}`,
      phone: `089 555 01${count}`,
      notes: 'Side door',
      ...pin,
    });
  }
  await button(desk, 'Add machine').click();
  await field(desk, 'Brand').fill('Juki');
  await field(desk, 'Notes').fill('Line 3, place 8');
  await button(desk, 'Save machine').click();
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await inspector(desk, 'booking')('customer', text(desk, 'Line 3, place 8'));
  await desk.goto('/app/customers');
  await inspector(desk, 'booking')('customers', text(desk, 'Atelier 1'));
  await expect(button(desk, /^Atelier/).nth(11)).toBeInViewport({ ratio: 1 });
});

test('a draft that was kept for one customer does not replace another', async ({ shop, open }) => {
  const other = await shop.hire('Back Office', { role: 'admin' });
  const [first, second] = [
    await shop.addCustomer(),
    await shop.addCustomer({ name: 'Quilt Barn' }),
  ];
  const page = await open(other, { path: `/app/tasks/new?customerId=${first.id}` });
  await field(page, 'Title').fill('Half typed');
  await shop.setState(other, 'disabled');
  await expect(field(page, 'Password')).toBeVisible();
  await shop.setState(other, 'active');

  await page.goto(`/app/tasks/new?customerId=${second.id}`);
  await signIn(page, other.email);
  await expect(button(page, 'Change customer: Quilt Barn')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('');
  await page.goto(`/app/tasks/new?customerId=${first.id}`);
  await expect(field(page, 'Title')).toHaveValue('Half typed');
});
