import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { statusSchema } from './status';

// Steps ignore fields they do not know: a phone newer than its server must still deliver its work.
export const transitionInput = z
  .object({
    toStatus: statusSchema,
    id: field.id.nullish(),
    version: field.version.nullish(),
    note: field.optionalText(LIMITS.freeText),
    lat: field.latitude.nullish(),
    lon: field.longitude.nullish(),
    at: field.instant.nullish(),
  })
  .superRefine(field.requireWholePosition);

export const noteInput = z.object({
  note: field.requiredText(LIMITS.freeText, 'Write a note'),
  id: field.id.nullish(),
  at: field.instant.nullish(),
});
