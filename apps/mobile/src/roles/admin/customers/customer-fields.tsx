import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/form-fields';
import { PinField } from './pin-field';
import type { CustomerForm } from './use-customer-form';

export function CustomerFields({
  form,
  isNew,
}: {
  form: CustomerForm;
  isNew: boolean;
}): ReactElement {
  const { control } = form;
  return (
    <>
      <FormText control={control} name="name" kind="name" label="Name" autoFocus={isNew} />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormText control={control} name="addressText" kind="name" label="Address" />
      <PinField form={form} />
      <FormText
        control={control}
        name="notes"
        kind="multiline"
        label="Notes"
        placeholder="Door code, parking, opening hours"
      />
    </>
  );
}
