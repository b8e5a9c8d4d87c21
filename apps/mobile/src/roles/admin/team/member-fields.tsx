import type { inviteInput } from '@dispatch/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import { ROLE_LABELS } from '@/components/format';
import { FormChoice, FormText } from '@/components/forms/form-fields';

interface Props {
  control: Control<z.input<typeof inviteInput>, unknown, z.output<typeof inviteInput>>;
  onSubmit: () => void;
  emailHint?: string;
}

/** The fields of an invite, which the admin can also correct later. */
export function MemberFields({ control, onSubmit, emailHint }: Props): ReactElement {
  const field = { control, onSubmitEditing: onSubmit };
  return (
    <>
      <FormText {...field} name="name" kind="name" label="Name" autoFocus />
      <FormText {...field} name="email" kind="email" label="E-mail" hint={emailHint} />
      <FormText
        {...field}
        name="phone"
        kind="phone"
        label="Phone"
        hint="Optional. Lets you call them from a task."
      />
      <FormChoice control={control} name="role" label="Role" choices={ROLE_LABELS} />
    </>
  );
}
