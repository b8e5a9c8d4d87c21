import {
  type Customer,
  formatPosition,
  newCustomerInput,
  positionOf,
  readPosition,
} from '@dispatch/domain';
import { useState } from 'react';
import * as z from 'zod';
import { changedFrom, type SavingForm, useSavingForm } from '@/components/forms/use-saving-form';
import { newId } from '@/platform/ids';
import { useWrite } from '../use-write';

const { name, addressText, phone, notes } = newCustomerInput.shape;

/** The pin is typed or pasted as text; tapping the map only fills that text in. */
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

const schema = z.object({ name, addressText, phone, notes, pin });
const schemaOncePinned = schema.extend({
  pin: pin.refine(Boolean, 'A pin can be moved, but not removed'),
});

type Values = z.input<typeof schema>;
export type CustomerForm = SavingForm<Values, z.output<typeof schema>>;

function valuesOf(customer: Partial<Customer>): Values {
  const position = positionOf(customer);
  return {
    name: customer.name ?? '',
    addressText: customer.addressText ?? '',
    phone: customer.phone ?? '',
    notes: customer.notes ?? '',
    pin: position ? formatPosition(position) : '',
  };
}

interface CustomerEditing {
  form: CustomerForm;
  saveThen: (onSaved: (id: string) => void) => () => void;
}

/** Edits a customer that has an id, and creates one that has none. */
export function useCustomerForm(start: Partial<Customer>): CustomerEditing {
  const [id] = useState(() => start.id ?? newId());
  const [base, setBase] = useState(start);
  const form = useSavingForm({
    schema: positionOf(base) ? schemaOncePinned : schema,
    initial: valuesOf(base),
  });
  const write = useWrite();

  const saveThen: CustomerEditing['saveThen'] = (onSaved) =>
    form.saveWith(async ({ pin: position, ...details }) => {
      // After a lost reply, creating returns the first attempt's record, which the edit then mends.
      let saved = base.id
        ? base
        : await write('createCustomer', { body: { id, ...details, ...position } });
      // The field shows a rounded pin, which must not count as a move.
      const hasMoved = position && valuesOf(position).pin !== valuesOf(saved).pin;
      const body = { ...changedFrom(saved, details), ...(hasMoved && position) };
      if (Object.keys(body).length > 0) saved = await write('editCustomer', { id, body });
      setBase(saved);
      form.reset(valuesOf(saved));
      onSaved(id);
    });

  return { form, saveThen };
}
