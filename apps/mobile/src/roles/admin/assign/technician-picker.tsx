import { inSentence, STATUS_LABELS, type Workload } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Chip, Chips } from '@/components/chip';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { counted, formatAgo, formatDay, formatDistance, joinParts } from '@/components/format';
import { Option } from '@/components/lists/option';
import { NotLoaded } from '@/components/load-state';
import { useNow } from '@/queries/session';
import { useStoredText } from '@/queries/use-stored-text';
import { colors, statusTones } from '@/theme';
import { formatAway } from '../cards/away';
import { useWorkloads } from '../queries/tasks';
import { useNameSearch } from '../search/use-name-search';

interface Props {
  taskId?: string;
  /** The customer to measure distances to, where it is not the task's saved one. */
  customerId?: string;
  day?: string | null;
  currentId: string | null;
  /** Offers "No technician" although there is no current one. */
  canClear?: boolean;
  /** Null takes the task off its technician. */
  onPick: (technicianId: string | null) => void;
  disabled?: boolean;
}

function describeLoad(
  { openTaskCount, tasksOnDay, lastContactAt }: Workload,
  day: Props['day'],
  now: number,
): string {
  return joinParts(
    counted(openTaskCount, 'open task'),
    !!day && `${formatDay(day, now)}: ${tasksOnDay}`,
    lastContactAt ? `last contact ${formatAgo(lastContactAt, now)}` : 'no contact yet',
  );
}

function describeDistance(distance: NonNullable<Workload['distance']>, now: number): string {
  const { metres, source, at, customerName } = distance;
  return source === 'live' && at
    ? `${formatDistance(metres)} from their live position, ${formatAgo(at, now)}`
    : `${formatDistance(metres)} from their latest job today, ${inSentence(customerName ?? '')}`;
}

const metresOf = ({ distance }: Workload): number => distance?.metres ?? Number.MAX_SAFE_INTEGER;

/**
 * Keeps the order in which people were first shown. Distances and loads change with every refresh,
 * and a row that moved under the finger would give the task to someone else.
 */
function useSteadyOrder(people: Workload[], isByDistance: boolean): Workload[] {
  const sorted = isByDistance
    ? [...people].sort((a, b) => Number(a.isAway) - Number(b.isAway) || metresOf(a) - metresOf(b))
    : people;
  const ids = sorted.map(({ id }) => id);
  const [order, setOrder] = useState({ isByDistance, ids });
  if (order.isByDistance !== isByDistance) setOrder({ isByDistance, ids });
  const known = [...new Set([...order.ids, ...ids])];
  return [...people].sort((a, b) => known.indexOf(a.id) - known.indexOf(b.id));
}

function PersonLines({ person }: { person: Workload }): ReactElement {
  const now = useNow();
  const { isAway, awayUntil, distance, visit, declineReason } = person;
  return (
    <>
      {isAway && awayUntil && (
        <DetailLine isBrief icon="event-busy" color={colors.warning}>
          {formatAway(awayUntil, now)}
        </DetailLine>
      )}
      {distance && (
        <DetailLine
          isBrief
          icon={distance.source === 'live' ? 'near-me' : 'place'}
          color={colors.text}
        >
          {describeDistance(distance, now)}
        </DetailLine>
      )}
      {visit && (
        <DetailLine isBrief icon="directions-car" color={statusTones[visit.status].text}>
          {`${STATUS_LABELS[visit.status]}: ${visit.title}`}
        </DetailLine>
      )}
      {declineReason && (
        <DetailLine isBrief icon="undo" color={colors.danger}>
          {`Declined this task: ${declineReason}`}
        </DetailLine>
      )}
    </>
  );
}

function People({ people, ...props }: Props & { people: Workload[] }): ReactElement {
  const { day, currentId, canClear, onPick, disabled } = props;
  const [sort, setSort] = useStoredText('technician-sort');
  const hasDistances = people.length > 1 && people.some(({ distance }) => distance);
  const isByDistance = hasDistances && sort === 'distance';
  const { searchField, matches } = useNameSearch(useSteadyOrder(people, isByDistance));
  const now = useNow();

  return (
    <>
      {hasDistances && (
        <Chips>
          <Chip label="Least busy" isSelected={!isByDistance} onPress={() => setSort('')} />
          <Chip label="Nearest" isSelected={isByDistance} onPress={() => setSort('distance')} />
        </Chips>
      )}
      {searchField}
      {people.length === 0 && (
        <EmptyState
          icon="groups"
          title="No active technicians"
          hint="Invite one under Team. They show here once they have opened their link."
        />
      )}
      {matches.map((person) => (
        <Option
          key={person.id}
          title={person.name}
          detail={describeLoad(person, day, now)}
          isSelected={person.id === currentId}
          disabled={disabled}
          onPress={() => onPick(person.id)}
        >
          <PersonLines person={person} />
        </Option>
      ))}
      {(currentId || canClear) && (
        <Option
          title="No technician"
          detail="Leave the task unassigned"
          icon="person-off"
          disabled={disabled}
          onPress={() => onPick(null)}
        />
      )}
    </>
  );
}

/** Who could take a task: the least busy or the nearest first, and those who are away last. */
export function TechnicianPicker(props: Props): ReactElement {
  const { taskId, customerId, day } = props;
  const workloads = useWorkloads({
    taskId,
    customerId: customerId || undefined,
    day: day ?? undefined,
  });
  if (!workloads.data) return <NotLoaded query={workloads} />;
  // What an earlier sheet left in the cache must not fix the order.
  return <People key={String(workloads.isFetchedAfterMount)} people={workloads.data} {...props} />;
}
