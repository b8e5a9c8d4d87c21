import { isDeepStrictEqual } from 'node:util';
import { absenceProblem, type MemberEdit, type User } from '@dispatch/domain';
import { reviewAttention } from '../attention/entries';
import { voidLink } from '../auth/links';
import { revokeSessions } from '../auth/sessions';
import { commit, type Transaction } from '../context/commit';
import type { Handler } from '../context/handler';
import { because, conflictAt, found, invalidAt, RequestError } from '../foundation/request-error';
import { requireOnePhone } from '../rows/shop-rows';
import { openTasksOf, type StoredTask } from '../rows/task-rows';
import { activeAdminIds, byName, findUserRow, toUser, type UserRow } from '../rows/user-rows';
import { announceUser, requireFreeEmail } from '../auth/users';
import { heldTaskCounts } from '../tasks/counts';

export const listTeam: Handler<'listTeam'> = async ({ db, now }) => {
  const users = await db.sql.selectFrom('users').selectAll().execute();
  const held = await heldTaskCounts(db.sql);
  const links = await db.sql
    .selectFrom('links')
    .select('userId')
    .where('expiresAt', '>', now())
    .execute();
  const withLink = new Set(links.map(({ userId }) => userId));
  return {
    members: users.sort(byName).map((user) => ({
      ...toUser(user),
      openTaskCount: held.get(user.id) ?? 0,
      isInviteExpired: user.state === 'invited' && !withLink.has(user.id),
    })),
  };
};

const isActiveAdmin = ({ role, state }: UserRow): boolean => role === 'admin' && state === 'active';

async function checkEdit(
  { sql }: Transaction,
  before: UserRow,
  after: UserRow,
  openTasks: StoredTask[],
): Promise<void> {
  if (after.email !== before.email) await requireFreeEmail(sql, after.email);
  if (after.phone !== before.phone) await requireOnePhone(sql, after.phone);
  const problem = absenceProblem(after);
  if (problem) throw invalidAt('awayUntil', problem);
  // An admin cannot take a step, so the tasks could never be finished.
  if (after.role !== before.role && openTasks.length > 0)
    throw conflictAt('role', 'member_has_open_tasks');
  // The write lock keeps two admins from removing each other at the same moment.
  if (isActiveAdmin(before) && !isActiveAdmin(after) && (await activeAdminIds(sql)).length === 1)
    throw after.role === 'admin'
      ? new RequestError('last_admin')
      : conflictAt('role', 'last_admin');
}

export async function applyMemberEdit(
  tx: Transaction,
  id: string,
  { version: basedOn, ...edit }: MemberEdit,
): Promise<User> {
  const before = found(await findUserRow(tx.sql, 'id', id));
  // A last day alone gives an absence that has begun.
  const after: UserRow = { ...before, ...('awayUntil' in edit && { awayFrom: null }), ...edit };
  // Someone who never chose a password is still only invited.
  if (after.state === 'active' && !after.passwordHash) after.state = 'invited';
  // Before the version is checked, so that an edit whose reply was lost can be repeated.
  if (isDeepStrictEqual(after, before)) return toUser(before);
  if (basedOn !== undefined && basedOn !== before.version)
    throw because('version_conflict', 'member_changed');
  const openTasks = await openTasksOf(tx.sql, 'technicianId', id);
  await checkEdit(tx, before, after, openTasks);

  after.version += 1;
  const { name, email, phone, role, state, awayFrom, awayUntil, language, version } = after;
  await tx.sql
    .updateTable('users')
    .set({ name, email, phone, role, state, awayFrom, awayUntil, language, version })
    .where('id', '=', id)
    .execute();

  // A link that went to a mistyped address may be in a stranger's hands.
  if (state === 'disabled' || email !== before.email) await voidLink(tx.sql, id);
  if (state === 'disabled') await revokeSessions(tx, id);
  // An admin's notifications name other people's tasks, which a technician may not see.
  if (role !== before.role)
    await tx.sql.deleteFrom('notifications').where('userId', '=', id).execute();
  if (state !== before.state) {
    for (const { task } of openTasks) {
      const technician = task.technician && { ...task.technician, state };
      await reviewAttention(tx, task, { ...task, technician });
    }
  }
  announceUser(tx, id);
  return toUser(after);
}

export const editMember: Handler<'setMemberState'> = (context, { id, body }) =>
  commit(context, (tx) => applyMemberEdit(tx, id, body));
