import {
  machineOf,
  type Status,
  STATUS_LABELS,
  type Task,
  type TaskEvent,
  timeSpentIn,
} from '@dispatch/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import {
  formatClock,
  formatDuration,
  formatTime,
  joinParts,
  TYPE_LABELS,
} from '@/components/format';
import { facts, headline } from '@/components/timeline/wording';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';

const CSS = `
  .report { color: ${colors.ink}; line-height: 1.4; overflow-wrap: anywhere; }
  .report header { display: flex; justify-content: space-between; align-items: baseline;
    padding-bottom: .5em; border-bottom: 2px solid; }
  .report h1 { margin: 0; font-size: 1.8em; }
  .report h2 { margin: .9em 0 .2em; font-size: 1.3em; }
  .report h3 { margin: 1.6em 0 .5em; padding-bottom: .3em; font-size: .85em; letter-spacing: .05em;
    text-transform: uppercase; border-bottom: 1px solid ${colors.borderStrong}; }
  .report p, .report dd { margin: 0; white-space: pre-line; }
  .report section { display: grid; grid-template-columns: 3fr 2fr; column-gap: 2.5em; }
  .report dl { display: grid; grid-template-columns: max-content 1fr; gap: .3em 1.2em; margin: 0; }
  .report dt, .report .quiet { color: ${colors.mutedOnFill}; }
  .report .brief { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 6;
    overflow: hidden; }`;

// Paper is read on other days too, so nothing here says "Today".
const fullDay = (day: string): string => dayjs(day).format('D MMM YYYY');
const fullMoment = (instant: string): string => `${fullDay(instant)}, ${formatClock(instant)}`;

function Facts({ of }: { of: Record<string, string | null | undefined> }): ReactElement {
  return (
    <dl>
      {Object.entries(of).map(
        ([name, value]) => value && [<dt key="name">{name}</dt>, <dd key="value">{value}</dd>],
      )}
    </dl>
  );
}

interface Props {
  task: Task;
  events: TaskEvent[];
  /** How many timeline entries there is room for. Status changes go in first, then the newest. */
  entryCount: number;
}

/** A task as plain HTML for paper. */
export function VisitReport({ task, events, entryCount }: Props): ReactElement {
  const now = useNow();
  const { customer, scheduledFor, scheduledTime } = task;
  const leftOut = events.length - entryCount;
  const expendable = [
    ...events.filter(({ kind }) => kind !== 'status'),
    ...events.filter(({ kind }) => kind === 'status'),
  ].slice(0, leftOut);

  function spent(status: Status): string | null {
    const duration = timeSpentIn(status, events, now);
    return duration === null ? null : formatDuration(duration);
  }
  // Where the admin accepted refused work, its Arrived may have been refused too.
  const arrival = events.findLast(
    ({ toStatus, byUserId }) => toStatus === 'on_site' && byUserId === task.technicianId,
  );

  return (
    <article className="report">
      <style>{CSS}</style>
      <header>
        <h1>{`Visit report #${task.number}`}</h1>
        <strong>{joinParts(TYPE_LABELS[task.type], STATUS_LABELS[task.status])}</strong>
      </header>
      <h2>{task.title}</h2>
      <p className="brief">{task.description}</p>
      <section>
        <div>
          <h3>Job</h3>
          <Facts
            of={{
              Customer: customer.name,
              Address: customer.addressText,
              Phone: customer.phone,
              Machine: machineOf(task),
              Technician: task.technician?.name,
            }}
          />
        </div>
        <div>
          <h3>Times</h3>
          <Facts
            of={{
              Scheduled: scheduledFor
                ? `${fullDay(scheduledFor)}${scheduledTime ? `, ${formatTime(scheduledTime)}` : ''}`
                : 'No date',
              Arrived: arrival && fullMoment(arrival.at),
              Completed: task.completedAt && fullMoment(task.completedAt),
              Travelling: spent('en_route'),
              'On site': spent('on_site'),
            }}
          />
        </div>
      </section>
      {task.resolutionNote && (
        <>
          <h3>Resolution</h3>
          <p>{task.resolutionNote}</p>
        </>
      )}
      {events.length > 0 && <h3>Timeline</h3>}
      <dl>
        {events
          .filter((event) => !expendable.includes(event))
          .map((event) => [
            <dt key="time">{fullMoment(event.at)}</dt>,
            <dd key="entry">
              {headline(event, fullDay)}
              <p className="quiet brief">
                {[...facts(event, fullDay), event.note !== task.resolutionNote && event.note]
                  .filter(Boolean)
                  .join('\n')}
              </p>
            </dd>,
          ])}
      </dl>
      {leftOut > 0 && <p className="quiet">{`Entries left out for lack of room: ${leftOut}`}</p>}
    </article>
  );
}
