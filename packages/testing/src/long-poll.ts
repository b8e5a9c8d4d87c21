import { expect } from 'vitest';
import type { TestServer } from './server/test-server';
import type { Person } from './shop/person';

export function openPolls({ context }: TestServer) {
  return context.feed.watchCounts('', '').all;
}

/** Opens a long poll from the present, and returns once the server is holding it. */
export async function holdPoll(server: TestServer, person: Person) {
  const here = person.at(server.app);
  const { cursor } = await here.call('waitForChanges');
  const before = openPolls(server);
  const answer = here.call('waitForChanges', { query: { after: cursor } });
  await expect.poll(() => openPolls(server), { interval: 2 }).toBe(before + 1);
  return { cursor, answer };
}
