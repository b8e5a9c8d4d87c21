import type { Status } from '@dispatch/domain';
import type * as Runtime from '@/runtime/session';
import { phone, quiet, setAppState, startProcess } from './phone';
import { assignTask, PASSWORD, SERVER_URL, shop } from './shop';

// Drives the app below its screens. Modules are asked for anew, since a restart replaces them.

export const runtime = (): typeof Runtime => require('@/runtime/session');
export const sessionState = () => runtime().sessionStore.getState();

export function session() {
  const state = sessionState();
  if (state.phase !== 'signed_in') throw new Error(`The app is ${state.phase}`);
  return state.session;
}

export const technician = () => session().technician!;
export const work = () => technician().work.store.getState();
export const locationView = () => technician().location.getState();

export async function openApp() {
  startProcess();
  await setAppState('active');
  await runtime().restoreSession();
  await quiet();
}

export async function signIn({ email }: { email: string }) {
  const body = { email, password: PASSWORD };
  await runtime().signInWith(SERVER_URL, (api) => api.call('signIn', { body }));
  await quiet();
}

export async function step({ id: taskId }: { id: string }, toStatus: Status, note?: string) {
  const from = work().tasks.find(({ id }) => id === taskId)!.status;
  expect(await technician().work.takeStep({ taskId, from, toStatus, note })).toEqual({ ok: true });
  await quiet();
}

export async function withAcceptedTask() {
  const user = await shop.hire();
  const task = await assignTask(user);
  await openApp();
  await signIn(user);
  await step(task, 'accepted');
  return { user, task };
}

export async function onVisit(answer = phone.locationAnswer) {
  const { user, task } = await withAcceptedTask();
  phone.locationAnswer = answer;
  await step(task, 'en_route');
  await technician().requestLocationPermission();
  await quiet();
  return { user, task };
}

/** The crash reports so far, which then no longer fail the test. */
export const takeCrashReports = () => phone.errorLog.splice(0);
