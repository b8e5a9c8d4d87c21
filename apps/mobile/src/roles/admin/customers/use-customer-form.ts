import {
  type Customer,
  distanceIfFarM,
  formatPosition,
  newCustomerInput,
  pinChangeProblem,
  pinPrecisionSchema,
  positionOf,
  readPosition,
} from '@dispatch/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import type { DraftField } from '@/components/forms/merge';
import { type DraftForm, useDraftForm } from '@/components/forms/use-draft-form';
import { finishPlacing } from '@/components/map/use-placing';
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

const schema = z.object({ name, addressText, phone, notes, pin, pinPrecision: pinPrecisionSchema });
type Values = z.input<typeof schema>;

const FIELDS: DraftField<Values>[] = [
  { label: 'Name', names: ['name'] },
  { label: 'Phone', names: ['phone'] },
  { label: 'Address', names: ['addressText'] },
  { label: 'Pin', names: ['pin', 'pinPrecision'] },
  { label: 'Notes', names: ['notes'], isText: true },
];

export interface CustomerForm extends DraftForm<Customer, Values, z.output<typeof schema>> {
  /** Set while the pin is far from all others. Nothing is saved until it is kept or changed. */
  keepFarPin?: () => void;
  /** The address has been changed, and the pin has not. */
  isPinLeftBehind: boolean;
}

function valuesOf(customer: Partial<Customer>): Values {
  const position = positionOf(customer);
  return {
    name: customer.name ?? '',
    addressText: customer.addressText ?? '',
    phone: customer.phone ?? '',
    notes: customer.notes ?? '',
    pin: position ? formatPosition(position) : '',
    pinPrecision: customer.pinPrecision ?? 'exact',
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
    startedFor: first.phone ?? first.name,
    valuesOf: (saved) => valuesOf(saved ?? first),
    create: ({ pin: position, ...details }, id) =>
      api.call('createCustomer', { body: { id, ...details, ...position } }),
    update: ({ pin: position, ...details }, { id, version }) =>
      api.call('editCustomer', { id, body: { ...details, ...position, version } }),
    reload: (id) => api.call('getCustomer', { id }),
  });

  const area = useShopArea();
  const [keptPin, setKeptPin] = useState('');
  const [typed, address] = useWatch({ control: form.control, name: ['pin', 'addressText'] });
  const saved = valuesOf(form.saved ?? {});

  function isFar(text: string): boolean {
    const { data: position } = pin.safeParse(text);
    const isNew = text !== keptPin && text !== saved.pin;
    return !!position && isNew && distanceIfFarM(position, area) !== null;
  }

  function problemWith(text: string): string | null {
    if (isFar(text)) return 'Keep this pin or change it before you save';
    return text.trim() ? null : pinChangeProblem(positionOf(form.saved ?? {}), null);
  }

  function keepFarPin(): void {
    setKeptPin(typed);
    form.clearErrors('pin');
  }

  return {
    ...form,
    keepFarPin: isFar(typed) ? keepFarPin : undefined,
    isPinLeftBehind: !!typed && typed === saved.pin && address.trim() !== saved.addressText,
    saveThen: (onSaved) => () => {
      finishPlacing();
      const message = problemWith(form.getValues('pin'));
      if (message) form.setError('pin', { message }, { shouldFocus: true });
      else form.saveThen(onSaved)();
    },
  };
}
