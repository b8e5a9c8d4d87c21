import { type Customer, looksLikePhone } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { SaveButton } from '@/components/forms/save-button';
import { Page } from '@/components/page';
import { DiscardQuestion, Sheet } from '@/components/sheets/sheet';
import { fonts } from '@/theme';
import { CustomerFields } from './customer-fields';
import { useCustomerForm } from './use-customer-form';

interface Props {
  /** The customer to mend; without one, a new customer starts from `name`. */
  customer?: Customer;
  name: string;
  onSaved: (customer: Customer) => void;
  onCancel: () => void;
}

/** Takes the task editor's place for a moment, while the task's draft waits behind it. */
export function InlineCustomerEditor({ customer, name, onSaved, onCancel }: Props): ReactElement {
  // What was searched for is often the number that the caller rings from.
  const form = useCustomerForm(customer, looksLikePhone(name) ? { phone: name } : { name });
  const save = form.saveThen(onSaved);
  const [isAsking, setIsAsking] = useState(false);
  const stay = (): void => setIsAsking(false);
  return (
    <Page onEnter={save} footer={<SaveButton form={form} label="Save customer" onPress={save} />}>
      <Text role="heading" aria-level={2} style={fonts.heading}>
        {customer?.name ?? 'New customer'}
      </Text>
      <CustomerFields form={form} onChooseExisting={customer ? undefined : onSaved} />
      <Button
        look="quiet"
        label="Return to the task"
        onPress={form.hasChanges ? () => setIsAsking(true) : onCancel}
      />
      {isAsking && (
        <Sheet title="Leave this customer?" onClose={stay}>
          <DiscardQuestion onKeep={stay} onDiscard={onCancel} />
        </Sheet>
      )}
    </Page>
  );
}
