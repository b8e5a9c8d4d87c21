import type { Notice, WorkTask } from '@dispatch/client';

export type NoticeGroup = [Notice, ...Notice[]];

const WEIGHTS = { set_aside: 0, refused: 1, withdrawn: 2, edited: 3 };

/** The same news about several tasks at one customer is told once. The weightiest comes first. */
export function groupNotices(notices: readonly Notice[]): NoticeGroup[] {
  const groups = new Map<string, NoticeGroup>();
  for (const notice of notices) {
    const key = `${notice.kind} ${notice.cause?.code} ${notice.customer?.id ?? notice.taskId}`;
    groups.set(key, [notice, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()].sort(([a], [b]) => WEIGHTS[a.kind] - WEIGHTS[b.kind]);
}

/** Whether the task has gone on since it was withdrawn or its steps were refused. */
export function isSettled({ kind, steps }: Notice, task: WorkTask | undefined): boolean {
  if (!task || task.status === 'assigned' || task.status === 'cancelled') return false;
  if (kind !== 'refused') return kind === 'withdrawn';
  const refusedAt = task.events.findIndex(({ id }) => id === steps.at(-1)?.id);
  const later = refusedAt < 0 ? [] : task.events.slice(refusedAt + 1);
  return later.some(
    ({ kind, toStatus, byUserId, acceptedEventId }) =>
      acceptedEventId ||
      (kind === 'status' && byUserId === task.technicianId && toStatus === steps[0]?.toStatus),
  );
}
