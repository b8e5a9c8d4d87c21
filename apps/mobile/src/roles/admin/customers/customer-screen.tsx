import type { CustomerDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { SaveButton } from '@/components/forms/save-button';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import { Row, useIsDesk } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/platform/toast';
import { TaskSection } from '../cards/task-section';
import { useWrite } from '../queries/use-write';
import { CustomerFields } from './customer-fields';
import { Machines } from './machines';
import { useCustomer } from '../queries/customers';
import { useCustomerForm } from './use-customer-form';

export function NewCustomerScreen({ navigation }: ScreenProps<'NewCustomer'>): ReactElement {
  const { form, saveThen } = useCustomerForm();
  const guard = useLeaveGuard(form.formState.isDirty);
  const isDesk = useIsDesk();
  const save = saveThen(({ id }) =>
    guard.leave(() => (isDesk ? navigation.replace('Customer', { id }) : navigation.goBack())),
  );
  return (
    <Page footer={<SaveButton form={form} onPress={save} />}>
      <CustomerFields isNew form={form} />
      {guard.question}
    </Page>
  );
}

function CustomerEditor({
  customer,
  navigation,
}: { customer: CustomerDetail } & Pick<ScreenProps<'Customer'>, 'navigation'>): ReactElement {
  const { id, name } = customer;
  const { form, saveThen, clashes } = useCustomerForm(customer);
  const guard = useLeaveGuard(form.formState.isDirty);
  const write = useWrite();

  async function remove(): Promise<void> {
    await write('deleteCustomer', { id });
    showToast('Customer deleted');
    guard.leave(navigation.goBack);
  }

  return (
    <Page
      footer={
        <>
          {clashes.length > 0 && (
            <Banner
              title="Someone else has just changed this too"
              lines={[...clashes, 'Saving replaces that with what you typed.']}
            />
          )}
          <SaveButton form={form} onPress={saveThen(() => showToast('Customer saved'))} />
        </>
      }
    >
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="add-task"
          label="Add a task"
          onPress={() => navigation.navigate('NewTask', { customerId: id })}
        />
        <CallButton phone={customer.phone} />
      </Row>
      <CustomerFields form={form} isNew={false} />
      <Machines customer={customer} />
      <TaskSection
        title="Tasks"
        filter={{ customerId: id }}
        onOpen={(taskId) => navigation.push('Task', { id: taskId })}
      />
      <Row>
        <ConfirmButton
          label="Delete"
          icon="delete-outline"
          question={{
            title: 'Delete this customer?',
            consequence: `${name} leaves the lists. Closed tasks keep the name and address.`,
            confirmLabel: 'Delete customer',
            onConfirm: remove,
          }}
        />
      </Row>
      {guard.question}
    </Page>
  );
}

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactElement {
  return (
    <Loaded query={useCustomer(route.params.id)}>
      {(customer) => (
        <CustomerEditor key={customer.id} customer={customer} navigation={navigation} />
      )}
    </Loaded>
  );
}
