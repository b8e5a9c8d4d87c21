import { MINUTE } from '@dispatch/domain';
import { button, DEPOT, expect, PHONE, row, signIn, test, text } from './support/fixtures';
import { inspector } from './support/inspector';

/** Makes Chromium follow Safari's rules for location and for keeping the screen on. */
function actLikeSafari() {
  navigator.permissions.query = async () => ({ state: 'prompt' });
  Object.assign(window, { screenLocks: 0, breaches: [] });
  let wasGranted = false;
  navigator.wakeLock.request = async () => {
    wasGranted ||= window.event?.type === 'click';
    if (!wasGranted) throw new DOMException('Permission was denied', 'NotAllowedError');
    window.screenLocks += 1;
    return { release: async () => void (window.screenLocks -= 1) };
  };
  addEventListener('securitypolicyviolation', (event) => window.breaches.push(event.blockedURI));
}

test("a technician's browser is offered for installing, and shares as long as it can", async ({
  shop,
  device,
  open,
}) => {
  const technician = await shop.hire('Technician A', { phone: '5550100' });
  const task = await shop.addTask(technician);
  const desk = await open(shop.admin, { path: `/app/tasks/${task.id}`, hasFakeClock: true });

  await test.step('until the task reaches the phone, the admin can text it', async () => {
    await inspector(desk, 'desk')('text-technician', button(desk, 'Text'));
    await desk.evaluate(() =>
      navigation.addEventListener('navigate', (event) => {
        if (!event.destination.url.startsWith('sms:')) return;
        window.link = event.destination.url;
        event.preventDefault();
      }),
    );
    await button(desk, 'Text').last().click();
    const link = decodeURIComponent(await desk.evaluate(() => window.link));
    expect(link).toMatch(/^sms:5550100\?&body=New task #\d+: Skipped[^]*12 Mill Lane/);
  });

  const phone = await device({ viewport: PHONE, permissions: ['geolocation'], geolocation: DEPOT });
  const inspect = inspector(phone, 'phone');
  await phone.addInitScript(actLikeSafari);
  await test.step('a page from before an upgrade reloads itself', async () => {
    await phone.route('**/technician-app-*.js', (route) => route.fulfill({ status: 404 }), {
      times: 1,
    });
    await phone.goto('/app/');
    await signIn(phone, technician.email);
    await expect(row(phone, task)).toBeVisible();
    await expect(button(desk, 'Text')).toHaveCount(0);
  });

  const offerInstall = () =>
    phone.evaluate(() => {
      const prompt = async () => (window.wasPrompted = true);
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
  await test.step('it can be installed, and says so once', async () => {
    const browser = await phone.context().newCDPSession(phone);
    const { url, data, errors } = await browser.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const { src } of JSON.parse(data).icons) {
      const icon = await phone.request.get(new URL(src, url).href);
      expect(icon.headers()['content-type']).toBe('image/png');
    }
    await offerInstall();
    await inspect('install-offer', button(phone, 'Install'));
    await button(phone, 'Install').click();
    expect(await phone.evaluate(() => window.wasPrompted)).toBe(true);
    await offerInstall();
    await expect(button(phone, 'Install')).toHaveCount(0);
  });

  await test.step('sharing keeps the screen on, and goes on after a reload', async () => {
    await row(phone, task).click();
    await button(phone, 'Accept').click();
    await button(phone, 'Start travel').click();
    await inspect('navigate-tip', text(phone, 'Navigate pauses location sharing'));
    await expect.poll(() => phone.evaluate(() => window.screenLocks)).toBe(1);
    await button(phone, 'Got it').click();
    await phone.reload();
    await expect(text(phone, 'Sharing your location')).toBeVisible();
    await expect(button(phone, 'Got it')).toHaveCount(0);
    await text(phone, 'Sharing your location').click();
    await expect.poll(() => phone.evaluate(() => window.screenLocks)).toBe(1);
    expect(await phone.evaluate(() => window.breaches)).toEqual([]);
  });

  await test.step('once Navigate hides the page, the admin reads why its dot stands still', async () => {
    const told = phone.waitForResponse(
      (reply) => !!reply.request().postData()?.includes('"hidden"'),
    );
    await phone.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await told;
    await phone.context().setOffline(true);
    shop.passTime(3 * MINUTE);
    await desk.clock.fastForward(3 * MINUTE);
    await inspector(desk, 'desk')('page-hidden', text(desk, /sharing paused by Navigate/));
  });
});
