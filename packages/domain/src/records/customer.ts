import * as z from 'zod';
import { type Position, positionOf } from '../geometry';
import * as field from '../input/fields';
import { optionalPhone } from '../input/phone';
import { matchesSearch } from '../input/search';
import { LIMITS } from '../limits';

export const machineSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  brand: z.string(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  notes: z.string().nullable().default(null),
  version: z.number().default(1),
});
export type Machine = z.infer<typeof machineSchema>;

export const pinPrecisionSchema = z.enum(['exact', 'street', 'area'], 'Give exact, street or area');
export type PinPrecision = z.infer<typeof pinPrecisionSchema>;

export interface Pin {
  lat?: number | null;
  lon?: number | null;
  pinPrecision?: PinPrecision | null;
  isPinApproximate?: boolean;
}

/** Programs, and copies that a phone stored under release 1.1, say only `isPinApproximate`. */
export function precisionOf(pin: Pin): PinPrecision | null {
  if (!positionOf(pin)) return null;
  return pin.pinPrecision ?? (pin.isPinApproximate ? 'street' : 'exact');
}

export const isRough = (precision: PinPrecision | null | undefined): boolean =>
  precision === 'street' || precision === 'area';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  addressText: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** Null with no pin. */
  pinPrecision: pinPrecisionSchema.nullable(),
  /** The precision is `street` or `area`. */
  isPinApproximate: z.boolean(),
  notes: z.string().nullable(),
  version: z.number(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

/** What a task carries of its customer. A copy that a phone stored may lack the precision. */
export const taskCustomerSchema = customerSchema
  .pick({ id: true, name: true, phone: true, addressText: true, lat: true, lon: true, notes: true })
  .extend({
    pinPrecision: pinPrecisionSchema.nullable().catch(null),
    isPinApproximate: z.boolean().default(false),
  });

export const customerDetailSchema = customerSchema.extend({ machines: z.array(machineSchema) });
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

export const placeSchema = z.object({
  addressText: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** What this place is worth as a pin for the address that was asked for. */
  pinPrecision: pinPrecisionSchema,
  /** The precision is `street` or `area`. */
  approximate: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

const customerFields = z.strictObject({
  name: field.personName,
  addressText: field.requiredText(LIMITS.address, 'Enter an address'),
  phone: optionalPhone,
  notes: field.optionalText(LIMITS.freeText),
  lat: field.latitude.nullish(),
  lon: field.longitude.nullish(),
  pinPrecision: pinPrecisionSchema.nullish(),
  isPinApproximate: z.boolean('Give true or false').optional(),
});

export const newCustomerInput = customerFields
  .extend({ id: field.id.nullish() })
  .superRefine(field.requireWholePosition);

export const customerEditInput = customerFields
  .partial()
  .extend({ version: field.version.optional() })
  .superRefine(field.requireWholePosition);

export type NewCustomer = z.output<typeof newCustomerInput>;
export type CustomerEdit = z.output<typeof customerEditInput>;

/** Why a pin cannot change in this way, or null. */
export function pinChangeProblem(before: Position | null, after: Position | null): string | null {
  return before && !after ? 'A pin can be moved, but not cleared' : null;
}

/**
 * Unless the edit gives the precision, a pin that is moved is exact, and one that is left behind by
 * a move to another house marks only an area.
 */
export function applyCustomerEdit(
  before: Customer,
  { version, ...edit }: CustomerEdit,
  isSameHouse: boolean,
): { ok: true; customer: Customer } | { ok: false; field: string; message: string } {
  const after = { ...before, ...edit };
  const message = pinChangeProblem(positionOf(before), positionOf(after));
  if (message) return { ok: false, field: 'lat', message };
  const isSamePin = before.lat === after.lat && before.lon === after.lon;
  const kept = isSameHouse ? before.pinPrecision : 'area';
  const isKept = isSamePin && (edit.isPinApproximate ?? isRough(kept)) === isRough(kept);
  const pinPrecision = precisionOf({
    ...after,
    pinPrecision: edit.pinPrecision ?? (isKept ? kept : null),
    isPinApproximate: edit.isPinApproximate,
  });
  return {
    ok: true,
    customer: { ...after, pinPrecision, isPinApproximate: isRough(pinPrecision) },
  };
}

const machineFields = z.strictObject({
  brand: field.requiredText(LIMITS.name, 'Enter the brand'),
  model: field.optionalText(LIMITS.name),
  serial: field.optionalText(LIMITS.name),
  notes: field.optionalText(LIMITS.freeText),
});

export const newMachineInput = machineFields.extend({ id: field.id.nullish() });
export const machineEditInput = machineFields
  .partial()
  .extend({ version: field.version.optional() });
export type NewMachine = z.output<typeof newMachineInput>;
export type MachineEdit = z.output<typeof machineEditInput>;

export function matchesMachine(machine: Machine, query: string): boolean {
  return !query || matchesSearch(`${describeMachine(machine)} ${machine.notes ?? ''}`, query);
}

export function describeMachine({
  brand,
  model,
  serial,
}: Pick<Machine, 'brand' | 'model' | 'serial'>): string {
  return [brand, model, serial && `(${serial})`].filter(Boolean).join(' ');
}
