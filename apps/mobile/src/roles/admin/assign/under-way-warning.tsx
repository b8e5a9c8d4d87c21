import {
  distanceM,
  inSentence,
  isOnVisit,
  pinFor,
  positionOf,
  STATUS_LABELS,
  type Task,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { counted, formatAgo, formatDistance, joinParts } from '@/components/format';
import { callPhone } from '@/platform/links';
import { useNow } from '@/queries/session';
import { useLiveRow } from '../queries/live';

/** What the admin should know before taking a task from someone who has set off. */
export function UnderWayWarning({ task }: { task: Task }): ReactElement | null {
  const row = useLiveRow(task);
  const now = useNow();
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
  const visits = tasks.filter((task) => isOnVisit(task.status));
  const others = visits.slice(MOST_WARNINGS);
  return (
    <>
      {visits.slice(0, MOST_WARNINGS).map((task) => (
        <UnderWayWarning key={task.id} task={task} />
      ))}
      {others.length > 0 && (
        <Banner
          icon="directions-car"
          title={`${counted(others.length, 'more visit')} under way`}
          lines={[joinParts(...others.map((task) => task.technician?.name))]}
        />
      )}
    </>
  );
}
