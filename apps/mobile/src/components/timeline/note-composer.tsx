import { noteInput } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '../button';
import { TextField } from '../forms/text-field';
import { useDraft } from '../forms/use-draft';
import { Row } from '../layout';
import { useAction } from '../use-action';

interface Props {
  taskId: string;
  onAdd: (note: string) => Promise<unknown>;
}

export function NoteComposer({ taskId, onAdd }: Props): ReactElement {
  const [draft, setDraft] = useDraft('note', taskId);
  const action = useAction();
  const [wasRefused, setWasRefused] = useState(false);
  const parsed = noteInput.shape.note.safeParse(draft);

  async function add(): Promise<void> {
    setWasRefused(!parsed.success);
    if (!parsed.success) return;
    await onAdd(parsed.data);
    setDraft('');
  }

  return (
    <>
      <TextField
        kind="multiline"
        label="Work note"
        placeholder="Seen by the admin and the technician"
        value={draft}
        onChangeText={setDraft}
        readOnly={action.isBusy}
        error={wasRefused ? parsed.error?.issues[0]?.message : action.error}
      />
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="add-comment"
          label="Add note"
          isBusy={action.isBusy}
          onPress={() => action.run(add)}
        />
      </Row>
    </>
  );
}
