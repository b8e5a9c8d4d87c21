import {
  type AttentionItem,
  distanceM,
  inSentence,
  isOnVisit,
  pinFor,
  positionOf,
  STATUS_LABELS,
  type Task,
} from '@dispatch/domain';
import { type ReactElement, useCallback } from 'react';
import { Banner } from '@/components/banner';
import { counted, formatAgo, formatDistance, joinParts } from '@/components/format';
import { callPhone } from '@/platform/links';
import { useNow } from '@/queries/session';
import { useLiveRow } from '../queries/live';
import { useAttention } from '../queries/tasks';

/** The completion that the server refused and the admin has yet to accept, if a task has one. */
function finishedWorkOn(
  { id }: Task,
  items: AttentionItem[] = [],
): AttentionItem['refusedSteps'][number] | undefined {
  const item = items.find(({ task }) => task.id === id);
  return item?.refusedSteps.find((step) => step.id === item.acceptableEventId);
}

/** Whether moving a task needs a question first: someone is on it, or has already finished it. */
export function useNeedsWarning(): (task: Task) => boolean {
  const items = useAttention().data?.items;
  return useCallback((task) => isOnVisit(task.status) || !!finishedWorkOn(task, items), [items]);
}

/** What the admin should know before giving away a task that is under way or already done. */
export function UnderWayWarning({ task }: { task: Task }): ReactElement | null {
  const row = useLiveRow(task);
  const now = useNow();
  const finished = finishedWorkOn(task, useAttention().data?.items);
  if (finished && !isOnVisit(task.status)) {
    return (
      <Banner
        icon="task-alt"
        title={`${inSentence(finished.byName)} has already finished #${task.number}`}
        lines={[
          finished.note,
          'Open the task to accept that work, or someone will drive out again.',
        ]}
      />
    );
  }
  if (!isOnVisit(task.status)) return null;

  const position = row && positionOf(row);
  const pin = pinFor('distance', task.customer);
  const phone = task.technician?.phone;
  return (
    <Banner
      icon="directions-car"
      title={`${inSentence(task.technician?.name)} is already ${STATUS_LABELS[task.status].toLowerCase()}`}
      lines={[
        position && pin && row.lastSeenAt
          ? `${formatDistance(distanceM(position, pin))} from the customer, seen ${formatAgo(row.lastSeenAt, now)}.`
          : 'How far they have come is not known.',
        row?.lastContactAt &&
          `Their phone was last heard from ${formatAgo(row.lastContactAt, now)}.`,
        'With no signal they will carry on, so call them first.',
        !phone && 'They have no phone number in their profile.',
      ]}
      actions={[!!phone && { label: 'Call', icon: 'call', onPress: () => callPhone(phone) }]}
    />
  );
}

const MOST_WARNINGS = 3;

/** The warning for each visit among several tasks. */
export function UnderWayWarnings({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const visits = tasks.filter(useNeedsWarning());
  const others = visits.slice(MOST_WARNINGS);
  return (
    <>
      {visits.slice(0, MOST_WARNINGS).map((task) => (
        <UnderWayWarning key={task.id} task={task} />
      ))}
      {others.length > 0 && (
        <Banner
          icon="directions-car"
          title={`${counted(others.length, 'more task')} under way or done`}
          lines={[joinParts(...others.map((task) => task.technician?.name))]}
        />
      )}
    </>
  );
}
