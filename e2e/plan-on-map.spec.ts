import { randomUUID } from 'node:crypto';
import { PIN } from '@dispatch/testing/shop/shop';
import { button, expect, PHONE, sheet, test, text } from './support/fixtures';
import { dayAfter, LAPTOP } from './support/full-day';
import { inspector } from './support/inspector';

const pinOf = (page, task) => page.getByTestId(`job-${task.id}`).filter({ visible: true });

for (const [width, device] of Object.entries({
  desk: LAPTOP,
  phone: { ...LAPTOP, viewport: PHONE },
}))
  test(`tomorrow is shared out on the map, at ${width} width`, async ({ shop, open }) => {
    const crew = [];
    for (const letter of 'ABCDEF') crew.push(await shop.hire(`Technician ${letter}`));
    const [a, b] = crew;
    const book = async (name, north, east, scheduledTime, technician = null) => {
      const place = { lat: PIN.lat + north / 50, lon: PIN.lon + east / 25 };
      const { id: customerId } = await shop.addCustomer({ name, ...place });
      return shop.addTask(technician, {
        customerId,
        scheduledFor: dayAfter(shop, 1),
        scheduledTime,
      });
    };
    const held = await book('Quilt Barn', 2, -2, '09:00', a);
    const west = [
      await book('Sail Loft', 0, -2, '11:00'),
      await book('Bridal Studio', -2, -2, null),
    ];
    const east = await book('Theatre Wardrobe', 2, 2, '10:00');
    const done = await book('Canal Curtains', -2, 2, null, b);
    const onSite = await b.move(done, 'accepted', 'en_route', 'on_site');
    await shop.admin.call('editTask', {
      id: done.id,
      body: { version: onSite.version, technicianId: null },
    });
    await b.step(onSite, 'completed', { id: randomUUID(), note: 'Set the timing' });
    const today = await shop.addVisit(crew[2]);

    const page = await open(shop.admin, { ...device, path: '/app/map' });
    const inspect = inspector(page, `${width}-map`);
    await expect(pinOf(page, today)).toBeVisible();
    await page.getByRole('button', { name: /^Tomorrow/ }).click();
    await expect(pinOf(page, held)).toHaveAccessibleName(/Technician A/);
    await expect(pinOf(page, today)).toHaveCount(0);
    await inspect('tomorrow', text(page, '4 to assign'));

    await test.step('the picker shows that day’s times and distances, for six people', async () => {
      await pinOf(page, east).click();
      const people = sheet(page).getByRole('button', { name: /^Technician/ });
      await expect(people.filter({ hasText: 'Technician A' })).toHaveText(
        /11\.9 km from Quilt Barn0?9:00/,
      );
      await expect(people.last()).toBeInViewport({ ratio: 1 });
      await inspect('tomorrow-picker', people);
      await people.filter({ hasText: 'Technician B' }).click();
      await expect(pinOf(page, east)).toHaveAccessibleName(/Technician B/);
    });

    await test.step('a picked technician gets each pin with one tap', async () => {
      await page.getByRole('button', { name: /^Technician A · 1 stop/ }).click();
      for (const task of west) {
        await pinOf(page, task).click();
        await expect.poll(async () => (await shop.task(task)).technicianId).toBe(a.id);
      }
      await inspect('tomorrow-planned', text(page, 'Technician A · 3 stops'));
    });

    await test.step('work that is already done is not handed out without a word', async () => {
      await pinOf(page, done).click();
      await expect(sheet(page)).toContainText(/Technician B has already finished.*Set the timing/);
      await expect(button(page, 'Reassign anyway')).toBeVisible();
      expect((await shop.task(done)).technicianId).toBeNull();
    });
  });
