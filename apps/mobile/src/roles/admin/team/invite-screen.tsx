import type { Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { Card } from '@/components/layout';
import { Page } from '@/components/page';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { newId } from '@/platform/ids';
import { useWrite } from '../queries/use-write';
import { LinkCard } from './link-card';
import { MemberFields, memberFields } from './member-fields';
import { ROLE_LABELS } from './member-lines';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const [invited, setInvited] = useState<Reply<'invite'> | null>(null);
  // One id for every attempt, so that the invite can be sent again after a lost reply.
  const [id] = useState(newId);
  const form = useSavingForm({
    schema: memberFields,
    initial: { name: '', email: '', phone: '', role: 'technician', language: null },
    keepAs: 'invite',
  });
  const guard = useLeaveGuard(form.formState.isDirty && !invited);
  const write = useWrite();
  const save = form.saveWith(({ language, ...person }) => {
    const body = { ...person, id, language: person.role === 'technician' ? language : null };
    return write('invite', { body }).then(setInvited);
  });
  useTitle(invited?.user.name);

  if (invited) {
    const { name, role, email, phone } = invited.user;
    return (
      <Page footer={<Button look="quiet" label="Done" onPress={navigation.goBack} />}>
        <Card>
          <Fact label="Invited">{name}</Fact>
          <Fact label="Role">{ROLE_LABELS[role]}</Fact>
          <Fact isTyped label="Phone">
            {phone}
          </Fact>
        </Card>
        <LinkCard {...invited} email={email} />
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
