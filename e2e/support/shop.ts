import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { startTestServer } from '@dispatch/api/testing';
import { routes } from '@dispatch/domain';

export const PASSWORD = 'correct horse';
export const PIN = { lat: 48.137, lon: 11.575 };

const WAY_TO = {
  accepted: ['accepted'],
  en_route: ['accepted', 'en_route'],
  on_site: ['accepted', 'en_route', 'on_site'],
  completed: ['accepted', 'en_route', 'on_site', 'completed'],
};

/** The real server and the built app, with shortcuts that arrange a shop through the API. */
export async function openShop(env = {}) {
  let clockAheadMs = 0;
  const now = () => Date.now() + clockAheadMs;
  const server = await startTestServer({
    listen: true,
    webRoot: path.join(import.meta.dirname, '../../dist/web'),
    now,
    env,
  });

  async function call(token, name, { id = '', body, query } = {}) {
    const [method, url] = routes[name].endpoint.replace(':id', id).split(' ');
    const reply = await server.app.inject({
      method,
      url,
      query,
      body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (reply.statusCode >= 400) throw new Error(`${name}: ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  }
  const person = ({ token, user }) => ({ ...user, call: (name, args) => call(token, name, args) });

  const shop = {
    ...server,
    now,
    admin: null,
    passTime: (ms) => (clockAheadMs += ms),

    async setUp() {
      const body = {
        token: server.setupToken,
        name: 'Front Desk',
        email: 'desk@example.com',
        password: PASSWORD,
      };
      shop.admin = person(await call(null, 'setUp', { body }));
    },

    async addMember(name = 'Technician A', fields = {}) {
      const email = `${name.toLowerCase().replace(/\W/g, '').slice(0, 40)}@example.com`;
      const { link } = await shop.admin.call('invite', {
        body: { name, email, phone: '+49 89 5550100', ...fields },
      });
      const token = new URL(link).searchParams.get('token');
      return person(await call(null, 'acceptInvite', { body: { token, password: PASSWORD } }));
    },

    addCustomer: (fields = {}) =>
      shop.admin.call('createCustomer', {
        body: { name: 'Corner Alterations', addressText: '12 Mill Road', ...PIN, ...fields },
      }),

    /** Makes a task, and has its technician take it as far as `status`. */
    async addTask({ technician, status, ...fields } = {}) {
      const customerId = fields.customerId ?? (await shop.addCustomer()).id;
      let task = await shop.admin.call('createTask', {
        body: {
          type: 'repair',
          title: 'Skips stitches',
          technicianId: technician?.id,
          ...fields,
          customerId,
        },
      });
      for (const toStatus of WAY_TO[status] ?? []) {
        task = await shop.move(
          technician,
          task,
          toStatus,
          toStatus === 'completed' ? 'Set the timing' : undefined,
        );
      }
      return task;
    },

    move: async (who, { id }, toStatus, note) =>
      (await who.call('transition', { id, body: { toStatus, note } })).task,
    task: ({ id }) => shop.admin.call('getTask', { id }),
    events: async ({ id }) => (await shop.admin.call('listEvents', { id })).events,
    trail: async ({ id }) => (await shop.admin.call('getTrail', { id })).points,

    ping: (technician, task, position, location = 'on') =>
      technician.call('sendPings', {
        body: {
          location,
          pings: position
            ? [
                {
                  id: randomUUID(),
                  taskId: task.id,
                  ...position,
                  accuracyM: 12,
                  at: new Date(now()).toISOString(),
                },
              ]
            : [],
        },
      }),
  };
  return shop;
}
