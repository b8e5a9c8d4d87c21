import {
  type Customer,
  distanceIfFarM,
  formatPosition,
  newCustomerInput,
  pinChangeProblem,
  positionOf,
  readPosition,
} from '@dispatch/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import type { DraftField } from '@/components/forms/merge';
import { type DraftForm, useDraftForm } from '@/components/forms/use-draft-form';
import { useSession } from '@/queries/session';
import { useShopArea } from '../queries/customers';

const { name, addressText, phone, notes } = newCustomerInput.shape;

const pin = z
  .string()
  .trim()
  .transform((typed, context) => {
    if (!typed) return null;
    const reading = readPosition(typed);
    if (reading.ok) return reading.position;
    context.addIssue(reading.reason);
    return z.NEVER;
  });

const schema = z.object({ name, addressText, phone, notes, pin, isPinApproximate: z.boolean() });
type Values = z.input<typeof schema>;

const FIELDS: DraftField<Values>[] = [
  { label: 'Name', names: ['name'] },
  { label: 'Phone', names: ['phone'] },
  { label: 'Address', names: ['addressText'] },
  { label: 'Pin', names: ['pin', 'isPinApproximate'] },
  { label: 'Notes', names: ['notes'], isText: true },
];

export interface CustomerForm extends DraftForm<Customer, Values, z.output<typeof schema>> {
  /** Set while the pin is far from all others. Nothing is saved until it is kept or changed. */
  keepFarPin?: () => void;
}

function valuesOf(customer: Partial<Customer>): Values {
  const position = positionOf(customer);
  return {
    name: customer.name ?? '',
    addressText: customer.addressText ?? '',
    phone: customer.phone ?? '',
    notes: customer.notes ?? '',
    pin: position ? formatPosition(position) : '',
    isPinApproximate: customer.isPinApproximate ?? false,
  };
}

/** Edits `latest`. Without one it creates a customer, starting from `first`. */
export function useCustomerForm(latest?: Customer, first: Partial<Customer> = {}): CustomerForm {
  const { api } = useSession();
  const form = useDraftForm({
    noun: 'customer',
    schema,
    fields: FIELDS,
    saved: latest,
    valuesOf: (saved) => valuesOf(saved ?? first),
    create: ({ pin: position, ...details }, id) =>
      api.call('createCustomer', { body: { id, ...details, ...position } }),
    update: ({ pin: position, ...details }, { id, version }) =>
      api.call('editCustomer', { id, body: { ...details, ...position, version } }),
    reload: (id) => api.call('getCustomer', { id }),
  });

  const area = useShopArea();
  const [keptPin, setKeptPin] = useState('');
  const typed = useWatch({ control: form.control, name: 'pin' });
  const { data: position } = pin.safeParse(typed);
  const isNewPin = typed !== keptPin && typed !== valuesOf(form.saved ?? {}).pin;
  const isFar = !!position && isNewPin && distanceIfFarM(position, area) !== null;
  const problem = isFar
    ? 'Keep this pin or change it before you save'
    : position === null && pinChangeProblem(positionOf(form.saved ?? {}), position);

  function keepFarPin(): void {
    setKeptPin(typed);
    form.clearErrors('pin');
  }

  return {
    ...form,
    keepFarPin: isFar ? keepFarPin : undefined,
    saveThen: (onSaved) =>
      problem
        ? () => form.setError('pin', { message: problem }, { shouldFocus: true })
        : form.saveThen(onSaved),
  };
}
