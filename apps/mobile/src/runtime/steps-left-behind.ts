import type { Technician } from '@dispatch/client';
import { readPreference, writePreference } from '@/platform/preferences';

const keyOf = (userId: string): string => `outbox ${userId}`;

/** Remembered outside the database, so that an admin's app need not open one to find out. */
export const rememberOutbox = (userId: string): Promise<void> =>
  writePreference(keyOf(userId), 'yes');

/** Sends the steps that an admin took here as a technician. Resolves to a way to stop. */
export async function sendStepsLeftBehind(
  userId: string,
  openOutbox: () => Promise<Technician>,
): Promise<Technician['close'] | undefined> {
  if (!(await readPreference(keyOf(userId)))) return undefined;
  const { work, close } = await openOutbox();

  function closeOnceSent(): void {
    const { steps, handIns } = work.store.getState();
    // Only a technician can hand in a lost task.
    if (steps.length > handIns.flatMap((handIn) => handIn.steps).length) return;
    unsubscribe();
    Promise.all([close(), writePreference(keyOf(userId), null)]).catch(() => undefined);
  }
  const unsubscribe = work.store.subscribe(closeOnceSent);
  closeOnceSent();
  return close;
}
