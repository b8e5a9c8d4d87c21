import {
  bookedSpan,
  doOverlap,
  groupIntoStops,
  isOpen,
  lengthOf,
  MINUTE,
  minutesOfDay,
  type Task,
  timeAfter,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatDay, formatDuration, formatTime, joinParts } from '@/components/format';
import { pickedTime, TimePicker } from '@/components/forms/day-picker';
import { Field } from '@/components/forms/field';
import { Section, surfaces } from '@/components/layout';
import { Sheet } from '@/components/sheets/sheet';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { useDay } from '../queries/tasks';
import { describeTasks } from './batch';
import { BatchReport } from './batch-report';
import { useBatchSheet } from './use-batch-sheet';
import { type Destination, useMove } from './use-move';

/** Every half hour from 8:00 to 17:30. */
const TIMES = Array.from({ length: 20 }, (_, step) => timeAfter(8 * 60 + step * 30));
export const LENGTHS = [15, 30, 45, 60, 90, 120, 180, 240, 480];

export const formatLength = (minutes: number): string => formatDuration(minutes * MINUTE);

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
  const sheet = useBatchSheet(describeTasks(tasks), 'moved', onClose);
  const change = (to: Destination): void => sheet.run(() => move(tasks, to));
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
    <Sheet title="Time and length" onClose={onClose}>
      {sheet.report ? (
        <BatchReport result={sheet.report} verb="moved" onClose={onClose} />
      ) : (
        <>
          <ErrorBanner message={sheet.error} />
          <Section title={joinParts(formatDay(date, now), technician?.name)}>
            <View style={styles.slots}>{TIMES.map(slot)}</View>
          </Section>
          <Field label="Another time" error={problem}>
            <View style={styles.typed}>
              <View style={surfaces.grow}>
                <TimePicker
                  label="Another time"
                  value={typed}
                  isInvalid={!!problem}
                  onChange={setTyped}
                />
              </View>
              {typed !== scheduledTime ? (
                <Button isSmall label="Set time" isBusy={sheet.isBusy} onPress={setTypedTime} />
              ) : (
                typed && (
                  <Button isSmall look="quiet" label="Any time" onPress={() => setTime(null)} />
                )
              )}
            </View>
          </Field>
          <Section title="Length">
            <Chips>
              {LENGTHS.map((minutes) => (
                <Chip
                  key={minutes}
                  label={formatLength(minutes)}
                  isSelected={minutes === length}
                  onPress={() => change({ plannedMinutes: minutes })}
                />
              ))}
            </Chips>
          </Section>
        </>
      )}
    </Sheet>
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
        label={joinParts(time, formatLength(lengthOf(tasks)))}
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
  typed: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
