import {
  bookedSpan,
  doOverlap,
  groupIntoStops,
  isOpen,
  lengthOf,
  minutesOfDay,
  type Task,
  timeAfter,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatDay, formatMinutes, formatTime, joinParts } from '@/components/format';
import { pickedTime, TimePicker } from '@/components/forms/day-picker';
import { Section } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import type { Destination } from '../queries/pending-moves';
import { useDay } from '../queries/tasks';
import { BatchSheet, useBatch } from './batch-sheet';
import { useMove } from './use-move';

/** Every half hour from 8:00 to 17:30. */
const TIMES = Array.from({ length: 20 }, (_, step) => timeAfter(8 * 60 + step * 30));
export const LENGTHS = [15, 30, 45, 60, 90, 120, 180, 240, 480];

interface Props {
  /** One task, or those of one stop. */
  tasks: readonly [Task, ...Task[]];
}

function TimeSheet({ tasks: opened, onClose }: Props & { onClose: () => void }): ReactElement {
  const [tasks] = useState(opened);
  const [{ scheduledFor, scheduledTime, technicianId, technician }] = tasks;
  const [typed, setTyped] = useState(scheduledTime);
  const [problem, setProblem] = useState<string>();
  const now = useNow();
  const today = dayOf(now);
  // A time that is given to undated or overdue work is today's.
  const date = scheduledFor && scheduledFor > today ? scheduledFor : today;
  const move = useMove();
  const batch = useBatch(tasks, 'moved', onClose);
  const change = (to: Destination): void => batch.run(() => move(tasks, to));
  const setTime = (time: string | null): void =>
    change({ scheduledTime: time, ...(time && { scheduledFor: date }) });

  const length = lengthOf(tasks);
  const others = (useDay(date).data?.tasks ?? []).filter(
    (other) =>
      technicianId &&
      other.technicianId === technicianId &&
      other.scheduledFor === date &&
      isOpen(other.status) &&
      other.customerId !== tasks[0].customerId,
  );
  const booked = groupIntoStops(others).flatMap((stop) => bookedSpan(stop) ?? []);

  function slot(time: string): ReactElement {
    const start = minutesOfDay(time);
    const isBusy = booked.some((span) => doOverlap(span, { start, end: start + length }));
    const isSelected = time === scheduledTime && date === scheduledFor;
    return (
      <Touchable
        key={time}
        isSelected={isSelected}
        onPress={() => setTime(time)}
        style={[styles.slot, isBusy && styles.busy, isSelected && styles.selected]}
      >
        <Text style={[fonts.label, isSelected && { color: colors.primary }]}>
          {formatTime(time)}
        </Text>
        {isBusy && <Text style={[fonts.caption, { color: colors.warning }]}>overlaps</Text>}
      </Touchable>
    );
  }

  function setTypedTime(): void {
    const { data = null, error } = pickedTime.safeParse(typed);
    setProblem(error?.issues[0]?.message);
    if (!error) setTime(data);
  }

  return (
    <BatchSheet title="Time and length" batch={batch}>
      <Section title={joinParts(formatDay(date, now), technician?.name)}>
        <View style={styles.slots}>{TIMES.map(slot)}</View>
      </Section>
      <TimePicker label="Another time" value={typed} error={problem} onChange={setTyped} />
      {typed !== scheduledTime ? (
        <Button isSmall label="Set time" isBusy={batch.isBusy} onPress={setTypedTime} />
      ) : (
        typed && <Button isSmall look="quiet" label="Any time" onPress={() => setTime(null)} />
      )}
      <Section title="Length">
        <Chips>
          {LENGTHS.map((minutes) => (
            <Chip
              key={minutes}
              label={formatMinutes(minutes)}
              isSelected={minutes === length}
              onPress={() => change({ plannedMinutes: minutes })}
            />
          ))}
        </Chips>
      </Section>
    </BatchSheet>
  );
}

/** Shows an open task's time and length. A second tap changes either. */
export function TimeControl({ tasks }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const [{ scheduledTime }] = tasks;
  const time = scheduledTime ? formatTime(scheduledTime) : 'Any time';
  return (
    <>
      <Button
        isSmall
        look="tinted"
        icon="schedule"
        label={joinParts(time, formatMinutes(lengthOf(tasks)))}
        style={styles.button}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <TimeSheet tasks={tasks} onClose={() => setIsAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  slot: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
  },
  busy: { borderColor: colors.warningBorder, backgroundColor: colors.warningTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
