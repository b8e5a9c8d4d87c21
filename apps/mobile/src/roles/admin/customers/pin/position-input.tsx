import { readPosition } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { TextField, type TextFieldProps } from '@/components/forms/text-field';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { currentPosition } from '@/platform/location';

interface Props extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Says at once what is wrong with a paste. Typing is left alone until the field is. */
export function PositionInput({ value, onChangeText, error, ...props }: Props): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const reading = readPosition(value);
  const problem = !reading.ok && !isTyping && value.trim() ? reading.reason : undefined;
  return (
    <TextField
      kind="code"
      label="Coordinates or maps link"
      placeholder="48.137, 11.575"
      value={value}
      error={problem ?? error}
      onChangeText={(text) => {
        setIsTyping(text.length === 1 || text.slice(0, -1) === value || value.startsWith(text));
        onChangeText(text);
      }}
      onBlur={() => setIsTyping(false)}
      {...props}
    />
  );
}

export function LocateButton({
  onFix,
}: {
  onFix: (fix: Awaited<ReturnType<typeof currentPosition>>) => void;
}): ReactElement {
  const locating = useGuardedMutation(currentPosition, { onSuccess: onFix });
  return (
    <>
      <Button
        isSmall
        look="tinted"
        icon="my-location"
        label="Use my location"
        isBusy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <FieldError error={locating.errorMessage} />
    </>
  );
}
