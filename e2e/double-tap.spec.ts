import { attention, button, expect, PHONE, row, sheet, test, text } from './support/fixtures';
import { attentionToggle } from './support/full-day';

/** Taps a control, and the same spot again once `next` lies under it. No time passes between. */
async function doubleTap(page, control, next, whileWaiting = async () => {}) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.mouse.click(...spot);
  await whileWaiting();
  const isUnderSpot = (controls, spot) =>
    controls.some((one) => document.elementsFromPoint(...spot).includes(one));
  await expect.poll(() => next.evaluateAll(isUnderSpot, spot)).toBe(true);
  await page.mouse.click(...spot);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('the second half of a double tap commits nothing', async ({ shop, open }) => {
  const crew = [];
  for (const letter of 'ABCDE') crew.push(await shop.hire(`Technician ${letter}`));
  const visit = await shop.addVisit(crew[0]);
  await shop.addTask(null, { priority: 'urgent' });
  const task = await shop.addTask(null, { priority: 'urgent' });
  const phone = await open(shop.admin, { viewport: PHONE });
  const writes = [];
  phone.on(
    'request',
    (request) =>
      /\/(tasks|attention)\//.test(request.url()) &&
      request.method() !== 'GET' &&
      writes.push(request.method()),
  );
  const choices = sheet(phone).getByRole('button', { name: /^(Technician|No technician)/ });

  await test.step('on Assign, it picks nobody', async () => {
    await doubleTap(phone, button(row(phone, task), 'Assign'), choices);
    await button(phone, 'Close').click();
    expect(writes).toEqual([]);
  });

  await test.step('on Dismiss, it leaves the next entry', async () => {
    // From the top of the list, since a scrolled one keeps its rows in place, and not the entries.
    await phone.reload();
    await attentionToggle(phone).click();
    const dismiss = button(phone, 'Dismiss');
    await doubleTap(phone, dismiss.first(), dismiss, () => expect(attention(phone)).toHaveCount(1));
    await attentionToggle(phone).click();
    expect(writes).toEqual(['DELETE']);
  });

  await test.step('on Reassign anyway, it does not end the visit', async () => {
    await phone.goto(`/app/tasks/${visit.id}`);
    await button(phone, 'Reassign').click();
    await expect(text(phone, 'last heard from')).toBeVisible();
    await doubleTap(phone, button(phone, 'Reassign anyway'), choices);
    await button(phone, 'Close').click();
    expect(writes).toEqual(['DELETE']);
    expect((await shop.task(visit)).status).toBe('en_route');
  });
});
