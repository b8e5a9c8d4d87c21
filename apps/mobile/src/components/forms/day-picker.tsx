import { scheduledDay, timeOfDay } from '@dispatch/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { formatTime } from '../format';
import { Field } from './field';
import { PickerInput, type PickerInputProps } from './picker-input';

type PickerProps = Pick<PickerInputProps, 'label' | 'value' | 'onChange'> & { error?: string };

function PickerField({ error, ...input }: PickerInputProps & PickerProps): ReactNode {
  return (
    <Field label={input.label} error={error}>
      <PickerInput {...input} isInvalid={!!error} />
    </Field>
  );
}

/** What a `DayPicker` may hold. The API's own message would ask for YYYY-MM-DD. */
export const pickedDay = z.iso
  .date('This date is unfinished or does not exist')
  .pipe(scheduledDay)
  .nullable();

export const pickedTime = z
  .string()
  .refine((time) => timeOfDay.safeParse(time).success, 'This time is unfinished')
  .nullable();

/** Why a `DayPicker`'s value cannot be used. Null, which is "no date", can. */
export function dayProblem(day: string | null): string | undefined {
  return pickedDay.safeParse(day).error?.issues[0]?.message;
}

/** It reports what was typed, never null for a mistake: check it with `dayProblem` or `pickedDay`. */
export function DayPicker(props: PickerProps): ReactNode {
  const text = props.value ? dayjs(props.value).format('ddd D MMM YYYY') : 'Choose a date';
  return <PickerField mode="date" text={text} {...props} />;
}

export function TimePicker(props: PickerProps): ReactNode {
  return (
    <PickerField mode="time" text={props.value ? formatTime(props.value) : 'Any time'} {...props} />
  );
}
