import { profileInput } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { Sheet } from '@/components/sheets/sheet';
import { useSession } from '@/queries/session';
import { updateUser } from '@/runtime/session';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { api, user } = useSession();
  const form = useSavingForm({ schema: profileInput, initial: { phone: user.phone ?? '' } });
  const save = form.saveWith(async (body) => {
    await updateUser(await api.call('editProfile', { body }));
    onClose();
  });
  return (
    <Sheet title={t`Your phone number`} hasChanges={form.formState.isDirty} onClose={onClose}>
      <FormText
        control={form.control}
        name="phone"
        kind="phone"
        label={t`Phone`}
        autoComplete="tel"
        autoFocus
        onSubmitEditing={save}
      />
      <SaveButton form={form} onPress={save} />
    </Sheet>
  );
}
