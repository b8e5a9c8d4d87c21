import { searchTextOf, type Task, timeOrNull, toInstant } from '@dispatch/domain';
import type { NotNull } from 'kysely';
import type { Transaction } from '../context/commit';
import type { Sql } from '../database/database';
import { updateRows } from '../database/update-rows';
import { BATCH_SIZE, readInBatches } from '../foundation/batches';
import { selectTasks, type TaskRow, toTask } from '../rows/task-rows';

// What a task's row repeats of other records, so that a list is read and searched in one query.

const REPAIRS_SHOWN = 3;

type Repairs = Task['earlierRepairs'];

export async function earlierRepairsOf(
  sql: Sql,
  task: Pick<Task, 'showsEarlierRepairs' | 'machineId' | 'completedAt'>,
): Promise<Repairs> {
  if (!task.showsEarlierRepairs || !task.machineId) return [];
  const rows = await sql
    .selectFrom('tasks')
    .select(['completedAt', 'title', 'resolutionNote'])
    .where('machineId', '=', task.machineId)
    .where('completedAt', task.completedAt ? '<' : 'is not', timeOrNull(task.completedAt))
    .orderBy('completedAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(REPAIRS_SHOWN)
    .$narrowType<{ completedAt: NotNull; resolutionNote: NotNull }>()
    .execute();
  return rows.map((row) => ({ ...row, completedAt: toInstant(row.completedAt) }));
}

export function repairsColumn(repairs: Repairs): string | null {
  return repairs.length > 0 ? JSON.stringify(repairs) : null;
}

/** Call this when a machine's completed tasks have changed. It is no edit, so versions stay. */
export async function refreshRepairsOf(tx: Transaction, machineId: string): Promise<void> {
  const open = { showsEarlierRepairs: true, machineId, completedAt: null };
  const holders = await tx.sql
    .updateTable('tasks')
    .set({ earlierRepairs: repairsColumn(await earlierRepairsOf(tx.sql, open)) })
    .where('machineId', '=', machineId)
    .where('showsEarlierRepairs', '=', 1)
    .where('closedAt', 'is', null)
    .returning('technicianId')
    .execute();
  for (const { technicianId } of holders) tx.announce(technicianId, 'tasks');
}

/** Renews the words of a machine's tasks, or with none given, of all tasks. */
export async function refoldTasks(sql: Sql, machineId?: string): Promise<void> {
  const all = selectTasks(sql).orderBy('tasks.seq').limit(BATCH_SIZE);
  const select = machineId ? all.where('machineId', '=', machineId) : all;
  const batches = readInBatches<TaskRow>((last) =>
    select.where('tasks.seq', '>', last?.seq ?? 0).execute(),
  );
  for await (const rows of batches)
    await updateRows(
      sql,
      'tasks',
      rows.map((row) => ({ id: row.id, search: searchTextOf(toTask(row)) })),
    );
}
