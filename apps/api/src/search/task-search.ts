import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import { limitConcurrency } from '../foundation/concurrency-limit';
import { selectChangedTasks } from './changed-tasks';
import { TaskIndex } from './task-index';

/** Few enough that other requests wait only milliseconds while a large shop is read. */
const TASKS_PER_READ = 500;

const selectChangeSeqs = prepared((sql, { taskId }: { taskId: string }) =>
  sql.selectNoFrom((eb) => [
    eb
      .selectFrom('tasks')
      .select(({ fn }) => fn.max('changeSeq').as('seq'))
      .as('newest'),
    eb.selectFrom('tasks').select('changeSeq').where('id', '=', taskId).as('ofTask'),
  ]),
);

const selectUsers = prepared((sql) => sql.selectFrom('users').select(['id', 'name']));

/**
 * Neither engine can count the tasks that hold a piece of a word without reading them all, so each
 * process keeps an index. The database stays the truth: every search first reads what has changed.
 */
export interface TaskSearch {
  /** Holds everything that was committed before the call, unless `stopping` cut it short. */
  currentIndex(stopping?: AbortSignal): Promise<TaskIndex>;
}

export function createTaskSearch(sql: Sql): TaskSearch {
  const updates = limitConcurrency(1);
  let index = new TaskIndex();
  let last: { id: string; changeSeq: number } | undefined;

  async function update(stopping?: AbortSignal): Promise<TaskIndex> {
    const [[changes], users] = await Promise.all([
      selectChangeSeqs(sql, { taskId: last?.id ?? '' }),
      selectUsers(sql, {}),
    ]);
    // A restore under a running server takes back the last change that the index has read.
    if (last && (changes?.ofTask ?? 0) < last.changeSeq)
      [index, last] = [new TaskIndex(), undefined];
    for (const { id, name } of users) index.setTechnician(id, name);

    while ((last?.changeSeq ?? 0) < (changes?.newest ?? 0) && !stopping?.aborted) {
      const rows = await selectChangedTasks(sql, last?.changeSeq ?? 0)
        .limit(TASKS_PER_READ)
        .execute();
      for (const row of rows) index.setTask(row);
      last = rows.at(-1) ?? last;
      if (rows.length < TASKS_PER_READ) break;
      await nextTurn();
    }
    return index;
  }

  return { currentIndex: (stopping) => updates.run(() => update(stopping)) };
}

/** A job, so that no search waits for a whole shop to be read after a start. */
export async function updateSearchIndex(
  { taskSearch }: { taskSearch: TaskSearch },
  stopping: AbortSignal,
): Promise<void> {
  await taskSearch.currentIndex(stopping);
}
