import { locationStateOf, type PingReceipt } from '@dispatch/domain';
import type { Context } from '../state/context';
import { visitAmong } from '../state/overlay';
import type { PingBatch } from '../storage/local-store';

/** Names what this phone would report now. A change is sent at once; null has nothing to report. */
export function currentReport({ local, overlay }: Context): string | null {
  const saved = local.saved.getState();
  const visit = visitAmong(overlay(saved));
  return visit && `${visit.id} ${locationStateOf(saved.sharing)}`;
}

/** A ping that the receipt lists as rejected would be rejected again, so the whole batch goes. */
export async function sendPings(
  { api, local, overlay }: Context,
  batch: PingBatch,
  signal: AbortSignal,
): Promise<PingReceipt> {
  const saved = local.saved.getState();
  const visit = visitAmong(overlay(saved));
  // A second device that was never asked for its location must not speak for the one on the road.
  const isBystander =
    saved.sharing.permission === 'undetermined' && visit?.id !== saved.startedHere;
  const location = visit && !isBystander ? locationStateOf(saved.sharing) : undefined;
  const receipt = await api.call('sendPings', { body: { pings: batch.pings, location }, signal });
  if (batch.pings.length > 0) await local.commit(() => ({ sentPings: batch }));
  return receipt;
}

/** Whether the receipt shows the visit that this phone shows. If not, the phone refreshes. */
export function matchesReceipt({ local, overlay }: Context, receipt: PingReceipt): boolean {
  const { activeTaskId, activeTaskVersion } = receipt;
  const task = visitAmong(overlay(local.saved.getState()))?.task;
  return task
    ? task.id === activeTaskId && task.version === activeTaskVersion
    : activeTaskId === null;
}
