import { inviteInput, type Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { SaveButton } from '@/components/forms/save-button';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { Page } from '@/components/page';
import type { ScreenProps } from '@/navigation/routes';
import { useWrite } from '../queries/use-write';
import { LinkCard } from './link-card';
import { MemberFields } from './member-fields';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const [invited, setInvited] = useState<Reply<'invite'> | null>(null);
  const form = useSavingForm({
    schema: inviteInput,
    initial: { name: '', email: '', phone: '', role: 'technician' },
    keepAs: 'invite',
  });
  const guard = useLeaveGuard(form.formState.isDirty && !invited);
  const write = useWrite();
  const save = form.saveWith((body) => write('invite', { body }).then(setInvited));

  if (invited) {
    return (
      <Page footer={<Button look="quiet" label="Done" onPress={navigation.goBack} />}>
        <LinkCard {...invited} email={invited.user.email} />
      </Page>
    );
  }
  return (
    <Page footer={<SaveButton form={form} label="Send invite" onPress={save} />}>
      <MemberFields control={form.control} onSubmit={save} />
      {guard.question}
    </Page>
  );
}
