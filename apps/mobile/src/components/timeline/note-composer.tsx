import { noteInput } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '../button';
import { TextField } from '../forms/text-field';
import { useDraft } from '../forms/use-draft';
import { Row } from '../layout';
import { useGuardedMutation } from '../use-guarded-mutation';

interface Props {
  taskId: string;
  onAdd: (note: string) => Promise<unknown>;
}

export function NoteComposer({ taskId, onAdd }: Props): ReactElement {
  const [draft, setDraft] = useDraft('note', taskId);
  const [wasRefused, setWasRefused] = useState(false);
  const parsed = noteInput.shape.note.safeParse(draft);

  const adding = useGuardedMutation(async () => {
    setWasRefused(!parsed.success);
    if (!parsed.success) return;
    await onAdd(parsed.data);
    setDraft('');
  });

  return (
    <>
      <TextField
        kind="multiline"
        label={t`Work note`}
        placeholder={t`Seen by the admin and the technician`}
        value={draft}
        onChangeText={setDraft}
        readOnly={adding.isPending}
        error={wasRefused ? parsed.error?.issues[0]?.message : adding.errorMessage}
      />
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="add-comment"
          label={t`Add note`}
          isBusy={adding.isPending}
          onPress={() => adding.mutate()}
        />
      </Row>
    </>
  );
}
