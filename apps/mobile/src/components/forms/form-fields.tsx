import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Chip, Chips } from '../chip';
import { useOnEnter } from '../page';
import { Field } from './field';
import { TextField, type TextFieldProps } from './text-field';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const onEnter = useOnEnter();
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onEnter}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  label,
  choices,
  onChoose,
}: Bound<Values, Output> & {
  label: string;
  choices: Record<string, string>;
  onChoose?: (value: string) => void;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Chips>
        {Object.entries(choices).map(([value, choice]) => (
          <Chip
            key={value}
            label={choice}
            isSelected={field.value === value}
            onPress={() => {
              field.onChange(value);
              onChoose?.(value);
            }}
          />
        ))}
      </Chips>
    </Field>
  );
}
