import {
  CLOCK_TOLERANCE_MS,
  isInFuture,
  isOnVisit,
  type Time,
  type VisitOfSteps,
  visitsOf,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import { nextSeq } from '../database/database';
import { findOpenVisit, NO_POSITION, type VisitRow } from './rows';
import { readVisitSteps, type VisitStepRow } from './steps';

type Made = VisitOfSteps<VisitStepRow>;
type Facts = Partial<VisitRow> & Pick<VisitRow, 'startSeq' | 'startedAt' | 'endedAt'>;

/** A task that has left its visit keeps none open, even if a late step takes away what ended it. */
function closedWithItsTask(visit: Made): Made {
  const last = visit.steps.at(-1);
  if (!last || visit.endedAt !== null || isOnVisit(last.taskStatus)) return visit;
  return { ...visit, endedAt: last.at, endedBy: 'pause', isIncomplete: true };
}

function factsOf(visit: Made, row: VisitRow | undefined): Facts {
  const { steps, startedAt, arrivedAt, endedAt, endedBy, isIncomplete } = visit;
  const ownEnd = steps.find(({ toStatus }) => !isOnVisit(toStatus));
  // The device that took the latest step tracks the visit, unless another has taken over since.
  const claim = steps.findLast(({ deviceId, toStatus }) => deviceId && isOnVisit(toStatus));
  const isClaimed = claim && claim.at >= (row?.claimedAt ?? -Infinity);
  return {
    startSeq: steps[0].seq,
    startedAt,
    arrivedAt,
    endedAt,
    endedBy,
    timeUncertain: isIncomplete || steps.some(({ timeUncertain }) => timeUncertain) ? 1 : 0,
    assignmentEndedAt: steps[0].assignmentEndedAt,
    ownEndReceivedAt: ownEnd?.receivedAt ?? null,
    ...(isClaimed && { deviceId: claim.deviceId, claimedAt: claim.at }),
    ...(endedAt !== null && NO_POSITION),
  };
}

/** The stored visits that a change at `since` can affect, and their steps. */
async function readAffected(
  { sql, now }: Transaction,
  technicianId: string,
  since: Time,
): Promise<{ rows: VisitRow[]; steps: VisitStepRow[] }> {
  const open = await findOpenVisit(sql, technicianId);
  // What the server wrote while its clock was ahead must not end the visits of the present.
  const to =
    open && isInFuture(open.startedAt, now) ? Number.MAX_SAFE_INTEGER : now + CLOCK_TOLERANCE_MS;
  const own = sql.selectFrom('visits').where('technicianId', '=', technicianId);
  const first =
    open && open.startedAt < since
      ? open
      : await own
          .select(['startedAt', 'startSeq'])
          .where('startedAt', '<', Math.min(since, open?.startedAt ?? since))
          .orderBy('startedAt', 'desc')
          .orderBy('startSeq', 'desc')
          .limit(1)
          .executeTakeFirst();
  const { startedAt: from = 0, startSeq = 0 } = first ?? {};
  const rows = await own
    .selectAll()
    .where('startedAt', '>=', from)
    .where('startedAt', '<=', to)
    .execute();
  const steps = await readVisitSteps(sql, technicianId, { from, to });
  return {
    rows: rows.filter((row) => row.startedAt > from || row.startSeq >= startSeq),
    steps: steps.filter((step) => step.at > from || step.seq >= startSeq),
  };
}

/**
 * The only writer of a visit's times. It makes a technician's visits anew from their steps, after
 * a change to those at `since` or later, so the order in which the steps arrived leaves no trace.
 */
export async function rebuildVisits(
  tx: Transaction,
  technicianId: string,
  since: Time,
): Promise<{ openTaskId: string | undefined; changedTaskIds: Set<string> }> {
  const { sql } = tx;
  const { rows, steps } = await readAffected(tx, technicianId, since);
  const unused = new Map(rows.map((row) => [row.startSeq, row]));
  // A visit keeps its row, to which its trail belongs, also when a late step becomes its first.
  const visits = visitsOf(steps).map((made) => {
    const row = made.steps.map(({ seq }) => unused.get(seq)).find(Boolean);
    if (row) unused.delete(row.startSeq);
    return { row, first: made.steps[0], facts: factsOf(closedWithItsTask(made), row) };
  });

  const changedTaskIds = new Set<string>();
  for (const { seq, taskId } of unused.values()) {
    await sql.deleteFrom('visits').where('seq', '=', seq).execute();
    changedTaskIds.add(taskId);
  }
  // Oldest first, so the open one comes last: a unique index refuses a second.
  for (const { row, first, facts } of visits) {
    const { taskId } = first;
    if (!row) {
      const customerId = first.workCustomerId ?? first.taskCustomerId;
      const values = { seq: nextSeq('visits'), taskId, technicianId, customerId, ...facts };
      await sql.insertInto('visits').values(values).execute();
    } else if (Object.entries(facts).some(([key, value]) => row[key as keyof Facts] !== value))
      await sql.updateTable('visits').set(facts).where('seq', '=', row.seq).execute();
    else continue;
    changedTaskIds.add(taskId);
  }
  const open = visits.find(({ facts }) => facts.endedAt === null);
  return { openTaskId: open?.first.taskId, changedTaskIds };
}
