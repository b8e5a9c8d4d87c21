import type { Customer } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { SaveButton } from '@/components/forms/save-button';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { showToast } from '@/platform/toast';
import { useCustomer } from '../queries/customers';
import { CustomerFields } from './customer-fields';
import { useCustomerForm } from './use-customer-form';

interface Props {
  customer?: Customer;
  onSaved: (customer: Customer) => void;
  onChooseExisting?: (customer: Customer) => void;
}

function CustomerEditor({ customer, onSaved, onChooseExisting }: Props): ReactElement {
  const form = useCustomerForm(customer);
  useTitle(customer && `Edit ${customer.name}`);
  const guard = useLeaveGuard(form.hasChanges);
  const save = form.saveThen((saved) => guard.leave(() => onSaved(saved)));
  return (
    <Page onEnter={save} footer={<SaveButton form={form} onPress={save} />}>
      <CustomerFields form={form} onChooseExisting={onChooseExisting} />
      {guard.question}
    </Page>
  );
}

export function NewCustomerScreen({ navigation }: ScreenProps<'NewCustomer'>): ReactElement {
  return (
    <CustomerEditor
      onSaved={({ id }) => navigation.replace('Customer', { id })}
      onChooseExisting={({ id }) => navigation.push('Customer', { id })}
    />
  );
}

export function EditCustomerScreen({
  route,
  navigation,
}: ScreenProps<'EditCustomer'>): ReactElement {
  function close(): void {
    showToast('Customer saved');
    navigation.goBack();
  }
  return (
    <Loaded keepsDeleted query={useCustomer(route.params.id)}>
      {(customer) => <CustomerEditor key={customer.id} customer={customer} onSaved={close} />}
    </Loaded>
  );
}
