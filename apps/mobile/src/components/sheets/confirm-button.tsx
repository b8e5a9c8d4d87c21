import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { fonts } from '@/theme';
import { messageOf } from '../format';
import { Text } from '../text';
import { Sheet } from './sheet';

interface Question {
  title: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
}

type AskingProps = Question & { onClose: () => void };

/** For a sheet that is already open: iOS can leave a dead layer behind when two close at once. */
export function Confirmation({
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: Omit<AskingProps, 'title'>): ReactElement {
  const action = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <>
      <Text style={fonts.body}>{consequence}</Text>
      <ErrorBanner message={action.error && messageOf(action.error)} />
      <Button
        label={confirmLabel}
        look="danger"
        isBusy={action.isPending}
        onPress={() => action.mutate()}
      />
      <Button label={t`Go back`} look="quiet" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({ title, ...question }: AskingProps): ReactElement {
  return (
    <Sheet title={title} onClose={question.onClose}>
      <Confirmation {...question} />
    </Sheet>
  );
}

/** A button for what cannot simply be undone: it asks first. */
export function ConfirmButton({
  question,
  ...button
}: Omit<ButtonProps, 'onPress'> & { question: Question }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button isSmall look="danger" {...button} onPress={() => setIsAsking(true)} />
      {isAsking && <ConfirmSheet {...question} onClose={() => setIsAsking(false)} />}
    </>
  );
}
