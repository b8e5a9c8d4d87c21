import {
  attention,
  button,
  expect,
  field,
  PHONE,
  row,
  sheet,
  test,
  text,
} from './support/fixtures';
import {
  arrangeFullDay,
  arrangeRound,
  attentionToggle,
  countInView,
  dayAfter,
  lane,
  LAPTOP,
  tickBox,
} from './support/full-day';
import { inspector } from './support/inspector';
import { loseOneReply } from './support/network';

const DAY_PATH = '/app/tasks?view=day';
const choice = (page, name) => sheet(page).getByRole('button', { name: new RegExp(`^${name}`) });
const holderOf = async (shop, task) => (await shop.task(task)).technicianId;

test('a full day fits a laptop, and is dispatched by drag, tick box and keyboard', async ({
  shop,
  open,
}) => {
  const { crew, tasks, unassigned, undated, overdue } = await arrangeFullDay(shop);
  const [a, b, c, d, e, f] = crew;
  await shop.admin.call('setMemberState', { id: e.id, body: { awayUntil: dayAfter(shop, 1) } });
  const desk = await open(shop.admin, LAPTOP);
  const check = inspector(desk, 'desk-day');

  await test.step('the choice of Day is remembered', async () => {
    await expect(button(desk, 'List')).toHaveAttribute('aria-pressed', 'true');
    await button(desk, 'Day').click();
    await desk.goto('/app/');
    await check('full', row(desk, overdue));
  });

  await test.step('every job and person is in view', async () => {
    expect(tasks).toHaveLength(30);
    await expect.poll(() => countInView(desk)).toBe(30);
    await expect(lane(desk, a)).toContainText('On site · Harbour Sailmakers');
    await expect(lane(desk, e)).toContainText(/Away until tomorrow/i);
    await expect(row(lane(desk, c), overdue)).toContainText('Overdue');
    await expect(row(lane(desk, 'unassigned'), undated)).toContainText('No date');
    await expect(row(desk, a.jobs[3])).toHaveText(/1:00\sPM.*Accepted.*Bernina 770/);
  });

  await test.step('a drag assigns, and asks first about a visit under way', async () => {
    await row(desk, unassigned).dragTo(lane(desk, d));
    await expect(row(lane(desk, d), unassigned)).toContainText('Assigned');

    await row(desk, b.jobs[1]).dragTo(lane(desk, 'unassigned'));
    await expect(sheet(desk)).toContainText('Technician B is already en route');
    expect(await holderOf(shop, b.jobs[1])).toBe(b.id);
    await button(desk, 'Reassign anyway').click();
    await expect(row(lane(desk, 'unassigned'), b.jobs[1])).toBeVisible();
  });

  await test.step('a sick technician’s day moves in four clicks', async () => {
    await tickBox(desk, 'Select the day of Technician A').click();
    await check('selected', text(desk, '4 selected'));
    await shop.edit(a.jobs[4], { title: 'Changed meanwhile' });
    await button(desk, 'Move to a technician').click();
    await button(desk, 'Reassign anyway').click();
    await choice(desk, 'Technician F').click();

    await check('refused', text(sheet(desk), '1 task was not moved'));
    await expect(sheet(desk).getByRole('listitem')).toContainText(`#${a.jobs[4].number}`);
    await button(desk, 'Done').click();
    expect(await Promise.all(a.jobs.map((job) => holderOf(shop, job)))).toEqual([
      a.id,
      f.id,
      f.id,
      f.id,
      a.id,
    ]);
    await expect.poll(() => countInView(desk)).toBe(30);
  });

  await test.step('the keyboard selects two tasks and moves them to tomorrow', async () => {
    await button(desk, 'Select').press('Enter');
    await row(desk, e.jobs[2]).getByRole('button').press('Space');
    await desk.keyboard.press('Escape');
    await expect(desk.getByRole('toolbar')).toHaveCount(0);

    await button(desk, 'Select').press('Enter');
    await row(desk, e.jobs[3]).getByRole('button').press('Space');
    await desk.keyboard.press('Tab');
    await desk.keyboard.press('Space');
    await button(desk, 'Move to a day').press('Enter');
    await button(sheet(desk), 'Tomorrow').press('Enter');
    await expect(row(desk, e.jobs[3])).toHaveCount(0);

    await button(desk, 'Next day').click();
    await expect(desk).toHaveURL(new RegExp(`date=${dayAfter(shop, 1)}`));
    await expect(lane(desk, e).getByTestId(/^task-/)).toHaveCount(2);
    await expect(row(desk, overdue)).toBeVisible();
  });
});

test('on a phone the lanes stack, a round is one stop, and a selection is booked again', async ({
  shop,
  open,
}) => {
  const [a, b] = [await shop.hire('Technician A'), await shop.hire('Technician B')];
  const round = await arrangeRound(shop, a, { machines: 8, done: 3 });
  const visit = await shop.addTask(b, { status: 'on_site', scheduledFor: dayAfter(shop) });
  await shop.move(b, visit, 'accepted', 'Needs a new hook');
  const phone = await open(shop.admin, {
    ...LAPTOP,
    viewport: PHONE,
    hasTouch: true,
    path: DAY_PATH,
  });
  const check = inspector(phone, 'phone-day');
  const stop = phone.getByTestId(`stop-${round[0].id}`);

  await check('lanes', text(stop, '3 of 8 done'));
  const [upper, lower] = [await lane(phone, a).boundingBox(), await lane(phone, b).boundingBox()];
  expect(lower.y).toBeGreaterThanOrEqual(upper.y + upper.height);
  await expect(row(phone, visit)).toHaveText(/Paused.*Needs a new hook/);

  await test.step('a pause is given a new date', async () => {
    await attentionToggle(phone).tap();
    await expect(attention(phone)).toHaveText([
      /Corner Alterations.*Paused by Technician B: Needs a new hook/,
    ]);
    await button(phone, 'New date').tap();
    await field(phone, 'Date').fill('0027-05-10');
    await button(phone, 'Move').tap();
    await expect(sheet(phone).getByRole('alert')).toBeVisible();
    await field(phone, 'Date').fill(dayAfter(shop, -365));
    await expect(sheet(phone)).toContainText(/is in the past.*Move anyway/);
    await field(phone, 'Date').fill(dayAfter(shop, 9));
    await button(phone, 'Move').tap();
    await expect(row(phone, visit)).toHaveCount(0);
    expect((await shop.task(visit)).scheduledFor).toBe(dayAfter(shop, 9));
  });

  await test.step('a lost reply books nothing twice', async () => {
    await stop.tap();
    await expect(row(phone, round[7])).toContainText('Line 8 lockstitch');
    await button(phone, 'Select').tap();
    await stop.tap();
    await row(phone, round[1]).tap();
    await check('selected', text(phone, '7 selected'));
    await button(phone, 'Book again').tap();
    await loseOneReply(phone, '/tasks/book-again');
    await button(phone, 'In 6 months').tap();
    const day = await field(phone, 'Date').inputValue();
    await check('book-again', text(sheet(phone), 'Cannot reach the server'));
    await button(phone, 'Book').tap();
    await expect(text(phone, '7 tasks booked for')).toBeVisible();

    const { tasks } = await shop.admin.call('listTasks', { query: { from: day, to: day } });
    const booked = round.filter((task) => task !== round[1]).map(({ id }) => id);
    expect(tasks.map(({ followsTaskId }) => followsTaskId).sort()).toEqual(booked.sort());
    expect(day > dayAfter(shop, 179) && day < dayAfter(shop, 186)).toBe(true);
  });
});
