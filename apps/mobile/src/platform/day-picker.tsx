import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '@/components/theme';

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

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        style={({ pressed }) => [styles.input, pressed && styles.pressed]}
        onPress={() => {
          Keyboard.dismiss();
          // The iOS calendar reports no tap on the day that it opens on.
          if (!value && Platform.OS === 'ios') onChange(day.format('YYYY-MM-DD'));
          setOpen(!isOpen);
        }}
      >
        <Text style={[fonts.input, !value && styles.placeholder]}>{text}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="light"
          value={day.toDate()}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            // On iOS, turning the month wheel is a change too, so the calendar stays open.
            if (Platform.OS === 'android') setOpen(false);
            onChange(dayjs(picked).format('YYYY-MM-DD'));
          }}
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
