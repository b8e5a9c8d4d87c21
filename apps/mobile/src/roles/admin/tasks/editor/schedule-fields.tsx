import { USUAL_MINUTES } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatMinutes } from '@/components/format';
import { DayPicker, TimePicker } from '@/components/forms/day-picker';
import { Menu } from '@/components/menu';
import { useNow } from '@/queries/session';
import { space } from '@/theme';
import { LENGTHS } from '../../assign/time-control';
import type { TaskForm } from './use-task-form';

export function ScheduleFields({ form }: { form: TaskForm }): ReactElement {
  const day = useController({ control: form.control, name: 'scheduledFor' });
  const time = useController({ control: form.control, name: 'scheduledTime' });
  const length = useController({ control: form.control, name: 'plannedMinutes' }).field;
  const minutes = length.value ?? USUAL_MINUTES;
  const now = useNow();
  const shortcuts = { 'No date': null, Today: dayOf(now), Tomorrow: dayOf(now, 1) };

  function setDay(value: string | null): void {
    day.field.onChange(value);
    if (time.fieldState.invalid) void form.trigger('scheduledTime');
  }

  return (
    <View style={styles.block}>
      <View style={styles.inputs}>
        <View style={styles.day}>
          <DayPicker
            label="Scheduled date"
            value={day.field.value}
            error={day.fieldState.error?.message}
            onChange={setDay}
          />
        </View>
        <View style={styles.time}>
          <TimePicker
            label="Time"
            value={time.field.value}
            error={time.fieldState.error?.message}
            onChange={time.field.onChange}
          />
        </View>
      </View>
      <Chips>
        {Object.entries(shortcuts).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            isSelected={day.field.value === value}
            onPress={() => {
              if (value === null) time.field.onChange(null);
              setDay(value);
            }}
          />
        ))}
        {time.field.value !== null && (
          <Chip label="No time" isSelected={false} onPress={() => time.field.onChange(null)} />
        )}
        <Menu
          label="Length"
          items={LENGTHS.map((choice) => ({
            label: formatMinutes(choice),
            isSelected: choice === minutes,
            onPress: () => length.onChange(choice),
          }))}
          trigger={(open) => (
            <Chip
              label={`Takes ${formatMinutes(minutes)}`}
              icon="expand-more"
              isSelected={false}
              onPress={open}
            />
          )}
        />
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // iOS opens its calendar in place, and that needs the whole width.
  day: { flexGrow: 4, flexBasis: Platform.OS === 'ios' ? '100%' : 170 },
  time: { flexGrow: 1, flexBasis: 140 },
});
