import {
  type AttentionItem,
  isHeld,
  isOnVisit,
  isOpen,
  LONG_VISIT_MS,
  MINUTE,
  type Task,
} from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import { nextSeq } from '../database/database';
import type { Tables } from '../database/tables';

type Kind = AttentionItem['kind'];

interface Condition {
  kind: Kind;
  holds(task: Task): boolean;
  /** How long it must have held before the admins are shown it. */
  showAfterMs?: number;
  /** Whether this change raises it. Left out, any change that makes it hold does. */
  isRaisedBy?(before: Task | null, after: Task): boolean;
}

const CONDITIONS: Condition[] = [
  { kind: 'declined', holds: (task) => task.declineReason !== null },
  {
    kind: 'not_seen',
    holds: (task) => task.status === 'assigned' && task.seenAt === null,
    showAfterMs: 10 * MINUTE,
  },
  {
    kind: 'urgent_not_accepted',
    holds: (task) => task.priority === 'urgent' && isOpen(task.status) && !isOnVisit(task.status),
    // A pause has an entry of its own.
    isRaisedBy: (before, after) =>
      !(before && isOnVisit(before.status) && after.status === 'accepted'),
  },
  {
    kind: 'technician_disabled',
    holds: (task) => isHeld(task.status) && task.technician?.state === 'disabled',
  },
  {
    kind: 'paused',
    holds: (task) => task.pauseReason !== null,
    // The reason stays on a task that is assigned anew, which is no new pause.
    isRaisedBy: (before) => before !== null && isOnVisit(before.status),
  },
  { kind: 'long_visit', holds: (task) => isOnVisit(task.status), showAfterMs: LONG_VISIT_MS },
];

function conditionsOf(task: Task | null): Condition[] {
  return CONDITIONS.filter(({ holds }) => task && holds(task));
}

type Entry = Pick<Tables['attention'], 'taskId' | 'kind' | 'technicianId' | 'note'> &
  Partial<Pick<Tables['attention'], 'refusedStatus' | 'since' | 'showAt'>>;

export async function raiseAttention({ sql, now }: Transaction, entry: Entry): Promise<void> {
  await sql
    .insertInto('attention')
    .values({ seq: nextSeq('attention'), id: newId(), since: now, showAt: now, ...entry })
    .execute();
}

/** One entry stands for all of a technician's refused work on a task: its completion, or its latest. */
export async function raiseRefusal(tx: Transaction, entry: Omit<Entry, 'kind'>): Promise<void> {
  const earlier = await tx.sql
    .deleteFrom('attention')
    .where('taskId', '=', entry.taskId)
    .where('kind', '=', 'refused')
    .where('technicianId', '=', entry.technicianId)
    .returning(['note', 'refusedStatus', 'since'])
    .executeTakeFirst();
  await raiseAttention(tx, {
    ...entry,
    ...(earlier?.refusedStatus === 'completed' && earlier),
    kind: 'refused',
  });
}

/** Choosing a day is the admin's answer to a pause, even the same day or none. */
export async function settlePause({ sql, announce }: Transaction, task: Task): Promise<void> {
  if (!task.pauseReason) return;
  await sql
    .deleteFrom('attention')
    .where('taskId', '=', task.id)
    .where('kind', '=', 'paused')
    .execute();
  announce(ADMINS, 'tasks');
}

/**
 * Raises an entry when its condition begins and removes it when that ends, so a dismissed entry
 * stays away until there is a new reason. Null is a task that does not exist, or is deleted.
 */
export async function reviewAttention(
  tx: Transaction,
  before: Task | null,
  after: Task | null,
  since = tx.now,
): Promise<void> {
  const isNewAssignment = before?.assignedVersion !== after?.assignedVersion;
  const had = conditionsOf(before);
  const has = conditionsOf(after);

  const ended = had.filter((old) => isNewAssignment || !has.includes(old)).map(({ kind }) => kind);
  if (before && before.scheduledFor !== after?.scheduledFor) await settlePause(tx, before);
  // Refused work is dealt with once an admin has moved the task. A decline is no admin's doing.
  if (isNewAssignment && !after?.declineReason) ended.push('refused', 'recovered');
  if (before && ended.length > 0) {
    let stale = tx.sql
      .deleteFrom('attention')
      .where('taskId', '=', before.id)
      .where('kind', 'in', ended);
    // "Already repaired" matters most just when someone else is being sent.
    if (after && isOpen(after.status))
      stale = stale.where('refusedStatus', 'is distinct from', 'completed');
    await stale.execute();
  }

  if (!after) return;
  const begun = has.filter((condition) => isNewAssignment || !had.includes(condition));
  for (const { kind, showAfterMs = 0, isRaisedBy } of begun) {
    if (isRaisedBy && !isRaisedBy(before, after)) continue;
    await raiseAttention(tx, {
      taskId: after.id,
      kind,
      technicianId: kind === 'declined' ? (before?.technicianId ?? null) : after.technicianId,
      note:
        kind === 'declined' ? after.declineReason : kind === 'paused' ? after.pauseReason : null,
      since,
      showAt: showAfterMs > 0 ? Math.max(tx.now, since + showAfterMs) : tx.now,
    });
  }
}
