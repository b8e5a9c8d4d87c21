import type { TestServer } from '@dispatch/api/testing';
import type { Body } from '@dispatch/client';
import { routes, type Reply, type RouteName, type Status } from '@dispatch/domain';
import { outside } from './outside';

export const SERVER_URL = 'https://dispatch.example.com';
export const PASSWORD = 'correct horse';
export const ADMIN_EMAIL = 'admin@example.com';
export const CUSTOMER = {
  name: 'Corner Alterations',
  addressText: '12 Market Street',
  phone: '+49 89 1234567',
  lat: 48.12,
  lon: 11.5,
};

/** The real server, and what its admin does at the desk meanwhile. */
export const shop = { server: null as unknown as TestServer, token: '', customerId: '' };

export async function call<Name extends RouteName>(
  name: Name,
  { id = '', body, token = shop.token }: { id?: string; body?: Body<Name>; token?: string } = {},
): Promise<Reply<Name>> {
  const [method, path] = routes[name].endpoint.split(' ');
  const response = await shop.server.app.inject({
    method: method as 'GET',
    url: path!.replace(':id', id),
    headers: { authorization: `Bearer ${token}` },
    payload: body as object,
  });
  if (response.statusCode >= 400) throw new Error(`${name}: ${response.body}`);
  return JSON.parse(response.body || 'null');
}

export async function openShop() {
  const env = { PUBLIC_URL: SERVER_URL, REQUESTS_PER_MINUTE: '0' };
  shop.server = await outside.startTestServer({ now: () => Date.now(), env });
  const admin = { name: 'Admin', email: ADMIN_EMAIL, password: PASSWORD };
  shop.token = (await call('setUp', { body: { ...admin, token: shop.server.setupToken } })).token;
  shop.customerId = (await call('createCustomer', { body: CUSTOMER })).id;
}

export async function invite(label = 'A') {
  const body = { name: `Technician ${label}`, email: `${label.toLowerCase()}@example.com` };
  const { user, link } = await call('invite', { body });
  return { ...user, inviteToken: link.split('token=')[1]! };
}

export async function hire(label = 'A') {
  const { inviteToken } = await invite(label);
  const body = { token: inviteToken, password: PASSWORD };
  const { user, token } = await call('acceptInvite', { body });
  return { ...user, token };
}

export function assignTask(technician: { id: string } | null, title = 'Skipping stitches') {
  const { customerId } = shop;
  return call('createTask', {
    body: { customerId, type: 'repair', title, technicianId: technician?.id },
  });
}

export const getTask = ({ id }: { id: string }) => call('getTask', { id });

export function moveTask({ id }: { id: string }, toStatus: Status, note?: string, token?: string) {
  return call('transition', { id, token, body: { toStatus, note } });
}

export const cancelTask = (task: { id: string }) => moveTask(task, 'cancelled', 'Customer called');

export async function reassignTask(task: { id: string }, technician: { id: string }) {
  const { id, version } = await getTask(task);
  return call('editTask', { id, body: { version, technicianId: technician.id } });
}

export const trailOf = async ({ id }: { id: string }) => (await call('getTrail', { id })).points;
export const eventsOf = async ({ id }: { id: string }) => (await call('listEvents', { id })).events;
export const liveRow = async () => (await call('listLive')).technicians[0];
