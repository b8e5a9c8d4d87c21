import { noteProblem, type Rule, shorten, transitionInput } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ErrorBanner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { TextField } from '../forms/text-field';
import { useDraft } from '../forms/use-draft';
import { useIsTextLarge } from '../layout';
import { Option } from '../lists/option';
import { noteInWords, withReadyReason } from '../ready-reasons';
import { useGuardedMutation } from '../use-guarded-mutation';
import { Sheet } from './sheet';

const LONGEST_PRESET = 70;

export interface ReasonWording {
  title: string;
  fieldLabel: string;
  /** One tap each. A resolution fills the box, and a reason is sent above what is typed there. */
  presets: string[];
  button: Pick<ButtonProps, 'label' | 'look'>;
}

interface Props extends ReasonWording {
  taskId: string;
  rule: Rule;
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the reason or note that goes with a status change. */
export function ReasonSheet(props: Props): ReactElement {
  const { taskId, rule, title, fieldLabel, presets, button, onSubmit, onClose, children } = props;
  const isResolution = rule.to === 'completed';
  // A resolution is work, and outlives the sheet. A reason belongs to one occasion.
  const draft = useDraft(rule.action, taskId);
  const ownWords = useState('');
  const [typed, setTyped] = isResolution ? draft : ownWords;
  const [reason, setReason] = useState<string | null>(null);
  const [wasTried, setWasTried] = useState(false);
  const note = withReadyReason(reason, typed);
  const picked = isResolution ? presets.find((preset) => preset === note) : reason;
  // In large text the others would push the button off the screen.
  const shown = useIsTextLarge() && picked ? [picked] : presets;
  const problem =
    noteProblem(rule, note) ?? transitionInput.shape.note.safeParse(note).error?.issues[0]?.message;

  function pick(preset: string): void {
    const next = preset === picked ? null : preset;
    if (!isResolution) setReason(next);
    else setTyped(picked || !note ? (next ?? '') : `${note}\n${preset}`);
  }

  const saving = useGuardedMutation(async () => {
    setWasTried(true);
    if (problem) return;
    await onSubmit(note);
    setTyped('');
    onClose();
  });

  return (
    <Sheet title={title} hasChanges={!isResolution && typed.trim() !== ''} onClose={onClose}>
      {children}
      <View style={styles.presets}>
        {shown.map((preset) => {
          const label = isResolution ? preset : noteInWords(preset);
          return (
            <Option
              key={preset}
              label={label}
              title={shorten(label.replaceAll('\n', ' '), LONGEST_PRESET)}
              isSelected={preset === picked}
              onPress={() => pick(preset)}
            />
          );
        })}
      </View>
      <TextField
        kind="multiline"
        label={fieldLabel}
        value={typed}
        onChangeText={setTyped}
        error={wasTried ? problem : null}
      />
      <ErrorBanner message={saving.errorMessage} />
      <Button {...button} isBusy={saving.isPending} onPress={() => saving.mutate()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { gap: space.sm } });
