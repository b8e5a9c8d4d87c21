import { SECOND } from '@dispatch/domain';
import { dueFix, feedWatchers } from './location';
import { quiet } from './network';
import { isIos, newProcess, phone } from './state';
import { runTask } from './tasks';

export { fixAt } from './location';
export { quiet } from './network';
export { shownNotifications, tapNotification } from './notifications';
export { isIos, phone } from './state';

const METERS_PER_DEGREE = 111_195;

export function killApp() {
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  if (phone.database.inTransaction) phone.database.exec('ROLLBACK');
  phone.process = newProcess();
  phone.appState = 'background';
}

export function reboot() {
  killApp();
  phone.stream = null;
}

/** Runs the entry module, as the system does before a screen or a background task. */
export function startProcess() {
  if (phone.process.tasks.size === 0) require('../../index');
}

export async function setAppState(state: typeof phone.appState) {
  phone.appState = state;
  for (const listener of [...phone.process.appStateListeners]) listener(state);
  await quiet();
}

export async function setOnline(isConnected: boolean) {
  phone.isOnline = isConnected;
  for (const listener of [...phone.process.networkListeners]) listener({ isConnected });
  await quiet();
}

export async function openLink(url: string) {
  phone.launchLink = url;
  for (const listener of [...phone.process.linkListeners]) listener({ url });
  await quiet();
}

/** Also to an app that has unregistered, when its name is given: a job may be queued already. */
export async function deliverFixes(locations: object[], name = phone.locationTask!.name) {
  startProcess();
  await runTask(name, { locations });
}

export async function reportLocationError() {
  await runTask(phone.locationTask!.name, null, { code: 1, message: 'kCLErrorDenied' });
}

export async function runBackgroundPoll() {
  startProcess();
  await runTask(phone.pollTask!, null);
}

/** A hidden iPhone app runs only while it tracks; a hidden Android app, only during a job. */
const runsTimers = () => phone.appState !== 'background' || (isIos && phone.stream !== null);

/** Lets time pass a second at a time, heading north, with the system delivering its fixes. */
export async function pass(ms: number, { metersPerSecond = 0 } = {}) {
  for (let left = ms; left > 0; left -= SECOND) {
    const step = Math.min(left, SECOND);
    if (runsTimers()) jest.advanceTimersByTime(step);
    else jest.setSystemTime(Date.now() + step);
    const { lat, lon } = phone.position;
    phone.position = { lat: lat + (metersPerSecond * step) / SECOND / METERS_PER_DEGREE, lon };
    feedWatchers();
    const fix = dueFix();
    if (fix) await deliverFixes([fix]);
    await quiet();
  }
}
