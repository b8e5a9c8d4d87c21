import { MINUTE } from '@dispatch/domain';
import type { Context } from '../context/context';
import type { Tables } from '../database/tables';
import { unseenAssignmentsEmail } from './emails';

const MAIL_AFTER_MS = 5 * MINUTE;
const PER_RUN = 1000;

type Unseen = Pick<Tables['tasks'], 'id' | 'title' | 'assignedVersion' | 'remindedVersion'>;

/** Marks the tasks as mailed, or takes that back. Returns those that nothing else has changed. */
function markReminded({ db }: Context, tasks: Unseen[], isReminded: boolean): Promise<Unseen[]> {
  return db.write(async (sql) => {
    const marked: Unseen[] = [];
    for (const task of tasks) {
      const { assignedVersion, remindedVersion } = task;
      const { numUpdatedRows } = await sql
        .updateTable('tasks')
        .set({ remindedVersion: isReminded ? assignedVersion : remindedVersion })
        .where('id', '=', task.id)
        .where('assignedVersion', '=', assignedVersion)
        .where('remindedVersion', '=', isReminded ? remindedVersion : assignedVersion)
        .where('seenAt', 'is', null)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) marked.push(task);
    }
    return marked;
  });
}

/**
 * Nothing else reaches a closed app. Each assignment is mailed once, by whichever process claims it,
 * and those that are due together share one e-mail.
 */
export async function mailUnseenAssignments(
  context: Context,
  stopping: AbortSignal,
): Promise<void> {
  const { db, mailer } = context;
  if (!mailer) return;
  const unseen = await db.sql
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'tasks.technicianId')
    .select([
      'tasks.id',
      'title',
      'assignedVersion',
      'remindedVersion',
      'name',
      'email',
      'language',
    ])
    .where('status', '=', 'assigned')
    .where('seenAt', 'is', null)
    .where('statusAt', '<=', context.now() - MAIL_AFTER_MS)
    .whereRef('remindedVersion', '<', 'assignedVersion')
    .where('users.state', '=', 'active')
    .orderBy('tasks.seq')
    .limit(PER_RUN)
    .execute();

  for (const technician of new Map(unseen.map((row) => [row.email, row])).values()) {
    if (stopping.aborted) return;
    const due = unseen.filter(({ email }) => email === technician.email);
    const claimed = await markReminded(context, due, true);
    const [first] = claimed;
    if (!first) continue;
    const link = `${context.publicUrl()}/app/tasks${claimed.length === 1 ? `/${first.id}` : ''}`;
    const email = await unseenAssignmentsEmail(technician, first.title, claimed.length, link);
    if ((await mailer.send(email)) === 'failed') await markReminded(context, claimed, false);
  }
}
