import {
  DAY,
  dayIn,
  type Task,
  type TimedEntry,
  timeSpentIn,
  toInstant,
  workedSteps,
} from '@dispatch/domain';
import { sql as raw } from 'kysely';
import type { Sql } from '../database/database';
import { BATCH_SIZE, readInBatches } from '../foundation/batches';
import { selectTasks, toTask } from './task-rows';

/** Calendar days, both included, in a time zone. With no zone it is the server's. */
export interface DayRange {
  from?: string;
  to?: string;
  timeZone?: string;
}

export interface CompletedTask {
  task: Task;
  /** Of the first visit. The durations add up all visits. */
  travelStartedAt: string | null;
  arrivedAt: string | null;
  travelMs: number | null;
  onSiteMs: number | null;
}

async function stepsOf(sql: Sql, tasks: Task[]): Promise<Map<string, TimedEntry[]>> {
  const entries = new Map(tasks.map(({ id }) => [id, [] as TimedEntry[]]));
  const rows = await sql
    .selectFrom('events')
    .select(['taskId', 'kind', 'toStatus', 'at', 'id', 'byUserId', 'acceptedEventId'])
    .where('taskId', 'in', [...entries.keys()])
    .where('kind', 'in', ['status', 'refused'])
    .orderBy('seq')
    .execute();
  for (const { taskId, at, ...entry } of rows)
    entries.get(taskId)?.push({ ...entry, at: toInstant(at) });
  return entries;
}

/** The tasks completed on these days, oldest first, without keeping other requests waiting. */
export async function* completedTasks(
  sql: Sql,
  { from, to, timeZone }: DayRange,
): AsyncGenerator<CompletedTask> {
  // No zone is a whole day away from UTC. Only the tasks near either end need their day worked out.
  const fromMs = from ? Date.parse(from) : 0;
  const toMs = to ? Date.parse(to) : Number.MAX_SAFE_INTEGER - 2 * DAY;
  const isOutside = (ms: number): boolean =>
    (!!from && ms < fromMs + DAY && dayIn(ms, timeZone) < from) ||
    (!!to && ms >= toMs && dayIn(ms, timeZone) > to);

  const batches = readInBatches<Task>(async (last) => {
    const after = last?.completedAt ? Date.parse(last.completedAt) : fromMs - DAY;
    const rows = await selectTasks(sql)
      .where('completedAt', '>=', after)
      .where('completedAt', '<', toMs + 2 * DAY)
      .where(raw<boolean>`("completedAt", tasks.seq) > (${after}, ${last?.number ?? 0})`)
      .orderBy('completedAt')
      .orderBy('tasks.seq')
      .limit(BATCH_SIZE)
      .execute();
    return rows.map(toTask);
  });
  for await (const tasks of batches) {
    const entries = await stepsOf(sql, tasks);
    for (const task of tasks) {
      const completedMs = Date.parse(task.completedAt ?? '');
      if (isOutside(completedMs)) continue;
      const own = entries.get(task.id) ?? [];
      const steps = workedSteps(own);
      yield {
        task,
        travelStartedAt: steps.find(({ toStatus }) => toStatus === 'en_route')?.at ?? null,
        arrivedAt: steps.find(({ toStatus }) => toStatus === 'on_site')?.at ?? null,
        travelMs: timeSpentIn('en_route', own, completedMs),
        onSiteMs: timeSpentIn('on_site', own, completedMs),
      };
    }
  }
}
