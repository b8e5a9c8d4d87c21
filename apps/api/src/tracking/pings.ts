import {
  CLOCK_TOLERANCE_MS,
  type LocationState,
  type PingReceipt,
  pingSchema,
} from '@dispatch/domain';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Handler } from '../context/handler';
import { latestNotificationId } from '../notifications/inbox';
import { noteContact } from '../rows/user-rows';
import { findOpenVisit, type Visit } from '../rows/visit-rows';

type PingRow = Tables['pings'];
type Span = Pick<Visit, 'startedAt' | 'endedAt'>;
type Rejection = PingReceipt['rejected'][number];

const MAX_ID_ECHOED = 100;

const selectEndedVisits = prepared((sql, of: { taskId: string; technicianId: string }) =>
  sql
    .selectFrom('visits')
    .select(['startedAt', 'endedAt'])
    .where('taskId', '=', of.taskId)
    .where('technicianId', '=', of.technicianId)
    .where('endedAt', 'is not', null),
);

const updateOpenVisit = prepared((sql, visit: Visit) =>
  sql
    .updateTable('visits')
    .set({
      location: visit.location,
      lat: visit.lat,
      lon: visit.lon,
      accuracyM: visit.accuracyM,
      lastSeenAt: visit.lastSeenAt,
    })
    .where('seq', '=', visit.seq)
    .where('endedAt', 'is', null),
);

function isDuring({ startedAt, endedAt }: Span, at: number, slackMs: number): boolean {
  return at >= startedAt - slackMs && at <= (endedAt ?? Infinity) + slackMs;
}

function idOf(item: unknown): string | null {
  const id = (item as { id?: unknown } | null)?.id;
  return typeof id === 'string' && id.length <= MAX_ID_ECHOED ? id : null;
}

/** Sorts a batch into the pings to store, those of them that belong to the open visit, and the rest. */
async function validatePings(
  sql: Sql,
  batch: unknown[],
  { technicianId, open, now }: { technicianId: string; open: Visit | undefined; now: number },
): Promise<{ accepted: PingRow[]; current: PingRow[]; rejected: Rejection[] }> {
  const accepted: PingRow[] = [];
  const current: PingRow[] = [];
  const rejected: Rejection[] = [];
  const endedVisits = new Map<string, Span[]>();

  for (const item of batch) {
    const { data } = pingSchema.safeParse(item);
    const claimed = data ? Date.parse(data.at) : NaN;
    if (!data || claimed > now + CLOCK_TOLERANCE_MS) {
      rejected.push({ id: idOf(item), code: data ? 'in_future' : 'invalid_request' });
      continue;
    }
    const { taskId } = data;
    const at = Math.min(claimed, now);
    const isInOpen = (slackMs: number): boolean =>
      open?.taskId === taskId && isDuring(open, at, slackMs);

    let isCurrent = isInOpen(0);
    if (!isCurrent) {
      const ended =
        endedVisits.get(taskId) ?? (await selectEndedVisits(sql, { taskId, technicianId }));
      endedVisits.set(taskId, ended);
      // Between a pause and a quick restart, the tolerance must not show the old visit as the new.
      isCurrent = isInOpen(CLOCK_TOLERANCE_MS) && !ended.some((visit) => isDuring(visit, at, 0));
      if (!isCurrent && !ended.some((visit) => isDuring(visit, at, CLOCK_TOLERANCE_MS))) {
        rejected.push({ id: idOf(item), code: 'outside_visit' });
        continue;
      }
    }
    const ping = { ...data, technicianId, at };
    accepted.push(ping);
    if (isCurrent) current.push(ping);
  }
  return { accepted, current, rejected };
}

/** Returns the ids of the pings that were new. */
async function insertPings(sql: Sql, pings: PingRow[]): Promise<string[]> {
  if (pings.length === 0) return [];
  const rows = await sql
    .insertInto('pings')
    .values(pings)
    .onConflict((row) => row.doNothing())
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** The dot follows the newest ping by time, so a late batch never moves it backwards. */
function withReport(
  visit: Visit,
  pings: PingRow[],
  location: LocationState | null | undefined,
): Visit {
  const next = { ...visit, location: location ?? visit.location };
  for (const { lat, lon, accuracyM, at } of pings) {
    if (at >= (next.lastSeenAt ?? -Infinity))
      Object.assign(next, { lat, lon, accuracyM, lastSeenAt: at, location: next.location ?? 'on' });
  }
  return next;
}

export const sendPings: Handler<'sendPings'> = async (
  { db, feed, now: clock },
  { caller, body },
) => {
  const receipt = await db.writeUnordered(async (sql) => {
    const now = clock();
    // First, because its row lock makes one technician's batches take turns.
    await noteContact(sql, { userId: caller.id, now });
    const open = await findOpenVisit(sql, caller.id);
    const { accepted, current, rejected } = await validatePings(sql, body.pings, {
      technicianId: caller.id,
      open,
      now,
    });

    const storedIds = await insertPings(sql, accepted);
    if (open) {
      const unclaimed = new Set(storedIds);
      const fresh = current.filter(({ id }) => unclaimed.delete(id));
      await updateOpenVisit(sql, withReport(open, fresh, body.location));
    }
    return {
      stored: storedIds.length,
      duplicates: accepted.length - storedIds.length,
      rejected,
      activeTaskId: open?.taskId ?? null,
      activeTaskVersion: open?.taskVersion ?? null,
      latestNotificationId: await latestNotificationId(sql, caller.id),
    };
  });
  if (receipt.activeTaskId || receipt.stored > 0) feed.positionsMoved();
  return receipt;
};
