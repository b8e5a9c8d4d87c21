import { DAY, HOUR, MINUTE } from '@dispatch/domain';
import { button, expect, field, PHONE, sheet, tab, test, text } from './support/fixtures';
import { inspector } from './support/inspector';

const card = (page, { id }) => page.getByTestId(`member-${id}`);

/** Moves the shop's clock to the next Wednesday morning, so that a test stays within one week. */
function toMidweek(shop) {
  const day = new Date(shop.now());
  day.setDate(day.getDate() + 1 + ((9 - day.getDay()) % 7));
  shop.passTime(day.setHours(8, 0, 0, 0) - shop.now());
}

for (const [width, viewport] of Object.entries({
  desk: { width: 1280, height: 800 },
  phone: PHONE,
})) {
  test(`the team shows who does what, their totals and who is away, at ${width} width`, async ({
    shop,
    open,
  }) => {
    await shop.invite('Technician G');
    shop.passTime(7 * DAY);
    toMidweek(shop);
    const team = [];
    for (const letter of 'ABCDEF')
      team.push(await shop.hire(`Technician ${letter}`, { phone: '5550100' }));
    const [busy, driving, sick] = team;
    const forgotten = await shop.addTask(team[3], { status: 'on_site' });
    shop.passTime(13 * HOUR);
    await team[3].move(forgotten, 'completed');
    const done = await shop.addTask(busy, { status: 'en_route' });
    shop.passTime(25 * MINUTE);
    await busy.move(done, 'on_site');
    shop.passTime(95 * MINUTE);
    await busy.move(done, 'completed');
    await shop.addTask(busy, { status: 'on_site', title: 'Loud motor' });
    await shop.addVisit(driving);
    const soon = await shop.addTask(sick, { priority: 'urgent' });
    await shop.addTask(sick);
    await sick.call('editProfile', { body: { hasAlerts: false } });

    const page = await open(shop.admin, { path: '/app/team', viewport });
    const check = inspector(page, width);
    await expect(card(page, busy)).toContainText(/On site · Corner Alterations · Loud motor/);
    await expect(card(page, busy)).toContainText(/1\D*25 min\D*1 h 3[56] min/);
    await expect(card(page, driving)).toContainText('En route');
    await expect(card(page, team[3])).toContainText('1 visit');
    await check('team-totals', card(page, busy));
    if (width === 'desk') {
      await page.setViewportSize({ width: 1920, height: 1080 });
      await inspector(page, 'wide')('team-totals', text(page, '5550100'));
      await page.setViewportSize(viewport);
      await expect(text(page, 'Invite expired')).toBeInViewport();
      await expect(page.getByTestId(/^member-/)).toHaveCount(8);
      await expect(page.getByTestId(/^member-/).last()).toBeInViewport({ ratio: 1 });
    }
    await button(page, 'Month').click();
    await button(page, 'Previous month').click();
    await page.reload();
    await expect(card(page, busy)).toContainText(/0\D*0 min\D*0 min/);
    await button(page, 'Export tasks').click();
    await expect(field(page, 'First day')).toHaveValue(
      new URL(page.url()).searchParams.get('from'),
    );
    await button(page, 'Close').click();
    await button(page, 'Next month').click();
    await expect(card(page, busy)).toContainText('25 min');

    await card(page, sick).click();
    await expect(text(page, 'Their phone does not ring')).toBeVisible();
    await expect.soft(page.getByTestId(/^task-/).first()).toContainText(`#${soon.number}`);
    await button(page, 'Mark away').click();
    await field(page, 'Date').fill('2020-01-01');
    await button(page, 'Save').click();
    await check('team-away', text(page, 'Choose today or a later day'));
    await button(page, 'Tomorrow').click();
    await expect(sheet(page)).toBeHidden();
    await check('team-member', text(page, 'Away until tomorrow'));
    const { technicians } = await shop.admin.call('listWorkloads');
    expect(technicians.at(-1)).toMatchObject({ id: sick.id, isAway: true });

    await button(page, 'Change absence').click();
    await button(page, 'Back at work').click();
    await expect(text(page, 'Away until tomorrow')).toHaveCount(0);

    await button(page, 'Mark away').click();
    await field(page, 'First day').fill('2040-03-05');
    await field(page, 'Date').fill('2040-03-02');
    await button(page, 'Save').click();
    await expect(text(page, 'The last day cannot be before the first')).toBeVisible();
    await button(sheet(page), /^(9 Mar|Mar 9)/).click();
    await expect(text(page, /Away from .*5.* to .*9/).first()).toBeVisible();

    await button(page, 'Edit').click();
    await button(sheet(page), 'Admin').click();
    await button(page, 'Save').click();
    await check('team-edit', text(page, 'open tasks to someone else first'));
  });
}

test('a mistyped invite is corrected or withdrawn, and a new role reaches the open app', async ({
  shop,
  open,
}) => {
  const [invited, promoted] = [await shop.invite('Tecnician A'), await shop.hire('Technician B')];
  const [desk, phone] = await Promise.all([
    open(shop.admin, { path: `/app/team/${invited.id}` }),
    open(promoted),
  ]);
  await button(desk, 'Edit').click();
  await field(desk, 'Name').fill('Technician A');
  await field(desk, 'E-mail').fill(promoted.email);
  await shop.admin.call('setMemberState', { id: invited.id, body: { phone: '5550100' } });
  await expect(field(desk, 'Phone')).toHaveValue('5550100');
  await desk.keyboard.press('Enter');
  await expect(text(desk, 'already has this e-mail address')).toBeVisible();
  await field(desk, 'E-mail').fill('a@example.com');
  await button(desk, 'Save').dblclick();
  await expect(card(desk, invited)).toContainText(/Technician A.*a@example.com/);

  await button(desk, 'Withdraw invite').click();
  await button(desk, 'Withdraw').click();
  await expect(card(desk, invited)).toBeHidden();
  await expect(desk).toHaveURL('/app/team');

  await card(desk, promoted).click();
  await button(desk, 'Edit').click();
  await button(sheet(desk), 'Admin').click();
  await button(desk, 'Save').click();
  await tab(phone, 'Team').click();
  await expect(card(phone, promoted)).toContainText('Admin');

  for (const letter of 'CDEFGH') await shop.hire(`Technician ${letter}`);
  await button(phone, 'Invite').click();
  await field(phone, 'Name').fill('Technician Z');
  await field(phone, 'E-mail').fill('z@example.com');
  await button(phone, 'Send invite').click();
  await button(phone, 'Done').click();
  await expect(text(phone, 'z@example.com')).toBeInViewport();

  await phone.goto(`/app/team/${promoted.id}`);
  await button(phone, 'Edit').click();
  await button(sheet(phone), 'Technician').click();
  await inspector(phone, 'phone')('team-own-account', text(phone, 'This is your own account'));
});
