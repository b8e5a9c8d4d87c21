import * as z from 'zod';
import * as field from '../input/fields';
import { optionalPhone } from '../input/phone';
import { LIMITS } from '../limits';

/** Each field is null until it is set. */
export const shopSchema = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  timeZone: z.string().nullable(),
  /** Two letters, as in ISO 3166. */
  country: z.string().nullable(),
  /** Given in a shop from before this record, until an admin has answered with any edit. */
  isAskedFor: z.literal(true).optional(),
});
export type Shop = z.infer<typeof shopSchema>;

const COUNTRY_CODE = 'Give a country as two letters, such as DE';

export const shopEditInput = z
  .strictObject({
    name: field.optionalText(LIMITS.name),
    phone: optionalPhone,
    lat: field.latitude.nullish(),
    lon: field.longitude.nullish(),
    timeZone: field.timeZone.nullish(),
    country: z
      .string(COUNTRY_CODE)
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, COUNTRY_CODE)
      .nullish(),
  })
  .superRefine(field.requireWholePosition);

const COUNTRIES_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

export function usesMiles({ country }: Pick<Shop, 'country'>): boolean {
  return COUNTRIES_WITH_MILES.includes(country ?? '');
}
