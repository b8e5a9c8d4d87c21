import { type UploadReply, pingSchema } from '@dispatch/domain';
import type { InsertQueryBuilder } from 'kysely';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { latestNotificationId } from '../notifications/inbox';
import { noteContact } from '../auth/users';
import { settlePin } from '../tasks/settle-pin';
import { findOpenVisit, type VisitRow } from '../visits/rows';
import {
  correctFutureTimes,
  isTrackedElsewhere,
  type PingRow,
  saveOpenVisit,
  type Upload,
  withClaim,
  withPings,
  withReport,
} from './open-visit';
import { msOutside, placePing, trackedPartOf, type VisitSpan } from './placement';

type Rejection = UploadReply['rejected'][number];

const MAX_ID_ECHOED = 100;

const selectVisits = prepared((sql, of: { taskId: string; technicianId: string }) =>
  sql
    .selectFrom('visits')
    .select(['seq', 'startedAt', 'endedAt', 'ownEndReceivedAt', 'assignmentEndedAt'])
    .select(['batches', 'deviceId', 'claimedAt'])
    .where('taskId', '=', of.taskId)
    .where('technicianId', '=', of.technicianId)
    .orderBy('seq', 'desc'),
);

const saveBatchCount = prepared((sql, visit: { seq: number; batches: number }) =>
  sql.updateTable('visits').set({ batches: visit.batches }).where('seq', '=', visit.seq),
);

function idOf(item: unknown): string | null {
  const id = (item as { id?: unknown } | null)?.id;
  return typeof id === 'string' && id.length <= MAX_ID_ECHOED ? id : null;
}

/** Sorts a batch into the pings to store and the rest. */
async function validatePings(
  sql: Sql,
  upload: Upload,
  { technicianId, open, now }: { technicianId: string; open: VisitRow | undefined; now: number },
): Promise<{ accepted: PingRow[]; rejected: Rejection[] }> {
  const accepted: PingRow[] = [];
  const rejected: Rejection[] = [];
  const visitsByTask = new Map<string, VisitSpan[]>();
  function takenOverAt(span: VisitSpan): number {
    // This upload's own claim on the open visit is not stored yet.
    const visit = span.seq === open?.seq ? open : span;
    return (isTrackedElsewhere(visit, upload) ? visit.claimedAt : null) ?? Infinity;
  }

  for (const item of upload.pings) {
    const { data: ping } = pingSchema.safeParse(item);
    if (!ping) {
      rejected.push({ id: idOf(item), code: 'invalid_request' });
      continue;
    }
    const { id, taskId, lat, lon, accuracyM } = ping;
    const claimed = Date.parse(ping.at);
    const isInOpenVisit = open?.taskId === taskId && msOutside(open, claimed) === 0;
    if (!isInOpenVisit && !visitsByTask.has(taskId))
      visitsByTask.set(
        taskId,
        (await selectVisits(sql, { taskId, technicianId })).flatMap(trackedPartOf),
      );

    const visits = isInOpenVisit ? [open] : (visitsByTask.get(taskId) ?? []);
    const place = placePing(ping, visits, { claimed, now });
    if (typeof place === 'string') rejected.push({ id, code: place });
    else if (place.at > takenOverAt(place.visit)) rejected.push({ id, code: 'other_device' });
    else
      accepted.push({
        id,
        taskId,
        technicianId,
        lat,
        lon,
        accuracyM,
        at: place.at,
        timeUncertain: place.timeUncertain ? 1 : 0,
        visitSeq: place.visit.seq,
        batch: place.visit.batches + 1,
      });
  }
  return { accepted, rejected };
}

function insertNew(
  sql: Sql,
  pings: PingRow[],
): InsertQueryBuilder<Tables, 'pings', { id: string }> {
  return sql
    .insertInto('pings')
    .values(pings)
    .onConflict((row) => row.doNothing())
    .returning('id');
}

/** A technician who is on site sends one ping at a time. */
const insertOne = prepared((sql, ping: PingRow) => insertNew(sql, [ping]));

/** Returns the pings that were new. */
async function insertPings(sql: Sql, pings: PingRow[]): Promise<PingRow[]> {
  const [first, second] = pings;
  if (!first) return [];
  const rows = await (second ? insertNew(sql, pings).execute() : insertOne(sql, first));
  const newIds = new Set(rows.map(({ id }) => id));
  return pings.filter(({ id }) => newIds.delete(id));
}

async function updateVisits(
  sql: Sql,
  upload: Upload,
  { open, stored, now }: { open: VisitRow | undefined; stored: PingRow[]; now: number },
): Promise<void> {
  const batchCounts = new Map(stored.map(({ visitSeq, batch }) => [visitSeq, batch]));
  if (open) {
    const ownPings = stored.filter(({ visitSeq }) => visitSeq === open.seq);
    const updated = isTrackedElsewhere(open, upload)
      ? open
      : withPings(withReport(open, upload, now), ownPings, now);
    const batches = batchCounts.get(open.seq) ?? open.batches;
    // Nothing is saved if the visit has ended since it was read; its count is then saved below.
    const [saved] = await saveOpenVisit(sql, { ...updated, batches });
    if (saved) batchCounts.delete(open.seq);
  }
  for (const [seq, batches] of batchCounts)
    if (seq && batches) await saveBatchCount(sql, { seq, batches });
}

export const sendPings: Handler<'sendPings'> = async (
  context,
  { caller: { id: technicianId }, body: upload },
) => {
  const { db, feed, now: clock } = context;
  const pastTaskIds = new Set<string>();
  const reply = await db.writeUnordered(async (sql) => {
    const now = clock();
    // First, because its row lock makes one technician's batches take turns.
    await noteContact(sql, { userId: technicianId, now });
    const found = await findOpenVisit(sql, technicianId);
    const open = found && withClaim(await correctFutureTimes(sql, found, now), upload, now);
    const { accepted, rejected } = await validatePings(sql, upload, { technicianId, open, now });
    const stored = await insertPings(sql, accepted);
    await updateVisits(sql, upload, { open, stored, now });
    for (const { taskId } of stored) if (taskId !== open?.taskId) pastTaskIds.add(taskId);
    return {
      stored: stored.length,
      duplicates: accepted.length - stored.length,
      rejected,
      activeTaskId: found?.taskId ?? null,
      activeTaskVersion: found?.taskVersion ?? null,
      latestNotificationId: await latestNotificationId(sql, technicianId),
      isTrackedElsewhere: !!open && isTrackedElsewhere(open, upload),
    };
  });
  if (reply.activeTaskId || reply.stored > 0) feed.positionsMoved();
  // A visit's last pings go up after its completion.
  for (const taskId of pastTaskIds) await commit(context, (tx) => settlePin(tx, taskId));
  return reply;
};
