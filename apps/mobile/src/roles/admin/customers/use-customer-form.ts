import {
  type Customer,
  formatPosition,
  newCustomerInput,
  positionOf,
  readPosition,
} from '@dispatch/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import * as z from 'zod';
import { changedFrom, type SavingForm, useSavingForm } from '@/components/forms/use-saving-form';
import { newId } from '@/platform/ids';
import { useWrite } from '../queries/use-write';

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

const LABELS: Record<keyof Values, string> = {
  name: 'Name',
  addressText: 'Address',
  phone: 'Phone',
  notes: 'Notes',
  pin: 'Pin',
};

const namesOf = (values: Partial<Values> | null): (keyof Values)[] =>
  Object.keys(values ?? {}) as (keyof Values)[];

interface CustomerEditing {
  form: CustomerForm;
  saveThen: (onSaved: (customer: Customer) => void) => () => void;
  /** What someone else has meanwhile saved in fields that were also changed here. */
  clashes: string[];
}

/** Edits `latest`, and follows it in the fields left alone. Without one, it creates a customer. */
export function useCustomerForm(latest?: Customer, firstName = ''): CustomerEditing {
  const [id] = useState(() => latest?.id ?? newId());
  const [base, setBase] = useState(latest);
  const [clashes, setClashes] = useState<Partial<Values>>({});
  const form = useSavingForm({
    schema: base && positionOf(base) ? schemaOncePinned : schema,
    initial: valuesOf(base ?? { name: firstName }),
  });
  const write = useWrite();

  /** Shows `saved`, except where the form no longer holds what it did in `untouched`. */
  function rebase(saved: Customer, untouched: Values): Partial<Values> | null {
    const typed = changedFrom(untouched, form.getValues());
    setBase(saved);
    form.reset(valuesOf(saved));
    for (const field of namesOf(typed)) form.setValue(field, typed?.[field], { shouldDirty: true });
    return typed;
  }

  const follow = useEffectEvent((newer: Customer) => {
    if (!base || newer.updatedAt <= base.updatedAt) return;
    const theirs = changedFrom(valuesOf(base), valuesOf(newer)) ?? {};
    const both = namesOf(rebase(newer, valuesOf(base))).filter((field) => field in theirs);
    setClashes({ ...clashes, ...Object.fromEntries(both.map((field) => [field, theirs[field]])) });
  });
  useEffect(() => {
    // During a save, the newer copy is most likely our own.
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it must move together with the form's own store
    if (latest && !form.isSaving) follow(latest);
  }, [latest, form.isSaving]);

  const saveThen: CustomerEditing['saveThen'] = (onSaved) =>
    form.saveWith(async ({ pin: position, ...details }) => {
      const submitted = { ...form.getValues() };
      // After a lost reply, creating returns the first attempt's record, which the edit then mends.
      let saved =
        base ?? (await write('createCustomer', { body: { id, ...details, ...position } }));
      // The field shows a rounded pin, which must not count as a move.
      const hasMoved = position && valuesOf(position).pin !== valuesOf(saved).pin;
      const body = { ...changedFrom(saved, details), ...(hasMoved && position) };
      if (Object.keys(body).length > 0) saved = await write('editCustomer', { id, body });
      rebase(saved, submitted);
      setClashes({});
      onSaved(saved);
    });

  return {
    form,
    saveThen,
    clashes: namesOf(clashes).map(
      (field) => `${LABELS[field]}: ${clashes[field]?.slice(0, 160) || 'none'}`,
    ),
  };
}
