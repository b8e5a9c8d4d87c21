import { receivePolls } from '@/platform/background-poll';
import { receiveFixes } from '@/platform/location';
import { wakeSession } from './session';

/** With nobody signed in, waking the session is what unregisters both tasks. */
export function defineBackgroundWork(): void {
  receiveFixes(async (fixes) => (await wakeSession())?.takeFixes(fixes));
  receivePolls(async () => (await wakeSession())?.catchUp());
}
