import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '@dispatch/testing/shop/shop';
import { serveApp } from './shop';

export { expect };
export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1360, height: 850 };
/** About 2 km south of the customers' pin. */
export const DEPOT = { latitude: 48.119, longitude: 11.575, accuracy: 10 };

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
/** Screens under the one in front stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const row = (page, task) => page.getByTestId(`task-${task.id}`).filter({ visible: true });
export const pin = (page, technician) =>
  page.getByTestId(`technician-${technician.id}`).filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog').last();
export const timeline = (page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
export const attention = (page) =>
  page.getByRole('list', { name: 'Needs attention' }).getByRole('listitem');

export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Picks from a menu, by default the one behind the three dots. */
export async function choose(page, item, menu = 'More') {
  await button(page, menu).last().click();
  await button(sheet(page), item).click();
}

export async function complete(page, note) {
  await button(page, 'Mark complete').click();
  await field(page, 'Resolution note').fill(note);
  await button(page, 'Save').click();
}

export const test = base.extend({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use) => {
    const server = await serveApp(serverSettings);
    await use(server);
    await server.close();
  },

  shop: async ({ server }, use) => {
    await use(await server.setUp());
  },

  /** Opens a browser profile of its own. Any crash, policy breach or outside request fails the test. */
  device: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: DESK,
        // A toast that is still fading in has too little contrast for axe.
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url)
          faults.push(`Asked for ${request.url()}`);
      });
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on(
        'console',
        (message) =>
          message.text().includes('Content Security Policy') && faults.push(message.text()),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /** Signs someone in: an admin at a desk, a technician on a phone that knows where it is. */
  open: async ({ device }, use) => {
    await use(async (person, { path = '/app/', hasFakeClock = false, ...options } = {}) => {
      const phone = { viewport: PHONE, permissions: ['geolocation'], geolocation: DEPOT };
      const page = await device({ ...(person.user.role === 'technician' && phone), ...options });
      if (hasFakeClock) await page.clock.install();
      await page.goto(path);
      await signIn(page, person.email);
      await expect(page.getByRole('tablist')).toBeVisible();
      return page;
    });
  },
});
