import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Sql } from '../database/database';
import { limitConcurrency } from '../foundation/concurrency-limit';
import { selectChangedTasks } from './changed-tasks';
import { TaskIndex } from './task-index';

/** Few enough that other requests wait only milliseconds while a large shop is read. */
const TASKS_PER_READ = 500;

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

  /** A restore under a running server takes back the last change that the index has read. */
  async function wasRestored(): Promise<boolean> {
    if (!last) return false;
    const task = await sql
      .selectFrom('tasks')
      .select('changeSeq')
      .where('id', '=', last.id)
      .executeTakeFirst();
    return !task || task.changeSeq < last.changeSeq;
  }

  async function update(stopping?: AbortSignal): Promise<TaskIndex> {
    if (await wasRestored()) [index, last] = [new TaskIndex(), undefined];
    while (!stopping?.aborted) {
      const rows = await selectChangedTasks(sql, last?.changeSeq ?? 0)
        .limit(TASKS_PER_READ)
        .execute();
      for (const row of rows) index.setTask(row);
      last = rows.at(-1) ?? last;
      if (rows.length < TASKS_PER_READ) break;
      await nextTurn();
    }
    for (const { id, name } of await sql.selectFrom('users').select(['id', 'name']).execute())
      index.setTechnician(id, name);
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
