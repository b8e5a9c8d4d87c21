import { type Route, routes } from '@dispatch/domain';
import type { AxiosResponse } from 'axios';
import { expect, test } from 'vitest';
import { readReply } from '../api/read-reply';
import { createServerClock } from '../time/server-clock';

// What the client leaves to the JavaScript engine. These need no server, so they run on Hermes too.

test.each([
  ['Wed, 06 Jan 2027 10:00:00 GMT', Date.UTC(2027, 0, 6, 10, 0, 0, 500)],
  ['Tue, 29 Feb 2028 23:59:59 GMT', Date.UTC(2028, 1, 29, 23, 59, 59, 500)],
  ['undefined', 0],
  ['', 0],
])('the Date header %j sets the clock to %i', (header, now) => {
  const clock = createServerClock({ now: () => 0, after: () => () => {} });
  clock.learn(header, 0);
  expect(clock.now()).toBe(now);
});

function replyFrom(responseURL: string, route: Route, data: unknown) {
  const config = { baseURL: 'https://Shop.example.com:443' };
  const response = { status: 404, headers: {}, config, request: { responseURL }, data };
  return readReply(route, response as AxiosResponse);
}

test('an error counts only when it comes from the same site, however that is spelt', () => {
  const body = { code: 'not_found', message: 'Not found' };
  expect(replyFrom('https://shop.example.com/me', routes.me, body)).toMatchObject(body);
  expect(() => replyFrom('https://new.example.com/me', routes.me, body)).toThrow(
    expect.objectContaining({ reason: 'redirected' }),
  );
});

test("a download's error is read from its bytes", () => {
  const body = { code: 'not_found', message: 'Nähmaschine 北町' };
  const { buffer } = new TextEncoder().encode(JSON.stringify(body));
  expect(replyFrom('https://shop.example.com/', routes.exportTasks, buffer)).toMatchObject(body);
});
