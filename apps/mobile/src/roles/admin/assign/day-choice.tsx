import { addDays } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { dayOf, formatDate, formatDay } from '@/components/format';
import { DayPicker, dayProblem } from '@/components/forms/day-picker';
import { useNow } from '@/queries/session';

interface Props {
  /** The usual days, by their label. */
  presets: Record<string, string>;
  /** For a day that is typed, or picked from the calendar, which also reports each month passed. */
  button: Pick<ButtonProps, 'label' | 'isBusy'>;
  onChoose: (day: string) => void;
  /** Days before today are refused. */
  isFutureOnly?: boolean;
  /** Days before today are questioned. */
  asksAboutPast?: boolean;
  /** Shown first, since a tap on a day ends the choice. */
  children?: ReactNode;
}

export function weekFrom(first: string, nowMs: number): Props['presets'] {
  const days = Array.from({ length: 7 }, (_, step) => addDays(first, step));
  return Object.fromEntries(days.map((day) => [formatDay(day, nowMs), day]));
}

export const describePastDay = (day: string): string => `${formatDate(day)} is in the past`;

/** Asks for one day: a usual one by a single tap, or any other from the calendar. */
export function DayChoice(props: Props): ReactElement {
  const { presets, button, onChoose, isFutureOnly, asksAboutPast, children } = props;
  const [day, setDay] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const today = dayOf(useNow());
  const isPast = day !== null && !dayProblem(day) && day < today;
  const problem = isPast && isFutureOnly ? 'Choose today or a later day' : dayProblem(day);
  const error = wasSubmitted ? problem : undefined;
  const isQuestioned = isPast && asksAboutPast;

  function submit(): void {
    setWasSubmitted(true);
    if (day !== null && !problem) onChoose(day);
  }

  return (
    <>
      {children}
      <Chips>
        {Object.entries(presets).map(([label, preset]) => (
          <Chip
            key={label}
            label={label}
            isSelected={preset === day}
            onPress={() => {
              // It stays in the field, so that the button can try again after a failure.
              setDay(preset);
              onChoose(preset);
            }}
          />
        ))}
      </Chips>
      <DayPicker label="Date" value={day} onChange={setDay} error={error} />
      {isQuestioned && <Banner icon="history" title={describePastDay(day)} />}
      {day !== null && (
        <Button
          {...button}
          {...(isQuestioned && { label: `${button.label} anyway`, look: 'danger' })}
          onPress={submit}
        />
      )}
    </>
  );
}
