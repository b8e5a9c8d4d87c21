import { toInstant } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { loadVisibleTask } from '../rows/task-rows';
import { PING_LIFE_MS } from './clean-up';

/**
 * How many uploads of each visit a reader has. One technician's uploads commit in turn, so unlike
 * a time or a ping's id, this cannot skip a ping that arrives late.
 */
type Cursor = Map<number, number>;

function writeCursor(cursor: Cursor): string {
  return ['c', ...[...cursor].map(([visitSeq, batches]) => `${visitSeq}-${batches}`)].join('_');
}

function readCursor(text: string): Cursor {
  const [, ...parts] = text.split('_');
  return new Map(parts.map((part) => part.split('-').map(Number) as [number, number]));
}

/** A reader is ahead of a server that was restored from a backup. */
function isAhead(known: Cursor, current: Cursor): boolean {
  return [...known].some(([visitSeq, batches]) => batches > (current.get(visitSeq) ?? -1));
}

export const getTrail: Handler<'getTrail'> = ({ db, now }, { caller, id, query: { after } }) =>
  db.snapshot(async (sql) => {
    await loadVisibleTask(sql, caller, id);
    const isOwnOnly = caller.role === 'technician';
    const visits = await sql
      .selectFrom('visits')
      .select(['seq', 'batches'])
      .where('taskId', '=', id)
      .$if(isOwnOnly, (select) => select.where('technicianId', '=', caller.id))
      .orderBy('seq')
      .execute();
    const current: Cursor = new Map(visits.map(({ seq, batches }) => [seq, batches]));
    const cursor = writeCursor(current);

    let select = sql
      .selectFrom('pings')
      .select(['technicianId', 'lat', 'lon', 'accuracyM', 'at', 'timeUncertain'])
      .where('taskId', '=', id)
      .$if(isOwnOnly, (select) => select.where('technicianId', '=', caller.id))
      .orderBy('at')
      .orderBy('id');
    const known = after === undefined ? null : readCursor(after);
    const isWhole = !known || isAhead(known, current);
    if (!isWhole) {
      const batchesKnown = (seq: number): number => known.get(seq) ?? 0;
      const grown = visits.filter(({ seq, batches }) => batches > batchesKnown(seq));
      if (grown.length === 0) return { points: [], cursor, isWhole };
      select = select.where((eb) =>
        eb.or(
          grown.map(({ seq }) => eb('visitSeq', '=', seq).and('batch', '>', batchesKnown(seq))),
        ),
      );
    }
    // The clean-up runs hourly, and what it has yet to delete is already nobody's to see.
    const oldest = now() - PING_LIFE_MS;
    const points = (await select.execute())
      .filter(({ at }) => at >= oldest)
      .map((row) => ({ ...row, at: toInstant(row.at), timeUncertain: row.timeUncertain === 1 }));
    return { points, cursor, isWhole };
  });
