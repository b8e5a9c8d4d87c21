import * as z from 'zod';
import * as field from '../input/fields';
import { optionalPhone } from '../input/phone';
import { LIMITS } from '../limits';

export const machineSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  brand: z.string(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
});
export type Machine = z.infer<typeof machineSchema>;

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  addressText: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  notes: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

/** What a task carries of its customer. A copy that a phone stored may lack the flag. */
export const taskCustomerSchema = customerSchema
  .pick({ id: true, name: true, phone: true, addressText: true, lat: true, lon: true, notes: true })
  .extend({ isPinApproximate: z.boolean().default(false) });

export const customerDetailSchema = customerSchema.extend({ machines: z.array(machineSchema) });
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

export const placeSchema = z.object({ addressText: z.string(), lat: z.number(), lon: z.number() });
export type Place = z.infer<typeof placeSchema>;

const customerFields = z.strictObject({
  name: field.personName,
  addressText: field.requiredText(LIMITS.address, 'Enter an address'),
  phone: optionalPhone,
  notes: field.optionalText(LIMITS.freeText),
  lat: field.latitude.nullish(),
  lon: field.longitude.nullish(),
});

export const newCustomerInput = customerFields
  .extend({ id: field.id.nullish() })
  .superRefine(field.requireWholePosition);

export const customerEditInput = customerFields.partial().superRefine(field.requireWholePosition);

const machineFields = z.strictObject({
  brand: field.requiredText(LIMITS.name, 'Enter the brand'),
  model: field.optionalText(LIMITS.name),
  serial: field.optionalText(LIMITS.name),
});

export const newMachineInput = machineFields.extend({ id: field.id.nullish() });
export const machineEditInput = machineFields.partial();

export function describeMachine({ brand, model, serial }: Machine): string {
  return [brand, model, serial && `(${serial})`].filter(Boolean).join(' ');
}
