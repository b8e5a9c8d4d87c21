import { LONG_POLL_MS, MINUTE, SECOND } from '@dispatch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { type Fate, FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';
import { createApi, keepCurrent } from '../index';

const answer = (topics: string[], downMs: number): Fate => ({
  answer: { status: 200, data: JSON.stringify({ cursor: '1', topics }) },
  downMs,
});

async function openApp(longPoll: () => Fate) {
  const day = await startWorkday();
  const { phone, network } = day;
  network.fate = ({ path, query }) =>
    path !== '/changes' ? {} : query.after ? longPoll() : answer([], 20);
  const { clock } = phone;
  const api = createApi({ serverUrl: '', clock, adapter: network.adapter });
  const inbox = { checks: 0 };
  const checkInbox = async () => void (inbox.checks += 1);
  onTestFinished(
    keepCurrent({ api, clock, work: phone.app.work, checkInbox, onChange: () => undefined }),
  );
  await day.time.pass(MINUTE);
  return { ...day, inbox };
}

test('an open app polls rarely while the long poll works', async () => {
  const { network, time, inbox } = await openApp(() => answer([], LONG_POLL_MS));
  const before = [network.sent('/me/work').length, inbox.checks] as const;
  await time.pass(10 * MINUTE);

  expect(network.sent('/me/work').length - before[0]).toBe(2);
  expect(inbox.checks - before[1]).toBe(2);
});

test('where a proxy swallows long polls, a new job still comes within 5 s', async () => {
  const { shop, phone, time, technicianId } = await openApp(() => FATES.lostRequest);
  await shop.addTask(technicianId);
  await time.pass(5 * SECOND + 100);

  expect(phone.state.tasks).toHaveLength(2);
});

test('a refresh that fails after the long poll announced a change is soon made again', async () => {
  let topics: string[] = [];
  const { shop, phone, network, time, technicianId } = await openApp(() =>
    answer(topics, LONG_POLL_MS),
  );
  const { fate } = network;
  network.fate = (request) => (request.path === '/me/work' ? FATES.unavailable : fate(request));
  await shop.addTask(technicianId);
  topics = ['tasks'];
  await time.pass(LONG_POLL_MS);
  topics = [];
  await time.pass(LONG_POLL_MS + SECOND);
  expect(phone.state.problem).not.toBeNull();

  network.fate = fate;
  await time.pass(5 * SECOND + 100);
  expect(phone.state.tasks).toHaveLength(2);
});
