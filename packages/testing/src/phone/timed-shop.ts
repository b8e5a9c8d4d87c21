import { createApi, createServerClock } from '@dispatch/client';
import { startTestServer, type TestServer } from '../server/test-server';
import type { Person } from '../shop/person';
import { Shop } from '../shop/shop';
import { backUp } from './backup';
import { FakeTime } from './fake-time';
import { directAdapter } from './network';

/** A shop whose server shares its fake time with the phones. */
export class TimedShop extends Shop {
  private constructor(
    admin: Person,
    readonly server: TestServer,
    readonly time: FakeTime,
  ) {
    super(admin);
  }

  static async open(options: { listen?: boolean; dataDir?: string } = {}) {
    const time = new FakeTime();
    const env = { REQUESTS_PER_MINUTE: '0' };
    const server = await startTestServer({ now: time.now, env, ...options });
    return new TimedShop(await Shop.setUp(server.app, server.setupToken), server, time);
  }

  /** Returns the function that restores the backup. */
  backUp() {
    return backUp(this.server);
  }

  /** The app's own client, on a perfect connection. */
  apiFor(token: string) {
    return createApi({
      serverUrl: '',
      clock: createServerClock(this.time),
      getToken: () => token,
      adapter: directAdapter(this.server),
    });
  }
}
