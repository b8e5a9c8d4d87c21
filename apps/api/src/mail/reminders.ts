import { MINUTE } from '@dispatch/domain';
import type { Context } from '../context/context';
import { unseenAssignmentEmail } from './emails';

const MAIL_AFTER_MS = 5 * MINUTE;
const PER_RUN = 100;

/** Nothing else reaches a closed app. Each assignment is mailed once, by whichever process claims it. */
export async function mailUnseenAssignments(
  context: Context,
  stopping: AbortSignal,
): Promise<void> {
  const { db, mailer } = context;
  if (!mailer) return;
  const unseen = await db.sql
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'tasks.technicianId')
    .select(['tasks.id', 'title', 'assignedVersion', 'remindedVersion', 'name', 'email'])
    .where('status', '=', 'assigned')
    .where('seenAt', 'is', null)
    .where('statusAt', '<=', context.now() - MAIL_AFTER_MS)
    .whereRef('remindedVersion', '<', 'assignedVersion')
    .where('users.state', '=', 'active')
    .limit(PER_RUN)
    .execute();

  for (const task of unseen) {
    const mark = async (from: number, to: number): Promise<boolean> => {
      const { numUpdatedRows } = await db.write((sql) =>
        sql
          .updateTable('tasks')
          .set({ remindedVersion: to })
          .where('id', '=', task.id)
          .where('assignedVersion', '=', task.assignedVersion)
          .where('remindedVersion', '=', from)
          .where('seenAt', 'is', null)
          .executeTakeFirstOrThrow(),
      );
      return numUpdatedRows > 0;
    };
    if (stopping.aborted) return;
    if (!(await mark(task.remindedVersion, task.assignedVersion))) continue;
    const link = `${context.publicUrl()}/app/tasks/${task.id}`;
    if ((await mailer.send(unseenAssignmentEmail(task, task.title, link))) === 'failed')
      await mark(task.assignedVersion, task.remindedVersion);
  }
}
