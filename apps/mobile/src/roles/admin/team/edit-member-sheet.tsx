import type { User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { SaveButton } from '@/components/forms/save-button';
import { useDraftForm } from '@/components/forms/use-draft-form';
import { Sheet } from '@/components/sheets/sheet';
import { useSession } from '@/queries/session';
import { MemberFields, memberFields } from './member-fields';

interface Props {
  member: User;
  onClose: () => void;
}

export function EditMemberSheet({ member, onClose }: Props): ReactElement {
  const { api, user } = useSession();
  const form = useDraftForm({
    noun: 'team member',
    schema: memberFields,
    saved: member,
    valuesOf: ({ name, email, phone, role, language }: User = member) => ({
      name,
      email,
      phone: phone ?? '',
      role,
      language,
    }),
    fields: [
      { label: 'Name', names: ['name'] },
      { label: 'E-mail', names: ['email'] },
      { label: 'Phone', names: ['phone'] },
      { label: 'Role', names: ['role'] },
      { label: 'Language', names: ['language'] },
    ],
    update: (changes, { id, version }) =>
      api.call('setMemberState', { id, body: { ...changes, version } }),
    reload: async (id) =>
      (await api.call('listTeam')).members.find((each) => each.id === id) ?? member,
  });
  const save = form.saveThen(onClose);
  const role = useWatch({ control: form.control, name: 'role' });
  const isDemotingSelf = member.id === user.id && role === 'technician';
  const emailHint =
    member.state === 'invited'
      ? 'After a change the old link stops working, so resend the invite.'
      : 'They sign in with this address.';
  return (
    <Sheet title="Edit team member" hasChanges={form.hasChanges} onClose={onClose}>
      <MemberFields control={form.control} onSubmit={save} emailHint={emailHint} />
      {isDemotingSelf && (
        <Banner
          title="This is your own account"
          lines={[
            'As a technician you lose the admin’s screens at once, and only another admin can give them back.',
          ]}
        />
      )}
      <SaveButton form={form} onPress={save} />
    </Sheet>
  );
}
