import { sql as raw } from 'kysely';
import type { Sql } from '../database';
import { runScript } from './migration';

/**
 * Version 1.0 wrote the same entry for a customer who moved and for a switch to another customer.
 * A switch of a held task also assigned it anew, so only an edit that left a task held as it was is
 * surely a move. Every other one counts as a switch, which hides it from technicians.
 */
const MARK_SWITCHES = `
  update events set "formerCustomerId" = ''
  where kind = 'edit' and (
    exists (select 1 from events s
      where s."taskId" = events."taskId" and s.kind = 'status' and s.version = events.version
        and s."fromTechnicianId" = s."toTechnicianId")
    or (
      (changes like '%"field":"customer"%' or changes like '%"field":"address"%'
        or changes like '%"field":"pin"%')
      and not coalesce(
        (select s.version < events.version and s."toStatus" not in ('unassigned', 'cancelled')
          from events s
          where s."taskId" = events."taskId" and s.kind = 'status' and s.version <= events.version
          order by s.seq desc limit 1),
        false)));

  update events set "workCustomerId" = (select "customerId" from tasks where id = events."taskId")
  where kind = 'refused' and not exists (
    select 1 from events switched, events assigned
    where switched."taskId" = events."taskId" and switched."formerCustomerId" is not null
      and assigned."taskId" = events."taskId" and assigned."toTechnicianId" = events."byUserId"
      and assigned.version < switched.version)
`;

const KEEP_PRESENT_PLACES = `
  update tasks set ("closedAddress", "closedLat", "closedLon", "closedPinApproximate") =
    (select "addressText", lat, lon, 0 from customers where id = tasks."customerId")
  where "closedAt" is not null
`;

interface PlaceChange {
  seq: number;
  taskId: string;
  customerId: string;
  field: string;
  from: string | null;
  to: string | null;
  /** Surely a move of the task's present customer. */
  isMove: boolean;
}

interface ClosedTask {
  id: string;
  closedSeq: number;
  reopenedSeq: number | null;
  closedLat: number | null;
  closedLon: number | null;
}

/** By customer, oldest first. */
async function placeChanges(sql: Sql): Promise<Map<string, PlaceChange[]>> {
  type Row = Pick<PlaceChange, 'seq' | 'taskId' | 'customerId' | 'isMove'> & { changes: string };
  const { rows } = await raw<Row>`
    select e.seq, e."taskId", t."customerId", e.changes,
      e."receivedAt" = c."updatedAt" or not exists (select 1 from events s
        where s."taskId" = e."taskId" and s.seq >= e.seq and s."formerCustomerId" is not null
      ) as "isMove"
    from events e join tasks t on t.id = e."taskId" join customers c on c.id = t."customerId"
    where e.kind = 'edit'
      and (e.changes like '%"field":"address"%' or e.changes like '%"field":"pin"%')
    order by e.seq`.execute(sql);
  const byCustomer = new Map<string, PlaceChange[]>();
  for (const { changes, ...row } of rows) {
    const list = byCustomer.get(row.customerId) ?? [];
    byCustomer.set(row.customerId, list);
    for (const change of JSON.parse(changes) as PlaceChange[]) list.push({ ...row, ...change });
  }
  return byCustomer;
}

/** What the task's own last edit set, or else what the customer's next recorded move replaced. */
function valueAtClosing(task: ClosedTask, changes: PlaceChange[], field: string): string | null {
  const ofField = changes.filter((change) => change.field === field);
  const own = ofField.findLast(
    ({ taskId, seq }) => taskId === task.id && seq > (task.reopenedSeq ?? 0),
  );
  return own?.to ?? ofField.find(({ seq, isMove }) => isMove && seq > task.closedSeq)?.from ?? null;
}

/** A move while the customer had no open task left no entry, and cannot be undone. */
async function restorePastPlaces(sql: Sql): Promise<void> {
  for (const [customerId, changes] of await placeChanges(sql)) {
    const { rows } = await raw<ClosedTask>`
      select id, "closedLat", "closedLon",
        (select max(seq) from events where "taskId" = tasks.id and kind = 'status') as "closedSeq",
        (select max(seq) from events
          where "taskId" = tasks.id and kind = 'status' and "fromStatus" = 'cancelled'
        ) as "reopenedSeq"
      from tasks where "customerId" = ${customerId} and "closedAt" is not null`.execute(sql);
    for (const task of rows) {
      const address = valueAtClosing(task, changes, 'address');
      const [lat = task.closedLat, lon = task.closedLon] =
        valueAtClosing(task, changes, 'pin')?.split(',').map(Number) ?? [];
      await raw`
        update tasks set "closedAddress" = coalesce(${address}, "closedAddress"),
          "closedLat" = ${lat}, "closedLon" = ${lon}
        where id = ${task.id}`.execute(sql);
    }
  }
}

/** Works out from the timelines what version 1.0 did not store. */
export async function readPastEdits(sql: Sql): Promise<void> {
  await runScript(sql, MARK_SWITCHES);
  await runScript(sql, KEEP_PRESENT_PLACES);
  await restorePastPlaces(sql);
}
