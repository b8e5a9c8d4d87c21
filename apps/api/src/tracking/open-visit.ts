import {
  type Checkpoint,
  checkpointsAfter,
  isCurrentPosition,
  isInFuture,
  isLocationOff,
  MINUTE,
  positionOf,
} from '@dispatch/domain';
import type { Selectable } from 'kysely';
import type { Call } from '../context/handler';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { NO_POSITION, type VisitRow } from '../visits/rows';

export type Upload = Call<'sendPings'>['body'];
export type PingRow = Selectable<Tables['pings']>;

/** Pings from after a correction may be on their way; what is moved back must come before them. */
const CORRECTION_MARGIN_MS = 5 * MINUTE;

export const saveOpenVisit = prepared((sql, visit: VisitRow) =>
  sql
    .updateTable('visits')
    .set({
      deviceId: visit.deviceId,
      claimedAt: visit.claimedAt,
      reportedAt: visit.reportedAt,
      location: visit.location,
      hasFix: visit.hasFix,
      lat: visit.lat,
      lon: visit.lon,
      accuracyM: visit.accuracyM,
      lastSeenAt: visit.lastSeenAt,
      checkpoints: visit.checkpoints,
      batches: visit.batches,
    })
    .where('seq', '=', visit.seq)
    .where('endedAt', 'is', null)
    .returning('seq'),
);

export function checkpointsOf({ checkpoints }: Pick<VisitRow, 'checkpoints'>): Checkpoint[] {
  return checkpoints ? (JSON.parse(checkpoints) as Checkpoint[]) : [];
}

/**
 * Moves back what the server wrote about a visit while its clock was ahead. Left as it is, the
 * visit would refuse every true ping as too early, and its dot would outrank them.
 */
export async function correctFutureTimes(
  sql: Sql,
  visit: VisitRow,
  now: number,
): Promise<VisitRow> {
  const latest = Math.max(
    visit.arrivedAt ?? visit.startedAt,
    visit.reportedAt ?? 0,
    visit.lastSeenAt ?? 0,
  );
  if (!isInFuture(latest, now)) return visit;

  const aheadMs = latest - now + CORRECTION_MARGIN_MS;
  await sql
    .updateTable('pings')
    .set((eb) => ({ at: eb('at', '-', aheadMs), timeUncertain: 1 as const }))
    .where('taskId', '=', visit.taskId)
    .where('technicianId', '=', visit.technicianId)
    .where('at', '>', now)
    .execute();
  const startedAt = visit.startedAt > now ? visit.startedAt - aheadMs : visit.startedAt;
  const steps = await sql
    .updateTable('events')
    .set({ at: startedAt, timeUncertain: 1 })
    .where('taskId', '=', visit.taskId)
    .where('seq', '>=', visit.startSeq)
    .where('isVisitStep', '=', 1)
    .where('at', '>', now)
    .executeTakeFirstOrThrow();
  const corrected = {
    startedAt,
    ...(steps.numUpdatedRows > 0 && { timeUncertain: 1 as const }),
    arrivedAt: (visit.arrivedAt ?? 0) > now ? startedAt : visit.arrivedAt,
    ...NO_POSITION,
    reportedAt: null,
    claimedAt: startedAt,
  };
  await sql.updateTable('visits').set(corrected).where('seq', '=', visit.seq).execute();
  return { ...visit, ...corrected };
}

/** The latest claim wins. A visit with none goes to the first device that has its location. */
export function withClaim(
  visit: VisitRow,
  { deviceId, claim, location }: Upload,
  now: number,
): VisitRow {
  if (!deviceId) return visit;
  if (claim?.taskId === visit.taskId) {
    const claimedAt = Math.min(Date.parse(claim.at), now);
    if (claimedAt >= (visit.claimedAt ?? -Infinity)) return { ...visit, deviceId, claimedAt };
  }
  const canTrack = location && !isLocationOff(location);
  return canTrack && visit.deviceId === null ? { ...visit, deviceId } : visit;
}

/** An upload that names no device always counts. */
export function isTrackedElsewhere(
  visit: Pick<VisitRow, 'deviceId'>,
  { deviceId }: Upload,
): boolean {
  return !!deviceId && visit.deviceId !== null && deviceId !== visit.deviceId;
}

export function withReport(
  visit: VisitRow,
  { deviceId, location, hasFix }: Upload,
  now: number,
): VisitRow {
  // A device that could not take the visit says nothing against positions from an unnamed sender.
  const isBystander = !!deviceId && visit.deviceId === null;
  if (!location || (isBystander && isCurrentPosition(visit.lastSeenAt ?? -Infinity, now)))
    return visit;
  return { ...visit, reportedAt: now, location, hasFix: hasFix ? 1 : hasFix === false ? 0 : null };
}

/** The dot follows the newest ping by time, so a late batch never moves it backwards. */
export function withPings(visit: VisitRow, pings: readonly PingRow[], now: number): VisitRow {
  const newer = pings.filter(({ at }) => at >= (visit.lastSeenAt ?? -Infinity));
  let checkpoints = checkpointsOf(visit);
  let from = positionOf(visit);
  for (const ping of newer.sort((a, b) => a.at - b.at)) {
    checkpoints = checkpointsAfter(checkpoints, from, ping);
    from = ping;
  }
  const newest = newer.at(-1);
  if (!newest) return visit;
  const { lat, lon, accuracyM, at } = newest;
  return {
    ...visit,
    lat,
    lon,
    accuracyM,
    lastSeenAt: at,
    reportedAt: now,
    location: visit.location ?? 'on',
    checkpoints: JSON.stringify(checkpoints),
  };
}
