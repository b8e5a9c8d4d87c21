import { noteProblem, type Rule, transitionInput } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ErrorBanner } from '../banner';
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

/** A preset replaces another preset, and goes in front of what was typed. */
function withPreset(note: string, preset: string, presets: string[]): string {
  const earlier = presets.find((other) => note === other || note.startsWith(`${other}. `));
  const typed = note.slice(earlier ? earlier.length + 2 : 0).trim();
  return typed ? `${preset}. ${typed}` : preset;
}

/** Asks for the reason or note that goes with a status change. */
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
  // A resolution is work, and outlives the sheet. A reason belongs to one occasion.
  const resolution = useDraft(rule.action, taskId);
  const reason = useState('');
  const [note, setNote] = rule.to === 'completed' ? resolution : reason;
  const [wasTried, setWasTried] = useState(false);
  const action = useAction();
  const problem =
    noteProblem(rule, note) ?? transitionInput.shape.note.safeParse(note).error?.issues[0]?.message;
  const hasOwnWords = rule.to !== 'completed' && note.trim() !== '' && !presets?.includes(note);

  async function submit(): Promise<void> {
    setWasTried(true);
    if (problem) return;
    await onSubmit(note.trim());
    setNote('');
    onClose();
  }

  return (
    <Sheet title={title} hasChanges={hasOwnWords} onClose={onClose}>
      {children}
      {presets && (
        <Chips>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={note.startsWith(preset)}
              onPress={() => setNote(withPreset(note, preset, presets))}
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
        error={wasTried ? problem : null}
      />
      <ErrorBanner message={action.error} />
      <Button {...button} isBusy={action.isBusy} onPress={() => action.run(submit)} />
    </Sheet>
  );
}
