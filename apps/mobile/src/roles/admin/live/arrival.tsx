import { type ArrivalRange, dueOf, estimateArrival, jobsBefore, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { counted, shopClock } from '@/components/format';
import { useNow } from '@/queries/session';
import { useLiveRow } from '../queries/live';
import { useDay } from '../queries/tasks';

export function formatArrival({ fromMin, toMin }: ArrivalRange): string {
  return fromMin === 0 ? `within ${toMin} min` : `in ${fromMin}–${toMin} min`;
}

function Estimate({ task }: { task: Task }): ReactElement | null {
  const row = useLiveRow(task);
  const now = useNow();
  if (!row) return null;
  const range = estimateArrival(row, now);
  return (
    range && (
      <DetailLine icon="timer">{`Arrives ${formatArrival(range)} (rough estimate)`}</DetailLine>
    )
  );
}

function PlaceInDay({ task }: { task: Task }): ReactElement | null {
  const now = shopClock(useNow());
  const today = now.day;
  const laterDay = dueOf(task, today) === 'later' ? task.scheduledFor : null;
  const day = useDay(laterDay ?? today).data;
  if (!day || day.date !== (laterDay ?? today)) return null;
  const count = jobsBefore(task, day.tasks, now) ?? 0;
  return (
    <DetailLine icon="format-list-numbered">
      {`${count === 0 ? 'No jobs' : counted(count, 'job')} before it${laterDay ? ' that day' : ''}`}
    </DetailLine>
  );
}

/** The answer to "When will they come?", as far as it is known. */
export function ArrivalLine({ task }: { task: Task }): ReactElement | null {
  if (task.status === 'en_route') return <Estimate task={task} />;
  const isWaiting = task.status === 'assigned' || task.status === 'accepted';
  return isWaiting ? <PlaceInDay task={task} /> : null;
}
