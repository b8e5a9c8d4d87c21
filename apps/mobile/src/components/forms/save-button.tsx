import type { ReactElement } from 'react';
import { Button } from '../button';
import { FieldError } from './field';

interface Props {
  form: { problem: string | undefined; isSaving: boolean };
  onPress: () => void;
  label?: string;
  isOnDark?: boolean;
}

export function SaveButton({ form, onPress, label = 'Save', isOnDark }: Props): ReactElement {
  return (
    <>
      <FieldError error={form.problem} isOnDark={isOnDark} />
      <Button label={label} isBusy={form.isSaving} onPress={onPress} />
    </>
  );
}
