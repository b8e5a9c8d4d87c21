import { type PaperView, STATUS_LABELS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import {
  dayOf,
  formatClock,
  formatDate,
  formatMinutes,
  formatTime,
  joinParts,
} from '@/components/format';
import { typeLabel } from '@/components/labels';
import { useShop } from '@/queries/session';
import { colors } from '@/theme';

const CSS = `
  .report header { display: flex; justify-content: space-between; align-items: baseline; gap: 2em;
    padding-bottom: .6em; border-bottom: 2px solid; }
  .report header div:last-child { flex: none; text-align: right; }
  .report h1, .report h2 { margin: 0; font-size: 1.6em; }
  .report h3 { margin: 1.8em 0 .6em; padding-bottom: .3em; font-size: .85em; letter-spacing: .05em;
    text-transform: uppercase; border-bottom: 1px solid ${colors.borderStrong}; break-after: avoid; }
  .report p, .report dd { margin: 0; white-space: pre-wrap; }
  .report section, .report footer { display: grid; grid-template-columns: 1fr 1fr; gap: 2.5em; }
  .report dl { display: grid; grid-template-columns: max-content 1fr; gap: .3em 1.2em; margin: 0; }
  .report table { width: 100%; border-collapse: collapse; }
  .report th, .report td { padding: .15em 1em .15em 0; font-weight: normal; text-align: left; }
  .report dt, .report th, .report footer { color: ${colors.mutedOnFill}; }
  .report footer { padding-top: 5em; break-inside: avoid; break-before: avoid; }
  .report footer p { padding-top: .3em; border-top: 1px solid ${colors.ink}; }`;

// Paper is read on other days too, so nothing here says "Today".
const dateOf = (instant: string): string => formatDate(dayOf(Date.parse(instant)));

function Facts({ title, of }: { title: string; of: Record<string, string | null> }): ReactElement {
  return (
    <div>
      <h3>{title}</h3>
      <dl>
        {Object.entries(of).map(
          ([name, value]) => value && [<dt key="name">{name}</dt>, <dd key="value">{value}</dd>],
        )}
      </dl>
    </div>
  );
}

function Visits({ visits }: Pick<PaperView, 'visits'>): ReactElement {
  return (
    <table>
      <thead>
        <tr>
          {['Date', 'Technician', 'Arrived', 'Left', 'Travelling', 'On site'].map((title) => (
            <th key={title}>{title}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {visits.map(({ startedAt, arrivedAt, endedAt, ...visit }, index) => (
          <tr key={index}>
            <td>{dateOf(startedAt)}</td>
            <td>{visit.technicianName}</td>
            <td>{arrivedAt ? formatClock(arrivedAt) : '–'}</td>
            <td>{arrivedAt && endedAt ? formatClock(endedAt) : '–'}</td>
            <td>{formatMinutes(visit.travelMinutes)}</td>
            <td>{arrivedAt ? formatMinutes(visit.onSiteMinutes) : '–'}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** The customer's copy of a task, as plain HTML for paper. */
export function VisitReport({ paper }: { paper: PaperView }): ReactElement {
  const shop = useShop();
  const { customer, scheduledFor, scheduledTime, completedAt } = paper;
  return (
    <article className="report">
      <style>{CSS}</style>
      <header>
        <div>
          <h2>{shop.name}</h2>
          {shop.phone}
        </div>
        <div>
          <h1>{`Visit report #${paper.number}`}</h1>
          {joinParts(typeLabel(paper.type), STATUS_LABELS[paper.status])}
        </div>
      </header>
      <section>
        <Facts
          title="Customer"
          of={{ Name: customer.name, Address: customer.addressText, Phone: customer.phone }}
        />
        <Facts
          title="Task"
          of={{
            Work: paper.title,
            Machine: paper.machine,
            Technician: paper.technicianName,
            Scheduled:
              scheduledFor &&
              joinParts(formatDate(scheduledFor), scheduledTime && formatTime(scheduledTime)),
            Completed: completedAt && joinParts(dateOf(completedAt), formatClock(completedAt)),
          }}
        />
      </section>
      {paper.visits.length > 0 && (
        <>
          <h3>Visits</h3>
          <Visits visits={paper.visits} />
        </>
      )}
      {paper.resolutionNote && (
        <>
          <h3>Resolution</h3>
          <p>{paper.resolutionNote}</p>
        </>
      )}
      <footer>
        <p>{`Customer’s signature, for report #${paper.number}`}</p>
        <p>Date</p>
      </footer>
    </article>
  );
}
