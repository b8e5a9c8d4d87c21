import { groupIntoStops, isWorkOn, type Stop, type Task, type Workload } from '@dispatch/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { counted, dayOf, formatSchedule, joinParts } from '@/components/format';
import { Row, Section } from '@/components/layout';
import { NotLoaded } from '@/components/load-state';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { AwaySheet } from '../../../assign/away-sheet';
import { MoveSheet } from '../../../assign/move-sheet';
import { useTask, useTasks } from '../../../queries/tasks';

interface Props {
  person: Workload;
  /** The first day: the one in view. */
  from: string;
  onClose: () => void;
}

function MovedTo({ id }: { id: string }): ReactElement {
  const { data: task } = useTask(id);
  const now = useNow();
  const place = task && joinParts(task.technician?.name ?? 'Unassigned', formatSchedule(task, now));
  return (
    <Text style={[fonts.detail, { color: colors.success }]}>
      {place ? `Now ${place}` : 'Moved'}
    </Text>
  );
}

function Caller({ stop, onMove }: { stop: Stop<Task>; onMove?: () => void }): ReactElement {
  const [task] = stop.tasks;
  const count = stop.tasks.length;
  return (
    <View role="listitem" style={styles.caller}>
      <View style={styles.words}>
        <Text style={fonts.strong}>{task.customer.name}</Text>
        <Text style={fonts.detail}>
          {joinParts(
            formatSchedule(task, useNow()),
            count > 1 ? counted(count, 'task') : task.title,
          )}
        </Text>
        {!onMove && <MovedTo id={task.id} />}
        {!task.customer.phone && <Text style={fonts.detail}>No phone number</Text>}
      </View>
      <Row>
        <CallButton phone={task.customer.phone} label={task.customer.phone ?? undefined} />
        {onMove && <Button isSmall look="quiet" label="Move" onPress={onMove} />}
      </Row>
    </View>
  );
}

/** The work that the absence leaves. A customer stays listed once moved, since they still need ringing. */
function WorkLeft({ person, from, until, onClose }: Props & { until: string }): ReactElement {
  const today = dayOf(useNow());
  const query = useTasks({ technicianId: person.id, due: 'open', to: until });
  const { items, hasMore, loadMore } = query;
  useEffect(() => void (hasMore && loadMore()), [hasMore, loadMore]);
  const [listed, setListed] = useState<Task[]>([]);
  const [moving, setMoving] = useState<{ tasks: Task[]; to: 'technician' | 'day' }>();

  const left = (items ?? []).filter((task) => {
    const day = task.scheduledFor ?? '';
    return (
      task.technicianId === person.id &&
      day <= until &&
      (day >= from || isWorkOn(from, task, today))
    );
  });
  const unlisted = left.filter(({ id }) => !listed.some((task) => task.id === id));
  if (unlisted.length > 0) setListed([...listed, ...unlisted]);
  const when = ({ scheduledFor, scheduledTime }: Task): string =>
    `${scheduledFor} ${scheduledTime}`;
  const stops = groupIntoStops([...listed].sort((a, b) => when(a).localeCompare(when(b))));

  if (moving) return <MoveSheet {...moving} onClose={() => setMoving(undefined)} />;
  return (
    <Sheet title={`${person.name} is away`} onClose={onClose}>
      {!items && <NotLoaded query={query} />}
      {items && (
        <Text style={fonts.body}>
          {left.length > 0
            ? `They still hold ${counted(left.length, 'task')} for that time.`
            : 'They hold no work for that time.'}
        </Text>
      )}
      {left.length > 0 && !hasMore && (
        <Row>
          {(['technician', 'day'] as const).map((to) => (
            <Button
              key={to}
              isSmall
              look={to === 'day' ? 'tinted' : 'primary'}
              label={`Move all to a ${to}`}
              style={styles.choice}
              onPress={() => setMoving({ tasks: left, to })}
            />
          ))}
        </Row>
      )}
      {stops.length > 0 && (
        <Section title="Customers to ring">
          <View role="list" aria-label="Customers to ring">
            {stops.map((stop) => {
              const tasks = left.filter(({ id }) => stop.tasks.some((task) => task.id === id));
              const onMove =
                tasks.length > 0 ? () => setMoving({ tasks, to: 'technician' }) : undefined;
              return <Caller key={stop.key} stop={stop} onMove={onMove} />;
            })}
          </View>
        </Section>
      )}
      <Button look="quiet" label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** A sick day: mark the person away, move their work, and ring their customers. */
export function AwayFlow({ person, from, onClose }: Props): ReactElement {
  const { isAway, awayUntil } = person;
  const [absence, setAbsence] = useState(
    isAway && awayUntil ? { awayFrom: from, awayUntil } : null,
  );
  return absence ? (
    <WorkLeft {...{ person, onClose }} from={absence.awayFrom} until={absence.awayUntil} />
  ) : (
    <AwaySheet member={person} firstDay={from} onAway={setAbsence} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
  caller: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flexGrow: 1, flexBasis: '45%' },
});
