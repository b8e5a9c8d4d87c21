import { type Customer, LIMITS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { joinParts } from '@/components/format';
import { FormText } from '@/components/forms/form-fields';
import { Option } from '@/components/lists/option';
import { useDebounced } from '@/components/use-debounced';
import { useSimilarCustomers } from '../queries/customers';
import { PinField } from './pin/pin-field';
import type { CustomerForm } from './use-customer-form';

function SimilarCustomers({
  form,
  addressText,
  onChoose,
}: {
  form: CustomerForm;
  addressText: string;
  onChoose: (customer: Customer) => void;
}): ReactElement | null {
  const phone = useDebounced(useWatch({ control: form.control, name: 'phone' }) ?? '');
  const matches = useSimilarCustomers({ phone, addressText }).filter(
    // After a lost reply, the customer that is found may be this very one.
    ({ customer }) => customer.id !== form.saved?.id,
  );
  if (matches.length === 0) return null;
  return (
    <Banner icon="content-copy" title="This may be a customer you already have">
      {matches.map(({ customer, same }) => (
        <Option
          key={customer.id}
          title={customer.name}
          detail={joinParts(`Same ${same.join(' and ')}`, customer.addressText)}
          icon="chevron-right"
          onPress={() => onChoose(customer)}
        />
      ))}
    </Banner>
  );
}

interface Props {
  form: CustomerForm;
  /** Given for a new customer, who may turn out to be there already. */
  onChooseExisting?: (customer: Customer) => void;
}

export function CustomerFields({ form, onChooseExisting }: Props): ReactElement {
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'pin' });
  const precision = useWatch({ control, name: 'pinPrecision' });
  const typedAddress = useWatch({ control, name: 'addressText' });
  const address = useDebounced(typedAddress.trim().slice(0, LIMITS.address));
  return (
    <>
      <FormText
        control={control}
        name="name"
        kind="name"
        label="Name"
        autoFocus={!!onChooseExisting}
      />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormText control={control} name="addressText" kind="name" label="Address" />
      {onChooseExisting && (
        <SimilarCustomers form={form} addressText={address} onChoose={onChooseExisting} />
      )}
      <PinField
        inputRef={ref}
        text={value}
        precision={precision}
        isLeftBehind={form.isPinLeftBehind}
        address={address}
        error={fieldState.error?.message}
        onKeepFarPin={form.keepFarPin}
        onChange={(text, pinPrecision) => {
          form.setValue('pinPrecision', pinPrecision);
          form.clearErrors('pin');
          onChange(text);
        }}
      />
      <FormText
        control={control}
        name="notes"
        kind="multiline"
        label="Notes"
        placeholder="Door code, parking, a second phone number"
      />
    </>
  );
}
