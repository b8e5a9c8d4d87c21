import { passwordChangeInput } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { Sheet } from '@/components/sheets/sheet';
import { showToast } from '@/platform/toast';
import { useSession } from '@/queries/session';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { api } = useSession();
  const form = useSavingForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
  });
  const save = form.saveWith(async (body) => {
    await api.call('changePassword', { body });
    showToast(t`Password changed`);
    onClose();
  });
  return (
    <Sheet title={t`Change password`} hasChanges={form.formState.isDirty} onClose={onClose}>
      <FormText
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t`Current password`}
        autoFocus
      />
      <FormText
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t`New password`}
        hint={t`Your other devices will be signed out.`}
        onSubmitEditing={save}
      />
      <SaveButton form={form} onPress={save} />
    </Sheet>
  );
}
