import {
  type Day,
  isOverdue,
  machineOf,
  STATUS_LABELS,
  type Stop,
  type Task,
} from '@dispatch/domain';
import type { CSSProperties, ReactElement } from 'react';
import { IconButton } from '@/components/button';
import { formatDate, formatTime, joinParts } from '@/components/format';
import { openPrintDialog, PrintPage } from '@/components/print-page';
import { useNow, useShop } from '@/queries/session';
import { colors } from '@/theme';
import { type Lane, lanesOf } from './lanes';

const CELL: CSSProperties = {
  padding: '4pt 8pt 4pt 0',
  textAlign: 'left',
  verticalAlign: 'top',
  borderBottom: `1px solid ${colors.borderStrong}`,
};
const COLUMN_WIDTHS = ['13%', '36%', '51%'];

function StopRow({ stop: { tasks }, day }: { stop: Stop<Task>; day: Day }): ReactElement {
  const [first] = tasks;
  const { name, addressText, phone } = first.customer;
  const time = first.scheduledFor === day.date && first.scheduledTime;
  const untimed = isOverdue(first, day.today)
    ? 'Overdue'
    : first.scheduledFor
      ? 'Any time'
      : 'No date';
  return (
    <tr style={{ breakInside: tasks.length > 8 ? 'auto' : 'avoid' }}>
      <td style={CELL}>{time ? formatTime(time) : untimed}</td>
      <td style={CELL}>
        <b>{name}</b>
        <div>{addressText}</div>
        <div>{phone}</div>
      </td>
      <td style={CELL}>
        {tasks.map((task) => (
          <div key={task.id}>
            {joinParts(
              `#${task.number}`,
              task.priority === 'urgent' && 'Urgent',
              task.title,
              machineOf(task),
              task.status === 'completed' && STATUS_LABELS.completed,
            )}
          </div>
        ))}
      </td>
    </tr>
  );
}

/** The name is the table's head, so it is repeated on each page that the table reaches. */
function LaneTable({ lane, day }: { lane: Lane; day: Day }): ReactElement {
  const stops = new Set(lane.tiles.map(({ stop }) => stop));
  return (
    <table style={{ width: '100%', borderCollapse: 'collapse', tableLayout: 'fixed' }}>
      <colgroup>
        {COLUMN_WIDTHS.map((width) => (
          <col key={width} style={{ width }} />
        ))}
      </colgroup>
      <thead>
        <tr>
          <th
            colSpan={3}
            style={{ ...CELL, paddingTop: '14pt', fontSize: '13pt', borderColor: colors.ink }}
          >
            {joinParts(lane.name, lane.person?.phone, lane.person?.isAway && 'Away')}
          </th>
        </tr>
      </thead>
      <tbody>
        {[...stops].map((stop) => (
          <StopRow key={stop.key} {...{ stop, day }} />
        ))}
      </tbody>
    </table>
  );
}

function DayOnPaper({ day }: { day: Day }): ReactElement {
  const [unassigned, ...crew] = lanesOf(day, useNow());
  const date = formatDate(day.date, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const lanes = [...crew, unassigned].filter(({ tiles }) => tiles.length > 0);
  return (
    <>
      <h1 style={{ margin: 0, fontSize: '16pt' }}>{joinParts(useShop().name, date)}</h1>
      {day.isTruncated && <p>Not every task fits here. List shows them all.</p>}
      {lanes.length === 0 && <p>Nothing is booked.</p>}
      {lanes.map((lane) => (
        <LaneTable key={lane.key} {...{ lane, day }} />
      ))}
    </>
  );
}

interface Props {
  day: Day | undefined;
  hasButton: boolean;
  /** False under a pane, which may hold a task whose report goes to its customer. */
  isInFront: boolean;
}

/** The whole day on paper, whatever is searched for or folded on the screen. */
export function PrintDay({ day, hasButton, isInFront }: Props): ReactElement | null {
  if (!isInFront) return null;
  return (
    <>
      {hasButton && openPrintDialog && (
        <IconButton label="Print the day" icon="print" onPress={openPrintDialog} />
      )}
      <PrintPage>{day && <DayOnPaper day={day} />}</PrintPage>
    </>
  );
}
