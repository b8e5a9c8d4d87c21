import { inviteInput, LANGUAGES } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { FormChoice, FormText } from '@/components/forms/form-fields';
import { ROLE_LABELS } from './member-lines';

export const memberFields = inviteInput.omit({ id: true });

interface Props {
  control: Control<z.input<typeof memberFields>, unknown, z.output<typeof memberFields>>;
  onSubmit: () => void;
  emailHint?: string;
}

/** The fields of an invite, which the admin can also correct later. */
export function MemberFields({ control, onSubmit, emailHint }: Props): ReactElement {
  const field = { control, onSubmitEditing: onSubmit };
  const role = useWatch({ control, name: 'role' });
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
      {role === 'technician' && (
        <FormChoice
          control={control}
          name="language"
          label="Language of their e-mails and links (optional)"
          choices={LANGUAGES}
        />
      )}
    </>
  );
}
