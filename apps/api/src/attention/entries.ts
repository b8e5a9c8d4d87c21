import { type AttentionItem, isHeld, isOpen, MINUTE, type Task } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import { nextSeq } from '../database/database';
import type { Tables } from '../database/tables';

type Kind = AttentionItem['kind'];

const NOT_SEEN_AFTER_MS = 10 * MINUTE;

const CONDITIONS: Record<Exclude<Kind, 'refused'>, (task: Task) => boolean> = {
  declined: (task) => task.declineReason !== null,
  not_seen: (task) => task.status === 'assigned' && task.seenAt === null,
  urgent_not_accepted: (task) =>
    task.priority === 'urgent' && (task.status === 'unassigned' || task.status === 'assigned'),
  technician_disabled: (task) => isHeld(task.status) && task.technician?.state === 'disabled',
};

function kindsOf(task: Task | null): Kind[] {
  const kinds = Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[];
  return kinds.filter((kind) => task && CONDITIONS[kind](task));
}

type Entry = Pick<Tables['attention'], 'taskId' | 'kind' | 'technicianId' | 'note'> &
  Partial<Pick<Tables['attention'], 'refusedStatus' | 'since'>>;

async function raiseAttention({ sql, now }: Transaction, entry: Entry): Promise<void> {
  const showAt = entry.kind === 'not_seen' ? now + NOT_SEEN_AFTER_MS : now;
  await sql
    .insertInto('attention')
    .values({ seq: nextSeq('attention'), id: newId(), since: now, showAt, ...entry })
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

/**
 * Raises an entry when its condition begins and removes it when that ends, so a dismissed entry
 * stays away until there is a new reason. Null is a task that does not exist, or is deleted.
 */
export async function reviewAttention(
  tx: Transaction,
  before: Task | null,
  after: Task | null,
): Promise<void> {
  const isNewAssignment = before?.assignedVersion !== after?.assignedVersion;
  const had = kindsOf(before);
  const has = kindsOf(after);

  const ended = had.filter((kind) => isNewAssignment || !has.includes(kind));
  // Refused work is dealt with once an admin has moved the task. A decline is no admin's doing.
  if (isNewAssignment && !after?.declineReason) ended.push('refused');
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
  for (const kind of has.filter((kind) => isNewAssignment || !had.includes(kind))) {
    const isDecline = kind === 'declined';
    await raiseAttention(tx, {
      taskId: after.id,
      kind,
      technicianId: isDecline ? (before?.technicianId ?? null) : after.technicianId,
      note: isDecline ? after.declineReason : null,
    });
  }
}
