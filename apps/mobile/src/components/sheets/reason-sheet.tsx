import { noteProblem, type Rule, transitionInput } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '../button';
import { Chip, Chips } from '../chip';
import { TextField } from '../forms/text-field';
import { useDraft } from '../forms/use-draft';
import { useAction } from '../use-action';
import { Sheet } from './sheet';

export interface ReasonWording {
  title: string;
  fieldLabel: string;
  placeholder?: string;
  presets?: string[];
  button: Pick<ButtonProps, 'label' | 'look'>;
}

interface Props extends ReasonWording {
  taskId: string;
  rule: Rule;
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the reason or note that goes with a status change. Closing keeps the text. */
export function ReasonSheet({
  taskId,
  rule,
  title,
  fieldLabel,
  placeholder,
  presets,
  button,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const [note, setNote] = useDraft(`${rule.action}:${taskId}`);
  const action = useAction();

  async function submit(): Promise<void> {
    const problem =
      noteProblem(rule, note) ??
      transitionInput.shape.note.safeParse(note).error?.issues[0]?.message;
    if (problem) throw new Error(problem);
    await onSubmit(note.trim());
    setNote('');
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {presets && (
        <Chips>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={note === preset}
              onPress={() => setNote(preset)}
            />
          ))}
        </Chips>
      )}
      <TextField
        kind="multiline"
        label={fieldLabel}
        placeholder={placeholder}
        autoFocus={!presets}
        value={note}
        onChangeText={setNote}
        error={action.error}
      />
      <Button {...button} isBusy={action.isBusy} onPress={() => action.run(submit)} />
    </Sheet>
  );
}
