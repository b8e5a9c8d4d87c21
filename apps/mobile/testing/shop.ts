import type { TestServer } from '@dispatch/testing/server/test-server';
import type { Person } from '@dispatch/testing/shop/person';
import { Shop } from '@dispatch/testing/shop/shop';
import { outside } from './outside';

export { PASSWORD } from '@dispatch/testing/shop/shop';
export const SERVER_URL = 'https://dispatch.example.com';
export const CUSTOMER = {
  name: 'Corner Alterations',
  addressText: '12 Market Street',
  phone: '+49 89 1234567',
  lat: 48.12,
  lon: 11.5,
};

/** The running test's shop, on the real server, with one customer. */
export let shop: Shop & { server: TestServer; customerId: string };

export async function openShop() {
  const env = { PUBLIC_URL: SERVER_URL, REQUESTS_PER_MINUTE: '0' };
  const server = await outside.startTestServer({ now: () => Date.now(), env });
  const opened = new Shop(await Shop.setUp(server.app, server.setupToken));
  shop = Object.assign(opened, { server, customerId: (await opened.addCustomer(CUSTOMER)).id });
}

export function assignTask(technician: Person | string | null, title = 'Skipping stitches') {
  return shop.addTask(technician, { customerId: shop.customerId, title });
}
