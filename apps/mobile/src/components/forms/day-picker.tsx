import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '@/theme';

const DAY_FORMAT = 'YYYY-MM-DD';

export interface DayPickerProps {
  label: string;
  /** A calendar day, `YYYY-MM-DD`. */
  value: string | null;
  onChange(value: string | null): void;
}

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  // The picker deals in instants. Local noon is on the same day whatever the clocks do.
  const day = dayjs(value ?? undefined)
    .startOf('day')
    .hour(12);
  const text = value ? day.format('ddd D MMM YYYY') : 'Choose a date';
  const pick = (_event: unknown, picked: Date): void => onChange(dayjs(picked).format(DAY_FORMAT));

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // As a component, the dialog would jump back to `value` whenever the form redraws.
      return DateTimePickerAndroid.open({ mode: 'date', value: day.toDate(), onValueChange: pick });
    }
    // The iOS calendar reports no tap on the day that it opens on.
    if (!value) onChange(day.format(DAY_FORMAT));
    setOpen(!isOpen);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        style={({ pressed }) => [styles.input, pressed && styles.pressed]}
        onPress={open}
      >
        <Text style={[fonts.input, !value && styles.placeholder]}>{text}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="light"
          value={day.toDate()}
          onValueChange={pick}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touch + space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.fill },
  placeholder: { color: colors.muted },
});
