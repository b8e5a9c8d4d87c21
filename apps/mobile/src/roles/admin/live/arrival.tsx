import { type ArrivalRange, dueOf, estimateArrival, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { counted, shopClock } from '@/components/format';
import { useNow } from '@/queries/session';
import { useLiveRow } from '../queries/live';
import { useJobsBefore } from '../queries/tasks';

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
  const laterDay = dueOf(task, shopClock(useNow()).day) === 'later';
  const count = useJobsBefore(task.id);
  if (typeof count !== 'number') return null;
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
