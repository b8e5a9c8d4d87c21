import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatDay } from '@/components/format';
import { DayPicker, dayProblem } from '@/components/forms/day-picker';
import { Field } from '@/components/forms/field';
import { useNow } from '@/queries/session';

const LABEL = 'Date';

interface Props {
  /** The usual days, by their label. */
  presets: Record<string, string>;
  button: Pick<ButtonProps, 'label' | 'look' | 'isBusy'>;
  onChoose: (day: string) => void;
  /** Days before today are refused. */
  isFutureOnly?: boolean;
  /** A tap on a preset is enough, where choosing changes nothing. */
  isImmediate?: boolean;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Four days in a row as presets, starting so many days from today. */
export function nearDays(nowMs: number, daysLater: number): Props['presets'] {
  const days = [0, 1, 2, 3].map((step) => dayOf(nowMs, daysLater + step));
  return Object.fromEntries(days.map((day) => [formatDay(day, nowMs), day]));
}

/** Asks for one day: a usual one by a tap, or any other from the calendar. */
export function DayChoice({
  presets,
  button,
  onChoose,
  isFutureOnly,
  isImmediate,
  children,
}: Props): ReactElement {
  const [day, setDay] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const today = dayOf(useNow());
  const isTooEarly = isFutureOnly && day !== null && day < today;
  const problem =
    day === null
      ? 'Choose a date'
      : (dayProblem(day) ?? (isTooEarly ? 'Choose today or a later day' : undefined));
  const error = wasSubmitted ? problem : undefined;

  function submit(): void {
    setWasSubmitted(true);
    if (day !== null && !problem) onChoose(day);
  }

  return (
    <>
      <Chips>
        {Object.entries(presets).map(([label, preset]) => (
          <Chip
            key={label}
            label={label}
            isSelected={preset === day}
            onPress={() => (isImmediate ? onChoose : setDay)(preset)}
          />
        ))}
      </Chips>
      <Field label={LABEL} error={error}>
        <DayPicker label={LABEL} value={day} onChange={setDay} isInvalid={!!error} />
      </Field>
      {children}
      <Button {...button} onPress={submit} />
    </>
  );
}
