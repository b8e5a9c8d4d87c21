import {
  confirmsReceipt,
  isOnAssignment,
  type Reply,
  stopKeyOf,
  type Task,
  taskFor,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import type { Sql } from '../database/database';
import { findTask, isVisibleTo, openTasksOf, selectTasks, toTask } from '../rows/task-rows';
import { markSeen } from '../tasks/save-task';
import { timelinesOf } from '../tasks/timeline';

/** The completed tasks that count towards "12 of 44 done" at a stop with open ones. */
async function doneAtStops(sql: Sql, technicianId: string, open: Task[]): Promise<Task[]> {
  if (open.length === 0) return [];
  const days = [...new Set(open.flatMap(({ scheduledFor }) => scheduledFor ?? []))];
  const undated = open.filter(({ scheduledFor }) => !scheduledFor);
  const creations = [...new Set(undated.map(({ createdAt }) => Date.parse(createdAt)))];
  const rows = await selectTasks(sql)
    .where('tasks.customerId', 'in', [...new Set(open.map(({ customerId }) => customerId))])
    .where('technicianId', '=', technicianId)
    .where('status', '=', 'completed')
    .where((eb) =>
      eb.or([
        ...(days.length > 0 ? [eb('scheduledFor', 'in', days)] : []),
        ...(creations.length > 0 ? [eb('tasks.createdAt', 'in', creations)] : []),
      ]),
    )
    .orderBy('tasks.seq', 'desc')
    .execute();
  const stops = new Set(open.map(stopKeyOf));
  return rows.map(toTask).filter((task) => stops.has(stopKeyOf(task)));
}

export async function readWork(
  sql: Sql,
  caller: Caller,
  history: number,
): Promise<Reply<'myWork'>> {
  const open = (await openTasksOf(sql, 'technicianId', caller.id)).map(({ task }) => task);
  const closed = await selectTasks(sql)
    .where('technicianId', '=', caller.id)
    .where('closedAt', 'is not', null)
    .where('tasks.deletedAt', 'is', null)
    .orderBy('closedAt', 'desc')
    .orderBy('tasks.seq', 'desc')
    .limit(history + 1)
    .execute();
  const hasOlderHistory = closed.length > history;
  const tasks = new Map(
    [
      ...open,
      ...closed.slice(0, history).map(toTask),
      ...(hasOlderHistory ? await doneAtStops(sql, caller.id, open) : []),
    ].map((task) => [task.id, taskFor(caller, task)]),
  );
  const events = await timelinesOf(sql, caller, [...tasks.keys()]);
  return { tasks: [...tasks.values()], events, hasOlderHistory };
}

export async function confirmSeen(
  tx: Transaction,
  caller: Caller,
  copies: Call<'confirmSeen'>['body']['tasks'],
): Promise<void> {
  for (const copy of copies) {
    const stored = await findTask(tx.sql, copy.id);
    if (!stored || !isVisibleTo(caller, stored)) continue;
    const { task } = stored;
    const isLatest = isOnAssignment(copy, task) && confirmsReceipt(task, copy.version);
    if (isLatest && task.seenAt === null) await markSeen(tx, task);
  }
}
