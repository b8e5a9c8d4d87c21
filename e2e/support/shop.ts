import path from 'node:path';
import { startTestServer } from '@dispatch/testing/server/test-server';
import { pingOf, Shop } from '@dispatch/testing/shop/shop';

/** The real server with the built app, before it has an admin. */
export async function serveApp(env = {}) {
  let clockAheadMs = 0;
  const now = () => Date.now() + clockAheadMs;
  const webRoot = path.join(import.meta.dirname, '../../dist/web');
  const server = await startTestServer({ listen: true, webRoot, now, env });

  async function setUp() {
    return Object.assign(new Shop(await Shop.setUp(server.app, server.setupToken)), {
      now,
      passTime: (ms) => (clockAheadMs += ms),
      ping: (technician, task, position, location = 'on') =>
        technician.call('sendPings', {
          body: { location, pings: position ? [pingOf(task, now(), position)] : [] },
        }),
    });
  }
  return { ...server, setUp };
}
