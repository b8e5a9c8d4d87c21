import * as z from 'zod';
import { statusSchema } from './status';
import { fieldsThatAre } from './task-fields';

const personSchema = z.object({ id: z.string(), name: z.string() });

// A newer server may send kinds and fields that this release does not know. They read as "other".
export const fieldChangeSchema = z.object({
  field: z.enum([...fieldsThatAre('announced'), 'address', 'pin', 'other']).catch('other'),
  from: z.string().nullable().catch(null),
  to: z.string().nullable().catch(null),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const eventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  kind: z
    .enum(['status', 'note', 'edit', 'refused', 'recovered', 'pin_settled', 'other'])
    .catch('other'),
  /** Null on a note and on an edit. A refused step keeps the status it asked for in `toStatus`. */
  fromStatus: statusSchema.nullable().catch(null),
  toStatus: statusSchema.nullable().catch(null),
  byUserId: z.string(),
  byName: z.string(),
  note: z.string().nullable(),
  at: z.string(),
  receivedAt: z.string(),
  timeUncertain: z.boolean(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** From the step's position to where the customer's pin stood when the step arrived. */
  distanceToPinM: z.number().nullable(),
  /** The task's version after this entry. */
  version: z.number(),
  /** The holder before and after a status entry. */
  fromTechnician: personSchema.nullable(),
  toTechnician: personSchema.nullable(),
  /** What an edit changed; empty on other kinds. */
  changes: z.array(fieldChangeSchema),
  refusalCode: z
    .enum(['version_conflict', 'illegal_transition', 'visit_in_progress', 'task_lost'])
    .nullable()
    .catch(null),
  /** On a refused step: the customer for whom the work was done, if that is known. */
  workCustomerId: z.string().nullable(),
  /** On a completion that the admin accepted: the refused entry that it came from. */
  acceptedEventId: z.string().nullable(),
  /** A step that arrived after a later one of its technician, and so left the status alone. */
  isLate: z.boolean().default(false),
  /** A pause that nobody tapped: the technician began another visit while this one was open. */
  isAutomatic: z.boolean().default(false),
});
export type TaskEvent = z.infer<typeof eventSchema>;
