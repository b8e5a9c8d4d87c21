import {
  type LocationState,
  locationStateOf,
  PING_INTERVAL_MS,
  type UploadReply,
} from '@dispatch/domain';
import type { Body } from '../api/api';
import type { Context } from '../state/context';
import { visitAmong } from '../state/overlay';
import type { PingBatch, Update } from '../storage/local-store';
import type { Saved } from '../storage/saved';
import { mayHaveJumped, needsClockCheck, retimed, startWatching } from '../time/clock-jumps';
import { wasRefused } from './claims';
import { type CurrentVisit, currentVisit } from './recording';

/** A device with no claim reports once, to learn whether another tracks the visit. */
function visitToReport(context: Context): CurrentVisit | null {
  const current = currentVisit(context, context.local.saved.getState());
  return current && !wasRefused(current.claim) ? current : null;
}

function locationOf({ local, connection }: Context): LocationState {
  const state = locationStateOf(local.saved.getState().sharing);
  return state === 'on' && connection.getState().isPageHidden ? 'hidden' : state;
}

/** Names what this phone would report now. A change is sent at once; null has nothing to report. */
export function currentReport(context: Context): string | null {
  const current = visitToReport(context);
  const location = locationOf(context);
  // With the first fix among the changes, the dot appears without waiting for the next upload.
  return current && [current.visit.id, location, current.claim?.at, !!current.progress].join(' ');
}

function reportOf(
  context: Context,
  { claim, progress, needsTap }: CurrentVisit,
): Partial<Body<'sendPings'>> {
  const fixedAt = progress?.track.latest.at ?? -Infinity;
  return {
    location: needsTap ? 'off' : locationOf(context),
    hasFix: context.clock.now() - fixedAt <= PING_INTERVAL_MS,
    ...(claim?.at && !claim.answer && { claim: { taskId: claim.taskId, at: claim.at } }),
  };
}

function afterReply(
  { clock }: Context,
  saved: Saved,
  sent: { batch: PingBatch; current: CurrentVisit | null; savedClaim: Saved['claim'] },
  reply: UploadReply,
): Update | null {
  const update: Update = {};
  if (sent.batch.pings.length > 0) update.sentPings = sent.batch;
  if (mayHaveJumped(saved.clockWatch) && clock.isConfirmed())
    update.clockWatch = startWatching(clock);

  // A tap while the request was out has made a newer claim, which this does not answer.
  if (sent.current?.visit.task.id === reply.activeTaskId && saved.claim === sent.savedClaim) {
    const { visit, claim, needsTap } = sent.current;
    const answer = { visitId: visit.id, isGranted: !reply.isTrackedElsewhere };
    if (claim?.answer?.isGranted !== answer.isGranted && !(needsTap && answer.isGranted))
      update.claim = { taskId: visit.task.id, at: claim?.at ?? null, answer };
    // If this device takes over later, its first fix must become a ping.
    if (!answer.isGranted) update.progress = null;
  }
  return Object.keys(update).length > 0 ? update : null;
}

/** A ping that the reply lists as rejected would be rejected again, so the whole batch goes. */
export async function sendPings(
  context: Context,
  batch: PingBatch,
  signal: AbortSignal,
): Promise<UploadReply> {
  const { api, clock, local } = context;
  if (!local.saved.getState().deviceId) {
    await local.commit(({ deviceId }) => ({ deviceId: deviceId ?? context.newId(clock.now()) }));
  }
  if (needsClockCheck(batch.pings, clock))
    await api.call('sendPings', { body: { pings: [] }, signal });

  const { deviceId, claim: savedClaim } = local.saved.getState();
  const current = visitToReport(context);
  const pings = batch.pings.map((ping) => retimed(ping, clock));
  const reply = await api.call('sendPings', {
    body: { pings, deviceId, ...(current && reportOf(context, current)) },
    signal,
  });
  const sent = { batch, current, savedClaim };
  await local.commit((saved) => afterReply(context, saved, sent, reply));
  return reply;
}

/** Whether the reply shows the visit that this phone shows. If not, the phone refreshes. */
export function matchesReply({ local, overlay }: Context, reply: UploadReply): boolean {
  const { activeTaskId, activeTaskVersion } = reply;
  const task = visitAmong(overlay(local.saved.getState()))?.task;
  return task
    ? task.id === activeTaskId && task.version === activeTaskVersion
    : activeTaskId === null;
}
