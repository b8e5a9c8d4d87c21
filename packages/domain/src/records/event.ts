import * as z from 'zod';
import { statusSchema } from './status';

const personSchema = z.object({ id: z.string(), name: z.string() });

export const fieldChangeSchema = z.object({
  field: z.enum([
    'title',
    'description',
    'type',
    'priority',
    'scheduledFor',
    'machine',
    'customer',
    'address',
    'pin',
  ]),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const eventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  kind: z.enum(['status', 'note', 'edit', 'refused']),
  /** Null on a note and on an edit. A refused step keeps the status it asked for in `toStatus`. */
  fromStatus: statusSchema.nullable(),
  toStatus: statusSchema.nullable(),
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
  refusalCode: z.enum(['version_conflict', 'illegal_transition', 'visit_in_progress']).nullable(),
});
export type TaskEvent = z.infer<typeof eventSchema>;
