import { STATUS_LABELS, type Workload } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { counted, formatAgo, formatDay, joinParts } from '@/components/format';
import { Option } from '@/components/lists/option';
import { NotLoaded } from '@/components/load-state';
import { colors, statusTones } from '@/theme';
import { useNow } from '@/queries/session';
import { useNameSearch } from '../search/use-name-search';
import { useWorkloads } from '../queries/tasks';

interface Props {
  taskId?: string;
  day?: string | null;
  currentId: string | null;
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

/** Who could take a task, least busy first. */
export function TechnicianPicker({
  taskId,
  day,
  currentId,
  onPick,
  disabled,
}: Props): ReactElement {
  const workloads = useWorkloads({ taskId, day: day ?? undefined });
  const { searchField, matches } = useNameSearch(workloads.data);
  const now = useNow();
  if (!workloads.data) return <NotLoaded query={workloads} />;

  return (
    <>
      {searchField}
      {workloads.data.length === 0 && (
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
          {person.visit && (
            <DetailLine
              isBrief
              icon="directions-car"
              color={statusTones[person.visit.status].text}
            >{`${STATUS_LABELS[person.visit.status]}: ${person.visit.title}`}</DetailLine>
          )}
          {person.declineReason && (
            <DetailLine
              isBrief
              icon="undo"
              color={colors.danger}
            >{`Declined this task: ${person.declineReason}`}</DetailLine>
          )}
        </Option>
      ))}
      {currentId && (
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
