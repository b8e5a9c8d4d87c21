import { isHeld, LIMITS, type Reply } from '@dispatch/domain';
import type { Context } from '../state/context';
import type { Update } from '../storage/local-store';
import type { Cause, Saved, TaskCopy } from '../storage/saved';
import { sendHandIns } from './hand-ins';
import { noticeOfChange } from './notices';
import { sentAfterRefresh } from './sent-steps';

export interface RefreshOptions {
  /** How many closed tasks to keep. */
  history: number;
  signal: AbortSignal;
}

async function askForChanges(
  { api, local }: Context,
  { history, signal }: RefreshOptions,
  knownMark: string | null,
): Promise<Reply<'syncWork'>> {
  const { copies, snapshot } = local.saved.getState();
  const ask = (have: { listId: string } | { tags: string }): Promise<Reply<'syncWork'>> =>
    api.call('syncWork', { body: { ...have, history, knownMark }, signal });
  const reply = snapshot?.listId ? await ask({ listId: snapshot.listId }) : null;
  return reply?.listId ? reply : ask({ tags: copies.map(({ tag }) => tag ?? '').join('') });
}

/** A round that was finished on another device can outrun the history, and would look taken away. */
export async function fetchChanges(
  context: Context,
  options: RefreshOptions,
  knownMark: string | null,
): Promise<Reply<'syncWork'>> {
  const reply = await askForChanges(context, options, knownMark);
  const stale = new Set(reply.staleTags);
  const fresh = new Set(reply.changed.map(({ task }) => task.id));
  const gone = context.local.saved
    .getState()
    .copies.filter(
      ({ task, tag }) => isHeld(task.status) && (!tag || stale.has(tag)) && !fresh.has(task.id),
    );
  if (!reply.hasOlderHistory || gone.length === 0) return reply;
  const history = Math.min(LIMITS.history.max, options.history + gone.length);
  return askForChanges(context, { ...options, history }, knownMark);
}

/**
 * Brings the copies up to date, or returns null if they are. It never touches the queued steps, so
 * it never moves a base. `cause` is what the technician is told about a change.
 */
export function afterChanges(saved: Saved, reply: Reply<'syncWork'>, cause?: Cause): Update | null {
  const { changed, staleTags, hasOlderHistory, historyMark, listId } = reply;
  const stale = new Set(staleTags);
  const fresh = new Map(changed.map((copy) => [copy.task.id, copy]));
  const kept: TaskCopy[] = [];
  let { notices } = saved;
  for (const copy of saved.copies) {
    const next = fresh.get(copy.task.id);
    if (!next && copy.tag && !stale.has(copy.tag)) kept.push(copy);
    else notices = noticeOfChange({ notices, steps: saved.steps }, copy.task, next?.task, cause);
  }
  const isSame =
    changed.length === 0 &&
    kept.length === saved.copies.length &&
    hasOlderHistory === saved.snapshot?.hasOlderHistory &&
    listId === saved.snapshot.listId;
  if (isSame) return historyMark === saved.historyMark ? null : { historyMark };
  return {
    copies: [...kept, ...changed],
    notices,
    historyMark,
    snapshot: { hasOlderHistory, listId },
  };
}

/** Assignments, edits and cancellations are confirmed only once they are on the phone's disk. */
async function confirmSeen({ api, local }: Context, signal: AbortSignal): Promise<void> {
  const tasks = local.saved
    .getState()
    .copies.filter(({ task }) => task.seenAt === null)
    .slice(0, LIMITS.page.max)
    .map(({ task: { id, version, assignmentId } }) => ({
      id,
      version,
      assignmentId: assignmentId || null,
    }));
  if (tasks.length > 0) await api.call('confirmSeen', { body: { tasks }, signal });
}

export async function refreshWork(context: Context, options: RefreshOptions): Promise<void> {
  const { local } = context;
  const reply = await fetchChanges(context, options, local.saved.getState().historyMark);
  await local.commit((saved) => {
    const sent = sentAfterRefresh(saved.sent, Date.parse(reply.now));
    const update = afterChanges(saved, reply);
    return update || sent !== saved.sent ? { ...update, sent } : null;
  });
  await sendHandIns(context, options.signal);
  await confirmSeen(context, options.signal);
}
