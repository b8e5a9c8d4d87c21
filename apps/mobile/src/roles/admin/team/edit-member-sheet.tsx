import { inviteInput, type User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { SaveButton } from '@/components/forms/save-button';
import { useDraftForm } from '@/components/forms/use-draft-form';
import { Sheet } from '@/components/sheets/sheet';
import { useSession } from '@/queries/session';
import { MemberFields } from './member-fields';

interface Props {
  member: User;
  onClose: () => void;
}

export function EditMemberSheet({ member, onClose }: Props): ReactElement {
  const { api } = useSession();
  const form = useDraftForm({
    noun: 'team member',
    schema: inviteInput,
    saved: member,
    valuesOf: ({ name, email, phone, role }: User = member) => ({
      name,
      email,
      phone: phone ?? '',
      role,
    }),
    fields: [
      { label: 'Name', names: ['name'] },
      { label: 'E-mail', names: ['email'] },
      { label: 'Phone', names: ['phone'] },
      { label: 'Role', names: ['role'] },
    ],
    update: (body, { id }) => api.call('setMemberState', { id, body }),
  });
  const save = form.saveThen(onClose);
  const emailHint =
    member.state === 'invited'
      ? 'After a change the old link stops working, so resend the invite.'
      : 'They sign in with this address.';
  return (
    <Sheet title="Edit team member" hasChanges={form.hasChanges} onClose={onClose}>
      <MemberFields control={form.control} onSubmit={save} emailHint={emailHint} />
      <SaveButton form={form} onPress={save} />
    </Sheet>
  );
}
