// Takes the README's pictures from the demo: npx tsx demo/screenshots.ts [FOLDER]
import path from 'node:path';
import { type Browser, chromium, type Page } from '@playwright/test';
import { chromiumOptions } from '../scripts/chromium';
import { TOWN_CENTRE } from './demo';
import type { Account } from './sample-shop';
import { serveDemo } from './serve';

const DESK = { width: 1280, height: 800 };
const PHONE = { width: 360, height: 740 };
/** For pictures and moves of the map, which announce no end. */
const SETTLE_MS = 1000;

async function signIn(browser: Browser, url: string, { user, password }: Account): Promise<Page> {
  const isPhone = user.role === 'technician';
  const page = await browser.newPage({
    baseURL: url,
    viewport: isPhone ? PHONE : DESK,
    deviceScaleFactor: isPhone ? 2 : 1,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lon, accuracy: 10 },
  });
  await page.goto('/app/');
  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
}

async function main(folder = 'docs/images'): Promise<void> {
  const { url, admin, technician } = await serveDemo({ port: '0' });
  const browser = await chromium.launch(chromiumOptions());
  async function take(page: Page, name: string, landmark: RegExp): Promise<void> {
    await page.getByTestId(landmark).filter({ visible: true }).first().waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    const file = path.join(folder, `${name}.png`);
    await page.screenshot({ path: file });
    console.log(file);
  }

  const phone = await signIn(browser, url, technician);
  await take(phone, 'phone', /^task-/);

  const desk = await signIn(browser, url, admin);
  await desk.getByRole('button', { name: 'Day', exact: true }).click();
  await take(desk, 'day', /^task-/);
  await desk.getByRole('tab', { name: 'Map' }).click();
  await take(desk, 'map', /^technician-/);
  await browser.close();
}

main(process.argv[2]).then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
