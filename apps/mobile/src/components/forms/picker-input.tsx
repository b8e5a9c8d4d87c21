import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '@/theme';
import { Touchable } from '../touchable';

export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`. A browser can also report one that is unfinished or impossible. */
  value: string | null;
  /** The value in words, on a phone. */
  text: string;
  isInvalid?: boolean;
  onChange(value: string | null): void;
}

/** Hermes and the system disagree on a zone's offset in other years, so a time is picked in UTC. */
const ZONES = { date: undefined, time: 'UTC' };

/** The system's pickers deal in instants. These are ones that no change of the clocks touches. */
function instantOf(mode: PickerInputProps['mode'], value: string | null): Date {
  if (mode === 'time') return new Date(`2001-01-15T${value ?? '09:00'}Z`);
  return dayjs(value ?? undefined)
    .startOf('day')
    .hour(12)
    .toDate();
}

/** A field that opens the system's calendar or clock. */
export function PickerInput({
  mode,
  label,
  value,
  text,
  isInvalid,
  onChange,
}: PickerInputProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    // Left open, the picker would show a value that the field no longer has.
    if (!value) setOpen(false);
  }
  const instant = instantOf(mode, value);
  const pick = (_event: unknown, picked: Date): void =>
    onChange(
      mode === 'time' ? picked.toISOString().slice(11, 16) : dayjs(picked).format('YYYY-MM-DD'),
    );

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // As a component, the dialog would jump back to `value` whenever the form redraws.
      return DateTimePickerAndroid.open({
        mode,
        timeZoneName: ZONES[mode],
        value: instant,
        onValueChange: pick,
      });
    }
    // iOS reports no tap on the value that it opens on.
    if (!value) pick(null, instant);
    setOpen(!isOpen);
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        style={[styles.input, isInvalid && styles.invalid]}
        onPress={open}
      >
        <Text style={[fonts.input, !value && styles.placeholder]}>{text}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          timeZoneName={ZONES[mode]}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          value={instant}
          onValueChange={(event, picked) => {
            pick(event, picked);
            // The calendar also reports each month that is passed, with the day left as it was.
            if (mode === 'date' && picked.getDate() !== instant.getDate()) setOpen(false);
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
  invalid: { borderColor: colors.danger },
  placeholder: { color: colors.muted },
});
